import pytest
from redis import Redis

from rawan.accounts.codes import CODE_LIFETIME
from rawan.core.settings import SmtpSettings
from rawan.operations.sms_store import Sms
from rawan.operations.sms_tasks import deliver_sms, update_outage_flag
from rawan.operations.smtp import SmsRejectedError, SmtpOutageError, SmtpSmsGateway

PHONE = "+923001234567"


@pytest.fixture
def gateway(smtp_server):
    return SmtpSmsGateway(SmtpSettings())


@pytest.fixture
def sms_id(sms_store):
    return sms_store.add_sms(Sms(phone=PHONE, text="first code"))


def test_redelivered_task_sends_once(sms_store, gateway, sms_id, smtp_server):
    deliver_sms(sms_store, gateway, sms_id)

    deliver_sms(sms_store, gateway, sms_id)

    assert smtp_server.list_texts(PHONE) == ["first code"]


def test_replaced_code_is_not_sent(sms_store, gateway, sms_id, smtp_server):
    sms_store.add_sms(Sms(phone=PHONE, text="second code"))

    deliver_sms(sms_store, gateway, sms_id)

    assert smtp_server.emails == []


def test_unsent_sms_expires_with_its_code(settings, sms_id):
    with Redis.from_url(settings.redis_url) as client:
        [key] = client.keys(f"{settings.redis_namespace}:*{sms_id}")

        assert 0 < client.ttl(key) <= CODE_LIFETIME.total_seconds()


def test_permanent_rejection_discards_the_sms(sms_store, gateway, sms_id, smtp_server):
    smtp_server.recipient_reply_codes = [550]

    deliver_sms(sms_store, gateway, sms_id)

    assert sms_store.find_sms(sms_id) is None


def test_rejection_of_one_number_is_not_an_outage(sms_store, gateway, sms_id, smtp_server):
    smtp_server.recipient_reply_codes = [450]

    with pytest.raises(SmsRejectedError):
        deliver_sms(sms_store, gateway, sms_id)

    assert not sms_store.has_outage()


def test_failed_connection_records_an_outage(sms_store, gateway, sms_id, smtp_server):
    smtp_server.stop_listening()

    with pytest.raises(SmtpOutageError):
        deliver_sms(sms_store, gateway, sms_id)

    assert sms_store.has_outage()


def test_probe_detects_an_outage(sms_store, gateway, smtp_server):
    smtp_server.stop_listening()

    update_outage_flag(sms_store, gateway)

    assert sms_store.has_outage()


def test_probe_clears_an_ended_outage(sms_store, gateway):
    sms_store.record_outage()

    update_outage_flag(sms_store, gateway)

    assert not sms_store.has_outage()
