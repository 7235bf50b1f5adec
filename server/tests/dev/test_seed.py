import shutil
from unittest.mock import AsyncMock

import pytest
from sqlmodel import select

from dev import seed
from dev.logins import DEV_LOGINS
from dev.simulator.fleet import FLEET
from rawan.accounts.models import User
from rawan.geo.files.roads import ROADS_FILE_NAME, write_roads
from tests.support.database import select_rows
from tests.support.regions import build_road


async def test_region_without_peshawar_gets_only_logins_and_drivers(runtime, tmp_path):
    region_directory = shutil.copytree(runtime.settings.region_directory, tmp_path / "region")
    write_roads(region_directory / ROADS_FILE_NAME, [build_road((50, 20), (54, 20))])
    runtime.settings.region_directory = region_directory

    await seed.seed_database(runtime.settings)

    phones = await select_rows(runtime, select(User.phone).order_by(User.phone))
    assert phones == [account.phone for account in (*DEV_LOGINS, *FLEET)]


async def test_failed_seed_leaves_the_database_empty(runtime, monkeypatch):
    monkeypatch.setattr(seed, "seed_login_restaurant", AsyncMock(side_effect=RuntimeError))

    with pytest.raises(RuntimeError):
        await seed.seed_database(runtime.settings)

    assert await select_rows(runtime, select(User.phone)) == []
