"""The card of a listing, built from the few columns that lists select."""

from typing import Any

from sqlalchemy import Row
from sqlmodel import col

from rawan.core.translations import Locale
from rawan.geo.distance import Position, calculate_distance_km
from rawan.listings.models import Listing
from rawan.listings.schemas import ListingSummaryPublic
from rawan.photos.urls import build_photo_url

SUMMARY_COLUMNS = (
    col(Listing.id),
    col(Listing.type),
    col(Listing.category),
    col(Listing.status),
    col(Listing.title),
    col(Listing.price),
    col(Listing.price_note),
    col(Listing.photo_ids),
    col(Listing.locality_names),
    col(Listing.lat),
    col(Listing.lng),
)


def build_summary(
    listing: Listing | Row[*tuple[Any, ...]], locale: Locale, origin: Position | None = None
) -> ListingSummaryPublic:
    return ListingSummaryPublic(
        id=listing.id,
        type=listing.type,
        category=listing.category,
        status=listing.status,
        title=listing.title,
        price=listing.price,
        price_note=listing.price_note,
        thumbnail_url=build_photo_url(next(iter(listing.photo_ids), None)),
        locality=listing.locality_names[locale],
        distance_km=None if origin is None else round(calculate_distance_km(origin, listing), 1),
    )
