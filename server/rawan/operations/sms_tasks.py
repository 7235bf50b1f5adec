"""The worker's side of SMS: delivery with retries, and detection of SMTP outages."""

import asyncio
from datetime import timedelta

import structlog
from celery import Celery

from rawan.operations.sms_queue import SEND_SMS_TASK
from rawan.operations.sms_store import SmsStore
from rawan.operations.smtp import SmsRejectedError, SmtpOutageError, SmtpSmsGateway

PROBE_SMTP_TASK = "rawan.operations.probe_smtp"
PROBE_INTERVAL = timedelta(seconds=15)
MAX_RETRY_DELAY_SECONDS = 16

logger = structlog.get_logger()


def register_sms_tasks(celery_app: Celery, store: SmsStore, gateway: SmtpSmsGateway) -> None:
    # Retries end when the SMS expires from the store, together with its code.
    @celery_app.task(
        name=SEND_SMS_TASK,
        shared=False,
        autoretry_for=(SmtpOutageError, SmsRejectedError),
        max_retries=None,
        retry_backoff=True,
        retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
    )
    def send_sms(sms_id: str) -> None:
        deliver_sms(store, gateway, sms_id)

    @celery_app.task(name=PROBE_SMTP_TASK, shared=False)
    def probe_smtp() -> None:
        update_outage_flag(store, gateway)

    celery_app.conf.beat_schedule[PROBE_SMTP_TASK] = {
        "task": PROBE_SMTP_TASK,
        "schedule": PROBE_INTERVAL,
        "options": {"expires": PROBE_INTERVAL.total_seconds()},
    }


def deliver_sms(store: SmsStore, gateway: SmtpSmsGateway, sms_id: str) -> None:
    """Send the SMS `sms_id`. Raise only if a later attempt could succeed."""
    sms = store.find_sms(sms_id)
    if sms is None:
        logger.warning("sms_expired", sms_id=sms_id)
        return
    # Retries that each wait for a timeout would occupy every worker process.
    if store.has_outage():
        raise SmtpOutageError("the outage flag is set")

    try:
        asyncio.run(gateway.send(sms.phone, sms.text))
    except SmtpOutageError as error:
        _report_outage(store, error)
        raise
    except SmsRejectedError as error:
        logger.warning("sms_rejected", sms_id=sms_id, cause=str(error))
        if not error.is_permanent:
            raise
    else:
        logger.info("sms_sent", sms_id=sms_id)
    store.delete_sms(sms_id)


def update_outage_flag(store: SmsStore, gateway: SmtpSmsGateway) -> None:
    try:
        asyncio.run(gateway.probe_server())
    except SmtpOutageError as error:
        _report_outage(store, error)
    else:
        store.clear_outage()


def _report_outage(store: SmsStore, error: SmtpOutageError) -> None:
    store.record_outage()
    logger.error("smtp_outage", cause=str(error))
