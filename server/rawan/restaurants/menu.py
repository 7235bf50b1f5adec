"""Reading and editing a menu. The restaurant's row lock serializes edits."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from rawan.accounts.models import User
from rawan.core.database import AnyRow
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page
from rawan.photos.models import PhotoPurpose
from rawan.photos.service import replace_attached_photos
from rawan.photos.urls import build_photo_url
from rawan.restaurants.errors import MenuItemLimitError
from rawan.restaurants.models import MenuItem, Restaurant
from rawan.restaurants.schemas import (
    MenuCategoryUpdate,
    MenuItemCreate,
    MenuItemPublic,
    MenuItemUpdate,
)
from rawan.restaurants.search import build_name_key
from rawan.restaurants.service import get_own_restaurant
from rawan.runtime.transaction import Transaction

MAX_MENU_ITEMS = 500
SELECT_MENU = (
    select(MenuItem)
    .join(Restaurant)
    .order_by(col(MenuItem.category_index), col(MenuItem.item_index))
)
SELECT_OWN_MENU = SELECT_MENU.where(col(Restaurant.owner_id) == bindparam("owner_id"))


async def list_menu_items(transaction: Transaction, restaurant_id: UUID) -> Sequence[MenuItem]:
    result = await transaction.session.exec(SELECT_MENU.where(Restaurant.id == restaurant_id))
    return result.all()


async def load_own_menu(transaction: Transaction, user: User) -> Page[MenuItemPublic]:
    rows = await transaction.fetch_rows(SELECT_OWN_MENU, owner_id=user.id)
    if not rows:
        # Raises unless the cause is an empty menu.
        await get_own_restaurant(transaction, user.id)
    return build_menu_page(rows)


async def create_menu_item(
    transaction: Transaction, user: User, values: MenuItemCreate
) -> MenuItem:
    restaurant = await get_own_restaurant(transaction, user.id, lock=True)
    items = await list_menu_items(transaction, restaurant.id)
    for item in items:
        if item.client_id == values.client_id:
            return item
    if len(items) >= MAX_MENU_ITEMS:
        raise MenuItemLimitError(
            f"restaurant {restaurant.id} has {len(items)} items", count=MAX_MENU_ITEMS
        )

    await _replace_photo(transaction, user, None, values.photo_id)
    item = MenuItem(
        restaurant_id=restaurant.id,
        item_index=max((other.item_index + 1 for other in items), default=0),
        **_build_item_columns(values, items),
    )
    transaction.session.add(item)
    return item


async def update_menu_item(
    transaction: Transaction, user: User, item_id: UUID, values: MenuItemUpdate
) -> MenuItem:
    item = await _lock_own_item(transaction, user, item_id)
    items = await list_menu_items(transaction, item.restaurant_id)
    await _replace_photo(transaction, user, item.photo_id, values.photo_id)
    return item.sqlmodel_update(_build_item_columns(values, items))


async def set_item_availability(
    transaction: Transaction, user: User, item_id: UUID, available: bool
) -> MenuItem:
    item = await _lock_own_item(transaction, user, item_id)
    item.available = available
    return item


async def delete_menu_item(transaction: Transaction, user: User, item_id: UUID) -> None:
    item = await _lock_own_item(transaction, user, item_id)
    await _replace_photo(transaction, user, item.photo_id, None)
    await transaction.session.delete(item)


async def rename_category(
    transaction: Transaction, user: User, values: MenuCategoryUpdate
) -> Sequence[MenuItem]:
    """Rename a category and return the menu. The name of another category merges the two."""
    restaurant = await get_own_restaurant(transaction, user.id, lock=True)
    items = await list_menu_items(transaction, restaurant.id)
    renamed_items = [item for item in items if item.category == values.category]
    if not renamed_items:
        raise NotFoundError(f"restaurant {restaurant.id} has no category {values.category!r}")

    other_items = [item for item in items if item.category != values.category]
    sibling = _find_item_in_category(other_items, values.new_name)
    for item in renamed_items:
        item.category = values.new_name if sibling is None else sibling.category
        item.category_index = (sibling or item).category_index
    return await list_menu_items(transaction, restaurant.id)


def build_menu_page(items: Sequence[MenuItem | AnyRow]) -> Page[MenuItemPublic]:
    return Page(items=[build_menu_item_public(item) for item in items])


def build_menu_item_public(item: MenuItem | AnyRow) -> MenuItemPublic:
    return MenuItemPublic(
        id=item.id,
        restaurant_id=item.restaurant_id,
        category=item.category,
        name=item.name,
        description=item.description,
        price=item.price,
        photo_id=item.photo_id,
        photo_url=build_photo_url(item.photo_id),
        available=item.available,
    )


async def _lock_own_item(transaction: Transaction, user: User, item_id: UUID) -> MenuItem:
    restaurant = await get_own_restaurant(transaction, user.id, lock=True)
    item = await transaction.session.get(MenuItem, item_id)
    if item is None or item.restaurant_id != restaurant.id:
        raise NotFoundError(f"restaurant {restaurant.id} has no menu item {item_id}")
    return item


async def _replace_photo(
    transaction: Transaction, user: User, previous_id: UUID | None, new_id: UUID | None
) -> None:
    await replace_attached_photos(
        transaction, user.id, PhotoPurpose.MENU_ITEM, previous_ids=[previous_id], new_ids=[new_id]
    )


def _find_item_in_category(items: Sequence[MenuItem], category: str) -> MenuItem | None:
    return next((item for item in items if item.category.casefold() == category.casefold()), None)


def _build_item_columns(values: MenuItemUpdate, items: Sequence[MenuItem]) -> dict[str, Any]:
    """An existing category keeps its spelling and index. A new category goes last."""
    sibling = _find_item_in_category(items, values.category)
    next_category_index = max((item.category_index + 1 for item in items), default=0)
    return {
        **dict(values),
        "category": (sibling or values).category,
        "category_index": next_category_index if sibling is None else sibling.category_index,
        "search_key": build_name_key(values.name),
    }
