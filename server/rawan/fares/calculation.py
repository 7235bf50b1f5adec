"""Fare arithmetic, in decimals so that a tie or a threshold is exact."""

from decimal import ROUND_HALF_UP, Decimal

from rawan.fares.schemas import FARE_STEP, FareBreakdown, FareRulePublic

DISTANCE_STEP_KM = Decimal("0.1")
RECALCULATION_DISTANCE_RATIO = Decimal("1.2")
MAX_FARE_RATIO = 2


def round_distance(distance_km: float) -> Decimal:
    return Decimal(str(distance_km)).quantize(DISTANCE_STEP_KM, ROUND_HALF_UP)


def calculate_fare(rule: FareRulePublic, distance_km: float, duration_min: int) -> FareBreakdown:
    displayed_km = round_distance(distance_km)
    exact_distance_fare = rule.per_km * displayed_km
    time_fare = rule.per_min * duration_min
    exact_fare = max(Decimal(rule.minimum_fare), rule.base_fare + exact_distance_fare + time_fare)
    total = _round_half_up(exact_fare / FARE_STEP) * FARE_STEP

    distance_fare = _round_half_up(exact_distance_fare)
    subtotal = rule.base_fare + distance_fare + time_fare
    minimum_fare_adjustment = max(0, rule.minimum_fare - subtotal)
    return FareBreakdown(
        distance_km=float(displayed_km),
        duration_min=duration_min,
        base_fare=rule.base_fare,
        distance_fare=distance_fare,
        time_fare=time_fare,
        minimum_fare_adjustment=minimum_fare_adjustment,
        rounding_adjustment=total - subtotal - minimum_fare_adjustment,
        total=total,
    )


def recalculate_fare(
    rule: FareRulePublic, estimate: FareBreakdown, travelled_km: float, elapsed_min: float
) -> FareBreakdown | None:
    """Price the travelled distance, or return `None` if `estimate` still applies."""
    displayed_km, estimated_km = round_distance(travelled_km), round_distance(estimate.distance_km)
    if displayed_km <= estimated_km * RECALCULATION_DISTANCE_RATIO:
        return None
    # The scaled estimate bounds the minutes, so that waiting in traffic is not billed.
    scaled_min = estimate.duration_min * displayed_km / estimated_km
    return calculate_fare(rule, travelled_km, _round_half_up(min(Decimal(elapsed_min), scaled_min)))


def calculate_final_fare(estimate: FareBreakdown, recalculation: FareBreakdown | None) -> int:
    if recalculation is None:
        return estimate.total
    return min(recalculation.total, estimate.total * MAX_FARE_RATIO)


def _round_half_up(value: Decimal) -> int:
    # round() sends ties to the even neighbour, so a fare of 125 would become 120.
    return int(value.to_integral_value(ROUND_HALF_UP))
