import uuid
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete, update

from sadu.core.errors import ForbiddenError
from sadu.core.locks import acquire_lock
from sadu.core.runtime import Transaction
from sadu.meetings import access
from sadu.meetings.activity import MeetingCancelled, MeetingInvitation, MeetingMoved, MeetingUpdated
from sadu.meetings.errors import MeetingInPastError
from sadu.meetings.invitations import notify_participants
from sadu.meetings.models import Meeting, MeetingParticipant, MeetingResponse
from sadu.meetings.queries import list_participants
from sadu.meetings.schemas import MeetingCreationInput, MeetingInput
from sadu.users.access import get_active_colleagues
from sadu.users.models import User

# Allows a meeting for "now" whose form took a few minutes to fill in.
START_TOLERANCE = timedelta(minutes=15)
EDITABLE_FIELDS = {"title", "agenda", "start_at", "end_at", "reminder_min"}


def require_future(transaction: Transaction, meeting_input: MeetingInput, *, is_new_start: bool) -> None:
    if meeting_input.end_at <= transaction.now:
        raise MeetingInPastError(f"endAt {meeting_input.end_at.isoformat()} is in the past")
    if is_new_start and meeting_input.start_at < transaction.now - START_TOLERANCE:
        raise MeetingInPastError(f"startAt {meeting_input.start_at.isoformat()} is in the past")


def schedule_reminder(transaction: Transaction, meeting: Meeting) -> None:
    """A reminder time that has passed is skipped: the invitation or the move notifies instead."""
    meeting.pending_reminder_at = meeting.remind_at if meeting.remind_at > transaction.now else None


async def invite_users(
    transaction: Transaction, meeting: Meeting, organizer: User, user_ids: Collection[uuid.UUID]
) -> None:
    invitees = await get_active_colleagues(transaction, organizer, user_ids)
    transaction.session.add_all(
        MeetingParticipant(meeting_id=meeting.id, user_id=invitee.id, response="pending")
        for invitee in invitees
    )
    await notify_participants(transaction, meeting, organizer, invitees, MeetingInvitation)


async def create_meeting(
    transaction: Transaction, user: User, meeting_input: MeetingCreationInput
) -> Meeting:
    meeting_id = uuid.uuid5(user.id, str(meeting_input.client_id))
    # Serializes this request with its own retry.
    await acquire_lock(transaction, f"meeting:{meeting_id}")
    if await transaction.session.get(Meeting, meeting_id):
        return await update_meeting(transaction, user, meeting_id, meeting_input)
    require_future(transaction, meeting_input, is_new_start=True)
    meeting = Meeting(
        **meeting_input.model_dump(by_alias=False, include=EDITABLE_FIELDS),
        id=meeting_id,
        organization_id=user.organization_id,
        organizer_id=user.id,
        cancelled_at=None,
        created_at=transaction.now,
    )
    schedule_reminder(transaction, meeting)
    transaction.session.add(meeting)
    await transaction.session.flush()
    transaction.session.add(MeetingParticipant(meeting_id=meeting.id, user_id=user.id, response="accepted"))
    invitee_ids = set(meeting_input.participant_ids) - {user.id}
    await invite_users(transaction, meeting, user, invitee_ids)
    transaction.publish_change({user.id, *invitee_ids}, "meetings")
    return meeting


async def update_meeting(
    transaction: Transaction, user: User, meeting_id: uuid.UUID, meeting_input: MeetingInput
) -> Meeting:
    meeting = await access.lock_own_meeting(transaction, user, meeting_id)
    is_new_start = meeting_input.start_at != meeting.start_at
    require_future(transaction, meeting_input, is_new_start=is_new_start)
    is_moved = is_new_start or meeting_input.end_at != meeting.end_at
    is_reworded = (meeting_input.title, meeting_input.agenda) != (meeting.title, meeting.agenda)
    previous_remind_at = meeting.remind_at

    for name, value in meeting_input.model_dump(by_alias=False, include=EDITABLE_FIELDS).items():
        setattr(meeting, name, value)
    meeting.revision += 1
    if meeting.remind_at != previous_remind_at:
        schedule_reminder(transaction, meeting)

    previous_participants = await list_participants(transaction, meeting)
    previous_ids = {participant.id for participant in previous_participants}
    participant_ids = {user.id, *meeting_input.participant_ids}
    kept = [participant for participant in previous_participants if participant.id in participant_ids]
    removed = [participant for participant in previous_participants if participant.id not in participant_ids]
    await remove_participants(transaction, meeting, user, removed)
    if is_new_start:
        await reset_responses(transaction, meeting)
    if is_moved or is_reworded:
        content_class = MeetingMoved if is_moved else MeetingUpdated
        await notify_participants(transaction, meeting, user, kept, content_class)
    await invite_users(transaction, meeting, user, participant_ids - previous_ids)
    transaction.publish_change(participant_ids | previous_ids, "meetings")
    return meeting


async def remove_participants(
    transaction: Transaction, meeting: Meeting, organizer: User, participants: list[User]
) -> None:
    await transaction.session.execute(
        delete(MeetingParticipant).where(
            MeetingParticipant.meeting_id == meeting.id,
            MeetingParticipant.user_id.in_([participant.id for participant in participants]),
        )
    )
    await notify_participants(transaction, meeting, organizer, participants, MeetingCancelled)


async def reset_responses(transaction: Transaction, meeting: Meeting) -> None:
    await transaction.session.execute(
        update(MeetingParticipant)
        .where(
            MeetingParticipant.meeting_id == meeting.id, MeetingParticipant.user_id != meeting.organizer_id
        )
        .values(response="pending")
    )


async def cancel_meeting(transaction: Transaction, user: User, meeting_id: uuid.UUID) -> Meeting:
    meeting = await access.lock_own_meeting(transaction, user, meeting_id)
    meeting.cancelled_at = transaction.now
    meeting.pending_reminder_at = None
    meeting.revision += 1
    participants = await list_participants(transaction, meeting)
    await notify_participants(transaction, meeting, user, participants, MeetingCancelled)
    transaction.publish_change([participant.id for participant in participants], "meetings")
    return meeting


async def respond_to_meeting(
    transaction: Transaction, user: User, meeting_id: uuid.UUID, response: MeetingResponse
) -> Meeting:
    meeting = await access.get_meeting(transaction, user, meeting_id, lock=True)
    if meeting.organizer_id == user.id:
        raise ForbiddenError(f"The organizer of meeting {meeting_id} has no invitation to answer")
    access.require_open(transaction, meeting)
    await transaction.session.execute(
        update(MeetingParticipant)
        .where(MeetingParticipant.meeting_id == meeting.id, MeetingParticipant.user_id == user.id)
        .values(response=response)
    )
    participants = await list_participants(transaction, meeting)
    transaction.publish_change([participant.id for participant in participants], "meetings")
    return meeting
