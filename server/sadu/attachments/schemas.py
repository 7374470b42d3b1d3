import uuid

from sadu.attachments.models import AttachmentKind
from sadu.core.schemas import Schema


class Attachment(Schema):
    """URLs are relative to the server's address and need the bearer token."""

    id: uuid.UUID
    kind: AttachmentKind
    url: str
    thumbnail_url: str | None
    name: str
    mime: str
    size_bytes: int
    width: int | None
    height: int | None
    duration_sec: int | None
    waveform: list[int] | None
