import uuid
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from sadu.attachments.models import AttachmentKind
from sadu.core.schemas import Schema, constrain_text

MAX_WAVEFORM_LENGTH = 100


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


class AttachmentUpload(Schema):
    file: UploadFile
    kind: AttachmentKind | None = Field(
        None, description="Inferred from the file's type if absent. `file` keeps the bytes of a photo."
    )
    name: Annotated[str, constrain_text(1000)] | None = Field(
        None, description="Replaces the part's file name, which some HTTP clients percent-encode."
    )
    duration_sec: Annotated[int, Field(ge=1)] | None = Field(
        None, description="Implies the kind `voice`. The stored length is measured from the file."
    )
    waveform: list[Annotated[int, Field(ge=0, le=100)]] = Field(
        [], max_length=MAX_WAVEFORM_LENGTH, description="A voice note's levels, evenly spaced in time."
    )
