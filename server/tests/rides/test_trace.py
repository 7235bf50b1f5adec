import random
from datetime import UTC, datetime, timedelta

import pytest

from rawan.rides.trace import TracePoint, measure_trace_km
from tests.support.drivers import SADDAR, offset_position

START_TIME = datetime(2027, 1, 6, tzinfo=UTC)


def build_point(seconds, east_km, north_km=0.0, accuracy_m=5):
    position = offset_position(SADDAR, north_km, east_km)
    sampled_at = START_TIME + timedelta(seconds=seconds)
    return TracePoint(**position, accuracy_m=accuracy_m, sampled_at=sampled_at)


def build_trace():
    """Build a trace of 3 km east in 10 minutes, with a sample every 5 s."""
    return [build_point(seconds, seconds / 200) for seconds in range(5, 601, 5)]


def measure_km(samples):
    return round(measure_trace_km(build_point(0, 0), samples, build_point(600, 3)), 1)


def test_straight_trace_measures_its_length():
    assert measure_km(build_trace()) == 3.0


def test_detour_is_measured():
    outward = [build_point(seconds, -seconds / 100) for seconds in range(5, 101, 5)]
    back = [build_point(seconds, seconds / 100 - 2) for seconds in range(105, 501, 5)]

    assert measure_km(outward + back) == 5.0


@pytest.mark.parametrize("index", [0, 60, 119])
def test_sample_5_km_away_is_discarded(index):
    samples = build_trace()
    samples[index] = build_point((index + 1) * 5, 1.5, north_km=5)

    assert measure_km(samples) == pytest.approx(3.0, abs=0.11)


def test_lone_outlier_after_a_gap_is_discarded():
    samples = build_trace()
    samples[20:100] = [build_point(300, 1.5, north_km=5)]

    assert measure_km(samples) == 3.0


def test_final_outlier_after_a_gap_is_discarded():
    assert measure_km([*build_trace(), build_point(900, 3, north_km=5)]) == 3.0


def test_gap_is_measured_as_a_straight_line():
    assert measure_km([build_point(600, 3)]) == 3.0


def test_inaccurate_samples_are_discarded():
    samples = [build_point(seconds, seconds / 200, accuracy_m=51) for seconds in range(5, 601, 5)]

    assert measure_km(samples) == 0


def test_jitter_of_a_stationary_vehicle_adds_nothing():
    assert measure_km([build_point(index * 5, index % 2 * 0.02) for index in range(1, 200)]) == 0


def test_samples_from_before_the_start_add_nothing():
    approach = [build_point(seconds, seconds / 200) for seconds in range(-300, 0, 5)]

    assert measure_km(approach + build_trace()) == 3.0


def test_approach_after_an_early_start_adds_nothing():
    samples = [build_point(seconds, seconds / 200 - 2) for seconds in range(5, 1001, 5)]

    assert measure_km(samples) == 3.0


@pytest.mark.parametrize("seed", range(20))
def test_20_m_noise_in_traffic_stays_below_the_recalculation_threshold(seed):
    generator = random.Random(seed)
    samples = [
        build_point(seconds, generator.gauss(seconds / 400, 0.02), generator.gauss(0, 0.02), 20)
        for seconds in range(5, 1201, 5)
    ]

    assert 2.8 <= measure_km(samples) <= 3.6
