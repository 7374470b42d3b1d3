"""How calls end and participants leave. The caller of each function holds `lock_and_expire`."""

import uuid

from sqlalchemy import delete, func, select

from sadu.activity.service import add_activity_items
from sadu.calls import access
from sadu.calls.activity import MissedCall
from sadu.calls.frames import CallEndedEvent, RoomRemovedEvent, RoomUpdatedEvent
from sadu.calls.models import (
    HEARTBEAT_TIMEOUT,
    RING_TIMEOUT,
    Call,
    CallEndReason,
    Room,
    RoomParticipant,
)
from sadu.calls.queries import list_room_participants, load_call_details, load_room_snapshot
from sadu.chat.models import CallOutcome
from sadu.chat.schemas import MessageCall
from sadu.chat.sending import add_call_message
from sadu.core.locks import acquire_lock
from sadu.core.runtime import Transaction
from sadu.meetings.models import Meeting, MeetingParticipant
from sadu.users.models import User

OUTCOMES_BY_END_REASON: dict[CallEndReason, CallOutcome] = {
    "hung_up": "ended",
    "disconnected": "ended",
    "declined": "declined",
    "cancelled": "missed",
    "timeout": "missed",
    "busy": "missed",
}


async def lock_and_expire(transaction: Transaction, organization_id: uuid.UUID) -> None:
    """Serialize the organization's call and room changes, and apply due timeouts and cancellations.

    One change can involve two users, their previous calls and several rooms. A single lock cannot
    deadlock, and signalling and unchanged heartbeats do not take it.
    """
    await acquire_lock(transaction, f"calls:{organization_id}")
    await expire_participants(transaction, organization_id)
    await remove_uninvited_participants(transaction, organization_id)
    await expire_calls(transaction, organization_id)


async def expire_participants(transaction: Transaction, organization_id: uuid.UUID) -> None:
    query = (
        select(RoomParticipant)
        .join(Room)
        .where(
            Room.organization_id == organization_id,
            RoomParticipant.last_heartbeat_at <= transaction.now - HEARTBEAT_TIMEOUT,
        )
    )
    # One at a time, because ending a call also removes its other participant.
    while participant := await transaction.session.scalar(query.limit(1)):
        await leave_room(transaction, participant, "disconnected")


async def remove_uninvited_participants(transaction: Transaction, organization_id: uuid.UUID) -> None:
    valid_invitation = (
        select(MeetingParticipant)
        .join(Meeting)
        .where(
            Meeting.id == Room.meeting_id,
            Meeting.cancelled_at.is_(None),
            MeetingParticipant.user_id == RoomParticipant.user_id,
        )
    )
    rows = await transaction.session.execute(
        select(RoomParticipant, Room)
        .join(Room)
        .where(Room.organization_id == organization_id, Room.call_id.is_(None), ~valid_invitation.exists())
    )
    for participant, room in rows.all():
        await remove_participant(transaction, room, participant, is_cancelled=True)


async def expire_calls(transaction: Transaction, organization_id: uuid.UUID) -> None:
    open_calls = select(Call).where(Call.organization_id == organization_id, Call.ended_at.is_(None))
    unanswered = open_calls.where(Call.state == "ringing", Call.created_at <= transaction.now - RING_TIMEOUT)
    for call in (await transaction.session.scalars(unanswered)).all():
        await finish_call(transaction, call, "timeout")

    participant_count = (
        select(func.count()).select_from(RoomParticipant).join(Room).where(Room.call_id == Call.id)
    ).scalar_subquery()
    never_joined = open_calls.where(
        Call.started_at <= transaction.now - HEARTBEAT_TIMEOUT, participant_count < 2
    )
    for call in (await transaction.session.scalars(never_joined)).all():
        await finish_call(transaction, call, "disconnected")


async def finish_call(transaction: Transaction, call: Call, reason: CallEndReason) -> None:
    outcome = OUTCOMES_BY_END_REASON[reason]
    call.state = outcome
    call.end_reason = reason
    call.ended_at = transaction.now
    await transaction.session.execute(
        delete(RoomParticipant).where(RoomParticipant.room_name == call.room_name)
    )
    await transaction.session.execute(delete(Room).where(Room.name == call.room_name))
    details = await load_call_details(transaction, call)
    transaction.publish_event(call.user_ids, CallEndedEvent(call=details))
    await record_outcome(transaction, call, outcome)


async def record_outcome(transaction: Transaction, call: Call, outcome: CallOutcome) -> None:
    caller = await transaction.session.get_one(User, call.caller_id)
    # `transaction.now` precedes the lock, so it can be earlier than `started_at`.
    duration_sec = (
        max(0, int((transaction.now - call.started_at).total_seconds())) if call.started_at else None
    )
    entry = MessageCall(media=call.media, outcome=outcome, duration_sec=duration_sec)
    conversation_id = await add_call_message(transaction, caller, call.callee_id, call.id, entry)
    if outcome == "missed":
        content = MissedCall(caller_name=caller.display_name, media=call.media)
        await add_activity_items(transaction, [call.callee_id], content, conversation_id)


async def hang_up(transaction: Transaction, user: User, call: Call) -> None:
    if call.state == "active":
        await finish_call(transaction, call, "hung_up")
    elif call.state == "ringing":
        await finish_call(transaction, call, "cancelled" if call.caller_id == user.id else "busy")


async def leave_room(transaction: Transaction, participant: RoomParticipant, reason: CallEndReason) -> None:
    """Leaving the room of a call ends the call with `reason`."""
    room = await transaction.session.get_one(Room, participant.room_name)
    if room.call_id is None:
        await remove_participant(transaction, room, participant)
    else:
        await finish_call(transaction, await transaction.session.get_one(Call, room.call_id), reason)


async def remove_participant(
    transaction: Transaction, room: Room, participant: RoomParticipant, *, is_cancelled: bool = False
) -> None:
    await transaction.session.delete(participant)
    event = RoomRemovedEvent(participant_id=participant.id, is_cancelled=is_cancelled)
    transaction.publish_event([participant.login_id], event)
    await publish_occupancy(transaction, room)
    if await list_room_participants(transaction, room.name):
        await publish_room(transaction, room)
    else:
        await transaction.session.delete(room)
        await transaction.session.flush()


async def release_user(transaction: Transaction, user: User) -> None:
    """End whatever `user` takes part in, so that a session that crashed never blocks the next one."""
    if call := await access.find_open_call(transaction, user):
        await hang_up(transaction, user, call)
    if participant := await access.find_participant(transaction, user):
        await leave_room(transaction, participant, "hung_up")


async def publish_room(transaction: Transaction, room: Room) -> None:
    room.version += 1
    participants = await list_room_participants(transaction, room.name)
    event = RoomUpdatedEvent(room=await load_room_snapshot(transaction, room))
    transaction.publish_event([participant.login_id for participant in participants], event)


async def publish_occupancy(transaction: Transaction, room: Room) -> None:
    if room.meeting_id is not None:
        query = select(MeetingParticipant.user_id).where(MeetingParticipant.meeting_id == room.meeting_id)
        transaction.publish_change(await transaction.session.scalars(query), "meetings")
