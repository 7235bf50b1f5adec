from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentUser
from rawan.activity import recent_places, service
from rawan.activity.schemas import ActivityPublic
from rawan.core.pagination import Page
from rawan.geo.schemas import Place
from rawan.runtime.dependencies import PageQueryDep, TransactionDep

router = APIRouter(prefix="/activity", tags=["activity"])


@router.get("")
async def list_activity(
    query: PageQueryDep, transaction: TransactionDep, user: CurrentUser
) -> Page[ActivityPublic]:
    return await service.list_ended_jobs(transaction, user, query)


@router.get("/active")
async def list_active_jobs(transaction: TransactionDep, user: CurrentUser) -> Page[ActivityPublic]:
    return await service.list_active_jobs(transaction, user)


@router.get("/recent-places")
async def list_recent_places(transaction: TransactionDep, user: CurrentUser) -> Page[Place]:
    return Page(items=await recent_places.list_recent_places(transaction, user))
