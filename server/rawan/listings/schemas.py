from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from rawan.core.fields import MAX_NAME_LENGTH, CleanLine, LongText, Price, SearchQuery
from rawan.core.pagination import PageQuery
from rawan.core.schemas import Schema
from rawan.geo.schemas import MAX_LABEL_LENGTH, Coordinates, OriginQuery
from rawan.listings.models import CATEGORIES_BY_TYPE, ListingCategory, ListingStatus, ListingType

MIN_TITLE_LENGTH = 3
MAX_TITLE_LENGTH = 80
MAX_PHOTO_COUNT = 6

Title = Annotated[str, Field(min_length=MIN_TITLE_LENGTH, max_length=MAX_TITLE_LENGTH), CleanLine]


class ListingUpdate(Schema):
    type: ListingType
    title: Title
    price: Price | None = Field(default=None, description="null asks buyers to ask; 0 is free")
    category: ListingCategory
    description: LongText = ""
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_PHOTO_COUNT, validate_default=True)
    location: Coordinates
    service_area: Annotated[str, Field(max_length=MAX_LABEL_LENGTH), CleanLine] = ""
    price_note: Annotated[str, Field(max_length=MAX_NAME_LENGTH), CleanLine] = ""

    @field_validator("category")
    @classmethod
    def check_category(cls, category: ListingCategory, info: ValidationInfo) -> ListingCategory:
        if "type" in info.data and category not in CATEGORIES_BY_TYPE[info.data["type"]]:
            raise PydanticCustomError("listing_category", "category does not belong to type")
        return category

    @field_validator("photo_ids")
    @classmethod
    def check_photo_ids(cls, photo_ids: list[UUID], info: ValidationInfo) -> list[UUID]:
        if info.data.get("type") == ListingType.ITEM and not photo_ids:
            raise PydanticCustomError("listing_photo_required", "photo_ids of an item is empty")
        return list(dict.fromkeys(photo_ids))

    @field_validator("service_area", "price_note")
    @classmethod
    def clear_unless_service(cls, text: str, info: ValidationInfo) -> str:
        return text if info.data.get("type") == ListingType.SERVICE else ""


class ListingCreate(ListingUpdate):
    client_id: UUID


class FeedQuery(PageQuery, OriginQuery):
    q: SearchQuery = ""
    type: ListingType | None = None
    category: ListingCategory | None = None
    min_price: Price | None = None
    max_price: Price | None = None


class ListingSummaryPublic(Schema):
    id: UUID
    type: ListingType
    category: ListingCategory
    status: Literal[ListingStatus.ACTIVE, ListingStatus.SOLD]
    title: str
    price: int | None
    price_note: str
    thumbnail_url: str | None
    locality: str
    distance_km: float | None


class ListingLocationPublic(Coordinates):
    label: str


class SellerPublic(Schema):
    id: UUID
    name: str
    photo_url: str | None
    joined_at: datetime
    listing_count: int


class ListingPublic(ListingSummaryPublic):
    seller_id: UUID
    seller: SellerPublic
    description: str
    service_area: str
    photo_ids: list[UUID]
    photo_urls: list[str] = Field(description="In the order of photoIds; the first is the cover")
    thumbnail_urls: list[str] = Field(description="In the order of photoIds")
    location: ListingLocationPublic
    created_at: datetime
    sold_at: datetime | None


class RemovedListingPublic(Schema):
    id: UUID
    status: Literal[ListingStatus.REMOVED]
    title: str
