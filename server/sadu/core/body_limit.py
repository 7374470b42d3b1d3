from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sadu.core.error_handlers import build_error_response
from sadu.core.errors import ApiError, RequestTooLargeError
from sadu.core.storage import MAX_FILE_BYTES, FileTooLargeError

MAX_JSON_BYTES = 1024 * 1024
MAX_MULTIPART_BYTES = MAX_FILE_BYTES + 64 * 1024


def get_body_limit(content_type: str) -> tuple[int, ApiError]:
    if content_type.startswith("multipart/form-data"):
        return MAX_MULTIPART_BYTES, FileTooLargeError(f"File exceeds {MAX_FILE_BYTES} bytes")
    return MAX_JSON_BYTES, RequestTooLargeError(f"Request body exceeds {MAX_JSON_BYTES} bytes")


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or while it streams if it declares none."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        max_bytes, error = get_body_limit(headers.get("content-type", ""))
        if int(headers.get("content-length", 0)) > max_bytes:
            await build_error_response(error)(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise error
            return message

        await self.app(scope, receive_within_limit, send)
