import asyncio
from contextlib import suppress
from dataclasses import replace

import pytest
from sqlmodel import select

from rawan.accounts.models import User
from rawan.core.database import create_database_engine
from rawan.core.translations import Locale
from rawan.runtime.transaction import open_transaction
from tests.support.database import select_rows


@pytest.fixture
async def single_connection_runtime(runtime):
    engine = create_database_engine(runtime.settings.database_url, pool_size=1)
    yield replace(runtime, engine=engine)
    await engine.dispose()


async def test_transactions_get_a_connection_in_arrival_order(single_connection_runtime):
    caller_names = []

    async def run_transactions(caller_name):
        async with open_transaction(single_connection_runtime) as transaction:
            await transaction.fetch_rows(select(1))
            caller_names.append(caller_name)
            # Returns the connection, so that the next checkout races the waiting caller.
            await transaction.commit()
            async with open_transaction(single_connection_runtime) as next_transaction:
                await next_transaction.fetch_rows(select(1))
                caller_names.append(caller_name)

    await asyncio.gather(run_transactions("first"), run_transactions("second"))

    assert caller_names == ["first", "second"] * 2


async def test_fetched_rows_include_pending_changes(runtime):
    async with open_transaction(runtime) as transaction:
        user = User(name="Noor", locale=Locale.ENGLISH, created_at=transaction.now)
        transaction.session.add(user)

        rows = await transaction.fetch_rows(select(User.name).where(User.id == user.id))

    assert rows == [("Noor",)]


async def test_connection_rolls_back_after_use_in_autocommit_mode(single_connection_runtime):
    async with open_transaction(single_connection_runtime, autocommit=True) as transaction:
        await transaction.fetch_rows(select(1))

    with suppress(RuntimeError):
        async with open_transaction(single_connection_runtime) as transaction:
            transaction.session.add(User(locale=Locale.ENGLISH, created_at=transaction.now))
            await transaction.session.flush()
            raise RuntimeError("request failed")

    assert await select_rows(single_connection_runtime, select(User)) == []
