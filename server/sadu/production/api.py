import gc
import os
import tempfile

import uvicorn
from starlette.types import ASGIApp
from uvicorn.supervisors import Multiprocess

from sadu.app import UVICORN_OPTIONS, create_app
from sadu.core.clock import SystemClock
from sadu.core.mail import SmtpMailer
from sadu.core.settings import Settings
from sadu.production.checks import load_settings
from sadu.production.logs import configure_logging
from sadu.production.telemetry import TelemetryMiddleware, serve_metrics

SHUTDOWN_TIMEOUT_SECONDS = 25
YOUNG_COLLECTION_THRESHOLD = 20_000
# A process that is still importing cannot answer the supervisor, which would restart it.
HEALTH_CHECK_TIMEOUT_SECONDS = 60


def create_production_app() -> ASGIApp:
    """Uvicorn calls this in each API process."""
    settings = load_settings()
    configure_logging(settings.log_level)
    app = TelemetryMiddleware(create_app(settings, SystemClock(), SmtpMailer(settings)))
    # A full collection would scan every imported object and stall all sockets for tens of milliseconds.
    gc.freeze()
    gc.set_threshold(YOUNG_COLLECTION_THRESHOLD)
    return app


def supervise_api_processes(settings: Settings, host: str, port: int, process_count: int) -> None:
    """Restart processes that die. SIGTERM stops them after their current requests."""
    config = uvicorn.Config(
        f"{__name__}:{create_production_app.__name__}",
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
        **UVICORN_OPTIONS,
    )
    with tempfile.TemporaryDirectory(prefix="sadu-metrics-") as metrics_directory:
        # prometheus_client reads this variable on import, in each spawned process.
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = metrics_directory
        if settings.metrics_port is not None:
            serve_metrics(settings.metrics_host, settings.metrics_port, metrics_directory)
        Multiprocess(config, sockets=[config.bind_socket()]).run()
