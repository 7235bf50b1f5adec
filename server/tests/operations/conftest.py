import pytest

from rawan.operations.sms_store import SmsStore


@pytest.fixture
def sms_store(settings):
    store = SmsStore(settings)
    yield store
    store.clear_outage()
