import pytest
from sqlmodel import select

from benchmarks.dataset.listings import insert_listings
from rawan.core.pagination import encode_cursor
from rawan.listings import service
from rawan.listings.models import Listing
from rawan.listings.visibility import build_listed_condition
from rawan.runtime.transaction import open_transaction
from tests.support.listings import HAYATABAD, SADDAR, UNIVERSITY_TOWN
from tests.support.responses import get_error_code, get_items, get_json


async def get_page(user, **parameters):
    return get_json(await user.get("/listings", params={**SADDAR, **parameters}))


async def list_titles(user, **parameters):
    page = await get_page(user, **parameters)
    titles = [item["title"] for item in page["items"]]
    if page["nextCursor"] is None:
        return titles
    return titles + await list_titles(user, **{**parameters, "cursor": page["nextCursor"]})


async def test_feed_is_nearest_first(customer, create_listing):
    await create_listing(title="Middle", location=UNIVERSITY_TOWN)
    await create_listing(title="Near", location=SADDAR)
    await create_listing(title="Far", location=HAYATABAD)

    assert await list_titles(customer) == ["Near", "Middle", "Far"]


async def test_order_accounts_for_shorter_longitude_degrees(customer, create_listing):
    await create_listing(title="East", location={**SADDAR, "lng": SADDAR["lng"] + 0.11})
    await create_listing(title="North", location={**SADDAR, "lat": SADDAR["lat"] + 0.10})

    assert await list_titles(customer) == ["East", "North"]


async def test_paging_returns_each_of_hundreds_at_one_location_once(
    customer, create_listing, monkeypatch
):
    monkeypatch.setattr(service, "MAX_LISTINGS_PER_DAY", 1000)
    titles = [f"Chair {index}" for index in range(200)]
    for title in titles:
        await create_listing(title=title, location=UNIVERSITY_TOWN)
    await create_listing(title="Far", location=HAYATABAD)

    assert await list_titles(customer, limit=17) == [*reversed(titles), "Far"]


async def test_paging_returns_each_listing_once_at_a_size_that_uses_the_index(customer, runtime):
    await insert_listings(runtime.settings, runtime.region.center, 2000)
    async with open_transaction(runtime) as transaction:
        statement = select(Listing.title).where(build_listed_condition(transaction.now))
        expected = sorted(await transaction.session.exec(statement))

    assert sorted(await list_titles(customer)) == expected


async def test_new_listing_does_not_shift_the_next_page(customer, create_listing):
    await create_listing(title="Older")
    await create_listing(title="Newer")
    cursor = (await get_page(customer, limit=1))["nextCursor"]
    await create_listing(title="Newest")

    assert await list_titles(customer, cursor=cursor) == ["Older"]


@pytest.mark.parametrize("cursor", ["?", "ډ", encode_cursor([0, 2**31]), encode_cursor(["NaN", 1])])
async def test_malformed_cursor_is_rejected(customer, cursor):
    response = await customer.get("/listings", params={"cursor": cursor})

    assert get_error_code(response) == "bad_request"


async def test_feed_without_a_position_has_no_distances(customer, listing):
    assert get_items(await customer.get("/listings"))[0]["distanceKm"] is None


async def test_feed_accepts_a_position_outside_the_region(customer, listing):
    assert await list_titles(customer, lat=-90, lng=180) == [listing["title"]]


@pytest.mark.parametrize(("locale", "expected"), [("en", "Hayatabad"), ("ur", "حیات آباد")])
async def test_locality_follows_the_request_language(create_user, create_listing, locale, expected):
    await create_listing(location=HAYATABAD)

    page = await get_page(await create_user(locale=locale))

    assert page["items"][0]["locality"] == expected


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("کرک کا شہد", "كرك"),
        ("ګنډلو ماشین", "گندلو"),
        ("Honda CD-70", "۷۰ HONDA"),
        ("iPhone 13", "phone"),
        ("AC, 1.5 ton", "ac"),
        ("100% cotton", "100%"),
    ],
)
async def test_search_matches_spelling_variants(customer, create_listing, title, query):
    await create_listing(title=title)
    await create_listing(title="Washing machine")

    assert await list_titles(customer, q=query) == [title]


async def test_search_covers_the_description(customer, create_listing):
    listing = await create_listing(description="Walnut frame")

    assert await list_titles(customer, q="walnut") == [listing["title"]]


@pytest.mark.parametrize("query", ["%", "_", "s_fa", "\\", "sofa bed"])
async def test_search_needs_every_word_literally(customer, listing, query):
    assert await list_titles(customer, q=query) == []


@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({"type": "service"}, ["Plumber, same day"]),
        ({"category": "phones"}, ["Nokia"]),
        ({"minPrice": "۴۲۰۰۰"}, ["Three-seat sofa"]),
        ({"maxPrice": 0}, ["Boxes"]),
        ({"type": "item", "minPrice": 1, "maxPrice": "3,000"}, ["Nokia"]),
    ],
)
async def test_filters_restrict_the_feed(
    customer, create_listing, listing, service_listing, filters, expected
):
    await create_listing(title="Nokia", category="phones", price=3000)
    await create_listing(title="Boxes", price=0)

    assert await list_titles(customer, **filters) == expected


@pytest.mark.parametrize(("extra_seconds", "expected"), [(0, ["sold"]), (1, [])])
async def test_sold_listing_is_visible_for_seven_days_after_the_sale(
    customer, seller, listing, clock, extra_seconds, expected
):
    clock.advance_time(days=20)
    await seller.post(f"/listings/{listing['id']}/sold")
    clock.advance_time(days=7, seconds=extra_seconds)

    assert [item["status"] for item in (await get_page(customer))["items"]] == expected


async def test_deleted_listing_is_hidden(customer, seller, listing):
    await seller.delete(f"/listings/{listing['id']}")

    assert await list_titles(customer) == []


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at", "deleted_at"])
async def test_listings_of_an_inactive_seller_are_hidden(
    customer, seller, listing, set_user_timestamp, column_name
):
    await set_user_timestamp(seller, column_name)

    assert await list_titles(customer) == []
