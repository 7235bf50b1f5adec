"""Erasure of a user's data. A row that other users read is overwritten instead of deleted."""

from uuid import UUID

from sqlmodel import col, delete, or_, select, update

from rawan.account_deletion.job_erasure import erase_job_data, select_job_ids
from rawan.account_deletion.placeholders import ERASED_LABEL, build_erased_place
from rawan.accounts.models import Block, User
from rawan.accounts.service import set_user_name
from rawan.accounts.sessions import revoke_user_sessions
from rawan.chat.models import Message, ThreadMember
from rawan.drivers.models import DriverProfile
from rawan.listings.models import Listing, ListingStatus
from rawan.notifications.models import Notification
from rawan.notifications.push_tokens import list_push_tokens
from rawan.photos.models import Photo
from rawan.photos.service import delete_photo
from rawan.profiles.models import SavedPlace
from rawan.reports.models import Report, ReportStatus
from rawan.restaurants.models import MenuItem, RestaurantStatus
from rawan.restaurants.service import find_own_restaurant
from rawan.runtime.transaction import Transaction


async def erase_user_data(transaction: Transaction, user: User) -> None:
    """Erase a locked user who has no active job."""
    await _erase_account(transaction, user)
    await erase_job_data(transaction, user.id)
    await _erase_restaurant(transaction, user.id)
    await _erase_listings(transaction, user.id)
    await _erase_reports(transaction, user.id)
    await _delete_messages_and_notifications(transaction, user.id)
    # A rollback cannot undo the remaining steps, so they come last.
    await _sign_out_devices(transaction, user.id)
    await _delete_photos(transaction, user.id)


async def _erase_account(transaction: Transaction, user: User) -> None:
    set_user_name(user, "")
    user.phone = None
    user.photo_id = None
    user.roles = []
    user.deletion_requested_at = None
    user.deleted_at = transaction.now

    session = transaction.session
    await session.exec(delete(SavedPlace).where(col(SavedPlace.user_id) == user.id))
    await session.exec(delete(DriverProfile).where(col(DriverProfile.user_id) == user.id))
    await session.exec(
        delete(Block).where(or_(Block.blocker_id == user.id, Block.blocked_id == user.id))
    )


async def _erase_restaurant(transaction: Transaction, user_id: UUID) -> None:
    restaurant = await find_own_restaurant(transaction, user_id, lock=True)
    if restaurant is None:
        return
    restaurant.name = ERASED_LABEL
    restaurant.search_key = restaurant.phone = ""
    restaurant.photo_id = None
    restaurant.location = build_erased_place(transaction)
    restaurant.lat = restaurant.lng = 0
    restaurant.locality_names = {}
    restaurant.status = RestaurantStatus.SUSPENDED
    restaurant.status_reason = None
    await transaction.session.exec(
        delete(MenuItem).where(col(MenuItem.restaurant_id) == restaurant.id)
    )


async def _erase_listings(transaction: Transaction, user_id: UUID) -> None:
    await transaction.session.exec(
        update(Listing)
        .where(col(Listing.seller_id) == user_id)
        .values(status=ListingStatus.REMOVED, title=ERASED_LABEL, photo_ids=[])
        .values(description="", price_note="", service_area="", search_key="")
        .values(lat=0, lng=0, mercator_x=0, mercator_y=0, locality_names={})
    )


async def _erase_reports(transaction: Transaction, user_id: UUID) -> None:
    session = transaction.session
    await session.exec(update(Report).where(col(Report.reporter_id) == user_id).values(note=""))
    await session.exec(
        update(Report)
        .where(col(Report.reported_user_id) == user_id)
        .values(note="", status=ReportStatus.CLOSED)
    )


async def _delete_messages_and_notifications(transaction: Transaction, user_id: UUID) -> None:
    session = transaction.session
    thread_ids = (
        select(ThreadMember.thread_id).where(ThreadMember.user_id == user_id).correlate(None)
    )
    await session.exec(delete(Message).where(col(Message.sender_id) == user_id))
    await session.exec(
        update(ThreadMember)
        .where(col(ThreadMember.thread_id).in_(thread_ids))
        .values(unread_count=0)
    )
    await session.exec(delete(Notification).where(col(Notification.user_id) == user_id))
    for target_ids in (thread_ids, select_job_ids(user_id)):
        await session.exec(delete(Notification).where(col(Notification.target_id).in_(target_ids)))


async def _sign_out_devices(transaction: Transaction, user_id: UUID) -> None:
    for token in await list_push_tokens(transaction, user_id):
        await transaction.runtime.gateways.push.unregister(token)
    await revoke_user_sessions(transaction, user_id)


async def _delete_photos(transaction: Transaction, user_id: UUID) -> None:
    photos = await transaction.session.exec(select(Photo).where(Photo.owner_id == user_id))
    for photo in photos.all():
        await delete_photo(transaction, photo)
