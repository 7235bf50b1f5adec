from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentUser
from rawan.core.pagination import Page
from rawan.reports import blocks, service
from rawan.reports.schemas import BlockedUserPublic, ReportCreate, ReportPublic
from rawan.runtime.dependencies import PageQueryDep, TransactionDep

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
async def create_report(
    body: ReportCreate, transaction: TransactionDep, user: CurrentUser
) -> ReportPublic:
    return ReportPublic.model_validate(await service.create_report(transaction, user, body))


@router.get("/blocks")
async def list_blocked_users(
    query: PageQueryDep, transaction: TransactionDep, user: CurrentUser
) -> Page[BlockedUserPublic]:
    return await blocks.list_blocked_users(transaction, user, query)


@router.put("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(user_id: UUID, transaction: TransactionDep, user: CurrentUser) -> None:
    await blocks.block_user(transaction, user, user_id)


@router.delete("/blocks/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: UUID, transaction: TransactionDep, user: CurrentUser) -> None:
    await blocks.unblock_user(transaction, user, user_id)
