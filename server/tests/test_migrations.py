import io

import pytest
from alembic import command
from sqlalchemy import text

from dev.services import build_alembic_config, create_isolated_settings
from rawan.tables import metadata

# `alembic check` compares neither index predicates nor CHECK constraints.
DEFINITIONS_QUERY = text("""
    SELECT replace(indexdef, schemaname || '.', '') FROM pg_indexes
    WHERE schemaname = :schema AND tablename <> 'alembic_version'
    UNION ALL
    SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE contype = 'c' AND connamespace = to_regnamespace(:schema)
""")


@pytest.fixture
def alembic_config():
    with create_isolated_settings() as settings:
        yield build_alembic_config(settings.database_url)


def test_alembic_check_passes_after_downgrade_and_upgrade(alembic_config):
    alembic_config.stdout = io.StringIO()
    command.downgrade(alembic_config, "base")
    command.upgrade(alembic_config, "head")

    command.check(alembic_config)

    assert "No new upgrade operations detected" in alembic_config.stdout.getvalue()


async def test_migrated_indexes_and_checks_match_the_models(shared_runtime):
    async with shared_runtime.engine.connect() as connection:
        await connection.execute(text("CREATE SCHEMA declared"))
        await connection.execute(text("SET LOCAL search_path = declared, public"))
        await connection.run_sync(metadata.create_all, checkfirst=False)

        migrated = await connection.scalars(DEFINITIONS_QUERY, {"schema": "public"})
        declared = await connection.scalars(DEFINITIONS_QUERY, {"schema": "declared"})

        assert set(migrated) == set(declared)
