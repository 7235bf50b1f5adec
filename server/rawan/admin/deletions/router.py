from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentAdmin
from rawan.admin.deletions import service
from rawan.admin.deletions.schemas import AdminDeletionRequestPublic
from rawan.core.pagination import Page
from rawan.runtime.dependencies import PageQueryDep, TransactionDep

router = APIRouter(prefix="/deletion-requests")


@router.get("")
async def list_deletion_requests(
    query: PageQueryDep, transaction: TransactionDep
) -> Page[AdminDeletionRequestPublic]:
    return await service.list_deletion_requests(transaction, query)


@router.post("/{user_id}/complete", status_code=HTTPStatus.NO_CONTENT)
async def complete_deletion_request(
    user_id: UUID, transaction: TransactionDep, admin: CurrentAdmin
) -> None:
    await service.complete_deletion_request(transaction, admin, user_id)
