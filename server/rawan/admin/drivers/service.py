"""The review of drivers."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.sql.expression import Select

from rawan.accounts.models import Role, User
from rawan.accounts.service import grant_role, lock_user
from rawan.admin.audit import record_admin_action
from rawan.admin.drivers.schemas import (
    AdminDriverPublic,
    AdminDriverQuery,
    AdminDriverSummaryPublic,
)
from rawan.admin.models import AuditAction
from rawan.core.database import AnyRow, convert_row_to_dict
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page
from rawan.dispatch.availability import set_driver_offline
from rawan.dispatch.transitions import TransitionTable, check_transition
from rawan.drivers.cnic import decrypt_cnic
from rawan.drivers.models import DriverProfile, DriverStatus
from rawan.drivers.service import build_driver_profile, lock_driver_if_exists
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.photos.urls import build_photo_url
from rawan.runtime.paginator import Paginator
from rawan.runtime.transaction import Transaction

REVIEW_TRANSITIONS: TransitionTable[DriverStatus] = {
    DriverStatus.PENDING: {DriverStatus.APPROVED, DriverStatus.REJECTED},
    DriverStatus.APPROVED: {DriverStatus.SUSPENDED},
    DriverStatus.SUSPENDED: {DriverStatus.APPROVED},
}
AUDIT_ACTIONS = {
    DriverStatus.APPROVED: AuditAction.APPROVE_DRIVER,
    DriverStatus.REJECTED: AuditAction.REJECT_DRIVER,
    DriverStatus.SUSPENDED: AuditAction.SUSPEND_DRIVER,
}
DRIVER_PAGINATOR = Paginator(
    Select[*tuple[Any, ...]](
        col(User.id),
        col(User.name),
        col(User.photo_id),
        col(DriverProfile.vehicle_type),
        col(DriverProfile.plate),
        col(DriverProfile.status),
        col(DriverProfile.online),
        col(DriverProfile.applied_at),
    )
    .join_from(DriverProfile, User)
    .where(col(DriverProfile.status) == bindparam("status")),
    [col(DriverProfile.applied_at), col(DriverProfile.user_id)],
)


async def list_drivers(
    transaction: Transaction, query: AdminDriverQuery
) -> Page[AdminDriverSummaryPublic]:
    return await DRIVER_PAGINATOR.fetch_page(
        transaction, query, _build_summary, status=query.status
    )


async def load_driver(transaction: Transaction, driver_id: UUID) -> AdminDriverPublic:
    driver = await transaction.session.get(DriverProfile, driver_id)
    if driver is None:
        raise NotFoundError(f"driver {driver_id} does not exist")
    user = await transaction.session.get_one(User, driver_id)
    return AdminDriverPublic(
        **build_driver_profile(driver).model_dump(),
        name=user.name,
        phone=user.phone,
        photo_url=build_photo_url(user.photo_id),
        cnic=decrypt_cnic(transaction.runtime.settings, driver.encrypted_cnic),
    )


async def review_driver(
    transaction: Transaction, admin: User, driver_id: UUID, status: DriverStatus, reason: str = ""
) -> AdminDriverPublic:
    user = await lock_user(transaction, driver_id)
    driver = await lock_driver_if_exists(transaction, driver_id)
    if driver is None:
        raise NotFoundError(f"user {driver_id} has not applied to drive")
    check_transition(REVIEW_TRANSITIONS, driver_id, driver.status, status)

    if status == DriverStatus.APPROVED:
        grant_role(user, Role.DRIVER)
    else:
        await set_driver_offline(transaction, driver_id)
    driver.status = status
    driver.status_reason = reason or None

    record_admin_action(
        transaction, admin, AUDIT_ACTIONS[status], affected_user_id=driver_id, detail=reason
    )
    await notify_user(
        transaction,
        driver_id,
        f"driver_{status}",
        target=NotificationTarget.DRIVER_APPLICATION,
        parameters={"reason": reason},
    )
    return await load_driver(transaction, driver_id)


def _build_summary(row: AnyRow) -> AdminDriverSummaryPublic:
    return AdminDriverSummaryPublic(
        **convert_row_to_dict(row), photo_url=build_photo_url(row.photo_id)
    )
