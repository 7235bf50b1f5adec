from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from rawan.core.fields import Note, Reason
from rawan.core.schemas import Schema
from rawan.dispatch.schemas import DriverLocationPublic, Leg
from rawan.drivers.schemas import DriverCardPublic
from rawan.geo.schemas import Place

MAX_LINE_COUNT = 50
MAX_QUANTITY = 99
DEFAULT_PREPARATION_MIN = 20
MAX_PREPARATION_MIN = 120


class OrderStatus(StrEnum):
    PLACED = "placed"
    ACCEPTED = "accepted"
    PREPARING = "preparing"
    READY = "ready"
    ON_THE_WAY = "on_the_way"
    DELIVERED = "delivered"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class OrderRole(StrEnum):
    CUSTOMER = "customer"
    VENDOR = "vendor"
    COURIER = "courier"


class OrderEndCause(StrEnum):
    """Why an order was not delivered. The first two end it as `rejected`."""

    REJECTED_BY_VENDOR = "rejected_by_vendor"
    NOT_ANSWERED = "not_answered"
    CANCELLED_BY_CUSTOMER = "cancelled_by_customer"
    CANCELLED_BY_VENDOR = "cancelled_by_vendor"
    CANCELLED_BY_COURIER = "cancelled_by_courier"
    CANCELLED_BY_ADMIN = "cancelled_by_admin"
    RESTAURANT_SUSPENDED = "restaurant_suspended"
    NO_COURIER = "no_courier"
    OVERDUE = "overdue"


class OrderLineCreate(Schema):
    item_id: UUID
    qty: int = Field(ge=1, le=MAX_QUANTITY, strict=True)


def _check_distinct_items(lines: list[OrderLineCreate]) -> list[OrderLineCreate]:
    if len({line.item_id for line in lines}) < len(lines):
        raise PydanticCustomError("duplicate_item", "two lines have the same itemId")
    return lines


CartLines = Annotated[
    list[OrderLineCreate],
    Field(min_length=1, max_length=MAX_LINE_COUNT),
    AfterValidator(_check_distinct_items),
]


class OrderQuoteCreate(Schema):
    restaurant_id: UUID
    lines: CartLines
    address: Place | None = None


class OrderCreate(OrderQuoteCreate):
    client_id: UUID
    address: Place
    note: Note = ""
    expected_total: int
    driver_may_call: bool | None = Field(default=None, description="null keeps the last choice")


class OrderAcceptanceCreate(Schema):
    preparation_min: int = Field(default=DEFAULT_PREPARATION_MIN, ge=1, le=MAX_PREPARATION_MIN)


class OrderRejectionCreate(Schema):
    reason: Reason


class OrderCancellationCreate(Schema):
    reason: Reason | None = Field(default=None, description="Optional only for the customer")


class OrderLine(Schema):
    item_id: UUID
    name: str
    price: int
    qty: int


class QuoteLinePublic(OrderLine):
    photo_url: str | None


class QuoteProblemCode(StrEnum):
    RESTAURANT_UNAVAILABLE = "restaurant_unavailable"
    RESTAURANT_CLOSED = "restaurant_closed"
    OUT_OF_RANGE = "out_of_range"
    BELOW_MINIMUM = "below_minimum"


class QuoteProblemPublic(Schema):
    code: QuoteProblemCode
    message: str


class OrderQuotePublic(Schema):
    restaurant_name: str
    lines: list[QuoteLinePublic] = Field(description="The available items, at current prices")
    unavailable_item_ids: list[UUID]
    subtotal: int
    delivery_fee: int
    total: int
    min_order: int
    problem: QuoteProblemPublic | None = Field(description="What blocks an order of `lines`")


class OrderRestaurantPublic(Schema):
    name: str
    photo_url: str | None
    phone: str
    location: Place


class OrderCustomerPublic(Schema):
    name: str
    photo_url: str | None
    phone: str | None = Field(description="Only for whoever delivers, if the customer allows it")


class OrderPublic(Schema):
    """An order as one party sees it. It is also the payload of `order:update`."""

    id: UUID
    number: int
    version: int
    status: OrderStatus
    viewer_roles: list[OrderRole]
    customer_id: UUID
    restaurant_id: UUID
    courier_id: UUID | None
    customer: OrderCustomerPublic
    restaurant: OrderRestaurantPublic
    courier: DriverCardPublic | None
    lines: list[OrderLine]
    subtotal: int
    delivery_fee: int
    total: int
    vendor_amount: int = Field(description="The subtotal, or the total if the vendor delivers")
    payment_method: Literal["cash"]
    note: str
    address: Place | None = Field(description="Only the customer sees it after the order ends")
    trip: Leg | None = Field(description="From the restaurant to `address`, and null with it")
    approach: Leg | None = Field(description="For the courier: their route to the restaurant")
    courier_location: DriverLocationPublic | None = Field(
        description="For the customer, while a courier is on the way"
    )
    is_vendor_delivery: bool
    courier_search_at: datetime | None = Field(
        description="The start of the courier search, while the order needs a courier"
    )
    expires_at: datetime | None = Field(
        description="When the order ends if it stays placed, or ready without a courier"
    )
    estimated_ready_at: datetime | None
    estimated_arrival_at: datetime | None
    overdue_at: datetime | None = Field(description="From then on, the customer may cancel")
    end_cause: OrderEndCause | None
    end_reason: str | None = Field(description="In the words of whoever ended the order")
    created_at: datetime
    updated_at: datetime
    ready_at: datetime | None
    picked_up_at: datetime | None
    ended_at: datetime | None


class OrderSummaryPublic(Schema):
    id: UUID
    number: int
    status: OrderStatus
    lines: list[OrderLine]
    vendor_amount: int
    ended_at: datetime


class DailySalesPublic(Schema):
    amount: int
    order_count: int
