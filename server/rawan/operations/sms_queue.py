"""The API's `SmsGateway`, which leaves delivery to a worker."""

import asyncio

from celery.exceptions import OperationalError
from redis import RedisError

from rawan.accounts.errors import SmsUnavailableError
from rawan.core.settings import Settings
from rawan.operations.broker import create_celery_client
from rawan.operations.sms_store import Sms, SmsStore

SEND_SMS_TASK = "rawan.operations.send_sms"
ENQUEUE_TIMEOUT_SECONDS = 3


class QueuedSmsGateway:
    def __init__(self, settings: Settings) -> None:
        self._store = SmsStore(settings)
        self._celery_client = create_celery_client(settings)

    async def send(self, phone: str, text: str) -> None:
        try:
            async with asyncio.timeout(ENQUEUE_TIMEOUT_SECONDS):
                # Celery has only a blocking client.
                await asyncio.to_thread(self._enqueue_sms, Sms(phone=phone, text=text))
        except (RedisError, OperationalError, TimeoutError) as error:
            raise SmsUnavailableError(f"cannot queue SMS: {type(error).__name__}") from error

    def _enqueue_sms(self, sms: Sms) -> None:
        if self._store.has_outage():
            raise SmsUnavailableError("a worker reported an SMTP outage")
        self._celery_client.send_task(SEND_SMS_TASK, args=[self._store.add_sms(sms)], retry=False)
