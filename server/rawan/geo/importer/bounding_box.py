from dataclasses import dataclass

from rawan.geo.schemas import Coordinates


@dataclass(frozen=True)
class BoundingBox:
    west: float
    south: float
    east: float
    north: float

    def __post_init__(self) -> None:
        if not (-180 <= self.west < self.east <= 180 and -90 <= self.south < self.north <= 90):
            raise ValueError(f"{self} is empty or out of range")

    @property
    def center(self) -> Coordinates:
        return Coordinates(lat=(self.south + self.north) / 2, lng=(self.west + self.east) / 2)

    def contains_point(self, lng: float, lat: float) -> bool:
        return self.west <= lng <= self.east and self.south <= lat <= self.north
