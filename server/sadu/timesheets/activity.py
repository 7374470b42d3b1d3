from datetime import date

from sadu.activity.content import ActivityContent
from sadu.core.formatting import format_day, format_minutes, isolate_text
from sadu.core.schemas import Language


def format_week(start: date, end: date, language: Language) -> str:
    end_text = format_day(end, language)
    start_text = format_day(start, language)
    if start.month == end.month:
        start_text = start_text.split()[0]
    return f"{start_text} – {end_text}"


class TimesheetApprovalRequest(ActivityContent):
    kind = "timesheet_approval_request"
    ref_type = "timesheet"
    type = "action"
    channel = "approvals"

    owner_name: str
    week_start: date
    week_end: date
    minutes: int

    def render_title(self, language: Language) -> str:
        name = isolate_text(self.owner_name)
        return f"سجل ساعات {name}" if language == "ar" else f"Timesheet · {name}"

    def render_body(self, language: Language) -> str:
        week = format_week(self.week_start, self.week_end, language)
        hours = format_minutes(self.minutes, language)
        return f"{week}، المجموع {hours}" if language == "ar" else f"{week} · {hours}"


class TimesheetApproved(ActivityContent):
    kind = "timesheet_approved"
    ref_type = "timesheet"
    channel = "approvals"

    week_start: date
    week_end: date

    def render_title(self, language: Language) -> str:
        return "اعتُمد سجل ساعاتك" if language == "ar" else "Timesheet approved"

    def render_body(self, language: Language) -> str:
        return format_week(self.week_start, self.week_end, language)


class TimesheetRejected(ActivityContent):
    kind = "timesheet_rejected"
    ref_type = "timesheet"
    channel = "approvals"

    week_start: date
    week_end: date
    reviewer_name: str
    comment: str

    def render_title(self, language: Language) -> str:
        week = format_week(self.week_start, self.week_end, language)
        return f"رُفض سجل ساعات {week}" if language == "ar" else f"Timesheet rejected · {week}"

    def render_body(self, language: Language) -> str:
        return f"{isolate_text(self.reviewer_name)}: {isolate_text(self.comment)}"


class TimesheetReminder(ActivityContent):
    kind = "timesheet_reminder"
    ref_type = "timesheet"

    week_start: date
    week_end: date
    lead_name: str

    def render_title(self, language: Language) -> str:
        return "تذكير بإرسال سجل الساعات" if language == "ar" else "Submit your timesheet"

    def render_body(self, language: Language) -> str:
        name = isolate_text(self.lead_name)
        week = format_week(self.week_start, self.week_end, language)
        return f"{name} بانتظار ساعات {week}" if language == "ar" else f"{name} is waiting for {week}"


class LongTimerWarning(ActivityContent):
    kind = "long_timer_warning"
    ref_type = "timer"

    project_name: str

    def render_title(self, language: Language) -> str:
        return "المؤقت ما زال يعمل" if language == "ar" else "Your timer is still running"

    def render_body(self, language: Language) -> str:
        name = isolate_text(self.project_name)
        return f"مضت ١٠ ساعات على مؤقت {name}" if language == "ar" else f"10 hours so far on {name}"


class TimeConflictNotice(ActivityContent):
    kind = "time_conflict"
    ref_type = "timer"

    minutes: int

    def render_title(self, language: Language) -> str:
        return "وقت يحتاج إلى تصحيح" if language == "ar" else "Time to correct"

    def render_body(self, language: Language) -> str:
        hours = format_minutes(self.minutes, language)
        if language == "ar":
            return f"تعذّرت إضافة {hours} من المؤقت إلى سجل ساعاتك، وهي محفوظة حتى تصححها."
        return f"{hours} from your timer did not fit in your timesheet. It is kept until you correct it."
