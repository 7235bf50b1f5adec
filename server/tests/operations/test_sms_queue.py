"""Sign-in codes from the API through Redis and a production worker process to an SMTP server."""

import json
import re
import subprocess
import sys

import pytest

from dev.settings import SERVER_DIRECTORY
from rawan.accounts.errors import SmsUnavailableError
from rawan.operations.broker import create_celery_client
from rawan.operations.sms_queue import QueuedSmsGateway
from rawan.operations.sms_tasks import PROBE_SMTP_TASK
from tests.support.ports import find_free_port
from tests.support.responses import get_error_code, get_json
from tests.support.waiting import wait_until

PHONE = "+923001234567"
WORKER_ARGUMENTS = ["-m", "celery", "--app", "rawan.worker", "--quiet", "worker", "--concurrency=1"]


@pytest.fixture
def sms_gateway(settings):
    return QueuedSmsGateway(settings)


@pytest.fixture
def worker(production_environment, smtp_server, sms_store, monkeypatch):
    monkeypatch.setenv("LOG_LEVEL", "DEBUG")
    with subprocess.Popen(
        [sys.executable, *WORKER_ARGUMENTS], cwd=SERVER_DIRECTORY, stderr=subprocess.PIPE, text=True
    ) as process:
        assert any(" ready." in line for line in process.stderr)
        yield process
        process.terminate()


async def request_code(client):
    return await client.post("/auth/code", json={"phone": PHONE})


async def test_delivered_code_signs_in(worker, anonymous, smtp_server):
    await request_code(anonymous)
    code = await smtp_server.wait_for_code(PHONE)

    response = await anonymous.post("/auth/verify", json={"phone": PHONE, "code": code})

    assert get_json(response)["isNew"]


async def test_code_is_delivered_after_an_outage(
    worker, anonymous, smtp_server, sms_store, settings
):
    smtp_server.stop_listening()
    await request_code(anonymous)
    await wait_until(sms_store.has_outage)
    smtp_server.start_with_starttls()

    create_celery_client(settings).send_task(PROBE_SMTP_TASK)

    assert await smtp_server.wait_for_code(PHONE)


async def test_log_of_a_retry_omits_phone_and_code(worker, anonymous, smtp_server):
    smtp_server.recipient_reply_codes = [450]
    await request_code(anonymous)
    code = await smtp_server.wait_for_code(PHONE)

    worker.terminate()
    log = worker.stderr.read()

    assert {"sms_rejected", "sms_sent"} <= {json.loads(line)["event"] for line in log.splitlines()}
    assert not re.search(f"{code}|{PHONE.removeprefix('+92')}", log)


async def test_code_request_fails_during_an_outage(anonymous, sms_store):
    sms_store.record_outage()

    response = await request_code(anonymous)

    assert get_error_code(response) == "sms_unavailable"


async def test_send_fails_without_redis(settings):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    gateway = QueuedSmsGateway(settings.model_copy(update={"redis_url": redis_url}))

    with pytest.raises(SmsUnavailableError, match="ConnectionError"):
        await gateway.send(PHONE, "code")
