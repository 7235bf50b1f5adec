"""Rate limits on sign-in codes. They are counted in PostgreSQL, so they survive a Redis flush."""

import math
from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select

from rawan.accounts.errors import (
    CodeCooldownError,
    DailyCodeLimitError,
    HourlyCodeLimitError,
    IpAddressCodeLimitError,
    SmsUnavailableError,
)
from rawan.accounts.models import SignInCode
from rawan.runtime.rows import count_rows
from rawan.runtime.transaction import Transaction

RESEND_COOLDOWN_SECONDS = 60
MAX_CODES_PER_PHONE_PER_HOUR = 5
MAX_CODES_PER_PHONE_PER_DAY = 10
# Mobile carriers put many subscribers behind one address.
MAX_CODES_PER_IP_ADDRESS_PER_HOUR = 200

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


async def check_code_limits(transaction: Transaction, phone: str, ip_address: str) -> None:
    await _check_cooldown(transaction, phone)

    has_phone = col(SignInCode.phone) == phone
    if await _count_codes(transaction, DAY, has_phone) >= MAX_CODES_PER_PHONE_PER_DAY:
        raise DailyCodeLimitError(
            "phone reached MAX_CODES_PER_PHONE_PER_DAY", count=MAX_CODES_PER_PHONE_PER_DAY
        )
    if await _count_codes(transaction, HOUR, has_phone) >= MAX_CODES_PER_PHONE_PER_HOUR:
        raise HourlyCodeLimitError(
            "phone reached MAX_CODES_PER_PHONE_PER_HOUR", count=MAX_CODES_PER_PHONE_PER_HOUR
        )

    has_ip_address = col(SignInCode.ip_address) == ip_address
    if await _count_codes(transaction, HOUR, has_ip_address) >= MAX_CODES_PER_IP_ADDRESS_PER_HOUR:
        raise IpAddressCodeLimitError(
            f"ip_address {ip_address} reached MAX_CODES_PER_IP_ADDRESS_PER_HOUR"
        )

    budget = transaction.runtime.settings.daily_sms_budget
    if await _count_codes(transaction, DAY) >= budget:
        raise SmsUnavailableError(f"DAILY_SMS_BUDGET of {budget} is exhausted")


async def _check_cooldown(transaction: Transaction, phone: str) -> None:
    last_sent_at = await transaction.session.scalar(
        select(func.max(col(SignInCode.created_at))).where(SignInCode.phone == phone)
    )
    if last_sent_at is None:
        return
    elapsed_seconds = max(0.0, (transaction.now - last_sent_at).total_seconds())
    remaining_seconds = math.ceil(RESEND_COOLDOWN_SECONDS - elapsed_seconds)
    if remaining_seconds > 0:
        raise CodeCooldownError(
            f"resend cooldown ends in {remaining_seconds} s", seconds=remaining_seconds
        )


async def _count_codes(
    transaction: Transaction, period: timedelta, *conditions: ColumnElement[bool]
) -> int:
    is_in_period = col(SignInCode.created_at) > transaction.now - period
    return await count_rows(transaction, is_in_period, *conditions)
