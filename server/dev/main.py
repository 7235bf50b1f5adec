"""The dev API: the production application with in-memory gateways and the `/dev` routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from structlog.dev import ConsoleRenderer, plain_traceback

from dev.gateways import FakePushGateway, InMemorySmsGateway
from dev.router import create_dev_router
from dev.settings import DevSettings
from rawan.app import create_app
from rawan.core.logging import configure_logging
from rawan.runtime.context import create_runtime
from rawan.runtime.gateways import Gateways


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    configure_logging(settings.log_level, ConsoleRenderer(exception_formatter=plain_traceback))
    sms_gateway, push_gateway = InMemorySmsGateway(), FakePushGateway()

    app = create_app(create_runtime(settings, Gateways(sms_gateway, push_gateway)))
    app.include_router(create_dev_router(sms_gateway, push_gateway))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["x-server-time"],
    )
    return app
