from datetime import timedelta

from sqlalchemy import select

from sadu.attachments.models import Attachment
from sadu.attachments.service import delete_attachments
from sadu.core.runtime import Runtime

# A phone can go offline between an upload and its message, and stay so over a long holiday.
UNUSED_UPLOAD_LIFETIME = timedelta(days=14)
BATCH_SIZE = 1000


async def delete_unused_uploads(runtime: Runtime) -> None:
    while True:
        async with runtime.begin() as transaction:
            result = await transaction.session.scalars(
                select(Attachment.id)
                .where(
                    ~Attachment.is_claimed, Attachment.created_at < transaction.now - UNUSED_UPLOAD_LIFETIME
                )
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            )
            attachment_ids = result.all()
            if not attachment_ids:
                return
            await delete_attachments(transaction, attachment_ids)
