from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentUser
from rawan.core.pagination import Page
from rawan.profiles import saved_places, service
from rawan.profiles.schemas import (
    SavedPlaceCreate,
    SavedPlacePublic,
    SavedPlaceUpdate,
    UserPublic,
    UserUpdate,
)
from rawan.runtime.dependencies import TransactionDep

router = APIRouter(prefix="/users/me", tags=["profile"])


@router.get("")
async def get_profile(transaction: TransactionDep, user: CurrentUser) -> UserPublic:
    return await service.load_profile(transaction, user)


@router.patch("")
async def update_profile(
    body: UserUpdate, transaction: TransactionDep, user: CurrentUser
) -> UserPublic:
    return await service.update_profile(transaction, user, body)


@router.get("/saved-places")
async def list_saved_places(
    transaction: TransactionDep, user: CurrentUser
) -> Page[SavedPlacePublic]:
    rows = await saved_places.list_saved_places(transaction, user)
    return Page(items=[SavedPlacePublic.model_validate(row) for row in rows])


@router.post("/saved-places", status_code=HTTPStatus.CREATED)
async def create_saved_place(
    body: SavedPlaceCreate, transaction: TransactionDep, user: CurrentUser
) -> SavedPlacePublic:
    saved_place = await saved_places.create_saved_place(transaction, user, body)
    return SavedPlacePublic.model_validate(saved_place)


@router.put("/saved-places/{saved_place_id}")
async def update_saved_place(
    saved_place_id: UUID, body: SavedPlaceUpdate, transaction: TransactionDep, user: CurrentUser
) -> SavedPlacePublic:
    saved_place = await saved_places.update_saved_place(transaction, user, saved_place_id, body)
    return SavedPlacePublic.model_validate(saved_place)


@router.delete("/saved-places/{saved_place_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_saved_place(
    saved_place_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> None:
    await saved_places.delete_saved_place(transaction, user, saved_place_id)
