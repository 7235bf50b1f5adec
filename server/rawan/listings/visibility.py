"""SQL conditions that decide which listings other users see."""

from datetime import datetime, timedelta

from sqlalchemy import BindParameter, ColumnElement
from sqlmodel import and_, col, or_

from rawan.accounts.models import User
from rawan.listings.models import IS_NOT_REMOVED, Listing

SOLD_VISIBILITY_PERIOD = timedelta(days=7)

IS_SELLER_VISIBLE = and_(
    col(User.suspended_at).is_(None),
    col(User.deletion_requested_at).is_(None),
    col(User.deleted_at).is_(None),
)


def build_listed_condition(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Build a condition that holds for active and recently sold listings."""
    sold_at = col(Listing.sold_at)
    return or_(sold_at.is_(None), sold_at >= now - SOLD_VISIBILITY_PERIOD) & IS_NOT_REMOVED
