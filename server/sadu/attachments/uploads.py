"""Turns an uploaded file into stored files and an unsaved row. None of it needs a database connection."""

import io
import mimetypes
import re
from pathlib import PurePosixPath

from fastapi import UploadFile

from sadu.attachments.models import Attachment, AttachmentKind
from sadu.attachments.schemas import AttachmentUpload
from sadu.attachments.service import add_attachment
from sadu.attachments.voice import measure_voice_note
from sadu.core.errors import InvalidRequestError
from sadu.core.images import resize_image
from sadu.core.runtime import Transaction
from sadu.core.storage import FileStorage, check_file_size, sanitize_file_name
from sadu.users.models import User

MAX_IMAGE_EDGE = 2048
MAX_THUMBNAIL_EDGE = 640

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
    attachment = Attachment(kind=kind, name=name, mime=mime)
    if kind == "voice":
        if not mime.startswith("audio/"):
            raise InvalidRequestError(f"file: a voice note must have a type of audio/*, got {mime}")
        attachment.duration_sec, attachment.waveform = await measure_voice_note(upload.file), upload.waveform
    stored_file = await storage.save_upload(upload.file)
    attachment.size_bytes, attachment.storage_key = stored_file.size_bytes, stored_file.key
    return attachment


async def create_attachment_from_bytes(
    transaction: Transaction,
    user: User,
    content: bytes,
    *,
    name: str,
    waveform: list[int] | None = None,
) -> Attachment:
    """Return an unclaimed attachment. With a `waveform` it is a voice note; otherwise `name` decides."""
    file = UploadFile(io.BytesIO(content), size=len(content), filename=name)
    upload = AttachmentUpload(file=file, kind="voice" if waveform else None, waveform=waveform or [])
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


async def store_image(storage: FileStorage, file: UploadFile, name: str) -> Attachment:
    image, thumbnail = await resize_image(file.file, [MAX_IMAGE_EDGE, MAX_THUMBNAIL_EDGE])
    image_key = (await storage.save_bytes(image.content)).key
    try:
        thumbnail_key = (await storage.save_bytes(thumbnail.content)).key
    except OSError:
        await storage.delete_file(image_key)
        raise
    has_matching_extension = mimetypes.guess_type(name)[0] == image.mime
    return Attachment(
        kind="image",
        name=name if has_matching_extension else PurePosixPath(name).stem + image.extension,
        mime=image.mime,
        size_bytes=len(image.content),
        storage_key=image_key,
        thumbnail_key=thumbnail_key,
        width=image.width,
        height=image.height,
    )
