"""One-time sign-in codes."""

import secrets
from datetime import timedelta

from anyio import to_thread
from passlib.hash import pbkdf2_sha256
from sqlmodel import col, delete, select

from rawan.accounts.code_limits import check_code_limits
from rawan.accounts.errors import CodeAttemptLimitError, CodeExpiredError, CodeIncorrectError
from rawan.accounts.models import SignInCode
from rawan.accounts.schemas import CODE_LENGTH
from rawan.core.translations import Locale, translate_message
from rawan.runtime.transaction import Transaction

CODE_LIFETIME = timedelta(minutes=5)
MAX_FAILED_ATTEMPTS = 3


async def send_code(transaction: Transaction, phone: str, ip_address: str, locale: Locale) -> None:
    await _lock_phone(transaction, phone)
    await check_code_limits(transaction, phone, ip_address)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    code_hash = await to_thread.run_sync(pbkdf2_sha256.hash, code)
    transaction.session.add(
        SignInCode(
            phone=phone, ip_address=ip_address, code_hash=code_hash, created_at=transaction.now
        )
    )
    # Sent before the commit, so that a gateway failure does not count toward the limits.
    text = translate_message(locale, "sms.sign_in_code", {"code": code})
    await transaction.runtime.gateways.sms.send(phone, text)


async def consume_code(transaction: Transaction, phone: str, code: str) -> None:
    """Mark the newest code of `phone` as used, or raise if `code` does not match it."""
    await _lock_phone(transaction, phone)
    stored_code = await transaction.session.scalar(
        select(SignInCode)
        .where(SignInCode.phone == phone)
        .order_by(col(SignInCode.created_at).desc())
        .limit(1)
    )
    if stored_code is None or stored_code.used_at is not None:
        raise CodeExpiredError("phone has no unused code")
    if transaction.now >= stored_code.created_at + CODE_LIFETIME:
        raise CodeExpiredError(f"code {stored_code.id} is older than {CODE_LIFETIME}")

    if stored_code.failed_attempt_count < MAX_FAILED_ATTEMPTS:
        if await to_thread.run_sync(pbkdf2_sha256.verify, code, stored_code.code_hash):
            stored_code.used_at = transaction.now
            return
        stored_code.failed_attempt_count += 1
        # The errors below roll the transaction back, and the attempt must still count.
        await transaction.commit()

    remaining_attempts = MAX_FAILED_ATTEMPTS - stored_code.failed_attempt_count
    if remaining_attempts == 0:
        raise CodeAttemptLimitError(f"code {stored_code.id} has no attempts left")
    raise CodeIncorrectError(f"code {stored_code.id} does not match", count=remaining_attempts)


async def delete_codes(transaction: Transaction, phone: str) -> None:
    """Delete the codes of `phone`, and block its sign-in until the transaction ends."""
    await _lock_phone(transaction, phone)
    await transaction.session.exec(delete(SignInCode).where(col(SignInCode.phone) == phone))


async def _lock_phone(transaction: Transaction, phone: str) -> None:
    await transaction.acquire_lock(f"sign_in:{phone}")
