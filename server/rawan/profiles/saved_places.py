"""Home, Work and other addresses that a user keeps."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, select

from rawan.accounts.models import User
from rawan.accounts.service import lock_user
from rawan.core.errors import NotFoundError
from rawan.profiles.errors import SavedPlaceKindTakenError, SavedPlaceLimitError
from rawan.profiles.models import SavedPlace, SavedPlaceKind
from rawan.profiles.schemas import SavedPlaceCreate, SavedPlaceUpdate
from rawan.runtime.transaction import Transaction

MAX_SAVED_PLACES = 20
KIND_ORDER = list(SavedPlaceKind)
SELECT_SAVED_PLACES = select(SavedPlace).where(col(SavedPlace.user_id) == bindparam("user_id"))


async def list_saved_places(transaction: Transaction, user: User) -> list[SavedPlace]:
    result = await transaction.session.exec(SELECT_SAVED_PLACES, params={"user_id": user.id})
    return sorted(result, key=lambda saved: (KIND_ORDER.index(saved.kind), saved.created_at))


async def create_saved_place(
    transaction: Transaction, user: User, values: SavedPlaceCreate
) -> SavedPlace:
    await lock_user(transaction, user.id)
    saved_places = await list_saved_places(transaction, user)
    for saved_place in saved_places:
        if saved_place.client_id == values.client_id:
            return saved_place
    if len(saved_places) >= MAX_SAVED_PLACES:
        raise SavedPlaceLimitError(f"user {user.id} reached the limit", count=MAX_SAVED_PLACES)
    _check_kind_available(values.kind, saved_places)

    saved_place = SavedPlace(
        user_id=user.id,
        client_id=values.client_id,
        kind=values.kind,
        name=values.name,
        place=values.place,
        created_at=transaction.now,
    )
    transaction.session.add(saved_place)
    return saved_place


async def update_saved_place(
    transaction: Transaction, user: User, saved_place_id: UUID, values: SavedPlaceUpdate
) -> SavedPlace:
    await lock_user(transaction, user.id)
    saved_places_by_id = {saved.id: saved for saved in await list_saved_places(transaction, user)}
    saved_place = saved_places_by_id.pop(saved_place_id, None)
    if saved_place is None:
        raise NotFoundError(f"user {user.id} has no saved place {saved_place_id}")
    _check_kind_available(values.kind, list(saved_places_by_id.values()))

    saved_place.kind = values.kind
    saved_place.name = values.name
    saved_place.place = values.place
    return saved_place


async def delete_saved_place(transaction: Transaction, user: User, saved_place_id: UUID) -> None:
    await transaction.session.exec(
        delete(SavedPlace).where(
            col(SavedPlace.id) == saved_place_id, col(SavedPlace.user_id) == user.id
        )
    )


def _check_kind_available(kind: SavedPlaceKind, other_places: list[SavedPlace]) -> None:
    if kind != SavedPlaceKind.OTHER and any(other.kind == kind for other in other_places):
        raise SavedPlaceKindTakenError(f"a saved place of kind {kind} exists")
