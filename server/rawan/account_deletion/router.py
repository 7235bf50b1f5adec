from fastapi import APIRouter

from rawan.account_deletion import service
from rawan.account_deletion.schemas import DeletionStatusPublic
from rawan.accounts.dependencies import CurrentUser
from rawan.runtime.dependencies import TransactionDep

router = APIRouter(prefix="/users/me/deletion-request", tags=["account_deletion"])


@router.get("")
async def get_deletion_status(user: CurrentUser) -> DeletionStatusPublic:
    return service.build_deletion_status(user)


@router.put("")
async def request_deletion(transaction: TransactionDep, user: CurrentUser) -> DeletionStatusPublic:
    return service.build_deletion_status(await service.request_deletion(transaction, user.id))


@router.delete("")
async def withdraw_deletion(transaction: TransactionDep, user: CurrentUser) -> DeletionStatusPublic:
    return service.build_deletion_status(await service.withdraw_deletion(transaction, user.id))
