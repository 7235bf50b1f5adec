"""The simulated drivers, which the seed approves and the simulator signs in."""

from dataclasses import dataclass

from rawan.geo.schemas import Coordinates, VehicleType


@dataclass(frozen=True)
class Vehicle:
    type: VehicleType
    model: str
    color: str
    plate: str


@dataclass(frozen=True)
class FleetDriver:
    name: str
    phone: str
    vehicle: Vehicle
    idle_position: Coordinates


# Two each in Saddar, the old city and University Town. All wait over 400 m from the position of
# the app's dev entries, so that a driver test login there receives an offer first.
FLEET = [
    FleetDriver(
        "Noor Zaman",
        "+923010000001",
        Vehicle(VehicleType.BIKE, "Honda CD 70", "Red", "PK 2207"),
        Coordinates(lat=33.9960, lng=71.5380),
    ),
    FleetDriver(
        "Fazal Wahab",
        "+923010000002",
        Vehicle(VehicleType.CAR, "Suzuki Cultus", "Silver", "AB 7315"),
        Coordinates(lat=34.0020, lng=71.5500),
    ),
    FleetDriver(
        "Shahid Mohmand",
        "+923010000003",
        Vehicle(VehicleType.BIKE, "Honda CG 125", "Black", "FF 9042"),
        Coordinates(lat=34.0085, lng=71.5695),
    ),
    FleetDriver(
        "Waqar Shinwari",
        "+923010000004",
        Vehicle(VehicleType.CAR, "Toyota Vitz", "Blue", "BD 1186"),
        Coordinates(lat=34.0150, lng=71.5800),
    ),
    FleetDriver(
        "Adnan Bangash",
        "+923010000005",
        Vehicle(VehicleType.BIKE, "Yamaha YBR", "Blue", "GH 5530"),
        Coordinates(lat=33.9990, lng=71.4950),
    ),
    FleetDriver(
        "Zahid Marwat",
        "+923010000006",
        Vehicle(VehicleType.CAR, "Suzuki Wagon R", "White", "AC 6624"),
        Coordinates(lat=34.0030, lng=71.5050),
    ),
]
