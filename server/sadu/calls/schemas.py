import uuid
from datetime import datetime
from typing import Literal

from sadu.calls.models import CallEndReason, CallMedia, CallState
from sadu.core.schemas import Schema
from sadu.users.schemas import UserSummary


class CallDetails(Schema):
    id: uuid.UUID
    room_name: str
    caller_id: uuid.UUID
    callee_id: uuid.UUID
    caller: UserSummary
    callee: UserSummary
    media: CallMedia
    state: CallState
    end_reason: CallEndReason | None
    started_at: datetime | None
    ended_at: datetime | None
    # A duration and not a time, because a phone's clock can be wrong.
    remaining_ring_ms: int


class CurrentCall(Schema):
    call: CallDetails | None


class MediaState(Schema):
    is_muted: bool
    is_camera_on: bool


class RoomMember(MediaState):
    id: uuid.UUID
    join_order: int
    user: UserSummary


class RoomSnapshot(Schema):
    name: str
    version: int
    members: list[RoomMember]


class IceServer(Schema):
    urls: list[str]
    username: str
    credential: str


class IceConfiguration(Schema):
    ice_servers: list[IceServer]
    ice_transport_policy: Literal["all", "relay"]


class RoomSession(Schema):
    participant_id: uuid.UUID
    room: RoomSnapshot
    ice_configuration: IceConfiguration


class MeetingRoomOccupancy(Schema):
    meeting_id: uuid.UUID
    user_ids: list[uuid.UUID]
