import uuid

from sqlalchemy import Select, select

from sadu.core.errors import ForbiddenError, NotFoundError
from sadu.core.runtime import Transaction
from sadu.meetings.errors import MeetingCancelledError, MeetingEndedError, MeetingNotOpenError
from sadu.meetings.models import Meeting, MeetingParticipant
from sadu.users.models import User


def select_meetings(user: User) -> Select[Meeting]:
    """Every meeting that `user` organizes or is invited to, cancelled and declined ones included."""
    return select(Meeting).join(MeetingParticipant).where(MeetingParticipant.user_id == user.id)


def select_attended_meetings(user: User) -> Select[Meeting]:
    """The meetings of `user` that are neither cancelled nor declined."""
    return select_meetings(user).where(
        Meeting.cancelled_at.is_(None), MeetingParticipant.response != "declined"
    )


async def get_meeting(
    transaction: Transaction, user: User, meeting_id: uuid.UUID, *, lock: bool = False
) -> Meeting:
    query = select_meetings(user).where(Meeting.id == meeting_id)
    meeting = await transaction.session.scalar(query.with_for_update(of=Meeting) if lock else query)
    if meeting is None:
        raise NotFoundError(f"Meeting {meeting_id} not found")
    return meeting


def require_open(transaction: Transaction, meeting: Meeting) -> None:
    if meeting.cancelled_at is not None:
        raise MeetingCancelledError(f"Meeting {meeting.id} was cancelled")
    if meeting.end_at <= transaction.now:
        raise MeetingEndedError(f"Meeting {meeting.id} ended at {meeting.end_at.isoformat()}")


async def lock_own_meeting(transaction: Transaction, user: User, meeting_id: uuid.UUID) -> Meeting:
    meeting = await get_meeting(transaction, user, meeting_id, lock=True)
    if meeting.organizer_id != user.id:
        raise ForbiddenError(f"Only the organizer can change meeting {meeting_id}")
    require_open(transaction, meeting)
    return meeting


def require_joinable(transaction: Transaction, meeting: Meeting, *, is_room_occupied: bool) -> None:
    """A meeting that runs past `end_at` stays joinable while its room is occupied."""
    if meeting.cancelled_at is not None or not is_room_occupied:
        require_open(transaction, meeting)
    if transaction.now < meeting.join_opens_at:
        raise MeetingNotOpenError(f"Meeting {meeting.id} opens at {meeting.join_opens_at.isoformat()}")
