"""The content of the sample chats."""

from dataclasses import dataclass, field

from sadu.chat.models import ReactionName

HOUR = 60
DAY = 24 * HOUR


@dataclass(frozen=True)
class Line:
    """One message, sent `age_minutes` ago. `reply_to` is the index of an earlier line."""

    age_minutes: int
    sender: str
    text: str | None = None
    file_name: str | None = None
    voice_seconds: int | None = None
    reply_to: int | None = None
    reactions: dict[ReactionName, list[str]] = field(default_factory=dict)
    edited_text: str | None = None
    is_deleted: bool = False
    starred_by: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class Script:
    """A conversation; without a title it is a direct chat. Members have read all but `unread_counts`."""

    members: list[str]
    lines: list[Line]
    title: str | None = None
    unread_counts: dict[str, int] = field(default_factory=dict)
    muted_by: list[str] = field(default_factory=list)
    history_length: int = 0


PDF_CONTENTS = {
    "Test-plan-v3.pdf": (
        "Mobile Banking: test plan v3",
        [
            "1. Sign-in and one-time codes",
            "2. Transfers between own accounts",
            "3. SADAD bill payments",
            "4. Arabic layout",
        ],
    ),
    "Invoice-March.pdf": (
        "Invoice INV-2027-0042",
        ["Network maintenance, March: SAR 42,000", "VAT 15%: SAR 6,300", "Total: SAR 48,300"],
    ),
    "عقد الصيانة.pdf": (
        "Maintenance contract",
        ["Term: 12 months", "Response time: 4 hours", "Annual fee: SAR 504,000"],
    ),
}

HISTORY_TEMPLATES = [
    "Nightly backup {} finished with no errors.",
    "تم إغلاق البلاغ رقم {} بعد استبدال الكابل.",
    "Change request {} is approved for the weekend window.",
    "اكتمل الفحص الدوري للمولد، والتقرير رقم {} في المكتبة.",
    "Ticket {}: the cooling alarm in hall B was a faulty sensor.",
    "وصلت شحنة المعدات رقم {} إلى المستودع.",
    "Patched the switches listed in ticket {}.",
]

SCRIPTS = [
    Script(
        title="Mobile Banking",
        members=["layla", "sara", "omar", "noura", "khalid", "priya"],
        unread_counts={"sara": 5, "noura": 3, "priya": 6},
        lines=[
            Line(
                DAY + 200,
                "layla",
                "Release candidate is due this week. Please keep the board up to date.",
                starred_by=["sara"],
            ),
            Line(DAY + 185, "noura", "حدّثت متطلبات المشروع بعد اجتماع الإدارة، وهي في مكتبة المستندات."),
            Line(DAY + 170, "priya", "Regression results: https://qa.alnakheel.example/runs/411"),
            Line(
                46,
                "omar",
                "Build 412 is on staging. Sign-in and transfers are ready to test.",
                reactions={"like": ["sara", "layla", "noura"]},
            ),
            Line(44, "omar", file_name="Test-plan-v3.pdf", starred_by=["sara", "noura"]),
            Line(
                38, "sara", "I'll take transfers.", reply_to=3, edited_text="I'll take transfers before noon."
            ),
            Line(27, "noura", "تمام، وأنا أراجع شاشة OTP وأرسل لكم الملاحظات اليوم."),
            Line(23, "khalid", voice_seconds=42),
            Line(22, "khalid", "Wrong group, sorry.", is_deleted=True),
            Line(14, "layla", "@noura هل اعتمدت الإدارة المالية حدود التحويل؟"),
            Line(10, "omar", "@sara can you review the build?"),
        ],
    ),
    Script(
        members=["sara", "noura"],
        unread_counts={"sara": 1},
        lines=[
            Line(DAY + 90, "noura", "السلام عليكم سارة، متى يناسبك نراجع خطة المشاريع للربع القادم؟"),
            Line(DAY + 80, "sara", "وعليكم السلام، غدًا بعد الظهر مناسب.", reactions={"check": ["noura"]}),
            Line(17, "noura", "حجزت القاعة، وأرسلت لك جدول الاجتماع."),
        ],
    ),
    Script(
        members=["sara", "omar"],
        lines=[
            Line(
                2 * DAY + 60,
                "omar",
                "The transfer screen flickers on older Android phones. Have you seen it?",
            ),
            Line(
                2 * DAY + 52,
                "sara",
                "Yes, it's the list animation. I have a fix in review.",
                reactions={"heart": ["omar"]},
            ),
            Line(70, "omar", "Morning! Procurement needs the test device form back today."),
            Line(53, "sara", "Sent the signed copy"),
        ],
    ),
    Script(
        members=["noura", "fahad"],
        unread_counts={"noura": 1},
        lines=[
            Line(69, "fahad", file_name="عقد الصيانة.pdf", starred_by=["noura"]),
            Line(68, "fahad", "صباح الخير، وصلك عقد الصيانة؟ يحتاج مراجعتك قبل اجتماع الظهر."),
            Line(65, "noura", "صباح النور، أراجعه الآن."),
            Line(57, "fahad", voice_seconds=18),
        ],
    ),
    Script(
        title="Riyadh Data Center",
        members=["khalid", "sara", "abdullah", "noura", "fahad"],
        muted_by=["sara"],
        history_length=240,
        lines=[
            Line(
                3 * DAY + 95,
                "abdullah",
                "اكتمل تركيب الخزائن الأربع في القاعة ب.",
                file_name="racks.jpg",
                reactions={"like": ["khalid", "sara"], "eyes": ["fahad"]},
            ),
            Line(3 * DAY + 80, "sara", "Looks great. When can we move staging there?", reply_to=0),
            Line(3 * DAY + 60, "khalid", voice_seconds=12),
        ],
    ),
    Script(
        members=["layla", "sara"],
        lines=[
            Line(3 * DAY + 240, "layla", "Can you estimate the test devices we need for the Q1 budget?"),
            Line(3 * DAY + 225, "sara", "Six phones and two tablets should cover it."),
            Line(3 * DAY + 220, "layla", "Thanks, I'll add them to the report."),
        ],
    ),
    Script(
        title="المالية",
        members=["reem", "fahad", "noura", "sara", "layla"],
        lines=[
            Line(
                6 * DAY + 130,
                "reem",
                "آخر موعد لرفع مطالبات المصروفات يوم ٢٥ من كل شهر.",
                starred_by=["noura"],
            ),
            Line(6 * DAY + 110, "fahad", "هل وصلت الفاتورة INV-2027-0042 من المورد؟"),
            Line(6 * DAY + 100, "reem", file_name="Invoice-March.pdf", reply_to=1),
        ],
    ),
]
