"""The SMS state that the API and the workers share in Redis."""

from datetime import timedelta
from uuid import uuid4

from pydantic import BaseModel
from redis import Redis

from rawan.accounts.codes import CODE_LIFETIME
from rawan.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 2
# The flag expires, so that sign-in recovers even if beat is not there to schedule a probe.
OUTAGE_FLAG_LIFETIME = timedelta(seconds=60)


class Sms(BaseModel):
    phone: str
    text: str


class SmsStore:
    """Holds each unsent SMS while its code is valid.

    A task carries only the id, because Celery logs the arguments of a task that fails.
    """

    def __init__(self, settings: Settings) -> None:
        self._prefix = f"{settings.redis_namespace}:sms"
        self._outage_key = f"{self._prefix}:outage"
        self._redis = Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )

    def add_sms(self, sms: Sms) -> str:
        """Store `sms` and return its id. It replaces an unsent SMS, as its code does."""
        sms_id = uuid4().hex
        key = self._format_key(sms_id)
        self._redis.set(key, sms.model_dump_json(), ex=CODE_LIFETIME)
        previous_key = self._redis.set(
            f"{self._prefix}:latest:{sms.phone}", key, ex=CODE_LIFETIME, get=True
        )
        if isinstance(previous_key, bytes):
            self._redis.delete(previous_key)
        return sms_id

    def find_sms(self, sms_id: str) -> Sms | None:
        value = self._redis.get(self._format_key(sms_id))
        return None if value is None else Sms.model_validate_json(value)

    def delete_sms(self, sms_id: str) -> None:
        self._redis.delete(self._format_key(sms_id))

    def has_outage(self) -> bool:
        return bool(self._redis.exists(self._outage_key))

    def record_outage(self) -> None:
        self._redis.set(self._outage_key, 1, ex=OUTAGE_FLAG_LIFETIME)

    def clear_outage(self) -> None:
        self._redis.delete(self._outage_key)

    def _format_key(self, sms_id: str) -> str:
        return f"{self._prefix}:message:{sms_id}"
