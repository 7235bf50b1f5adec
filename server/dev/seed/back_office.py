"""Pending applications, reports and a deletion request, for the admin login."""

from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from sqlmodel import col, select

from dev.seed.accounts import find_or_create_named_user
from dev.seed.drivers import create_driver_application
from dev.seed.photos import create_seed_photo
from dev.simulator.fleet import Vehicle
from rawan.account_deletion.service import request_deletion
from rawan.geo.schemas import Place, VehicleType
from rawan.listings.models import Listing, ListingCategory
from rawan.photos.models import PhotoPurpose
from rawan.reports.models import ReportReason
from rawan.reports.schemas import ReportCreate, ReportTarget, ReportTargetType
from rawan.reports.service import create_report
from rawan.restaurants.schemas import RestaurantUpdate
from rawan.restaurants.service import submit_application
from rawan.runtime.transaction import Transaction

DRIVER_APPLICANTS = [
    (
        "+923010000007",
        "Junaid Orakzai",
        Vehicle(VehicleType.CAR, "Suzuki Mehran", "Grey", "LEA 1234"),
    ),
    (
        "+923010000008",
        "Shahid Mohmand",
        Vehicle(VehicleType.BIKE, "Honda CD 70", "Black", "FM 7710"),
    ),
]


async def seed_admin_queues(transaction: Transaction, photo_directory: Path | None) -> None:
    """Run after the sample listings, one of which is reported."""
    for index, (phone, name, vehicle) in enumerate(DRIVER_APPLICANTS):
        past_transaction = _backdate_transaction(transaction, timedelta(hours=2 + index))
        applicant = await find_or_create_named_user(past_transaction, phone, name)
        await create_driver_application(past_transaction, applicant, vehicle)

    await _seed_restaurant_application(
        _backdate_transaction(transaction, timedelta(days=1)), photo_directory
    )
    await _seed_reports(_backdate_transaction(transaction, timedelta(hours=5)))
    await _seed_deletion_request(_backdate_transaction(transaction, timedelta(days=9)))


def _backdate_transaction(transaction: Transaction, age: timedelta) -> Transaction:
    return replace(transaction, now=transaction.now - age)


async def _seed_restaurant_application(
    transaction: Transaction, photo_directory: Path | None
) -> None:
    owner = await find_or_create_named_user(transaction, "+923000006001", "Naveed Shinwari")
    values = RestaurantUpdate(
        name="Landi Kotal Tikka",
        phone="+923000006002",
        photo_id=await create_seed_photo(
            transaction, owner, PhotoPurpose.RESTAURANT, "tikka-on-grill", photo_directory
        ),
        location=Place(label="Board Bazaar", lat=33.9980, lng=71.4700, note="Next to the bus stop"),
        delivery_fee=120,
        min_order=500,
    )
    await submit_application(transaction, owner, values)


async def _seed_reports(transaction: Transaction) -> None:
    reporter = await find_or_create_named_user(transaction, "+923000006003", "Palwasha Khattak")
    reported_user = await find_or_create_named_user(transaction, "+923000006004", "Asif Jan")
    result = await transaction.session.exec(
        select(Listing.id)
        .where(Listing.category == ListingCategory.PHONES)
        .order_by(col(Listing.sequence))
        .limit(1)
    )
    for target, reason, note in (
        (
            ReportTarget(type=ReportTargetType.LISTING, id=result.one()),
            ReportReason.SCAM,
            "He wants Rs 5,000 in advance before he will show the phone.",
        ),
        (
            ReportTarget(type=ReportTargetType.USER, id=reported_user.id),
            ReportReason.HARASSMENT,
            "منع کرنے کے باوجود رات کو پیغام بھیجتا ہے۔",
        ),
    ):
        values = ReportCreate(client_id=uuid4(), target=target, reason=reason, note=note)
        await create_report(transaction, reporter, values)


async def _seed_deletion_request(transaction: Transaction) -> None:
    user = await find_or_create_named_user(transaction, "+923000006005", "Irfan Wazir")
    await request_deletion(transaction, user.id)
