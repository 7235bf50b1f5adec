"""The steps of docs/deployment.md."""

import asyncio
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from dev.settings import DevSettings
from tests.deployment.databases import create_empty_database
from tests.deployment.installation import Installation
from tests.deployment.running_server import RunningServer
from tests.deployment.street_grid import write_street_grid
from tests.deployment.users import ADMIN_PHONE, CUSTOMER_PHONE, sign_in_by_sms
from tests.support.ports import find_free_port
from tests.support.smtp import SmtpServer

SETUP_SCRIPT = f"""
rawan import-region /var/lib/rawan/extract.osm \
  --bbox 71.2,33.7,72.1,34.4 --name Peshawar --center 34.008,71.578 \
  --places regions/peshawar/places.csv --output-directory "$REGION_DIRECTORY"
alembic upgrade head
rawan create-admin --phone {ADMIN_PHONE}
"""
SYSTEM_DIRECTORIES = ("var/lib/rawan", "var/backups/rawan", "var/log/nginx", "run/rawan-metrics")


@pytest.fixture(scope="package")
def sms_server(tmp_path_factory):
    smtp_server = SmtpServer(tmp_path_factory.mktemp("smtp"))
    smtp_server.start_with_starttls()
    yield smtp_server
    smtp_server.stop_listening()


@pytest.fixture(scope="package")
def installation(sms_server):
    with ExitStack() as stack:
        root = Path(stack.enter_context(TemporaryDirectory(prefix="rawan_deployment_")))
        # When root starts nginx, its workers run as another user.
        root.chmod(0o755)
        installation = Installation(root)
        installation.install_clone()
        for directory in SYSTEM_DIRECTORIES:
            installation.create_directory(directory)

        installation.configure_environment(
            {
                **sms_server.environment,
                "DATABASE_URL": stack.enter_context(create_empty_database()),
                "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}/0",
                "SUPPORT_PHONE": DevSettings().support_phone,
                "API_PORT": str(find_free_port()),
                "METRICS_PORT": str(find_free_port()),
                "LOG_LEVEL": "DEBUG",
            }
        )
        write_street_grid(root / "var/lib/rawan/extract.osm")
        installation.run_script(SETUP_SCRIPT)
        yield installation


@pytest.fixture(scope="package")
def empty_database_url():
    with create_empty_database() as database_url:
        yield database_url


@pytest.fixture(scope="package")
async def server(installation):
    server = RunningServer(installation)
    with server.proxy.start_nginx():
        try:
            server.start_redis()
            await server.start_services()
            yield server
        finally:
            await asyncio.to_thread(server.stop_services)
            server.stop_redis()


@pytest.fixture(autouse=True)
def print_logs(installation):
    """pytest shows the output when the test fails."""
    yield
    print(installation.read_logs())


@pytest.fixture
async def anonymous(server):
    async with server.create_client() as client:
        yield client


@pytest.fixture(scope="package")
async def customer(server, sms_server):
    async with sign_in_by_sms(server, sms_server, CUSTOMER_PHONE) as client:
        yield client
