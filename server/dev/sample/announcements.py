from datetime import timedelta

from dev.sample.context import Sample
from sadu.activity.feed import mark_items_read
from sadu.activity.models import ActivityItem
from sadu.activity.publishing import publish_announcement
from sadu.activity.schemas import AnnouncementText
from sadu.core.schemas import Language

Texts = dict[Language, AnnouncementText]

INSURANCE: Texts = {
    "ar": AnnouncementText(
        title="تجديد التأمين الطبي",
        body="جُدّدت وثيقة التأمين الطبي لجميع الموظفين وأسرهم، وتشمل الآن علاج الأسنان والنظارات.\n\n"
        "لإضافة تابع جديد أرسل صورة هويته إلى الموارد البشرية قبل نهاية الشهر.",
    ),
    "en": AnnouncementText(
        title="Medical insurance renewed",
        body="The medical policy is renewed for all staff and their families, and now covers dental care "
        "and glasses.\n\nTo add a dependant, send a copy of their ID to HR before the end of the month.",
    ),
}
PARKING: Texts = {
    "ar": AnnouncementText(
        title="افتتاح مواقف البرج الشرقي",
        body="مواقف الدور الثاني في البرج الشرقي متاحة الآن، والدخول إليها ببطاقة الموظف.",
    )
}
MAINTENANCE: Texts = {
    "ar": AnnouncementText(
        title="صيانة الشبكة الداخلية",
        body="تتوقف بيئة الاختبار والشبكة الافتراضية يوم الجمعة من الثانية إلى السادسة فجرًا.",
    ),
    "en": AnnouncementText(
        title="Network maintenance",
        body="Staging and the VPN will be down on Friday from 02:00 to 06:00.",
    ),
}
WORKING_HOURS: Texts = {
    "ar": AnnouncementText(
        title="ساعات العمل في رمضان",
        body="يكون الدوام في رمضان من ١٠:٠٠ إلى ١٦:٠٠، من الأحد إلى الخميس.\n\n"
        "يمكن العمل عن بُعد في العشر الأواخر بموافقة المدير المباشر. كل عام وأنتم بخير.",
    ),
    "en": AnnouncementText(
        title="Ramadan working hours",
        body="During Ramadan the office is open 10:00–16:00, Sunday to Thursday.\n\n"
        "You may work remotely in the last ten days with your manager's approval. Ramadan Kareem.",
    ),
}


async def load_announcements(sample: Sample) -> None:
    """Each goes to one department, because `majed`, in Operations, must have no data."""
    author = sample.users["abdullah"]
    technology, finance = sample.departments["Technology"], sample.departments["المالية"]
    for texts, age_days in ((INSURANCE, 21), (PARKING, 9), (MAINTENANCE, 4)):
        async with sample.begin(timedelta(days=age_days)) as transaction:
            await publish_announcement(transaction, author, texts, technology.id)
    async with sample.begin(timedelta(hours=5)) as transaction:
        for department in (technology, finance):
            await publish_announcement(transaction, author, WORKING_HOURS, department.id)
    await read_old_items(sample)


async def read_old_items(sample: Sample) -> None:
    is_old = ActivityItem.created_at < sample.now - timedelta(days=2)
    async with sample.begin() as transaction:
        for user in sample.users.values():
            await mark_items_read(transaction, user, is_old)
