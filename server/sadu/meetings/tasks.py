from sqlalchemy import select

from sadu.activity.service import add_activity_items
from sadu.core.runtime import Runtime, Transaction
from sadu.meetings.activity import MeetingReminder
from sadu.meetings.models import Meeting, MeetingParticipant
from sadu.users.models import Organization, User


async def send_due_reminders(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        rows = await transaction.session.execute(
            select(Meeting, Organization)
            .join(Organization)
            .where(Meeting.pending_reminder_at <= transaction.now)
            .with_for_update(of=Meeting, skip_locked=True)
        )
        for meeting, organization in rows.all():
            meeting.pending_reminder_at = None
            if transaction.now < meeting.end_at:
                await send_reminder(transaction, meeting, organization)


async def send_reminder(transaction: Transaction, meeting: Meeting, organization: Organization) -> None:
    user_ids = await transaction.session.scalars(
        select(User.id)
        .join(MeetingParticipant)
        .where(
            MeetingParticipant.meeting_id == meeting.id,
            MeetingParticipant.response != "declined",
            ~User.is_disabled,
        )
    )
    local_start_at = meeting.start_at.astimezone(organization.zone_info)
    content = MeetingReminder(title=meeting.title, local_start_at=local_start_at, remind_at=meeting.remind_at)
    await add_activity_items(transaction, user_ids.all(), content, meeting.id)
