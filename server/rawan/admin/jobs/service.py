"""One ride or order with its parties, and its cancellation."""

from typing import Any
from uuid import UUID

from rawan.accounts.models import User
from rawan.admin.audit import record_admin_action
from rawan.admin.contacts import build_contact
from rawan.admin.jobs.schemas import AdminOrderPublic, AdminRidePublic
from rawan.admin.models import AuditAction
from rawan.admin.schemas import ContactPublic
from rawan.core.errors import NotFoundError
from rawan.drivers.models import DriverProfile
from rawan.orders.cancellation import cancel_order_as_admin
from rawan.orders.models import Order
from rawan.orders.views import get_order_details
from rawan.rides.cancellation import cancel_ride_as_admin
from rawan.rides.models import Ride
from rawan.runtime.transaction import Transaction


async def load_ride(transaction: Transaction, ride_id: UUID) -> AdminRidePublic:
    ride = await transaction.session.get(Ride, ride_id)
    if ride is None:
        raise NotFoundError(f"ride {ride_id} does not exist")
    values = await _load_job_values(transaction, ride, ride.driver_id)
    return AdminRidePublic(**values, end_reason=ride.cancel_reason)


async def load_order(transaction: Transaction, order_id: UUID) -> AdminOrderPublic:
    details = await get_order_details(transaction, order_id)
    order = details.order
    return AdminOrderPublic(
        **await _load_job_values(transaction, order, order.courier_id),
        dropoff=order.address,
        vendor=await _load_contact(transaction, order.vendor_id),
        restaurant_name=details.restaurant.name,
        restaurant_phone=details.restaurant.phone,
    )


async def cancel_ride(
    transaction: Transaction, admin: User, ride_id: UUID, reason: str
) -> AdminRidePublic:
    ride = await cancel_ride_as_admin(transaction, ride_id, reason)
    _record_cancellation(transaction, admin, AuditAction.CANCEL_RIDE, ride, reason)
    return await load_ride(transaction, ride_id)


async def cancel_order(
    transaction: Transaction, admin: User, order_id: UUID, reason: str
) -> AdminOrderPublic:
    order = await cancel_order_as_admin(transaction, order_id, reason)
    _record_cancellation(transaction, admin, AuditAction.CANCEL_ORDER, order, reason)
    return await load_order(transaction, order_id)


def _record_cancellation(
    transaction: Transaction, admin: User, action: AuditAction, job: Ride | Order, reason: str
) -> None:
    record_admin_action(
        transaction,
        admin,
        action,
        affected_user_id=job.customer_id,
        target_id=job.id,
        detail=reason,
    )


async def _load_job_values(
    transaction: Transaction, job: Ride | Order, driver_id: UUID | None
) -> dict[str, Any]:
    profile = None if driver_id is None else await transaction.session.get(DriverProfile, driver_id)
    return {
        **dict(job),
        "customer": await _load_contact(transaction, job.customer_id),
        "driver": None if driver_id is None else await _load_contact(transaction, driver_id),
        "plate": None if profile is None else profile.plate,
        "is_overdue": job.overdue_at is not None and job.overdue_at <= transaction.now,
    }


async def _load_contact(transaction: Transaction, user_id: UUID) -> ContactPublic:
    return build_contact(await transaction.session.get_one(User, user_id))
