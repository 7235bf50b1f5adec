"""Commands behind the npm scripts: `python -m dev --help`."""

import asyncio
import json
import signal
import sys
from contextlib import ExitStack
from pathlib import Path

import typer
import uvicorn

from dev import processes
from dev.main import create_dev_app
from dev.seed import seed_database
from dev.services import (
    ServiceUnreachableError,
    check_redis,
    create_isolated_settings,
    prepare_database,
)
from dev.settings import SERVER_DIRECTORY, DevSettings
from dev.worker import celery_app
from rawan.geo.errors import RegionFileError
from rawan.runtime.periodic import TaskQueue

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_services(photo_directory: Path | None = None) -> None:
    """Check Redis, create and migrate the database, and seed it if it is empty."""
    settings = DevSettings()
    check_redis(settings.redis_url)
    prepare_database(settings.database_url)
    asyncio.run(seed_database(settings, photo_directory=photo_directory))


@cli.command("api")
def run_api(host: str = "127.0.0.1", reload: bool = False) -> None:
    """Serve the dev API on API_PORT."""
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        host=host,
        port=DevSettings().api_port,
        reload=reload,
        access_log=False,
        log_config=None,
        timeout_graceful_shutdown=1,
    )


@cli.command("worker")
def run_worker() -> None:
    """Run one Celery worker for all queues."""
    queues = ",".join(TaskQueue)
    celery_app.start(["--quiet", "worker", "--pool=solo", f"--queues={queues}"])


@cli.command("beat")
def run_beat() -> None:
    """Run Celery beat."""
    celery_app.start(["--quiet", "beat"])


@cli.command("isolated")
def run_isolated_server(
    port: int,
    worker: bool = False,
    simulator: bool = False,
    sample_data: bool = True,
    photo_directory: Path | None = None,
) -> None:
    """Serve the dev API on a temporary database that is dropped on exit."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with create_isolated_settings() as isolated_settings, ExitStack() as stack:
        settings = isolated_settings.model_copy(update={"api_port": port, "log_level": "WARNING"})
        asyncio.run(
            seed_database(settings, sample_data=sample_data, photo_directory=photo_directory)
        )
        api_process = stack.enter_context(processes.run_module(processes.API_ARGUMENTS, settings))
        if worker:
            stack.enter_context(processes.run_module(processes.WORKER_ARGUMENTS, settings))
            stack.enter_context(processes.run_module(processes.BEAT_ARGUMENTS, settings))
        if simulator:
            stack.enter_context(processes.run_module(processes.SIMULATOR_ARGUMENTS, settings))
        sys.exit(api_process.wait())


@cli.command("export-openapi")
def export_openapi() -> None:
    """Write openapi.json, from which the app's client is generated."""
    document = json.dumps(create_dev_app().openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", "utf-8")


if __name__ == "__main__":
    try:
        cli()
    except (ServiceUnreachableError, RegionFileError) as error:
        sys.exit(str(error))
