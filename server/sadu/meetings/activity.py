import uuid
from datetime import datetime
from typing import ClassVar

from sadu.activity.content import ActivityContent, Channel
from sadu.core.formatting import format_day, isolate_text, localize_digits
from sadu.core.schemas import Language


class MeetingContent(ActivityContent):
    """`local_start_at` has the UTC offset of the organization's time zone."""

    ref_type = "meeting"
    channel: ClassVar[Channel] = "meetings"
    headings: ClassVar[dict[Language, str]]

    # Changes have a mail of their own, and a reminder is obsolete before a digest is due.
    is_mailed = False

    title: str
    local_start_at: datetime

    def render_title(self, language: Language) -> str:
        return f"{self.headings[language]}: {isolate_text(self.title)}"

    def render_body(self, language: Language) -> str:
        day = format_day(self.local_start_at.date(), language)
        time = localize_digits(f"{self.local_start_at:%H:%M}", language)
        return f"{day}، الساعة {time}" if language == "ar" else f"{day} at {time}"


class MeetingInvitation(MeetingContent):
    kind = "meeting_invitation"
    headings: ClassVar[dict[Language, str]] = {"en": "Invitation", "ar": "دعوة إلى اجتماع"}


class MeetingMoved(MeetingContent):
    kind = "meeting_moved"
    headings: ClassVar[dict[Language, str]] = {"en": "New time", "ar": "موعد جديد"}


class MeetingUpdated(MeetingContent):
    kind = "meeting_updated"
    headings: ClassVar[dict[Language, str]] = {"en": "Updated", "ar": "تحديث اجتماع"}


class MeetingCancelled(MeetingContent):
    kind = "meeting_cancelled"
    headings: ClassVar[dict[Language, str]] = {"en": "Cancelled", "ar": "أُلغي الاجتماع"}


class MeetingReminder(MeetingContent):
    kind = "meeting_reminder"
    headings: ClassVar[dict[Language, str]] = {"en": "Reminder", "ar": "تذكير باجتماع"}

    remind_at: datetime

    def build_notification_id(self, ref_id: uuid.UUID) -> str:
        """The app schedules its local reminder under the same id, so the user gets one of the two."""
        return f"{self.kind}:{ref_id}:{int(self.remind_at.timestamp())}"
