import time
import traceback

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from nyas.core.error_handlers import build_error_response
from nyas.core.errors import InternalError, TooLargeError

MAX_JSON_BYTES = 1024 * 1024
MAX_FILE_BYTES = 15 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
HSTS_SECONDS = 365 * 24 * 60 * 60
UPLOAD_PATHS = ("/media", "/donations/import")

logger = structlog.get_logger()


class BodyLimitMiddleware:
    """Applies the body limit of the path, and refuses a declared excess in the error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        is_upload = scope["path"] in UPLOAD_PATHS
        max_bytes = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BYTES
        content_length = int(Headers(scope=scope).get("content-length", 0))
        if content_length > max_bytes:
            error = TooLargeError(f"Content-Length {content_length} exceeds {max_bytes} bytes")
            return await build_error_response(error)(scope, receive, send)
        return await RequestBodyLimitMiddleware(self._app, max_bytes)(scope, receive, send)


class ResponseMiddleware:
    """Sets the default response headers, answers unhandled exceptions, and logs each request.

    The log holds the route's template and an exception's type and stack. A query string or an
    exception's message can contain a tax id, so neither is logged.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers["X-Content-Type-Options"] = "nosniff"
                if scope["scheme"] == "https":
                    headers["Strict-Transport-Security"] = f"max-age={HSTS_SECONDS}"
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception as error:
            log_exception("request_failed", error)
            if status_code is None:
                response = build_error_response(InternalError("Unhandled exception; see the log"))
                await response(scope, receive, send_with_headers)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


def log_exception(event: str, error: BaseException) -> None:
    logger.error(
        event, error=type(error).__name__, stack="".join(traceback.format_tb(error.__traceback__))
    )
