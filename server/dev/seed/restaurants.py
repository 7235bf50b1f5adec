from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from dev.logins import VENDOR
from dev.seed.accounts import find_or_create_named_user
from dev.seed.orders import seed_delivered_order
from dev.seed.photos import create_seed_photo
from dev.seed.restaurant_data import SeedMenuItem, SeedRestaurant, load_restaurant_data
from rawan.accounts.models import Role, User
from rawan.accounts.service import grant_role
from rawan.photos.models import PhotoPurpose
from rawan.restaurants.menu import create_menu_item
from rawan.restaurants.models import Restaurant, RestaurantStatus
from rawan.restaurants.schemas import MenuItemCreate, RestaurantUpdate
from rawan.restaurants.service import get_own_restaurant, submit_application
from rawan.runtime.transaction import Transaction


async def seed_login_restaurant(transaction: Transaction, photo_directory: Path | None) -> None:
    owner = await find_or_create_named_user(transaction, VENDOR.phone, VENDOR.name)
    await _seed_restaurant(transaction, owner, load_restaurant_data().login, photo_directory)


async def seed_sample_restaurants(transaction: Transaction, photo_directory: Path | None) -> None:
    restaurants = []
    for sample in load_restaurant_data().samples:
        owner = await find_or_create_named_user(transaction, sample.owner_phone, sample.owner_name)
        restaurants.append(await _seed_restaurant(transaction, owner, sample, photo_directory))

    vendor = await find_or_create_named_user(transaction, VENDOR.phone, VENDOR.name)
    login_restaurant = await get_own_restaurant(transaction, vendor.id)
    for restaurant, age, quantities_by_item_index in (
        (restaurants[0], timedelta(days=5), {0: 1, 6: 4}),
        (login_restaurant, timedelta(days=3), {4: 2, 10: 2}),
        (restaurants[1], timedelta(days=2), {2: 2}),
        (login_restaurant, timedelta(hours=4), {1: 1, 2: 1, 8: 2}),
        (login_restaurant, timedelta(hours=2), {0: 2, 6: 4}),
    ):
        await seed_delivered_order(transaction, restaurant, age, quantities_by_item_index)


async def _seed_restaurant(
    transaction: Transaction, owner: User, seed: SeedRestaurant, photo_directory: Path | None
) -> Restaurant:
    photo_id = await create_seed_photo(
        transaction, owner, PhotoPurpose.RESTAURANT, seed.picture, photo_directory
    )
    values = RestaurantUpdate.model_validate(
        {**dict(seed), "phone": owner.phone, "photo_id": photo_id}
    )
    restaurant = await submit_application(transaction, owner, values)
    restaurant.status = RestaurantStatus.APPROVED
    restaurant.is_open = seed.is_open
    grant_role(owner, Role.VENDOR)
    await _seed_menu(transaction, owner, seed.menu, photo_directory)
    return restaurant


async def _seed_menu(
    transaction: Transaction, owner: User, menu: list[SeedMenuItem], photo_directory: Path | None
) -> None:
    photo_ids = {
        picture: await create_seed_photo(
            transaction, owner, PhotoPurpose.MENU_ITEM, picture, photo_directory
        )
        for picture in {item.picture for item in menu}
    }
    for item in menu:
        values = {**item._asdict(), "client_id": uuid4(), "photo_id": photo_ids[item.picture]}
        await create_menu_item(transaction, owner, MenuItemCreate.model_validate(values))
