from fastapi import APIRouter

from rawan.admin.overview.schemas import OverviewPublic
from rawan.admin.overview.service import load_overview
from rawan.runtime.dependencies import TransactionDep

router = APIRouter()


@router.get("/overview")
async def get_admin_overview(transaction: TransactionDep) -> OverviewPublic:
    return await load_overview(transaction)
