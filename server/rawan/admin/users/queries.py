"""User search and one user's detail."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, false, or_, select
from sqlmodel.sql.expression import Select

from rawan.account_deletion.service import build_deletion_status
from rawan.accounts.models import User
from rawan.admin.contacts import build_contact, get_contact_columns
from rawan.admin.models import AuditAction, AuditEntry
from rawan.admin.schemas import ContactPublic
from rawan.admin.users.schemas import AdminUserPublic, AdminUserQuery, UserRestaurantPublic
from rawan.core.errors import NotFoundError
from rawan.core.fields import PHONE_PATTERN, PHONE_PREFIX_PATTERN, parse_phone
from rawan.core.pagination import Page
from rawan.core.text import build_search_key, remove_separators
from rawan.drivers.models import DriverProfile
from rawan.listings.models import Listing, ListingStatus
from rawan.orders.models import Order
from rawan.reports.models import Report
from rawan.restaurants.service import find_own_restaurant
from rawan.rides.models import Ride
from rawan.runtime.paginator import Paginator
from rawan.runtime.rows import count_rows
from rawan.runtime.transaction import Transaction

PARTIAL_PHONE_PATTERN = re.compile(rf"{PHONE_PREFIX_PATTERN}([0-9]*)")
USER_PAGINATOR = Paginator(
    Select[*tuple[Any, ...]](*get_contact_columns(User)).where(col(User.deleted_at).is_(None)),
    [col(User.created_at), col(User.id)],
)


async def search_users(transaction: Transaction, query: AdminUserQuery) -> Page[ContactPublic]:
    filters = []
    if query.q:
        filters.append(_build_search_condition(query.q))
    if query.suspended_only:
        filters.append(col(User.suspended_at).is_not(None))
    return await USER_PAGINATOR.fetch_page(transaction, query, build_contact, *filters)


async def get_user(transaction: Transaction, user_id: UUID) -> User:
    user = await transaction.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user {user_id} does not exist")
    return user


async def load_user_detail(transaction: Transaction, user_id: UUID) -> AdminUserPublic:
    user = await get_user(transaction, user_id)
    driver = await transaction.session.get(DriverProfile, user_id)
    restaurant = None if user.deleted_at else await find_own_restaurant(transaction, user_id)
    is_own_listing = and_(Listing.seller_id == user_id, Listing.status != ListingStatus.REMOVED)
    return AdminUserPublic(
        **dict(build_contact(user)),
        roles=user.roles,
        created_at=user.created_at,
        suspension_reason=await _find_suspension_reason(transaction, user),
        deletion_request=build_deletion_status(user).request,
        driver_status=None if driver is None else driver.status,
        restaurant=None if restaurant is None else UserRestaurantPublic.model_validate(restaurant),
        ride_count=await count_rows(transaction, col(Ride.customer_id) == user_id),
        order_count=await count_rows(transaction, col(Order.customer_id) == user_id),
        listing_count=await count_rows(transaction, is_own_listing),
        report_count=await count_rows(transaction, col(Report.reported_user_id) == user_id),
    )


def _build_search_condition(text: str) -> ColumnElement[bool]:
    words = build_search_key(text).split()
    if not words:
        return false()
    if PHONE_PATTERN.fullmatch(remove_separators(text)):
        return col(User.phone) == parse_phone(text)
    if match := PARTIAL_PHONE_PATTERN.fullmatch(remove_separators(text)):
        # The digits are the start of a number, with any prefix, or a run from within one.
        phone = col(User.phone)
        return or_(phone.startswith(f"+92{match[1]}"), phone.contains(match[0]))
    return and_(*(col(User.search_key).contains(word) for word in words))


async def _find_suspension_reason(transaction: Transaction, user: User) -> str | None:
    if user.suspended_at is None:
        return None
    result = await transaction.session.exec(
        select(AuditEntry.detail)
        .where(AuditEntry.affected_user_id == user.id)
        .where(AuditEntry.action == AuditAction.SUSPEND_USER)
        .order_by(col(AuditEntry.created_at).desc())
        .limit(1)
    )
    return result.first()
