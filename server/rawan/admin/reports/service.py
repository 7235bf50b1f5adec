"""The review of reports, and the removal of listings."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import aliased
from sqlmodel import col, func, select
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.admin.audit import record_admin_action
from rawan.admin.contacts import ContactRecord, build_contact, get_contact_columns
from rawan.admin.models import AuditAction
from rawan.admin.reports.schemas import AdminReportPublic, AdminReportQuery, ReportedListingPublic
from rawan.core.database import AnyRow
from rawan.core.errors import InvalidTransitionError
from rawan.core.pagination import Page
from rawan.listings.models import Listing
from rawan.listings.service import check_not_removed, lock_listing, remove_listing
from rawan.listings.summaries import COVER_PHOTO_ID
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.photos.urls import build_photo_url
from rawan.reports.models import Report, ReportStatus
from rawan.runtime.paginator import Paginator
from rawan.runtime.rows import lock_row
from rawan.runtime.transaction import Transaction

Reporter = aliased(User)
REPORTS_QUERY = (
    Select[*tuple[Any, ...]](
        Report,
        func.row(*get_contact_columns(Reporter)).label("reporter"),
        func.row(*get_contact_columns(User)).label("reported_user"),
        col(Listing.title).label("listing_title"),
        col(Listing.status).label("listing_status"),
        COVER_PHOTO_ID,
    )
    .join_from(Report, Reporter, col(Reporter.id) == Report.reporter_id)
    .join(User, col(User.id) == Report.reported_user_id)
    .outerjoin(Listing, col(Listing.id) == Report.listing_id)
    .where(col(Report.status) == bindparam("status"))
)
REPORT_PAGINATOR = Paginator(REPORTS_QUERY, [col(Report.created_at), col(Report.id)])


async def list_reports(
    transaction: Transaction, query: AdminReportQuery
) -> Page[AdminReportPublic]:
    return await REPORT_PAGINATOR.fetch_page(
        transaction, query, _build_report_public, status=query.status
    )


async def close_report(transaction: Transaction, admin: User, report_id: UUID) -> None:
    report = await lock_row(transaction, Report, report_id)
    if report.status == ReportStatus.CLOSED:
        raise InvalidTransitionError(f"report {report_id} is already closed")
    await _close_and_notify_reporter(transaction, report)
    record_admin_action(
        transaction,
        admin,
        AuditAction.CLOSE_REPORT,
        affected_user_id=report.reported_user_id,
        target_id=report.id,
    )


async def remove_listing_as_admin(
    transaction: Transaction, admin: User, listing_id: UUID, reason: str
) -> None:
    listing = await lock_listing(transaction, listing_id)
    check_not_removed(listing)
    await remove_listing(transaction, listing)
    open_reports = await transaction.session.exec(
        select(Report)
        .where(Report.listing_id == listing_id, Report.status == ReportStatus.OPEN)
        .with_for_update(key_share=True)
    )
    for report in open_reports.all():
        await _close_and_notify_reporter(transaction, report)

    record_admin_action(
        transaction,
        admin,
        AuditAction.REMOVE_LISTING,
        affected_user_id=listing.seller_id,
        target_id=listing_id,
        detail=reason,
    )
    await notify_user(
        transaction,
        listing.seller_id,
        "listing_removed",
        target=NotificationTarget.LISTING,
        target_id=listing_id,
        parameters={"title": listing.title, "reason": reason},
    )


async def _close_and_notify_reporter(transaction: Transaction, report: Report) -> None:
    report.status = ReportStatus.CLOSED
    await notify_user(
        transaction,
        report.reporter_id,
        "report_closed",
        target=NotificationTarget.LISTING if report.listing_id else NotificationTarget.SETTINGS,
        target_id=report.listing_id,
    )


def _build_report_public(row: AnyRow) -> AdminReportPublic:
    return AdminReportPublic(
        id=row.id,
        status=row.status,
        reason=row.reason,
        note=row.note,
        reporter=build_contact(ContactRecord(*row.reporter)),
        reported_user=build_contact(ContactRecord(*row.reported_user)),
        listing=None if row.listing_id is None else _build_listing_public(row),
        created_at=row.created_at,
    )


def _build_listing_public(row: AnyRow) -> ReportedListingPublic:
    return ReportedListingPublic(
        id=row.listing_id,
        title=row.listing_title,
        status=row.listing_status,
        thumbnail_url=build_photo_url(row.cover_photo_id),
    )
