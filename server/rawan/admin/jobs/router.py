from uuid import UUID

from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentAdmin
from rawan.admin.jobs import lists, service
from rawan.admin.jobs.schemas import AdminJobSummaryPublic, AdminOrderPublic, AdminRidePublic
from rawan.admin.schemas import DecisionCreate
from rawan.core.pagination import Page
from rawan.runtime.dependencies import PageQueryDep, TransactionDep

router = APIRouter()


@router.get("/jobs/live")
async def list_admin_live_jobs(
    query: PageQueryDep, transaction: TransactionDep
) -> Page[AdminJobSummaryPublic]:
    return await lists.list_live_jobs(transaction, query)


@router.get("/jobs/cancelled")
async def list_admin_cancelled_jobs(
    query: PageQueryDep, transaction: TransactionDep
) -> Page[AdminJobSummaryPublic]:
    return await lists.list_cancelled_jobs(transaction, query)


@router.get("/rides/{ride_id}")
async def get_admin_ride(ride_id: UUID, transaction: TransactionDep) -> AdminRidePublic:
    return await service.load_ride(transaction, ride_id)


@router.post("/rides/{ride_id}/cancel")
async def cancel_ride_as_admin(
    ride_id: UUID, body: DecisionCreate, transaction: TransactionDep, admin: CurrentAdmin
) -> AdminRidePublic:
    return await service.cancel_ride(transaction, admin, ride_id, body.reason)


@router.get("/orders/{order_id}")
async def get_admin_order(order_id: UUID, transaction: TransactionDep) -> AdminOrderPublic:
    return await service.load_order(transaction, order_id)


@router.post("/orders/{order_id}/cancel")
async def cancel_order_as_admin(
    order_id: UUID, body: DecisionCreate, transaction: TransactionDep, admin: CurrentAdmin
) -> AdminOrderPublic:
    return await service.cancel_order(transaction, admin, order_id, body.reason)
