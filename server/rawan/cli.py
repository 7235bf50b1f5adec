"""The operator's commands: `rawan --help`."""

import asyncio
import sys
from typing import Annotated

import typer
from asyncpg import UndefinedTableError
from sqlalchemy.exc import DBAPIError

from rawan.core.fields import parse_phone
from rawan.core.settings import Settings, check_environment
from rawan.geo.errors import RegionFileError
from rawan.geo.importer.command import import_region
from rawan.operations.admin_accounts import grant_admin_role
from rawan.operations.push import LoggingPushGateway
from rawan.operations.sms_queue import QueuedSmsGateway
from rawan.runtime.context import create_runtime
from rawan.runtime.gateways import Gateways
from rawan.runtime.transaction import open_transaction

app = typer.Typer(
    help="Administer a Rawan server.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)
app.command("import-region")(import_region)


@app.command("create-admin")
def create_admin(
    phone: Annotated[str, typer.Option(help="Mobile number, such as 03001234567.")],
) -> None:
    """Give the admin role to a phone number. Its owner signs in with an SMS code as usual."""
    try:
        normalized_phone = parse_phone(phone)
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="--phone") from error
    check_environment(Settings)

    try:
        asyncio.run(_save_admin(Settings(), normalized_phone))
    except RegionFileError as error:
        sys.exit(str(error))
    except OSError as error:
        sys.exit(f"Cannot connect to DATABASE_URL: {error}")
    except DBAPIError as error:
        if isinstance(error.driver_exception, UndefinedTableError):
            sys.exit("The database schema is not current. Run `alembic upgrade head`.")
        sys.exit(f"Cannot use DATABASE_URL: {error.driver_exception}")
    typer.echo(f"{normalized_phone} is an admin.")


async def _save_admin(settings: Settings, phone: str) -> None:
    runtime = create_runtime(settings, Gateways(QueuedSmsGateway(settings), LoggingPushGateway()))
    try:
        async with open_transaction(runtime) as transaction:
            await grant_admin_role(transaction, phone)
    finally:
        await runtime.engine.dispose()
