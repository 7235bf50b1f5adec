"""Reports of listings and users."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import select

from rawan.accounts.models import User
from rawan.accounts.service import lock_user
from rawan.core.errors import NotFoundError
from rawan.listings.models import Listing
from rawan.reports.errors import ReportLimitError, SelfReportError
from rawan.reports.models import Report
from rawan.reports.schemas import ReportCreate, ReportTarget, ReportTargetType
from rawan.runtime.rows import count_rows
from rawan.runtime.transaction import Transaction

MAX_REPORTS_PER_DAY = 20


async def create_report(transaction: Transaction, user: User, values: ReportCreate) -> Report:
    await lock_user(transaction, user.id)
    existing_report = await transaction.session.scalar(
        select(Report).where(Report.reporter_id == user.id, Report.client_id == values.client_id)
    )
    if existing_report is not None:
        return existing_report
    reported_user_id = await _find_reported_user_id(transaction, values.target)
    if reported_user_id == user.id:
        raise SelfReportError(f"user {user.id} is both reporter and reported user")
    await _check_daily_limit(transaction, user)

    report = Report(
        reporter_id=user.id,
        client_id=values.client_id,
        reported_user_id=reported_user_id,
        listing_id=values.target.id if values.target.type == ReportTargetType.LISTING else None,
        reason=values.reason,
        note=values.note,
        created_at=transaction.now,
    )
    transaction.session.add(report)
    return report


async def _find_reported_user_id(transaction: Transaction, target: ReportTarget) -> UUID:
    if target.type == ReportTargetType.LISTING:
        statement = select(Listing.seller_id).where(Listing.id == target.id)
    else:
        statement = select(User.id).where(User.id == target.id)
    user_id = await transaction.session.scalar(statement)
    if user_id is None:
        raise NotFoundError(f"{target.type} {target.id} does not exist")
    return user_id


async def _check_daily_limit(transaction: Transaction, user: User) -> None:
    is_recent = Report.created_at > transaction.now - timedelta(days=1)
    report_count = await count_rows(transaction, Report.reporter_id == user.id, is_recent)
    if report_count >= MAX_REPORTS_PER_DAY:
        raise ReportLimitError(
            f"user {user.id} has {report_count} reports in the last day", count=MAX_REPORTS_PER_DAY
        )
