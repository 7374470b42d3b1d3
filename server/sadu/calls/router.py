import uuid

from fastapi import APIRouter

from sadu.auth.dependencies import CurrentIdentity, CurrentUser
from sadu.calls import access, queries, rooms
from sadu.calls.schemas import CurrentCall, MediaState, MeetingRoomOccupancy, RoomSession
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Page

router = APIRouter(tags=["calls"])


@router.get("/calls/current")
async def get_current_call(transaction: CurrentTransaction, user: CurrentUser) -> CurrentCall:
    """The ringing or active call, for a device that has just connected."""
    call = await access.find_open_call(transaction, user)
    return CurrentCall(call=await queries.load_call_details(transaction, call) if call else None)


@router.post("/calls/{call_id}/join")
async def join_call_room(
    call_id: uuid.UUID, body: MediaState, transaction: CurrentTransaction, identity: CurrentIdentity
) -> RoomSession:
    return await rooms.join_call_room(transaction, identity, call_id, body)


@router.post("/meetings/{meeting_id}/join")
async def join_meeting_room(
    meeting_id: uuid.UUID, body: MediaState, transaction: CurrentTransaction, identity: CurrentIdentity
) -> RoomSession:
    return await rooms.join_meeting_room(transaction, identity, meeting_id, body)


@router.get("/meeting-rooms")
async def list_occupied_rooms(
    transaction: CurrentTransaction, user: CurrentUser
) -> Page[MeetingRoomOccupancy]:
    return Page(items=await queries.list_occupied_rooms(transaction, user))


@router.put("/room-participants/{participant_id}")
async def send_room_heartbeat(
    participant_id: uuid.UUID, body: MediaState, transaction: CurrentTransaction, user: CurrentUser
) -> RoomSession:
    return await rooms.record_heartbeat(transaction, user, participant_id, body)


@router.delete("/room-participants/{participant_id}", status_code=204)
async def leave_room(participant_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> None:
    await rooms.leave_room(transaction, user, participant_id)
