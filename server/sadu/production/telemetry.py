"""A request id, a log line and metrics for each request. Only route templates are recorded, never URLs."""

import secrets
import time
from http import HTTPMethod

import structlog
from prometheus_client import CollectorRegistry, Gauge, Histogram, start_http_server
from prometheus_client.multiprocess import MultiProcessCollector
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()

REQUEST_DURATION = Histogram(
    "sadu_http_request_duration_seconds",
    "Duration of HTTP requests",
    ["method", "route", "status"],
    buckets=[0.005, 0.01, 0.025, 0.05, 0.15, 0.5, 2, 10],
)
OPEN_SOCKETS = Gauge("sadu_open_sockets", "Open WebSocket connections", multiprocess_mode="livesum")


class TelemetryMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        if scope["type"] == "http":
            await self.serve_request(scope, receive, send, request_id)
        elif scope["type"] == "websocket":
            with OPEN_SOCKETS.track_inprogress():
                await self.app(scope, receive, send)
        else:
            await self.app(scope, receive, send)

    async def serve_request(self, scope: Scope, receive: Receive, send: Send, request_id: str) -> None:
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message.get("headers", ()), (b"x-request-id", request_id.encode())]
            await send(message)

        start_time = time.perf_counter()
        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            record_request(scope, status_code, time.perf_counter() - start_time)


def record_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    # Label values come from closed sets, so that clients cannot create time series.
    method = scope["method"] if scope["method"] in HTTPMethod.__members__ else "other"
    route = scope["root_path"] + scope["route"].path if "route" in scope else "unmatched"
    REQUEST_DURATION.labels(method, route, status_code).observe(duration_seconds)
    duration_ms = round(duration_seconds * 1000, 1)
    logger.info("request", method=method, route=route, status=status_code, duration_ms=duration_ms)


def serve_metrics(host: str, port: int, metrics_directory: str) -> None:
    """Serve the sum over all API processes, on a port that the public proxy does not forward."""
    registry = CollectorRegistry()
    MultiProcessCollector(registry, metrics_directory)  # type: ignore[no-untyped-call]
    start_http_server(port, host, registry)
