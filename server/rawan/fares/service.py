"""The fare rule of each vehicle type: the stored one, or the default until an admin sets one."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from rawan.fares.models import FareRule
from rawan.fares.schemas import FareRulePublic, FareRuleUpdate
from rawan.geo.schemas import VehicleType
from rawan.runtime.transaction import Transaction

DEFAULT_FARE_RULES = {
    VehicleType.BIKE: FareRuleUpdate(base_fare=50, per_km=20, per_min=2, minimum_fare=80),
    VehicleType.CAR: FareRuleUpdate(base_fare=120, per_km=45, per_min=4, minimum_fare=200),
}
SELECT_FARE_RULES = select(FareRule)


async def list_fare_rules(transaction: Transaction) -> list[FareRulePublic]:
    stored_rules = {
        row.vehicle_type: row for row in await transaction.fetch_rows(SELECT_FARE_RULES)
    }
    return [
        FareRulePublic.model_validate(stored_rules[vehicle_type])
        if vehicle_type in stored_rules
        else FareRulePublic(vehicle_type=vehicle_type, **dict(default_rule))
        for vehicle_type, default_rule in DEFAULT_FARE_RULES.items()
    ]


async def get_fare_rule(transaction: Transaction, vehicle_type: VehicleType) -> FareRulePublic:
    rules = await list_fare_rules(transaction)
    return next(rule for rule in rules if rule.vehicle_type == vehicle_type)


async def update_fare_rule(
    transaction: Transaction, vehicle_type: VehicleType, changes: FareRuleUpdate
) -> FareRulePublic:
    """Change the price of later bookings. A booked ride keeps its own copy of the rule."""
    rates = dict(changes)
    await transaction.session.exec(
        insert(FareRule)
        .values(vehicle_type=vehicle_type, **rates)
        .on_conflict_do_update(index_elements=["vehicle_type"], set_=rates)
    )
    return FareRulePublic(vehicle_type=vehicle_type, **rates)
