import asyncio
import hashlib
import os
import unicodedata
import uuid
from collections.abc import AsyncIterable, AsyncIterator
from dataclasses import dataclass
from pathlib import Path, PurePosixPath

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from fastapi.responses import FileResponse

from sadu.core.errors import ApiError

MAX_FILE_BYTES = 100 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 200
CHUNK_BYTES = 1024 * 1024
INLINE_MIME_TYPES = ("application/pdf", "image/jpeg", "image/png", "image/gif", "image/webp", "audio/")


class FileTooLargeError(ApiError):
    code = "file_too_large"
    status_code = 413


class FileEmptyError(ApiError):
    code = "file_empty"
    status_code = 422


@dataclass(frozen=True)
class StoredFile:
    key: str
    size_bytes: int
    sha256: str


class FileStorage:
    """Immutable files under random keys. A user's file name never reaches the file system."""

    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_path(self, key: str) -> Path:
        return self.root_directory / key[:2] / key

    async def save_upload(self, upload: UploadFile) -> StoredFile:
        async def read_chunks() -> AsyncIterator[bytes]:
            while chunk := await upload.read(CHUNK_BYTES):
                yield chunk

        return await self.save_chunks(read_chunks())

    async def save_bytes(self, content: bytes) -> StoredFile:
        async def read_chunks() -> AsyncIterator[bytes]:
            yield content

        return await self.save_chunks(read_chunks())

    async def save_chunks(self, chunks: AsyncIterable[bytes]) -> StoredFile:
        key = uuid.uuid4().hex
        try:
            return await self.write_file(key, chunks)
        except BaseException:
            await self.delete_file(key)
            raise

    async def write_file(self, key: str, chunks: AsyncIterable[bytes]) -> StoredFile:
        path = self.get_path(key)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        digest, size_bytes = hashlib.sha256(), 0
        async with aiofiles.open(path, "wb") as file:
            async for chunk in chunks:
                size_bytes += len(chunk)
                check_file_size(size_bytes)
                digest.update(chunk)
                await file.write(chunk)
        check_file_size(size_bytes)
        await asyncio.to_thread(flush_to_disk, path)
        return StoredFile(key, size_bytes, digest.hexdigest())

    async def copy_file(self, key: str) -> str:
        """Return the key of an independent copy. Files are immutable, so a hard link is one."""
        copy_key = uuid.uuid4().hex
        await aiofiles.os.makedirs(self.get_path(copy_key).parent, exist_ok=True)
        await aiofiles.os.link(self.get_path(key), self.get_path(copy_key))
        await asyncio.to_thread(flush_to_disk, self.get_path(copy_key))
        return copy_key

    async def delete_file(self, key: str) -> None:
        await aiofiles.os.wrap(self.get_path(key).unlink)(missing_ok=True)

    def build_response(self, key: str, name: str, mime: str) -> FileResponse:
        """A download with range support that a browser never renders as a page."""
        return FileResponse(
            self.get_path(key),
            filename=name,
            media_type=mime if mime.startswith(INLINE_MIME_TYPES) else "application/octet-stream",
            headers={
                "X-Content-Type-Options": "nosniff",
                "Content-Security-Policy": "sandbox",
                "Cache-Control": "private, no-store",
            },
        )


def check_file_size(size_bytes: int) -> None:
    if size_bytes == 0:
        raise FileEmptyError("File has 0 bytes")
    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError(f"File exceeds {MAX_FILE_BYTES} bytes")


def flush_to_disk(path: Path) -> None:
    """Make a file and its directory entries survive a power loss, before a committed row refers to it."""
    for entry in (path, path.parent, path.parent.parent):
        descriptor = os.open(entry, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


def sanitize_file_name(name: str | None) -> str:
    """Drop directories, control characters and direction overrides, and keep the extension."""
    base_name = PurePosixPath((name or "").replace("\\", "/")).name
    characters = (char for char in base_name if unicodedata.category(char) not in ("Cc", "Cf", "Cs"))
    path = PurePosixPath(unicodedata.normalize("NFC", "".join(characters)).strip(" .") or "file")
    suffix = path.suffix[:20]
    return path.stem[: MAX_FILE_NAME_LENGTH - len(suffix)] + suffix
