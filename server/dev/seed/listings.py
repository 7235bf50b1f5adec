"""Sample listings from `listings.csv`, and the customer login's conversations about them."""

import csv
from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from dev.logins import CUSTOMER
from dev.seed.accounts import find_or_create_named_user
from dev.seed.conversations import seed_conversations
from dev.seed.photos import create_seed_photo
from rawan.accounts.models import User
from rawan.listings.models import Listing, ListingStatus
from rawan.listings.schemas import ListingCreate
from rawan.listings.service import create_listing, mark_listing_sold
from rawan.photos.models import PhotoPurpose
from rawan.runtime.transaction import Transaction

LISTINGS_PATH = Path(__file__).with_suffix(".csv")
LISTING_INTERVAL = timedelta(hours=3)
SELLER_ACCOUNT_AGE = timedelta(days=300)

SELLER_POSITIONS = {
    CUSTOMER.name: (34.0010, 71.5660),
    "Sohail Yousafzai": (33.9985, 71.5400),
    "Zarmina Afridi": (33.9920, 71.5460),
    "Noor Muhammad": (34.0060, 71.5480),
    "Shazia Bibi": (33.9990, 71.5560),
    "Hazrat Ali": (33.9900, 71.5380),
    "Fawad Bangash": (34.0110, 71.5360),
    "Kamran Shinwari": (34.0080, 71.5620),
    "Ijaz Mohmand": (34.0080, 71.5750),
    "Rahim Gul": (33.9890, 71.6020),
    "Nadia Qureshi": (34.0100, 71.5980),
    "Waqas Ahmad": (34.0200, 71.5830),
    "Sher Zaman": (33.9760, 71.5490),
    "Mehwish Jan": (33.9940, 71.4970),
    "Adnan Khalil": (34.0090, 71.5100),
    "Farah Naz": (33.9780, 71.4460),
    "Tariq Orakzai": (33.9970, 71.4600),
    "Jamshed Khan": (34.0270, 71.5640),
    "Gul Meena": (34.0390, 71.6100),
}


async def seed_sample_listings(transaction: Transaction, photo_directory: Path | None) -> None:
    users_by_name = await _seed_sellers(
        replace(transaction, now=transaction.now - SELLER_ACCOUNT_AGE)
    )
    listings_by_title = {}
    for row_number, row in enumerate(_load_rows(), start=1):
        past_transaction = replace(transaction, now=transaction.now - row_number * LISTING_INTERVAL)
        seller = users_by_name[row["seller"]]
        listing = await _seed_listing(past_transaction, seller, row, photo_directory)
        if row["status"] == ListingStatus.SOLD:
            await mark_listing_sold(transaction, seller, listing.id)
        listings_by_title[listing.title] = listing
    await seed_conversations(transaction, users_by_name, listings_by_title)


def _load_rows() -> list[dict[str, str]]:
    with LISTINGS_PATH.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


async def _seed_sellers(transaction: Transaction) -> dict[str, User]:
    users_by_name = {}
    for index, name in enumerate(SELLER_POSITIONS):
        phone = CUSTOMER.phone if name == CUSTOMER.name else f"+9230000050{index:02d}"
        users_by_name[name] = await find_or_create_named_user(transaction, phone, name)
    return users_by_name


async def _seed_listing(
    transaction: Transaction, seller: User, row: dict[str, str], photo_directory: Path | None
) -> Listing:
    lat, lng = SELLER_POSITIONS[seller.name]
    photo_ids = [
        await create_seed_photo(transaction, seller, PhotoPurpose.LISTING, name, photo_directory)
        for name in row["pictures"].split()
    ]
    values = ListingCreate.model_validate(
        {
            **row,
            "client_id": uuid4(),
            "price": row["price"] or None,
            "photo_ids": photo_ids,
            "location": {"lat": lat, "lng": lng},
        }
    )
    return await create_listing(transaction, seller, values)
