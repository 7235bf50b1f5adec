from fastapi import APIRouter, Depends

from rawan.accounts.dependencies import require_user
from rawan.core.pagination import Page
from rawan.fares import service
from rawan.fares.schemas import FareRulePublic
from rawan.runtime.dependencies import TransactionDep

router = APIRouter(prefix="/fare-rules", tags=["fares"], dependencies=[Depends(require_user)])


@router.get("")
async def list_fare_rules(transaction: TransactionDep) -> Page[FareRulePublic]:
    return Page(items=await service.list_fare_rules(transaction))
