import uuid

from sqlalchemy import update

from sadu.auth.logins import Identity
from sadu.calls import access, lifecycle
from sadu.calls.errors import CallNotActiveError, NotInRoomError, RoomFullError
from sadu.calls.frames import RoomSignalEvent, SignalEnvelope
from sadu.calls.models import HEARTBEAT_TIMEOUT, Room, RoomParticipant
from sadu.calls.queries import list_room_participants, load_room_snapshot
from sadu.calls.schemas import MediaState, RoomSession
from sadu.calls.service import lock_call
from sadu.calls.turn import build_ice_configuration
from sadu.core.runtime import Transaction
from sadu.meetings.access import get_meeting, require_joinable
from sadu.users.models import User

MAX_PARTICIPANT_COUNT = 8


async def join_meeting_room(
    transaction: Transaction, identity: Identity, meeting_id: uuid.UUID, media_state: MediaState
) -> RoomSession:
    user = identity.user
    meeting = await get_meeting(transaction, user, meeting_id)
    await lifecycle.lock_and_expire(transaction, user.organization_id)
    participants = await list_room_participants(transaction, meeting.room_name)
    require_joinable(transaction, meeting, is_room_occupied=bool(participants))
    if sum(participant.user_id != user.id for participant in participants) >= MAX_PARTICIPANT_COUNT:
        raise RoomFullError(f"A room holds at most {MAX_PARTICIPANT_COUNT} participants")
    await lifecycle.release_user(transaction, user)
    new_room = Room(name=meeting.room_name, meeting_id=meeting.id, call_id=None)
    return await add_participant(transaction, identity, new_room, media_state)


async def join_call_room(
    transaction: Transaction, identity: Identity, call_id: uuid.UUID, media_state: MediaState
) -> RoomSession:
    call = await lock_call(transaction, identity.user, call_id)
    if call.state != "active":
        raise CallNotActiveError(f"Call {call_id} is {call.state}")
    if previous := await access.find_participant(transaction, identity.user):
        room = await transaction.session.get_one(Room, previous.room_name)
        await lifecycle.remove_participant(transaction, room, previous)
    new_room = Room(name=call.room_name, meeting_id=None, call_id=call.id)
    return await add_participant(transaction, identity, new_room, media_state)


async def add_participant(
    transaction: Transaction, identity: Identity, new_room: Room, media_state: MediaState
) -> RoomSession:
    """`new_room` is stored if no room of its name exists."""
    room = await transaction.session.get(Room, new_room.name)
    if room is None:
        room = new_room
        room.organization_id, room.version = identity.user.organization_id, 0
        transaction.session.add(room)
        await transaction.session.flush()
    participant = RoomParticipant(
        room_name=room.name,
        user_id=identity.user.id,
        login_id=identity.login.id,
        join_order=room.version,
        is_muted=media_state.is_muted,
        is_camera_on=media_state.is_camera_on,
        last_heartbeat_at=transaction.now,
    )
    transaction.session.add(participant)
    await lifecycle.publish_room(transaction, room)
    await lifecycle.publish_occupancy(transaction, room)
    return await load_session(transaction, room, participant.id)


async def load_session(transaction: Transaction, room: Room, participant_id: uuid.UUID) -> RoomSession:
    return RoomSession(
        participant_id=participant_id,
        room=await load_room_snapshot(transaction, room),
        ice_configuration=build_ice_configuration(transaction, participant_id),
    )


async def record_heartbeat(
    transaction: Transaction, user: User, participant_id: uuid.UUID, media_state: MediaState
) -> RoomSession:
    """The returned snapshot repairs any event that the device missed."""
    participant = await access.get_participant(transaction, user, participant_id)
    is_changed = MediaState.model_validate(participant) != media_state
    if is_changed:
        await lifecycle.lock_and_expire(transaction, user.organization_id)
    room_name = await transaction.session.scalar(
        update(RoomParticipant)
        .where(
            RoomParticipant.id == participant_id,
            RoomParticipant.last_heartbeat_at > transaction.now - HEARTBEAT_TIMEOUT,
        )
        .values(last_heartbeat_at=transaction.now, **media_state.model_dump(by_alias=False))
        .returning(RoomParticipant.room_name)
    )
    if room_name is None:
        raise NotInRoomError(f"Participant {participant_id} was removed from the room")
    room = await transaction.session.get_one(Room, room_name)
    if is_changed:
        await lifecycle.publish_room(transaction, room)
    return await load_session(transaction, room, participant_id)


async def leave_room(transaction: Transaction, user: User, participant_id: uuid.UUID) -> None:
    await lifecycle.lock_and_expire(transaction, user.organization_id)
    participant = await access.find_participant(transaction, user)
    if participant is not None and participant.id == participant_id:
        await lifecycle.leave_room(transaction, participant, "hung_up")


async def relay_signal(transaction: Transaction, user: User, envelope: SignalEnvelope) -> None:
    sender = await access.get_participant(transaction, user, envelope.sender_id)
    target = await transaction.session.get(RoomParticipant, envelope.target_id)
    if target is None or target.room_name != sender.room_name:
        raise NotInRoomError(f"Participant {envelope.target_id} is not in the sender's room")
    transaction.publish_event([target.login_id], RoomSignalEvent(envelope=envelope))
