"""SMS for a user whom no push can reach, because their sessions and push tokens are deleted."""

import structlog

from rawan.accounts.errors import SmsUnavailableError
from rawan.runtime.transaction import Transaction

logger = structlog.get_logger()


async def commit_and_send_sms(transaction: Transaction, phone: str, text: str) -> None:
    """Commit the decision that `text` reports. An SMS outage does not fail it."""
    await transaction.commit()
    try:
        await transaction.runtime.gateways.sms.send(phone, text)
    except SmsUnavailableError as error:
        logger.warning("decision_sms_failed", cause=str(error))
