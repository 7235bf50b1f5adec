"""Requests generated from openapi.json. EXAMPLES_PER_ROUTE sets the length of the run."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance
from sqlalchemy import text

from dev import logins
from dev.settings import SERVER_DIRECTORY
from rawan.core.database import create_database_engine

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
ROLE_LOGINS = [logins.CUSTOMER, logins.CAR_DRIVER, logins.VENDOR, logins.ADMIN]

# Suspending a test login would turn its later requests into 401 responses.
OTHER_USER_IDS = "SELECT id FROM users WHERE phone NOT LIKE '+92300000000_'"
ID_QUERIES = {
    "user_id": OTHER_USER_IDS,
    "driver_id": f"SELECT user_id FROM driver_profiles WHERE user_id IN ({OTHER_USER_IDS})",
    "ride_id": "SELECT id FROM rides",
    "order_id": "SELECT id FROM orders",
    "restaurant_id": f"SELECT id FROM restaurants WHERE owner_id IN ({OTHER_USER_IDS})",
    "item_id": "SELECT id FROM menu_items",
    "listing_id": "SELECT id FROM listings",
    "thread_id": "SELECT id FROM threads",
    "photo_id": "SELECT id FROM photos",
}


@pytest.fixture(scope="module")
async def realistic_values(server_settings):
    """Strategies by field name. A random id or position would stop at the first check."""
    values = {"lat": st.floats(33.95, 34.05), "lng": st.floats(71.45, 71.62)}
    engine = create_database_engine(server_settings.database_url)
    async with engine.connect() as connection:
        for name, query in ID_QUERIES.items():
            values[name] = st.sampled_from(list(map(str, await connection.scalars(text(query)))))
    await engine.dispose()
    return values


def replace_fields(data, node, strategies):
    if isinstance(node, list):
        return [replace_fields(data, item, strategies) for item in node]
    if not isinstance(node, dict):
        return node
    return {
        key: data.draw(strategies[to_snake(key)])
        if to_snake(key) in strategies
        else replace_fields(data, value, strategies)
        for key, value in node.items()
    }


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(
    max_examples=int(os.environ.get("EXAMPLES_PER_ROUTE", 5)),
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
def test_response_matches_the_schema_for_every_role(
    server_settings, create_auth_headers, realistic_values, operation, data
):
    case = data.draw(
        st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)
    )
    keeps_generated_values = data.draw(st.booleans())
    if not keeps_generated_values:
        case.path_parameters = replace_fields(data, case.path_parameters, realistic_values)
        case.query = replace_fields(data, case.query, realistic_values)
        case.body = replace_fields(data, case.body, realistic_values)

    for headers in [{}, *map(create_auth_headers, ROLE_LOGINS)]:
        case.call_and_validate(
            base_url=server_settings.api_url,
            headers=headers,
            checks=[not_a_server_error, response_schema_conformance],
        )
