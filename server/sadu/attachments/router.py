from typing import Annotated

from fastapi import APIRouter, File

from sadu.attachments.schemas import Attachment, AttachmentUpload
from sadu.attachments.service import add_attachment
from sadu.attachments.uploads import store_upload
from sadu.auth.uploads import Uploader, UploadRoute
from sadu.core.dependencies import CurrentRuntime

router = APIRouter(tags=["attachments"], route_class=UploadRoute)


@router.post("/attachments")
async def upload_attachment(
    upload: Annotated[AttachmentUpload, File()], runtime: CurrentRuntime, user: Uploader
) -> Attachment:
    attachment = await store_upload(runtime.storage, upload)
    async with runtime.begin() as transaction:
        return Attachment.model_validate(await add_attachment(transaction, user, attachment))
