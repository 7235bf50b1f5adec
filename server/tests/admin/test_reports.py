import pytest

from tests.support.admin import create_report, list_audit_details
from tests.support.responses import get_error_code, get_items, get_json
from tests.support.rides import list_notification_titles


@pytest.fixture
async def report(customer, listing):
    return await create_report(customer, "listing", listing["id"])


async def list_report_ids(admin, status):
    reports = get_items(await admin.get("/admin/reports", params={"status": status}))
    return [report["id"] for report in reports]


async def post_closing(admin, report):
    return await admin.post(f"/admin/reports/{report['id']}/close")


async def post_removal(admin, listing):
    return await admin.post(f"/admin/listings/{listing['id']}/remove", json={"reason": "Stolen"})


@pytest.mark.usefixtures("report")
async def test_report_names_the_listing_and_its_seller(admin, seller, listing):
    (item,) = get_items(await admin.get("/admin/reports"))

    assert (item["listing"]["title"], item["reportedUser"]["name"]) == (
        listing["title"],
        seller.name,
    )


async def test_closed_report_moves_to_the_closed_list(admin, report):
    await post_closing(admin, report)

    assert await list_report_ids(admin, "closed") == [report["id"]]


async def test_repeated_closing_notifies_the_reporter_once(admin, customer, report):
    for _ in range(2):
        await post_closing(admin, report)

    assert await list_notification_titles(customer) == ["We reviewed your report"]


async def test_removed_listing_has_the_removed_status(admin, customer, listing):
    await post_removal(admin, listing)

    assert get_json(await customer.get(f"/listings/{listing['id']}"))["status"] == "removed"


@pytest.mark.usefixtures("report")
async def test_removal_closes_only_the_reports_of_the_listing(admin, customer, seller, listing):
    user_report = await create_report(customer, "user", seller.id)

    await post_removal(admin, listing)

    assert await list_report_ids(admin, "open") == [user_report["id"]]


async def test_removal_notifies_the_seller_with_the_reason(admin, seller, listing):
    await post_removal(admin, listing)

    (notification,) = get_items(await seller.get("/notifications"))
    assert notification["body"] == "Three-seat sofa. Reason: Stolen"


async def test_removal_is_audited(admin, listing):
    await post_removal(admin, listing)

    assert await list_audit_details(admin, "remove_listing") == ["Stolen"]


async def test_removed_listing_cannot_be_removed_again(admin, listing):
    await post_removal(admin, listing)

    assert get_error_code(await post_removal(admin, listing)) == "listing_removed"
