"""A driver's application and profile."""

from typing import Any
from uuid import UUID

from rawan.accounts.models import User
from rawan.accounts.service import check_no_deletion_pending, lock_user
from rawan.drivers.cnic import decrypt_cnic, encrypt_cnic
from rawan.drivers.errors import (
    ApplicationPendingError,
    DriverNotApprovedError,
    DriverOnlineError,
    DriverSuspendedError,
)
from rawan.drivers.models import DriverProfile, DriverStatus
from rawan.drivers.schemas import (
    DriverAccountPublic,
    DriverApplicationCreate,
    DriverCardPublic,
    DriverProfilePublic,
)
from rawan.photos.models import PhotoPurpose
from rawan.photos.service import replace_attached_photos
from rawan.photos.urls import build_photo_url, build_private_photo
from rawan.runtime.transaction import Transaction


async def submit_application(
    transaction: Transaction, user: User, application: DriverApplicationCreate
) -> DriverProfile:
    """Apply, reapply or change the vehicle. Each needs a new approval; ratings are kept."""
    check_no_deletion_pending(await lock_user(transaction, user.id))
    driver = await lock_driver_if_exists(transaction, user.id)
    if driver is not None:
        check_not_suspended(transaction, driver)
        if driver.online:
            raise DriverOnlineError(f"driver {user.id} cannot reapply while online")
        if driver.status == DriverStatus.PENDING:
            _check_is_repeat(transaction, driver, application)
            return driver

    await replace_attached_photos(
        transaction,
        user.id,
        PhotoPurpose.LICENCE,
        previous_ids=[] if driver is None else [driver.licence_photo_id],
        new_ids=[application.licence_photo_id],
    )
    values: dict[str, Any] = {
        **application.model_dump(by_alias=False, exclude={"cnic"}),
        "encrypted_cnic": encrypt_cnic(transaction.runtime.settings, application.cnic),
        "status": DriverStatus.PENDING,
        "status_reason": None,
        "applied_at": transaction.now,
    }
    if driver is not None:
        return driver.sqlmodel_update(values)
    driver = DriverProfile(user_id=user.id, **values)
    transaction.session.add(driver)
    return driver


def _check_is_repeat(
    transaction: Transaction, driver: DriverProfile, application: DriverApplicationCreate
) -> None:
    """A pending application cannot change: an admin may be about to approve what they saw."""
    cnic = decrypt_cnic(transaction.runtime.settings, driver.encrypted_cnic)
    details = application.model_dump(by_alias=False, exclude={"cnic", "licence_photo_id"})
    if application.cnic != cnic or details != driver.model_dump(include=set(details)):
        raise ApplicationPendingError(f"application of driver {driver.user_id} is under review")


async def lock_driver_if_exists(transaction: Transaction, user_id: UUID) -> DriverProfile | None:
    return await transaction.session.get(
        DriverProfile, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_driver(transaction: Transaction, user_id: UUID) -> DriverProfile:
    driver = await lock_driver_if_exists(transaction, user_id)
    if driver is None:
        raise DriverNotApprovedError(f"user {user_id} has no driver profile")
    return driver


def check_not_suspended(transaction: Transaction, driver: DriverProfile) -> None:
    if driver.status == DriverStatus.SUSPENDED:
        support_phone = transaction.runtime.settings.support_phone
        raise DriverSuspendedError(f"driver {driver.user_id} is suspended", phone=support_phone)


async def add_driver_rating(transaction: Transaction, driver_id: UUID, rating: int) -> None:
    driver = await lock_driver_if_exists(transaction, driver_id)
    if driver is not None:
        driver.rating_sum += rating
        driver.rating_count += 1


async def load_driver_account(transaction: Transaction, user: User) -> DriverAccountPublic:
    driver = await transaction.session.get(DriverProfile, user.id)
    return DriverAccountPublic(profile=None if driver is None else build_driver_profile(driver))


def build_driver_profile(driver: DriverProfile) -> DriverProfilePublic:
    return DriverProfilePublic(
        **driver.model_dump(),
        rating=driver.rating,
        licence_photo=build_private_photo(driver.licence_photo_id),
    )


def build_driver_card(
    driver: DriverProfile, user: User, *, is_job_active: bool
) -> DriverCardPublic:
    return DriverCardPublic(
        **driver.model_dump(),
        rating=driver.rating,
        id=user.id,
        name=user.name,
        photo_url=build_photo_url(user.photo_id),
        phone=user.phone if is_job_active else None,
    )
