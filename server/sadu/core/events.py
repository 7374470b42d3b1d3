"""Server events, and their transport between processes through one Redis channel."""

import uuid
from collections.abc import Iterable, Iterator
from typing import Literal

from sadu.core.schemas import Schema

Topic = Literal["account", "activity", "documents", "meetings", "projects", "timesheets", "timer", "stars"]


class ChangedEvent(Schema):
    """Data of `topic` changed, and the app refetches it."""

    type: Literal["changed"] = "changed"
    topic: Topic


def encode_delivery(recipient_ids: Iterable[uuid.UUID | str], event: Schema) -> str:
    """A recipient is a user, a login or an organization: each socket subscribes to its three ids."""
    return f"{','.join(map(str, recipient_ids))} {event.model_dump_json()}"


def join_deliveries(deliveries: Iterable[str]) -> str:
    """Build one Redis message. Compact JSON contains no line feed."""
    return "\n".join(deliveries)


def decode_deliveries(payload: bytes) -> Iterator[tuple[list[str], str]]:
    """Yield the recipient ids and the frame of each delivery in a Redis message."""
    for delivery in payload.decode().split("\n"):
        recipient_ids, _, frame = delivery.partition(" ")
        yield recipient_ids.split(","), frame
