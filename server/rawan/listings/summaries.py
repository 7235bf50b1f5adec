"""The card of a listing, built from the few columns that lists select."""

from typing import Any

from sqlmodel import col
from sqlmodel.sql.expression import Select

from rawan.core.database import AnyRow
from rawan.core.translations import Locale
from rawan.geo.distance import Position, calculate_distance_km
from rawan.listings.models import Listing
from rawan.listings.schemas import ListingSummaryPublic
from rawan.photos.urls import build_photo_url

COVER_PHOTO_ID = col(Listing.photo_ids)[1].label("cover_photo_id")
SELECT_SUMMARIES = Select[*tuple[Any, ...]](
    col(Listing.id),
    col(Listing.type),
    col(Listing.category),
    col(Listing.status),
    col(Listing.title),
    col(Listing.price),
    col(Listing.price_note),
    COVER_PHOTO_ID,
    col(Listing.locality_names),
    col(Listing.lat),
    col(Listing.lng),
)


def build_summary(
    listing: Listing | AnyRow, locale: Locale, origin: Position | None = None
) -> ListingSummaryPublic:
    return ListingSummaryPublic(
        id=listing.id,
        type=listing.type,
        category=listing.category,
        status=listing.status,
        title=listing.title,
        price=listing.price,
        price_note=listing.price_note,
        thumbnail_url=build_photo_url(listing.cover_photo_id),
        locality=listing.locality_names[locale],
        distance_km=None if origin is None else round(calculate_distance_km(origin, listing), 1),
    )
