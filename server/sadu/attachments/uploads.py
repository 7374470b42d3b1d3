"""Turns an uploaded file into stored files and an unsaved row. None of it needs a database connection."""

import io
import mimetypes
import re
from pathlib import PurePosixPath

from fastapi import UploadFile

from sadu.attachments.errors import VoiceNoteTooLongError
from sadu.attachments.models import Attachment, AttachmentKind
from sadu.attachments.schemas import AttachmentUpload
from sadu.attachments.service import add_attachment
from sadu.core.errors import InvalidRequestError
from sadu.core.images import resize_image
from sadu.core.runtime import Transaction
from sadu.core.storage import FileStorage, check_file_size, sanitize_file_name
from sadu.users.models import User

MAX_IMAGE_EDGE = 2048
MAX_THUMBNAIL_EDGE = 640
MAX_VOICE_SECONDS = 5 * 60
# Five minutes of uncompressed 48 kHz mono audio. The duration itself is the client's statement.
MAX_VOICE_BYTES = 30 * 1024 * 1024

DEFAULT_MIME = "application/octet-stream"
MIME_PATTERN = re.compile(r"[a-z0-9.+-]{1,30}/[a-z0-9.+_-]{1,100}")
# GIF is absent because re-encoding would drop its animation.
PHOTO_MIME_TYPES = ("image/jpeg", "image/png", "image/webp", "image/heic", "image/heif", "image/avif")


async def store_upload(storage: FileStorage, upload: AttachmentUpload) -> Attachment:
    check_file_size(upload.file.size or 0)
    name = sanitize_file_name(upload.name or upload.file.filename)
    mime = detect_mime(upload.file.content_type, name)
    kind = upload.kind or infer_kind(upload, mime)
    if kind == "image":
        return await store_image(storage, upload.file, name)
    if kind == "voice":
        check_voice_note(upload, mime)
    stored_file = await storage.save_upload(upload.file)
    attachment = Attachment(
        kind=kind, name=name, mime=mime, size_bytes=stored_file.size_bytes, storage_key=stored_file.key
    )
    if kind == "voice":
        attachment.duration_sec, attachment.waveform = upload.duration_sec, upload.waveform
    return attachment


async def create_attachment_from_bytes(
    transaction: Transaction,
    user: User,
    content: bytes,
    *,
    name: str,
    duration_sec: int | None = None,
    waveform: list[int] | None = None,
) -> Attachment:
    """Return an unclaimed attachment. The extension of `name` and `duration_sec` decide its kind."""
    file = UploadFile(io.BytesIO(content), size=len(content), filename=name)
    upload = AttachmentUpload(file=file, duration_sec=duration_sec, waveform=waveform or [])
    return await add_attachment(transaction, user, await store_upload(transaction.runtime.storage, upload))


def detect_mime(content_type: str | None, name: str) -> str:
    declared_mime = (content_type or "").partition(";")[0].strip().lower()
    if declared_mime != DEFAULT_MIME and MIME_PATTERN.fullmatch(declared_mime):
        return declared_mime
    return mimetypes.guess_type(name)[0] or DEFAULT_MIME


def infer_kind(upload: AttachmentUpload, mime: str) -> AttachmentKind:
    if upload.duration_sec is not None:
        return "voice"
    return "image" if mime in PHOTO_MIME_TYPES else "file"


def check_voice_note(upload: AttachmentUpload, mime: str) -> None:
    if upload.duration_sec is None or not mime.startswith("audio/"):
        raise InvalidRequestError("A voice note needs durationSec and a file of type audio/*")
    if upload.duration_sec > MAX_VOICE_SECONDS or (upload.file.size or 0) > MAX_VOICE_BYTES:
        raise VoiceNoteTooLongError(
            f"Voice note exceeds {MAX_VOICE_SECONDS} seconds or {MAX_VOICE_BYTES} bytes"
        )


async def store_image(storage: FileStorage, file: UploadFile, name: str) -> Attachment:
    image, thumbnail = await resize_image(file.file, [MAX_IMAGE_EDGE, MAX_THUMBNAIL_EDGE])
    has_matching_extension = mimetypes.guess_type(name)[0] == image.mime
    return Attachment(
        kind="image",
        name=name if has_matching_extension else PurePosixPath(name).stem + image.extension,
        mime=image.mime,
        size_bytes=len(image.content),
        storage_key=(await storage.save_bytes(image.content)).key,
        thumbnail_key=(await storage.save_bytes(thumbnail.content)).key,
        width=image.width,
        height=image.height,
    )
