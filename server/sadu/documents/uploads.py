from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sadu.attachments.uploads import detect_mime
from sadu.core.errors import ApiError
from sadu.core.storage import FileStorage, sanitize_file_name
from sadu.documents.schemas import DocumentUpload
from sadu.documents.service import IncomingFile


@asynccontextmanager
async def store_upload(storage: FileStorage, upload: DocumentUpload) -> AsyncIterator[IncomingFile]:
    """Store the file unchanged, and delete it again if the block refuses it."""
    name = sanitize_file_name(upload.name or upload.file.filename)
    stored_file = await storage.save_upload(upload.file)
    try:
        yield IncomingFile(
            stored_file, name, detect_mime(upload.file.content_type, name), upload.client_upload_id
        )
    except ApiError:
        await storage.delete_file(stored_file.key)
        raise
