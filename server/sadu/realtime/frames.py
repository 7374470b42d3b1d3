from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, Literal, TypeVar

from sadu.core.runtime import Runtime
from sadu.core.schemas import Schema, constrain_text
from sadu.realtime.connection import Connection


class ClientFrameBase(Schema):
    """Base of the frames that a client sends. An `error` event repeats the `id` of the refused frame."""

    id: Annotated[str, constrain_text(64)] | None = None


class AuthFrame(ClientFrameBase):
    """With `acceptsBatches`, queued events share one frame: `{"type": "batch", "events": [...]}`."""

    type: Literal["auth"]
    access_token: Annotated[str, constrain_text(1000)]
    accepts_batches: bool = False


class PingFrame(ClientFrameBase):
    type: Literal["ping"]


class ReadyEvent(Schema):
    type: Literal["ready"] = "ready"
    server_time: datetime


class PongEvent(Schema):
    type: Literal["pong"] = "pong"
    server_time: datetime


class AcknowledgementEvent(Schema):
    """The frame with this `id` succeeded. Frames without an `id` get no acknowledgement."""

    type: Literal["ack"] = "ack"
    id: str


class ErrorEvent(Schema):
    type: Literal["error"] = "error"
    id: str | None
    code: str
    message: str


Frame = TypeVar("Frame", bound=ClientFrameBase)


@dataclass(frozen=True)
class FrameRoute(Generic[Frame]):
    """`handle` runs for each frame of `schema`, in order per socket, and opens its own transaction.

    Consecutive frames of commutative routes run together, because their order does not change the result.
    """

    schema: type[Frame]
    handle: Callable[[Runtime, Connection, Frame], Awaitable[None]]
    is_commutative: bool = False


AnyFrameRoute = FrameRoute[Any]
