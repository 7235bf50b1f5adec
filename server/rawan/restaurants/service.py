"""A vendor's own restaurant: the application, the profile and the open state."""

from typing import Any
from uuid import UUID

from sqlmodel import select

from rawan.accounts.models import User
from rawan.accounts.service import check_no_deletion_pending, lock_user
from rawan.core.errors import NotFoundError, UnauthorizedError
from rawan.photos.models import PhotoPurpose
from rawan.photos.schemas import PhotoSize
from rawan.photos.service import replace_attached_photos
from rawan.photos.urls import build_photo_url
from rawan.restaurants.errors import RestaurantExistsError, RestaurantNotApprovedError
from rawan.restaurants.models import Restaurant, RestaurantStatus
from rawan.restaurants.schemas import OwnRestaurantPublic, RestaurantUpdate, VendorAccountPublic
from rawan.restaurants.search import build_name_key
from rawan.runtime.transaction import Transaction

APPLICATION_STATUSES = frozenset({RestaurantStatus.PENDING, RestaurantStatus.REJECTED})


async def find_own_restaurant(
    transaction: Transaction, owner_id: UUID, *, lock: bool = False
) -> Restaurant | None:
    statement = select(Restaurant).where(Restaurant.owner_id == owner_id)
    if lock:
        statement = statement.with_for_update(key_share=True)
    result = await transaction.session.exec(statement.execution_options(populate_existing=lock))
    return result.first()


async def get_own_restaurant(
    transaction: Transaction, owner_id: UUID, *, lock: bool = False
) -> Restaurant:
    restaurant = await find_own_restaurant(transaction, owner_id, lock=lock)
    if restaurant is None:
        raise NotFoundError(f"user {owner_id} has no restaurant")
    return restaurant


async def load_vendor_account(transaction: Transaction, user: User) -> VendorAccountPublic:
    restaurant = await find_own_restaurant(transaction, user.id)
    return VendorAccountPublic(
        restaurant=None if restaurant is None else build_own_restaurant_public(restaurant)
    )


async def submit_application(
    transaction: Transaction, user: User, values: RestaurantUpdate
) -> Restaurant:
    """Create the user's restaurant, or resubmit one that is pending or rejected."""
    check_no_deletion_pending(await lock_user(transaction, user.id))
    restaurant = await find_own_restaurant(transaction, user.id, lock=True)
    if restaurant is None:
        columns = _build_profile_columns(transaction, values)
        await replace_attached_photos(
            transaction, user.id, PhotoPurpose.RESTAURANT, new_ids=[values.photo_id]
        )
        restaurant = Restaurant(owner_id=user.id, applied_at=transaction.now, **columns)
        transaction.session.add(restaurant)
        return restaurant

    if restaurant.status not in APPLICATION_STATUSES:
        raise RestaurantExistsError(f"restaurant {restaurant.id} is {restaurant.status}")
    await _replace_profile(transaction, restaurant, values)
    if restaurant.status == RestaurantStatus.REJECTED:
        restaurant.status = RestaurantStatus.PENDING
        restaurant.status_reason = None
        restaurant.applied_at = transaction.now
    return restaurant


async def update_restaurant(
    transaction: Transaction, user: User, values: RestaurantUpdate
) -> Restaurant:
    restaurant = await get_own_restaurant(transaction, user.id, lock=True)
    await _replace_profile(transaction, restaurant, values)
    return restaurant


async def set_restaurant_open(transaction: Transaction, user: User, is_open: bool) -> Restaurant:
    if is_open:
        user = await lock_user(transaction, user.id)
        check_no_deletion_pending(user)
        if user.suspended_at is not None:
            raise UnauthorizedError(f"user {user.id} was suspended during the request")
    restaurant = await get_own_restaurant(transaction, user.id, lock=True)
    check_restaurant_approved(restaurant)
    restaurant.is_open = is_open
    restaurant.missed_order_count = 0
    emit_restaurant_update(transaction, restaurant)
    return restaurant


async def close_restaurant(transaction: Transaction, owner_id: UUID) -> None:
    """Stop new orders at the restaurant of `owner_id`, if that user has one."""
    restaurant = await find_own_restaurant(transaction, owner_id, lock=True)
    if restaurant is not None and restaurant.is_open:
        restaurant.is_open = False
        emit_restaurant_update(transaction, restaurant)


def check_restaurant_approved(restaurant: Restaurant) -> None:
    if restaurant.status != RestaurantStatus.APPROVED:
        raise RestaurantNotApprovedError(f"restaurant {restaurant.id} is {restaurant.status}")


def emit_restaurant_update(transaction: Transaction, restaurant: Restaurant) -> None:
    payload = build_own_restaurant_public(restaurant)
    transaction.events.emit_to_user(restaurant.owner_id, "restaurant:update", payload)


def build_own_restaurant_public(restaurant: Restaurant) -> OwnRestaurantPublic:
    photo_url = build_photo_url(restaurant.photo_id, PhotoSize.FULL)
    return OwnRestaurantPublic.model_validate({**dict(restaurant), "photo_url": photo_url})


async def _replace_profile(
    transaction: Transaction, restaurant: Restaurant, values: RestaurantUpdate
) -> None:
    await replace_attached_photos(
        transaction,
        restaurant.owner_id,
        PhotoPurpose.RESTAURANT,
        previous_ids=[restaurant.photo_id],
        new_ids=[values.photo_id],
    )
    restaurant.sqlmodel_update(_build_profile_columns(transaction, values))


def _build_profile_columns(transaction: Transaction, values: RestaurantUpdate) -> dict[str, Any]:
    region = transaction.runtime.region
    region.road_network.check_in_service_area(values.location)
    return {
        **dict(values),
        "search_key": build_name_key(values.name),
        "lat": values.location.lat,
        "lng": values.location.lng,
        "locality_names": region.gazetteer.find_locality_names(values.location),
    }
