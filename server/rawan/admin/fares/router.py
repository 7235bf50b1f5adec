from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentAdmin
from rawan.admin.fares import service
from rawan.core.pagination import Page
from rawan.fares.schemas import FareBreakdown, FareRulePublic, FareRuleUpdate
from rawan.geo.schemas import VehicleType
from rawan.runtime.dependencies import TransactionDep

router = APIRouter(prefix="/fare-rules")


@router.put("/{vehicle_type}")
async def update_fare_rule(
    vehicle_type: VehicleType,
    body: FareRuleUpdate,
    transaction: TransactionDep,
    admin: CurrentAdmin,
) -> FareRulePublic:
    return await service.change_fare_rule(transaction, admin, vehicle_type, body)


@router.post("/{vehicle_type}/examples")
async def calculate_example_fares(
    vehicle_type: VehicleType, body: FareRuleUpdate
) -> Page[FareBreakdown]:
    """Price a short, a typical and a long trip with rates that are not saved."""
    return Page(items=service.calculate_example_fares(vehicle_type, body))
