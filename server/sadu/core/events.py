"""Server events, and their transport between processes through one Redis channel."""

from collections.abc import Iterable, Iterator
from typing import Literal, NamedTuple

from sadu.core.schemas import Schema

Topic = Literal["account", "activity", "documents", "meetings", "projects", "timesheets", "timer", "stars"]


class ChangedEvent(Schema):
    """Data of `topic` changed, and the app refetches it."""

    type: Literal["changed"] = "changed"
    topic: Topic


class Delivery(NamedTuple):
    """A recipient is a user, a login or an organization: each socket subscribes to its three ids."""

    recipient_ids: list[str]
    frame: str


def encode_deliveries(process_id: str, deliveries: Iterable[Delivery]) -> str:
    """Build one Redis message, with a line per delivery. Compact JSON contains no line feed."""
    lines = (f"{','.join(recipient_ids)} {frame}" for recipient_ids, frame in deliveries)
    return "\n".join([process_id, *lines])


def decode_deliveries(process_id: str, payload: bytes) -> Iterator[Delivery]:
    """Yield nothing for a message of `process_id` itself, which has already delivered it."""
    if payload.startswith(process_id.encode()):
        return
    for line in payload.decode().split("\n")[1:]:
        recipient_ids, _, frame = line.partition(" ")
        yield Delivery(recipient_ids.split(","), frame)
