"""Request size limits. Starlette's own limiter answers in plain, untranslated text."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rawan.core.errors import BodyTooLargeError, UploadTooLargeError

MAX_JSON_KILOBYTES = 64
MAX_JSON_BYTES = MAX_JSON_KILOBYTES * 1024
MAX_UPLOAD_MEGABYTES = 10
MULTIPART_OVERHEAD_BYTES = 1024
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, upload_path: str) -> None:
        self.app = app
        self.upload_path = upload_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            declared_bytes = int(Headers(scope=scope).get("content-length", 0))
            self._check_size(scope["path"], declared_bytes)
            message = await receive()
            # A chunked body declares no length, so count what arrives too.
            received_bytes += len(message.get("body", b""))
            self._check_size(scope["path"], received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

    def _check_size(self, path: str, byte_count: int) -> None:
        if path == self.upload_path:
            if byte_count > MAX_UPLOAD_BYTES:
                raise UploadTooLargeError(
                    f"body of {byte_count} bytes exceeds MAX_UPLOAD_BYTES",
                    megabytes=MAX_UPLOAD_MEGABYTES,
                )
        elif byte_count > MAX_JSON_BYTES:
            raise BodyTooLargeError(
                f"body of {byte_count} bytes exceeds MAX_JSON_BYTES", kilobytes=MAX_JSON_KILOBYTES
            )
