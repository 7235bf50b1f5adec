"""The resources that one API or worker process shares between its transactions."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

import socketio
from sqlalchemy.ext.asyncio import AsyncEngine

from rawan.core.database import create_database_engine
from rawan.core.settings import Settings
from rawan.geo.region import Region, load_region
from rawan.realtime.server import create_socket_server
from rawan.runtime.gateways import Gateways


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    gateways: Gateways
    engine: AsyncEngine
    checkout_lock: asyncio.Lock
    socket_server: socketio.AsyncServer
    region: Region
    get_time: Callable[[], datetime]


def create_runtime(settings: Settings, gateways: Gateways) -> Runtime:
    return Runtime(
        settings=settings,
        gateways=gateways,
        engine=create_database_engine(settings.database_url, settings.database_pool_size),
        checkout_lock=asyncio.Lock(),
        socket_server=create_socket_server(settings),
        region=load_region(settings.region_directory),
        get_time=lambda: datetime.now(UTC),
    )
