"""The production API: `python -m rawan.main`."""

import gc
import sys

import structlog
import uvicorn
from fastapi import FastAPI
from prometheus_client import CollectorRegistry, start_http_server
from prometheus_client.multiprocess import MultiProcessCollector
from uvicorn.config import STARTUP_FAILURE

from rawan.app import create_app
from rawan.core.body_limit import MAX_JSON_BYTES
from rawan.core.logging import configure_logging
from rawan.core.settings import ApiSettings, Settings, check_environment
from rawan.geo.errors import RegionFileError
from rawan.operations.push import LoggingPushGateway
from rawan.operations.sms_queue import QueuedSmsGateway
from rawan.runtime.context import create_runtime
from rawan.runtime.gateways import Gateways

# Longer than nginx's 60 s, so that nginx never reuses a connection that uvicorn is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 15
# uvicorn kills a worker that misses its health check, as one may while it loads a large region.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60
# The default of 700 starts a collection several times in one request, while its objects are live.
GC_ALLOCATION_THRESHOLD = 10_000

logger = structlog.get_logger()


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    gateways = Gateways(QueuedSmsGateway(settings), LoggingPushGateway())
    try:
        app = create_app(create_runtime(settings, gateways))
    except RegionFileError as error:
        logger.error("region_invalid", cause=str(error))
        # uvicorn restarts a worker that exits with any other status.
        sys.exit(STARTUP_FAILURE)
    # A full collection that scans the region and the libraries pauses every request for 0.2 s.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def serve_metrics(api_settings: ApiSettings) -> None:
    """Serve the sum over all workers on a port of its own, which no API request can reach."""
    registry = CollectorRegistry()
    MultiProcessCollector(registry, api_settings.prometheus_multiproc_dir)  # type: ignore[no-untyped-call]
    start_http_server(api_settings.metrics_port, api_settings.metrics_host, registry)


def serve_api() -> None:
    check_environment(Settings, ApiSettings)
    configure_logging(Settings().log_level)
    api_settings = ApiSettings()
    serve_metrics(api_settings)
    uvicorn.run(
        "rawan.main:create_production_app",
        factory=True,
        host=api_settings.api_host,
        port=api_settings.api_port,
        workers=api_settings.api_workers,
        forwarded_allow_ips=api_settings.trusted_proxies,
        access_log=False,
        log_config=None,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_JSON_BYTES,
        # Socket.IO sends its own pings, and each one wakes the radio of a phone.
        ws_ping_interval=None,
    )


if __name__ == "__main__":
    serve_api()
