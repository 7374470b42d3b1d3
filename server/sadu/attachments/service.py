"""The life of an attachment after its upload: claim, copy, download and deletion."""

import uuid
from collections.abc import Sequence
from functools import partial

from fastapi.responses import FileResponse
from sqlalchemy import delete, update

from sadu.attachments.models import Attachment
from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.users.models import User


async def claim_attachment(transaction: Transaction, user: User, attachment_id: uuid.UUID) -> Attachment:
    """Bind an upload to a message. Only its uploader can, and only once."""
    attachment = await transaction.session.scalar(
        update(Attachment)
        .where(Attachment.id == attachment_id, Attachment.uploader_id == user.id, ~Attachment.is_claimed)
        .values(is_claimed=True)
        .returning(Attachment)
    )
    if attachment is None:
        raise NotFoundError(f"Attachment {attachment_id} is not an unused upload of user {user.id}")
    return attachment


async def copy_attachment(transaction: Transaction, user: User, source: Attachment) -> Attachment:
    """Return a claimed copy that outlives `source`. The caller has checked that `user` may see `source`."""
    storage = transaction.runtime.storage
    attachment = Attachment(
        kind=source.kind,
        name=source.name,
        mime=source.mime,
        size_bytes=source.size_bytes,
        storage_key=await storage.copy_file(source.storage_key),
        thumbnail_key=await storage.copy_file(source.thumbnail_key) if source.thumbnail_key else None,
        width=source.width,
        height=source.height,
        duration_sec=source.duration_sec,
        waveform=source.waveform,
        is_claimed=True,
    )
    return await add_attachment(transaction, user, attachment)


async def create_attachment_from_stored_file(
    transaction: Transaction, user: User, storage_key: str, *, name: str, mime: str, size_bytes: int
) -> Attachment:
    """Return an unclaimed file attachment with its own copy of the file at `storage_key`."""
    copy_key = await transaction.runtime.storage.copy_file(storage_key)
    attachment = Attachment(kind="file", name=name, mime=mime, size_bytes=size_bytes, storage_key=copy_key)
    return await add_attachment(transaction, user, attachment)


async def add_attachment(transaction: Transaction, user: User, attachment: Attachment) -> Attachment:
    attachment.uploader_id = user.id
    attachment.created_at = transaction.now
    transaction.session.add(attachment)
    await transaction.session.flush()
    return attachment


async def delete_attachments(transaction: Transaction, attachment_ids: Sequence[uuid.UUID]) -> None:
    """Delete the rows now and their files after commit."""
    deleted_rows = await transaction.session.execute(
        delete(Attachment)
        .where(Attachment.id.in_(attachment_ids))
        .returning(Attachment.storage_key, Attachment.thumbnail_key)
    )
    for key in (key for row in deleted_rows for key in row if key):
        transaction.run_after_commit(partial(transaction.runtime.storage.delete_file, key))


def build_download_response(transaction: Transaction, attachment: Attachment) -> FileResponse:
    storage = transaction.runtime.storage
    return storage.build_response(attachment.storage_key, attachment.name, attachment.mime)


def build_thumbnail_response(transaction: Transaction, attachment: Attachment) -> FileResponse:
    if attachment.thumbnail_key is None:
        raise NotFoundError(f"Attachment {attachment.id} has no thumbnail")
    storage = transaction.runtime.storage
    return storage.build_response(attachment.thumbnail_key, attachment.name, attachment.mime)
