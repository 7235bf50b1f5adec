from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentUser
from rawan.drivers import service
from rawan.drivers.schemas import DriverAccountPublic, DriverApplicationCreate, DriverProfilePublic
from rawan.runtime.dependencies import TransactionDep

router = APIRouter(prefix="/drivers/me", tags=["drivers"])


@router.get("")
async def get_driver_account(transaction: TransactionDep, user: CurrentUser) -> DriverAccountPublic:
    return await service.load_driver_account(transaction, user)


@router.put("/application")
async def submit_driver_application(
    body: DriverApplicationCreate, transaction: TransactionDep, user: CurrentUser
) -> DriverProfilePublic:
    return service.build_driver_profile(await service.submit_application(transaction, user, body))
