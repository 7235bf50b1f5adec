import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

FIELD_NAMES = st.sampled_from(["type", "id", "samples", "sentAt", "lat", "lng", "recordedAt"])
SCALARS = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(),
    st.text(),
    st.binary(),
    st.uuids().map(str),
    st.sampled_from(["ride", "order", "thread"]),
)
# python-socketio drops a packet with more than 10 binary values before any handler runs.
PAYLOADS = st.recursive(
    SCALARS,
    lambda children: st.lists(children) | st.dictionaries(FIELD_NAMES, children),
    max_leaves=10,
)


@pytest.fixture
async def driver_socket(driver, connect_socket):
    return await connect_socket(driver.token)


@pytest.mark.parametrize("event_name", ["room:join", "room:leave", "driver:location"])
@settings(max_examples=60, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
@given(payload=PAYLOADS)
async def test_generated_payload_gets_a_validation_error(driver_socket, event_name, payload):
    acknowledgement = await driver_socket.call(event_name, payload, timeout=10)

    assert acknowledgement["code"] == "validation_failed"
