"""The distance that a ride travelled, from noisy GPS samples."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from itertools import pairwise

from rawan.geo.distance import METERS_PER_KM, Position, calculate_distance_km, calculate_distance_m

PICKUP_RADIUS_M = 200
MAX_ACCURACY_M = 50
MIN_STEP_M = 25
MIN_STEP_ACCURACY_RATIO = 2
MAX_SPEED_M_PER_SECOND = 150 / 3.6
MIN_GAP_SECONDS = 15
SMOOTHING_SPEED_M_PER_SECOND = 3


@dataclass(frozen=True)
class TracePoint:
    lat: float
    lng: float
    accuracy_m: float
    sampled_at: datetime


def is_at_pickup(position: Position, pickup: Position) -> bool:
    return calculate_distance_m(position, pickup) <= PICKUP_RADIUS_M


def measure_trace_km(start: TracePoint, samples: Sequence[TracePoint], dropoff: Position) -> float:
    """Measure the path from the pickup `start` through `samples`, which are oldest first."""
    accurate_samples = [sample for sample in samples if sample.accuracy_m <= MAX_ACCURACY_M]
    trip_samples = _discard_outliers(start, _discard_approach(start, accurate_samples), dropoff)

    distance_m, previous = 0.0, start
    for point in _smooth_samples(start, trip_samples):
        step_m = calculate_distance_m(previous, point)
        if step_m >= max(MIN_STEP_M, point.accuracy_m * MIN_STEP_ACCURACY_RATIO):
            distance_m += step_m
            previous = point
    return distance_m / METERS_PER_KM


def _discard_approach(start: TracePoint, samples: list[TracePoint]) -> list[TracePoint]:
    """Discard the way to the pickup, which is recorded if the driver starts the ride early."""
    for index, (sample, next_sample) in enumerate(pairwise(samples)):
        is_leaving = calculate_distance_km(next_sample, start) > calculate_distance_km(
            sample, start
        )
        if is_leaving and is_at_pickup(sample, start):
            return samples[index:]
    return samples


def _discard_outliers(
    start: TracePoint, samples: list[TracePoint], dropoff: Position
) -> list[TracePoint]:
    points = [start]
    successors: list[Position] = [*samples[1:], dropoff]
    for sample, next_sample in zip(samples, successors, strict=False):
        previous = points[-1]
        seconds = _calculate_interval_seconds(previous, sample)
        max_step_m = MAX_SPEED_M_PER_SECOND * seconds
        if seconds <= 0 or calculate_distance_m(previous, sample) > max_step_m:
            continue
        # A gap makes a distant position reachable, so the next sample must confirm it.
        remaining_km = calculate_distance_km(sample, next_sample)
        if seconds < MIN_GAP_SECONDS or remaining_km <= calculate_distance_km(
            previous, next_sample
        ):
            points.append(sample)
    return points[1:]


def _smooth_samples(start: TracePoint, samples: list[TracePoint]) -> list[TracePoint]:
    """Apply exponential smoothing that weights a sample by its accuracy and interval.

    In slow traffic, noise alone often exceeds the minimum step and would double the distance.
    """
    points = [start]
    for sample in samples:
        previous = points[-1]
        movement_m = SMOOTHING_SPEED_M_PER_SECOND * _calculate_interval_seconds(previous, sample)
        weight = movement_m**2 / (movement_m**2 + sample.accuracy_m**2)
        lat = previous.lat + (sample.lat - previous.lat) * weight
        lng = previous.lng + (sample.lng - previous.lng) * weight
        points.append(replace(sample, lat=lat, lng=lng))
    return points[1:]


def _calculate_interval_seconds(start: TracePoint, end: TracePoint) -> float:
    return (end.sampled_at - start.sampled_at).total_seconds()
