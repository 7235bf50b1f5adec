"""The signed-in user's own profile."""

from rawan.accounts.models import User
from rawan.accounts.service import lock_user, set_user_name
from rawan.notifications.push_tokens import list_push_tokens
from rawan.photos.models import PhotoPurpose
from rawan.photos.service import replace_attached_photos
from rawan.photos.urls import build_photo_url
from rawan.profiles.schemas import UserPublic, UserUpdate
from rawan.runtime.transaction import Transaction


async def load_profile(transaction: Transaction, user: User) -> UserPublic:
    return UserPublic(
        **user.model_dump(),
        photo_url=build_photo_url(user.photo_id),
        push_tokens=await list_push_tokens(transaction, user.id),
    )


async def update_profile(transaction: Transaction, user: User, changes: UserUpdate) -> UserPublic:
    user = await lock_user(transaction, user.id)
    if changes.name is not None:
        set_user_name(user, changes.name)
    if "photo_id" in changes.model_fields_set:
        await replace_attached_photos(
            transaction,
            user.id,
            PhotoPurpose.PROFILE,
            previous_ids=[user.photo_id],
            new_ids=[changes.photo_id],
        )
        user.photo_id = changes.photo_id
    if changes.locale is not None:
        user.locale = changes.locale
    if changes.notifications_enabled is not None:
        user.notifications_enabled = changes.notifications_enabled
    if changes.driver_may_call is not None:
        user.driver_may_call = changes.driver_may_call
    return await load_profile(transaction, user)
