import asyncio
from uuid import UUID, uuid4

import pytest
from sqlmodel import select

from rawan.reports import service
from rawan.reports.models import Report
from tests.support.admin import post_report
from tests.support.database import select_rows
from tests.support.responses import get_error_code


async def list_reports(runtime):
    statement = select(Report.reported_user_id, Report.listing_id, Report.note, Report.status)
    return await select_rows(runtime, statement)


async def test_listing_report_names_the_seller(customer, seller, listing, runtime):
    await post_report(customer, "listing", listing["id"], note="Wants an advance")

    expected = (seller.id, UUID(listing["id"]), "Wants an advance", "open")
    assert await list_reports(runtime) == [expected]


async def test_user_report_has_no_listing(customer, seller, runtime):
    await post_report(customer, "user", seller.id)

    assert await list_reports(runtime) == [(seller.id, None, "", "open")]


async def test_repeated_client_id_creates_one_report(customer, seller, runtime):
    client_id = str(uuid4())

    await asyncio.gather(
        *(post_report(customer, "user", seller.id, clientId=client_id) for _ in range(2))
    )

    assert len(await list_reports(runtime)) == 1


async def test_seller_cannot_report_their_listing(seller, listing):
    assert get_error_code(await post_report(seller, "listing", listing["id"])) == "self_report"


@pytest.mark.parametrize("target_type", ["listing", "user"])
async def test_unknown_target_is_not_found(customer, target_type):
    assert get_error_code(await post_report(customer, target_type, uuid4())) == "not_found"


async def test_reports_have_a_daily_limit(customer, seller, monkeypatch):
    monkeypatch.setattr(service, "MAX_REPORTS_PER_DAY", 1)
    await post_report(customer, "user", seller.id)

    assert get_error_code(await post_report(customer, "user", seller.id)) == "report_limit"
