from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rawan.accounts.dependencies import CurrentAdmin
from rawan.admin.drivers.schemas import (
    AdminDriverPublic,
    AdminDriverQuery,
    AdminDriverSummaryPublic,
)
from rawan.admin.drivers.service import list_drivers, load_driver, review_driver
from rawan.admin.schemas import DecisionCreate
from rawan.core.pagination import Page
from rawan.drivers.models import DriverStatus
from rawan.runtime.dependencies import TransactionDep

router = APIRouter(prefix="/drivers")


@router.get("")
async def list_admin_drivers(
    query: Annotated[AdminDriverQuery, Query()], transaction: TransactionDep
) -> Page[AdminDriverSummaryPublic]:
    return await list_drivers(transaction, query)


@router.get("/{driver_id}")
async def get_admin_driver(driver_id: UUID, transaction: TransactionDep) -> AdminDriverPublic:
    return await load_driver(transaction, driver_id)


@router.post("/{driver_id}/approve")
async def approve_driver(
    driver_id: UUID, transaction: TransactionDep, admin: CurrentAdmin
) -> AdminDriverPublic:
    """Approve a pending application, or reinstate a suspended driver."""
    return await review_driver(transaction, admin, driver_id, DriverStatus.APPROVED)


@router.post("/{driver_id}/reject")
async def reject_driver(
    driver_id: UUID, body: DecisionCreate, transaction: TransactionDep, admin: CurrentAdmin
) -> AdminDriverPublic:
    return await review_driver(transaction, admin, driver_id, DriverStatus.REJECTED, body.reason)


@router.post("/{driver_id}/suspend")
async def suspend_driver(
    driver_id: UUID, body: DecisionCreate, transaction: TransactionDep, admin: CurrentAdmin
) -> AdminDriverPublic:
    return await review_driver(transaction, admin, driver_id, DriverStatus.SUSPENDED, body.reason)
