from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sadu.core.errors import RequestTooLargeError
from sadu.core.storage import MAX_FILE_BYTES, FileTooLargeError

MAX_JSON_BYTES = 1024 * 1024
MAX_MULTIPART_BYTES = MAX_FILE_BYTES + 64 * 1024


def allow_file_upload(scope: Scope) -> None:
    """Raise the body limit of one request. Call it after authentication and before the body is read."""
    scope["state"]["is_file_upload"] = True


def check_body_size(scope: Scope, size_bytes: int) -> None:
    if scope["state"].get("is_file_upload"):
        if size_bytes > MAX_MULTIPART_BYTES:
            raise FileTooLargeError(f"File exceeds {MAX_FILE_BYTES} bytes")
    elif size_bytes > MAX_JSON_BYTES:
        raise RequestTooLargeError(f"Request body exceeds {MAX_JSON_BYTES} bytes")


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or while it streams if it declares none."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        scope.setdefault("state", {})
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(scope, declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(scope, received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
