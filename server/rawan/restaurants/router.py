from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rawan.accounts.dependencies import CurrentUser
from rawan.core.pagination import Page
from rawan.geo.schemas import OriginQuery
from rawan.restaurants import browsing, menu, service
from rawan.restaurants.schemas import (
    MenuCategoryUpdate,
    MenuItemAvailabilityUpdate,
    MenuItemCreate,
    MenuItemPublic,
    MenuItemUpdate,
    OwnRestaurantPublic,
    RestaurantCardPublic,
    RestaurantOpenUpdate,
    RestaurantPublic,
    RestaurantQuery,
    RestaurantUpdate,
    VendorAccountPublic,
)
from rawan.runtime.dependencies import LocaleDep, TransactionDep

router = APIRouter(prefix="/restaurants", tags=["restaurants"])


@router.get("")
async def list_restaurants(
    query: Annotated[RestaurantQuery, Query()],
    transaction: TransactionDep,
    locale: LocaleDep,
    _user: CurrentUser,
) -> Page[RestaurantCardPublic]:
    return await browsing.list_restaurants(transaction, query, locale)


@router.post("/me", status_code=HTTPStatus.CREATED)
async def submit_restaurant_application(
    body: RestaurantUpdate, transaction: TransactionDep, user: CurrentUser
) -> OwnRestaurantPublic:
    restaurant = await service.submit_application(transaction, user, body)
    return service.build_own_restaurant_public(restaurant)


@router.get("/me")
async def get_vendor_account(transaction: TransactionDep, user: CurrentUser) -> VendorAccountPublic:
    return await service.load_vendor_account(transaction, user)


@router.put("/me")
async def update_own_restaurant(
    body: RestaurantUpdate, transaction: TransactionDep, user: CurrentUser
) -> OwnRestaurantPublic:
    restaurant = await service.update_restaurant(transaction, user, body)
    return service.build_own_restaurant_public(restaurant)


@router.put("/me/open")
async def set_restaurant_open(
    body: RestaurantOpenUpdate, transaction: TransactionDep, user: CurrentUser
) -> OwnRestaurantPublic:
    restaurant = await service.set_restaurant_open(transaction, user, body.is_open)
    return service.build_own_restaurant_public(restaurant)


@router.get("/me/menu")
async def get_own_menu(transaction: TransactionDep, user: CurrentUser) -> Page[MenuItemPublic]:
    return await menu.load_own_menu(transaction, user)


@router.post("/me/menu", status_code=HTTPStatus.CREATED)
async def create_menu_item(
    body: MenuItemCreate, transaction: TransactionDep, user: CurrentUser
) -> MenuItemPublic:
    return menu.build_menu_item_public(await menu.create_menu_item(transaction, user, body))


@router.post("/me/menu/rename-category")
async def rename_menu_category(
    body: MenuCategoryUpdate, transaction: TransactionDep, user: CurrentUser
) -> Page[MenuItemPublic]:
    return menu.build_menu_page(await menu.rename_category(transaction, user, body))


@router.put("/me/menu/{item_id}")
async def update_menu_item(
    item_id: UUID, body: MenuItemUpdate, transaction: TransactionDep, user: CurrentUser
) -> MenuItemPublic:
    item = await menu.update_menu_item(transaction, user, item_id, body)
    return menu.build_menu_item_public(item)


@router.put("/me/menu/{item_id}/availability")
async def set_menu_item_availability(
    item_id: UUID, body: MenuItemAvailabilityUpdate, transaction: TransactionDep, user: CurrentUser
) -> MenuItemPublic:
    item = await menu.set_item_availability(transaction, user, item_id, body.available)
    return menu.build_menu_item_public(item)


@router.delete("/me/menu/{item_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_menu_item(item_id: UUID, transaction: TransactionDep, user: CurrentUser) -> None:
    await menu.delete_menu_item(transaction, user, item_id)


@router.get("/{restaurant_id}")
async def get_restaurant(
    restaurant_id: UUID,
    query: Annotated[OriginQuery, Query()],
    transaction: TransactionDep,
    locale: LocaleDep,
    _user: CurrentUser,
) -> RestaurantPublic:
    return await browsing.load_restaurant_public(transaction, restaurant_id, query, locale)


@router.get("/{restaurant_id}/menu")
async def get_menu(
    restaurant_id: UUID, transaction: TransactionDep, _user: CurrentUser
) -> Page[MenuItemPublic]:
    return await browsing.load_public_menu(transaction, restaurant_id)
