import asyncio

import pytest
from sqlalchemy import make_url
from sqlmodel import select
from typer.testing import CliRunner

from rawan import cli
from rawan.accounts.models import User
from rawan.admin.models import AuditEntry
from tests.support.database import select_rows
from tests.support.ports import find_free_port
from tests.support.responses import get_json

pytestmark = pytest.mark.usefixtures("production_environment")


async def run_create_admin(phone):
    return await asyncio.to_thread(CliRunner().invoke, cli.app, ["create-admin", "--phone", phone])


async def list_rows(runtime, table):
    return await select_rows(runtime, select(table))


async def test_create_admin_creates_the_account(runtime):
    await run_create_admin("0300-1234567")

    [user] = await list_rows(runtime, User)
    assert (user.phone, user.roles) == ("+923001234567", ["customer", "admin"])


async def test_create_admin_promotes_an_existing_user(customer):
    await run_create_admin(customer.phone)

    assert "admin" in get_json(await customer.get("/users/me"))["roles"]


async def test_repeated_create_admin_is_audited_once(runtime):
    await run_create_admin("03001234567")

    await run_create_admin("03001234567")

    assert [entry.action for entry in await list_rows(runtime, AuditEntry)] == ["create_admin"]


async def test_create_admin_rejects_a_landline():
    result = await run_create_admin("091-1234567")

    assert "expected a Pakistani mobile number" in result.output


async def test_create_admin_names_an_unreachable_database(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/rawan")

    result = await run_create_admin("03001234567")

    assert result.output.startswith("Cannot connect to DATABASE_URL")


@pytest.mark.parametrize(
    ("database_name", "expected_text"),
    [("rawan_absent", '"rawan_absent"'), ("postgres", "alembic upgrade head")],
)
async def test_create_admin_names_an_absent_or_empty_database(
    settings, monkeypatch, database_name, expected_text
):
    url = make_url(settings.database_url).set(database=database_name)
    monkeypatch.setenv("DATABASE_URL", url.render_as_string(hide_password=False))

    result = await run_create_admin("03001234567")

    assert expected_text in result.output
