from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rawan.accounts.dependencies import CurrentAdmin
from rawan.admin.schemas import ContactPublic, DecisionCreate
from rawan.admin.users import queries, suspension
from rawan.admin.users.schemas import AdminUserPublic, AdminUserQuery
from rawan.core.pagination import Page
from rawan.listings.queries import list_seller_listings
from rawan.listings.schemas import ListingSummaryPublic
from rawan.runtime.dependencies import LocaleDep, PageQueryDep, TransactionDep

router = APIRouter(prefix="/users")


@router.get("")
async def list_admin_users(
    query: Annotated[AdminUserQuery, Query()], transaction: TransactionDep
) -> Page[ContactPublic]:
    return await queries.search_users(transaction, query)


@router.get("/{user_id}")
async def get_admin_user(user_id: UUID, transaction: TransactionDep) -> AdminUserPublic:
    return await queries.load_user_detail(transaction, user_id)


@router.get("/{user_id}/listings")
async def list_admin_user_listings(
    user_id: UUID, query: PageQueryDep, transaction: TransactionDep, locale: LocaleDep
) -> Page[ListingSummaryPublic]:
    return await list_seller_listings(transaction, user_id, locale, query)


@router.post("/{user_id}/suspend")
async def suspend_user(
    user_id: UUID, body: DecisionCreate, transaction: TransactionDep, admin: CurrentAdmin
) -> AdminUserPublic:
    await suspension.suspend_user(transaction, admin, user_id, body.reason)
    return await queries.load_user_detail(transaction, user_id)


@router.post("/{user_id}/reinstate")
async def reinstate_user(
    user_id: UUID, transaction: TransactionDep, admin: CurrentAdmin
) -> AdminUserPublic:
    await suspension.reinstate_user(transaction, admin, user_id)
    return await queries.load_user_detail(transaction, user_id)
