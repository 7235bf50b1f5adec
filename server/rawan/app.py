"""Assembly of the HTTP routes and the Socket.IO server into one ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from rawan.account_deletion.router import router as account_deletion_router
from rawan.accounts.router import router as accounts_router
from rawan.activity.router import router as activity_router
from rawan.admin.router import router as admin_router
from rawan.chat.router import router as chat_router
from rawan.core.body_limit import BodyLimitMiddleware
from rawan.core.error_handlers import register_error_handlers
from rawan.core.errors import ErrorBody
from rawan.core.request_context import RequestContextMiddleware
from rawan.dispatch.router import router as dispatch_router
from rawan.drivers.router import router as drivers_router
from rawan.fares.router import router as fares_router
from rawan.listings.router import router as listings_router
from rawan.notifications.router import router as notifications_router
from rawan.operations.router import router as operations_router
from rawan.orders.router import router as orders_router
from rawan.photos.router import router as photos_router
from rawan.photos.storage import get_public_directory
from rawan.photos.urls import MEDIA_PATH
from rawan.places.router import router as places_router
from rawan.profiles.router import router as profiles_router
from rawan.reports.router import router as reports_router
from rawan.restaurants.router import router as restaurants_router
from rawan.rides.router import router as rides_router
from rawan.runtime.context import Runtime
from rawan.socket_handlers import register_socket_handlers

ROUTERS = (
    operations_router,
    accounts_router,
    profiles_router,
    photos_router,
    notifications_router,
    places_router,
    fares_router,
    drivers_router,
    dispatch_router,
    rides_router,
    restaurants_router,
    orders_router,
    listings_router,
    chat_router,
    activity_router,
    reports_router,
    account_deletion_router,
    admin_router,
)
GZIP_LEVEL = 4


def create_app(runtime: Runtime) -> FastAPI:
    public_directory = get_public_directory(runtime.settings)
    public_directory.mkdir(parents=True, exist_ok=True)

    @asynccontextmanager
    async def dispose_engine_on_shutdown(_: FastAPI) -> AsyncIterator[None]:
        yield
        await runtime.engine.dispose()

    app = FastAPI(
        title="Rawan",
        version=version("rawan"),
        openapi_url=None,
        lifespan=dispose_engine_on_shutdown,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    app.state.runtime = runtime

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, upload_path=photos_router.prefix)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestContextMiddleware)

    for router in ROUTERS:
        app.include_router(router)
    app.mount(MEDIA_PATH, StaticFiles(directory=public_directory))

    register_socket_handlers(runtime)
    app.mount("/socket.io", socketio.ASGIApp(runtime.socket_server))
    return app
