import uuid
from typing import Annotated, Literal

from pydantic import Field

from sadu.calls.models import CallMedia
from sadu.calls.schemas import CallDetails, RoomSnapshot
from sadu.core.schemas import Schema
from sadu.realtime.frames import ClientFrameBase


class CallInviteFrame(ClientFrameBase):
    type: Literal["call.invite"]
    call_id: uuid.UUID = Field(default_factory=uuid.uuid4)
    callee_id: uuid.UUID
    media: CallMedia = "audio"


class CallAcceptFrame(ClientFrameBase):
    type: Literal["call.accept"]
    call_id: uuid.UUID


class CallDeclineFrame(ClientFrameBase):
    type: Literal["call.decline"]
    call_id: uuid.UUID


class CallEndFrame(ClientFrameBase):
    """Cancels an outgoing call, or hangs up an active one."""

    type: Literal["call.end"]
    call_id: uuid.UUID


class CallRingingEvent(Schema):
    type: Literal["call.ringing"] = "call.ringing"
    call: CallDetails


class CallAcceptedEvent(Schema):
    type: Literal["call.accepted"] = "call.accepted"
    call: CallDetails


class CallEndedEvent(Schema):
    type: Literal["call.ended"] = "call.ended"
    call: CallDetails


class DescriptionSignal(Schema):
    kind: Literal["offer", "answer"]
    sdp: Annotated[str, Field(max_length=100_000)]


class CandidateSignal(Schema):
    kind: Literal["candidate"]
    candidate: Annotated[str, Field(max_length=2000)]
    sdp_mid: Annotated[str, Field(max_length=100)] | None


class SignalEnvelope(Schema):
    """`sender_id` and `target_id` are participants. `attempt` counts the peer connections between them."""

    sender_id: uuid.UUID
    target_id: uuid.UUID
    attempt: Annotated[int, Field(ge=0, le=1_000_000)]
    signal: DescriptionSignal | CandidateSignal


class RoomSignalFrame(ClientFrameBase):
    type: Literal["room.signal"]
    envelope: SignalEnvelope


class RoomSignalEvent(Schema):
    type: Literal["room.signal"] = "room.signal"
    envelope: SignalEnvelope


class RoomUpdatedEvent(Schema):
    type: Literal["room.updated"] = "room.updated"
    room: RoomSnapshot


class RoomRemovedEvent(Schema):
    """`is_cancelled`: the organizer cancelled the meeting, or this user's invitation."""

    type: Literal["room.removed"] = "room.removed"
    participant_id: uuid.UUID
    is_cancelled: bool
