"""The processes of a dev server, for tests and benchmarks that start their own."""

import os
import subprocess
import sys
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager

import httpx

from dev.settings import SERVER_DIRECTORY, DevSettings

API_ARGUMENTS = ("dev", "api")
WORKER_ARGUMENTS = ("dev", "worker")
BEAT_ARGUMENTS = ("dev", "beat")
SIMULATOR_ARGUMENTS = ("dev.simulator",)

START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 5


def build_environment(settings: DevSettings) -> dict[str, str]:
    return {
        **os.environ,
        "API_PORT": str(settings.api_port),
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "REGION_DIRECTORY": str(settings.region_directory.resolve()),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "LOG_LEVEL": settings.log_level,
    }


@contextmanager
def run_module(
    arguments: Sequence[str], settings: DevSettings
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m <arguments>` with `settings` until the block ends."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY, env=build_environment(settings)
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def wait_for_api(api_url: str) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        try:
            httpx.get(f"{api_url}/health").raise_for_status()
        except httpx.HTTPError:
            time.sleep(0.2)
        else:
            return
    raise TimeoutError(f"{api_url} did not answer within {START_TIMEOUT_SECONDS} s")
