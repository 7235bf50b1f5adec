"""A seeded API process of its own, with a memory limit."""

import asyncio

import httpx
import psutil
import pytest

from dev.processes import API_ARGUMENTS, run_module, wait_for_api
from dev.seed import seed_database
from dev.services import create_isolated_settings
from tests.support.ports import find_free_port

MEMORY_HEADROOM_BYTES = 300 * 1024 * 1024


def limit_process_memory(process_id):
    # Only Linux can set the limit of another process.
    if psutil.LINUX:
        process = psutil.Process(process_id)
        limit = process.memory_info().data + MEMORY_HEADROOM_BYTES
        process.rlimit(psutil.RLIMIT_DATA, (limit, limit))


@pytest.fixture(scope="package")
def server_settings():
    with create_isolated_settings() as isolated_settings:
        with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
            runner.run(seed_database(isolated_settings))
        overrides = {"api_port": find_free_port(), "log_level": "ERROR"}
        settings = isolated_settings.model_copy(update=overrides)
        with run_module(API_ARGUMENTS, settings) as process:
            wait_for_api(settings.api_url)
            limit_process_memory(process.pid)
            yield settings


@pytest.fixture(scope="package")
def http_client(server_settings):
    with httpx.Client(base_url=server_settings.api_url, timeout=30) as client:
        yield client


@pytest.fixture(scope="package")
def create_auth_headers(http_client):
    def _create_auth_headers(login):
        token = http_client.post("/dev/sessions", json={"phone": login.phone}).json()["token"]
        return {"Authorization": f"Bearer {token}"}

    return _create_auth_headers
