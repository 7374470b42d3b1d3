import uuid
from datetime import datetime, time, timedelta

from sqlalchemy import delete

from dev.sample.context import Sample
from sadu.calls.service import end_call, invite_to_call
from sadu.core.mail_queue import QueuedMail
from sadu.meetings.schemas import MeetingCreationInput
from sadu.meetings.service import create_meeting, respond_to_meeting

FRIDAY, SATURDAY = 4, 5
SCHEDULING_AGE = timedelta(days=3)

# Title, agenda, working days from today, start, minutes, usernames. The first username is the organizer.
LATER_MEETINGS = [
    (
        "Design review: transfers",
        "Walk through the new confirmation flow.",
        1,
        time(10),
        45,
        "sara omar hessa",
    ),
    (
        "مراجعة عقود الموردين",
        "تجديد عقد الصيانة، وعروض مركز البيانات.",
        1,
        time(13),
        60,
        "fahad noura reem turki",
    ),
    ("One-to-one", "", 2, time(9, 30), 30, "layla sara"),
    ("ورشة متطلبات بوابة الموظفين", "مراجعة رحلة طلب الإجازة.", 3, time(9), 90, "noura sara maha hessa"),
]


def get_working_time(sample: Sample, working_day_count: int, start_time: time) -> datetime:
    zone_info = sample.organization.zone_info
    today = sample.now.astimezone(zone_info).date()
    later_days = (today + timedelta(days=offset) for offset in range(1, 15))
    working_days = [day for day in later_days if day.weekday() not in (FRIDAY, SATURDAY)]
    return datetime.combine(working_days[working_day_count - 1], start_time, zone_info)


async def add_meeting(
    sample: Sample, title: str, agenda: str, start_at: datetime, duration_min: int, usernames: str
) -> None:
    """Every invitee but the last has accepted."""
    organizer, *invitees = (sample.users[username] for username in usernames.split())
    meeting_input = MeetingCreationInput(
        title=title,
        agenda=agenda,
        start_at=start_at,
        end_at=start_at + timedelta(minutes=duration_min),
        participant_ids=[invitee.id for invitee in invitees],
    )
    async with sample.begin(SCHEDULING_AGE) as transaction:
        meeting = await create_meeting(transaction, organizer, meeting_input)
        for invitee in invitees[:-1]:
            await respond_to_meeting(transaction, invitee, meeting.id, "accepted")
        # The history of the sample is not delivered: its mail and overdue reminders belong to the past.
        await transaction.session.execute(delete(QueuedMail).where(QueuedMail.created_at == transaction.now))
        if meeting.remind_at <= sample.now:
            meeting.pending_reminder_at = None


async def add_missed_call(sample: Sample, caller_name: str, callee_name: str) -> None:
    caller, callee = sample.users[caller_name], sample.users[callee_name]
    async with sample.begin(timedelta(hours=3)) as transaction:
        call = await invite_to_call(transaction, caller, uuid.uuid4(), callee.id, "audio")
        await end_call(transaction, caller, call.id)


async def load_meetings(sample: Sample) -> None:
    next_slot = sample.now.replace(second=0, microsecond=0) + timedelta(minutes=5 - sample.now.minute % 5)
    await add_meeting(
        sample,
        "Sprint review",
        "Demo of build 412, open defects, and the scope of the next sprint.",
        next_slot,
        60,
        "layla sara omar noura khalid priya",
    )
    await add_meeting(
        sample, "Daily stand-up", "", next_slot - timedelta(minutes=90), 15, "layla sara omar noura"
    )
    for title, agenda, working_day_count, start_time, duration_min, usernames in LATER_MEETINGS:
        start_at = get_working_time(sample, working_day_count, start_time)
        await add_meeting(sample, title, agenda, start_at, duration_min, usernames)
    await add_missed_call(sample, "priya", "sara")
    await add_missed_call(sample, "turki", "noura")
