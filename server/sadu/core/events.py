"""Server events, and their transport between processes through one Redis channel."""

import uuid
from collections.abc import Iterable
from typing import Literal

import orjson

from sadu.core.schemas import Schema

Topic = Literal["account", "activity", "documents", "meetings", "projects", "timesheets", "timer", "stars"]


class ChangedEvent(Schema):
    """Data of `topic` changed, and the app refetches it."""

    type: Literal["changed"] = "changed"
    topic: Topic


def encode_delivery(recipient_ids: Iterable[uuid.UUID], event: Schema) -> bytes:
    """A recipient is a user, a login or an organization: each socket subscribes to its three ids."""
    return orjson.dumps([[str(recipient_id) for recipient_id in recipient_ids], event.model_dump_json()])


def decode_delivery(payload: bytes) -> tuple[list[str], str]:
    recipient_ids, frame = orjson.loads(payload)
    return recipient_ids, frame
