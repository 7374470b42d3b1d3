from datetime import timedelta

from sqlalchemy import func, select

from sadu.calls.models import RING_TIMEOUT, Call, Room, RoomParticipant
from sadu.calls.schemas import CallDetails, MeetingRoomOccupancy, RoomMember, RoomSnapshot
from sadu.core.runtime import Transaction
from sadu.meetings.access import select_meetings
from sadu.meetings.models import Meeting
from sadu.users.models import User
from sadu.users.schemas import UserSummary


async def load_call_details(transaction: Transaction, call: Call) -> CallDetails:
    remaining = call.created_at + RING_TIMEOUT - transaction.now if call.state == "ringing" else timedelta()
    return CallDetails(
        id=call.id,
        room_name=call.room_name,
        caller_id=call.caller_id,
        callee_id=call.callee_id,
        caller=UserSummary.model_validate(await transaction.session.get_one(User, call.caller_id)),
        callee=UserSummary.model_validate(await transaction.session.get_one(User, call.callee_id)),
        media=call.media,
        state=call.state,
        end_reason=call.end_reason,
        started_at=call.started_at,
        ended_at=call.ended_at,
        remaining_ring_ms=max(0, remaining // timedelta(milliseconds=1)),
    )


async def list_room_participants(transaction: Transaction, room_name: str) -> list[RoomParticipant]:
    query = select(RoomParticipant).where(RoomParticipant.room_name == room_name)
    return list(await transaction.session.scalars(query))


async def load_room_snapshot(transaction: Transaction, room: Room) -> RoomSnapshot:
    rows = await transaction.session.execute(
        select(RoomParticipant, User)
        .join(User)
        .where(RoomParticipant.room_name == room.name)
        .order_by(RoomParticipant.join_order)
    )
    members = [
        RoomMember(
            id=participant.id,
            join_order=participant.join_order,
            user=UserSummary.model_validate(user),
            is_muted=participant.is_muted,
            is_camera_on=participant.is_camera_on,
        )
        for participant, user in rows
    ]
    return RoomSnapshot(name=room.name, version=room.version, members=members)


async def list_occupied_rooms(transaction: Transaction, user: User) -> list[MeetingRoomOccupancy]:
    rows = await transaction.session.execute(
        select_meetings(user)
        .with_only_columns(Meeting.id, func.array_agg(RoomParticipant.user_id))
        .join(Room, Room.meeting_id == Meeting.id)
        .join(RoomParticipant, RoomParticipant.room_name == Room.name)
        .group_by(Meeting.id)
    )
    return [MeetingRoomOccupancy(meeting_id=meeting_id, user_ids=user_ids) for meeting_id, user_ids in rows]
