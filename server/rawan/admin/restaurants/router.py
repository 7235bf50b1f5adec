from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rawan.accounts.dependencies import CurrentAdmin
from rawan.admin.restaurants import service
from rawan.admin.restaurants.schemas import (
    AdminRestaurantDetailPublic,
    AdminRestaurantPublic,
    AdminRestaurantQuery,
)
from rawan.admin.schemas import DecisionCreate
from rawan.core.pagination import Page
from rawan.restaurants.models import RestaurantStatus
from rawan.runtime.dependencies import TransactionDep

router = APIRouter(prefix="/restaurants")


@router.get("")
async def list_admin_restaurants(
    query: Annotated[AdminRestaurantQuery, Query()], transaction: TransactionDep
) -> Page[AdminRestaurantPublic]:
    return await service.list_restaurants(transaction, query)


@router.get("/{restaurant_id}")
async def get_admin_restaurant(
    restaurant_id: UUID, transaction: TransactionDep
) -> AdminRestaurantDetailPublic:
    return await service.load_restaurant_detail(transaction, restaurant_id)


@router.post("/{restaurant_id}/approve")
async def approve_restaurant(
    restaurant_id: UUID, transaction: TransactionDep, admin: CurrentAdmin
) -> AdminRestaurantPublic:
    """Approve an application, or reinstate a suspended restaurant."""
    return await service.set_restaurant_status(
        transaction, admin, restaurant_id, RestaurantStatus.APPROVED
    )


@router.post("/{restaurant_id}/reject")
async def reject_restaurant(
    restaurant_id: UUID,
    body: DecisionCreate,
    transaction: TransactionDep,
    admin: CurrentAdmin,
) -> AdminRestaurantPublic:
    return await service.set_restaurant_status(
        transaction, admin, restaurant_id, RestaurantStatus.REJECTED, body.reason
    )


@router.post("/{restaurant_id}/suspend")
async def suspend_restaurant(
    restaurant_id: UUID,
    body: DecisionCreate,
    transaction: TransactionDep,
    admin: CurrentAdmin,
) -> AdminRestaurantPublic:
    return await service.set_restaurant_status(
        transaction, admin, restaurant_id, RestaurantStatus.SUSPENDED, body.reason
    )
