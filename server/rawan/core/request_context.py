"""Request ids, the access log, request metrics and the response to an unhandled exception."""

import time
from uuid import uuid4

import structlog
from prometheus_client import Histogram
from starlette.datastructures import MutableHeaders
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rawan.core.error_handlers import build_error_response

REQUEST_DURATION = Histogram(
    "rawan_http_request_duration_seconds",
    "Duration of HTTP requests",
    labelnames=["route", "status"],
    buckets=[0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 15],
)

logger = structlog.get_logger()


class RequestContextMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("x-request-id", request_id)
                # Milliseconds since the epoch. The app's countdowns use it, not the phone's clock.
                headers.append("x-server-time", str(time.time_ns() // 1_000_000))
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception as error:
                if status_code is not None:
                    raise
                response = build_error_response(Request(scope), error)
                await response(scope, receive, send_with_headers)
            _record_request(scope, status_code, time.perf_counter() - start_time)


def _record_request(scope: Scope, status_code: int | None, duration_seconds: float) -> None:
    # A path as the label would let clients create unlimited time series.
    route_name = getattr(scope.get("route"), "name", None) or "other"
    REQUEST_DURATION.labels(route_name, status_code).observe(duration_seconds)
    # The query string is omitted: it holds positions and search text.
    logger.info(
        "request",
        method=scope["method"],
        path=scope["path"],
        status=status_code,
        duration_ms=round(duration_seconds * 1000, 1),
    )
