from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from rawan.fares.calculation import calculate_fare, calculate_final_fare, recalculate_fare
from rawan.fares.schemas import FareRulePublic, FareRuleUpdate

BIKE_RULE = FareRulePublic(vehicle_type="bike", base_fare=50, per_km=20, per_min=2, minimum_fare=80)
RATES = st.integers(0, 500)
RULES = st.builds(
    FareRulePublic,
    baseFare=RATES,
    perKm=RATES,
    perMin=RATES,
    minimumFare=RATES.map(lambda rate: rate * 10),
)


@pytest.mark.parametrize(
    ("distance_km", "duration_min", "expected"),
    [
        pytest.param(3, 10, 130, id="exact"),
        pytest.param(0.4, 2, 80, id="minimum fare"),
        pytest.param(2.74, 10, 120, id="distance rounded down"),
        pytest.param(2.75, 10, 130, id="distance rounded up"),
    ],
)
def test_fare_follows_the_rule(distance_km, duration_min, expected):
    assert calculate_fare(BIKE_RULE, distance_km, duration_min).total == expected


def test_fare_of_125_rounds_up():
    rule = BIKE_RULE.model_copy(update={"base_fare": 45})

    assert calculate_fare(rule, 3, 10).total == 130


@given(RULES, st.integers(1, 3000), st.integers(1, 600))
def test_fare_is_the_nearest_multiple_of_ten(rule, hectometres, duration_min):
    metered = rule.base_fare + rule.per_km * Fraction(hectometres, 10) + rule.per_min * duration_min
    expected = (max(metered, rule.minimum_fare) + 5) // 10 * 10

    assert calculate_fare(rule, hectometres / 10, duration_min).total == expected


@given(RULES, st.floats(0.1, 300), st.integers(1, 600))
def test_breakdown_adds_up_to_the_total(rule, distance_km, duration_min):
    fare = calculate_fare(rule, distance_km, duration_min)

    adjustments = fare.minimum_fare_adjustment + fare.rounding_adjustment
    assert fare.base_fare + fare.distance_fare + fare.time_fare + adjustments == fare.total


@pytest.mark.parametrize(
    ("travelled_km", "elapsed_min", "expected"),
    [
        pytest.param(1, 3, 130, id="shorter"),
        pytest.param(3.6, 30, 130, id="exactly 20% longer"),
        pytest.param(4, 10, 150, id="elapsed minutes"),
        pytest.param(3.7, 40, 150, id="scaled minutes"),
        pytest.param(30, 90, 260, id="at most twice the estimate"),
    ],
)
def test_final_fare_of_a_3_km_estimate(travelled_km, elapsed_min, expected):
    estimate = calculate_fare(BIKE_RULE, 3, 10)

    recalculation = recalculate_fare(BIKE_RULE, estimate, travelled_km, elapsed_min)

    assert calculate_final_fare(estimate, recalculation) == expected


def test_minimum_fare_must_be_a_multiple_of_ten():
    with pytest.raises(ValidationError, match="fare_step"):
        FareRuleUpdate(base_fare=50, per_km=20, per_min=2, minimum_fare=85)
