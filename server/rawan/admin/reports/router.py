from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rawan.accounts.dependencies import CurrentAdmin
from rawan.admin.reports import service
from rawan.admin.reports.schemas import AdminReportPublic, AdminReportQuery
from rawan.admin.schemas import DecisionCreate
from rawan.core.pagination import Page
from rawan.runtime.dependencies import TransactionDep

router = APIRouter()


@router.get("/reports")
async def list_admin_reports(
    query: Annotated[AdminReportQuery, Query()], transaction: TransactionDep
) -> Page[AdminReportPublic]:
    return await service.list_reports(transaction, query)


@router.post("/reports/{report_id}/close", status_code=HTTPStatus.NO_CONTENT)
async def close_report(report_id: UUID, transaction: TransactionDep, admin: CurrentAdmin) -> None:
    await service.close_report(transaction, admin, report_id)


@router.post("/listings/{listing_id}/remove", status_code=HTTPStatus.NO_CONTENT)
async def remove_listing_as_admin(
    listing_id: UUID, body: DecisionCreate, transaction: TransactionDep, admin: CurrentAdmin
) -> None:
    """Remove a listing and close its open reports."""
    await service.remove_listing_as_admin(transaction, admin, listing_id, body.reason)
