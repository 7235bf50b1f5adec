"""Changes to the fare rules."""

from rawan.accounts.models import User
from rawan.admin.audit import record_admin_action
from rawan.admin.models import AuditAction
from rawan.core.translations import Locale, translate_message
from rawan.fares.calculation import calculate_fare
from rawan.fares.schemas import FareBreakdown, FareRulePublic, FareRuleUpdate
from rawan.fares.service import get_fare_rule, update_fare_rule
from rawan.geo.schemas import VehicleType
from rawan.runtime.transaction import Transaction

EXAMPLE_MINUTES_BY_DISTANCE_KM = {1: 4, 3: 10, 10: 25}


def calculate_example_fares(
    vehicle_type: VehicleType, rates: FareRuleUpdate
) -> list[FareBreakdown]:
    rule = FareRulePublic(vehicle_type=vehicle_type, **dict(rates))
    return [
        calculate_fare(rule, distance_km, duration_min)
        for distance_km, duration_min in EXAMPLE_MINUTES_BY_DISTANCE_KM.items()
    ]


async def change_fare_rule(
    transaction: Transaction, admin: User, vehicle_type: VehicleType, rates: FareRuleUpdate
) -> FareRulePublic:
    previous_rule = await get_fare_rule(transaction, vehicle_type)
    rule = await update_fare_rule(transaction, vehicle_type, rates)
    detail = _describe_change(admin.locale, previous_rule, rule)
    record_admin_action(transaction, admin, AuditAction.UPDATE_FARE_RULE, detail=detail)
    return rule


def _describe_change(locale: Locale, previous_rule: FareRulePublic, rule: FareRulePublic) -> str:
    parameters = {
        "vehicle": translate_message(locale, f"audit.vehicle.{rule.vehicle_type}"),
        "previous_rates": translate_message(locale, "audit.fare_rates", dict(previous_rule)),
        "rates": translate_message(locale, "audit.fare_rates", dict(rule)),
    }
    return translate_message(locale, "audit.fare_change", parameters)
