from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Identity, Index, UniqueConstraint, text
from sqlmodel import Field, col

from rawan.core.database import JsonType, Table, build_enum_type
from rawan.dispatch.schemas import Leg
from rawan.geo.schemas import Place
from rawan.orders.schemas import OrderEndCause, OrderLine, OrderRole, OrderStatus

ACTIVE_PREDICATE = text("ended_at IS NULL")
IS_ORDER_CANCELLED_AFTER_PICKUP = text("picked_up_at IS NOT NULL AND end_cause IS NOT NULL")


class Order(Table, table=True):
    """`number` has four digits, so that people can say it aloud. It repeats after 9,000 orders."""

    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("customer_id", "client_id"),
        Index(None, "customer_id", "created_at", "id"),
        Index(None, "vendor_id", "ended_at", "id"),
        Index("ix_orders_active", "customer_id", postgresql_where=ACTIVE_PREDICATE),
        Index("ix_orders_cancelled", "ended_at", postgresql_where=IS_ORDER_CANCELLED_AFTER_PICKUP),
        CheckConstraint("total = subtotal + delivery_fee", name="total"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    number: int = Field(
        default=None, sa_column_args=[Identity(minvalue=1000, maxvalue=9999, cycle=True)]
    )
    client_id: UUID
    customer_id: UUID = Field(foreign_key="users.id")
    restaurant_id: UUID = Field(foreign_key="restaurants.id")
    vendor_id: UUID = Field(foreign_key="users.id")
    courier_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    status: OrderStatus = Field(default=OrderStatus.PLACED, sa_type=build_enum_type(OrderStatus))
    version: int = 1

    lines: list[OrderLine] = Field(sa_type=JsonType(list[OrderLine]))
    subtotal: int
    delivery_fee: int
    total: int
    note: str

    pickup: Place = Field(sa_type=JsonType(Place))
    address: Place = Field(sa_type=JsonType(Place))
    trip: Leg = Field(sa_type=JsonType(Leg))
    driver_may_call: bool
    is_vendor_delivery: bool
    courier_search_at: datetime | None = None
    search_round: int = 1
    next_round_at: datetime | None = None

    expires_at: datetime | None
    estimated_ready_at: datetime | None = None
    estimated_arrival_at: datetime | None = None
    overdue_at: datetime | None = None
    end_cause: OrderEndCause | None = Field(default=None, sa_type=build_enum_type(OrderEndCause))
    end_reason: str | None = None

    created_at: datetime = Field(index=True)
    updated_at: datetime
    ready_at: datetime | None = None
    picked_up_at: datetime | None = None
    ended_at: datetime | None = None

    @property
    def party_ids(self) -> dict[OrderRole, UUID]:
        party_ids = {OrderRole.CUSTOMER: self.customer_id, OrderRole.VENDOR: self.vendor_id}
        if self.courier_id is not None:
            party_ids[OrderRole.COURIER] = self.courier_id
        return party_ids

    @property
    def deliverer_id(self) -> UUID | None:
        return self.vendor_id if self.is_vendor_delivery else self.courier_id


IS_ORDER_ACTIVE = col(Order.ended_at).is_(None)
