from datetime import datetime
from uuid import UUID

from rawan.admin.schemas import ContactPublic
from rawan.core.pagination import PageQuery
from rawan.core.schemas import Schema
from rawan.listings.models import ListingStatus
from rawan.reports.models import ReportReason, ReportStatus


class AdminReportQuery(PageQuery):
    status: ReportStatus = ReportStatus.OPEN


class ReportedListingPublic(Schema):
    id: UUID
    title: str
    status: ListingStatus
    thumbnail_url: str | None


class AdminReportPublic(Schema):
    id: UUID
    status: ReportStatus
    reason: ReportReason
    note: str
    reporter: ContactPublic
    reported_user: ContactPublic
    listing: ReportedListingPublic | None
    created_at: datetime
