"""The contents of `restaurants.toml`."""

import tomllib
from pathlib import Path
from typing import NamedTuple

from pydantic import BaseModel

from rawan.geo.schemas import Place

DATA_PATH = Path(__file__).with_name("restaurants.toml")


class SeedMenuItem(NamedTuple):
    picture: str
    price: int
    category: str
    name: str
    description: str


class SeedRestaurant(BaseModel):
    name: str
    picture: str
    location: Place
    delivery_fee: int
    min_order: int
    delivery_radius_km: int
    is_open: bool
    menu: list[SeedMenuItem]


class SampleRestaurant(SeedRestaurant):
    owner_name: str
    owner_phone: str


class RestaurantData(BaseModel):
    login: SeedRestaurant
    samples: list[SampleRestaurant]


def load_restaurant_data() -> RestaurantData:
    with DATA_PATH.open("rb") as file:
        return RestaurantData.model_validate(tomllib.load(file))
