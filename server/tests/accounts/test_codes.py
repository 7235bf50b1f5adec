import asyncio
from collections import Counter

import pytest
from sqlmodel import select

from rawan.accounts import code_limits
from rawan.accounts.models import SignInCode
from tests.support.database import select_rows
from tests.support.responses import get_error_code, get_json

PHONE = "+923001234567"


@pytest.fixture
def request_code(anonymous):
    return lambda phone=PHONE: anonymous.post("/auth/code", json={"phone": phone})


@pytest.fixture
def verify_code(anonymous):
    return lambda code, phone=PHONE: anonymous.post(
        "/auth/verify", json={"phone": phone, "code": code}
    )


@pytest.fixture
async def code(request_code, sms_gateway):
    await request_code()
    return sms_gateway.find_last_code(PHONE)


@pytest.fixture
def incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def list_stored_codes(runtime):
    return await select_rows(runtime, select(SignInCode))


async def test_unknown_phone_signs_in_as_new(verify_code, code):
    assert get_json(await verify_code(code))["isNew"] is True


async def test_other_phone_spelling_reaches_the_same_account(
    request_code, verify_code, customer, sms_gateway
):
    await request_code("0345-0000001")

    response = await verify_code(sms_gateway.find_last_code(customer.phone), "۰۳۴۵۰۰۰۰۰۰۱")

    assert get_json(response)["isNew"] is False


async def test_code_in_arabic_indic_digits_is_accepted(verify_code, code):
    response = await verify_code(code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")))

    assert response.is_success


async def test_code_works_once(verify_code, code):
    await verify_code(code)

    assert get_error_code(await verify_code(code)) == "code_expired"


async def test_code_expires_after_five_minutes(verify_code, code, clock):
    clock.advance_time(minutes=5)

    assert get_error_code(await verify_code(code)) == "code_expired"


async def test_code_is_stored_as_a_hash(runtime, code):
    [stored_code] = await list_stored_codes(runtime)

    assert stored_code.code_hash.startswith("$pbkdf2-sha256$")


async def test_only_three_of_ten_concurrent_incorrect_codes_are_checked(
    runtime, verify_code, incorrect_code
):
    await asyncio.gather(*(verify_code(incorrect_code) for _ in range(10)))

    [stored_code] = await list_stored_codes(runtime)
    assert stored_code.failed_attempt_count == 3


async def test_correct_code_fails_after_concurrent_incorrect_codes(
    verify_code, code, incorrect_code
):
    await asyncio.gather(*(verify_code(incorrect_code) for _ in range(10)))

    assert get_error_code(await verify_code(code)) == "code_attempt_limit"


async def test_requests_within_the_cooldown_send_one_sms(request_code, sms_gateway, clock):
    await asyncio.gather(request_code(), request_code())
    clock.advance_time(seconds=59)
    await request_code()

    assert len(sms_gateway.messages) == 1


async def test_new_code_replaces_the_old_one(request_code, verify_code, code, clock, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: (int(code) + 1) % limit)
    clock.advance_time(seconds=61)
    await request_code()

    assert get_error_code(await verify_code(code)) == "code_incorrect"


@pytest.mark.parametrize(
    ("interval_minutes", "allowed_count", "expected_code"),
    [(2, 5, "hourly_code_limit"), (30, 10, "daily_code_limit")],
)
async def test_phone_has_a_code_limit(
    request_code, clock, interval_minutes, allowed_count, expected_code
):
    for _ in range(allowed_count):
        get_json(await request_code())
        clock.advance_time(minutes=interval_minutes)

    assert get_error_code(await request_code()) == expected_code


async def test_ip_address_has_a_code_limit(request_code, monkeypatch):
    monkeypatch.setattr(code_limits, "MAX_CODES_PER_IP_ADDRESS_PER_HOUR", 1)
    await request_code("03001111111")

    assert get_error_code(await request_code("03002222222")) == "ip_address_code_limit"


async def test_daily_budget_stops_further_sms(runtime, request_code):
    runtime.settings.daily_sms_budget = 2

    responses = [await request_code(f"0300111111{index}") for index in range(3)]

    assert Counter(response.status_code for response in responses) == {200: 2, 503: 1}


async def test_sms_uses_the_request_language(anonymous, sms_gateway):
    await anonymous.post("/auth/code", json={"phone": PHONE}, headers={"Accept-Language": "ps"})

    assert "کوډ" in sms_gateway.messages[0].text


async def test_log_omits_the_token(verify_code, code, caplog):
    token = get_json(await verify_code(code))["token"]

    assert "/auth/verify" in caplog.text
    assert token not in caplog.text


async def test_codes_are_deleted_after_a_day(runtime, code, run_tasks_after):
    await run_tasks_after(days=1)

    assert await list_stored_codes(runtime) == []
