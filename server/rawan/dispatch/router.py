from typing import Annotated

from fastapi import APIRouter, Query

from rawan.accounts.dependencies import CurrentUser
from rawan.core.pagination import Page
from rawan.dispatch import availability, candidates, earnings
from rawan.dispatch.schemas import (
    DriverAssignmentPublic,
    DriverAvailabilityUpdate,
    EarningPublic,
    EarningsSummaryPublic,
    NearbyDriversQuery,
)
from rawan.drivers.schemas import DriverProfilePublic
from rawan.drivers.service import build_driver_profile
from rawan.geo.schemas import Coordinates
from rawan.runtime.dependencies import PageQueryDep, TransactionDep

router = APIRouter(prefix="/drivers", tags=["dispatch"])


@router.get("/nearby")
async def list_nearby_drivers(
    query: Annotated[NearbyDriversQuery, Query()], transaction: TransactionDep, user: CurrentUser
) -> Page[Coordinates]:
    return Page(items=await candidates.list_nearby_positions(transaction, user, query, query.type))


@router.put("/me/availability")
async def update_driver_availability(
    body: DriverAvailabilityUpdate, transaction: TransactionDep, user: CurrentUser
) -> DriverProfilePublic:
    driver = await availability.update_availability(transaction, user, online=body.online)
    return build_driver_profile(driver)


@router.get("/me/assignment")
async def get_driver_assignment(
    transaction: TransactionDep, user: CurrentUser
) -> DriverAssignmentPublic:
    return await availability.load_assignment(transaction, user)


@router.get("/me/earnings/summary")
async def get_earnings_summary(
    transaction: TransactionDep, user: CurrentUser
) -> EarningsSummaryPublic:
    return await earnings.summarize_earnings(transaction, user)


@router.get("/me/earnings")
async def list_earnings(
    query: PageQueryDep, transaction: TransactionDep, user: CurrentUser
) -> Page[EarningPublic]:
    return await earnings.list_earnings(transaction, user, query)
