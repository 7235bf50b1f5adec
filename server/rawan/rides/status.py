"""Status changes of a locked ride, and the events and notifications that follow."""

from collections.abc import Mapping
from uuid import UUID

from rawan.dispatch.transitions import apply_transition
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.rides.models import RIDE_TRANSITIONS, Ride, RideStatus
from rawan.rides.views import emit_ride_update
from rawan.runtime.transaction import Transaction


def change_status(transaction: Transaction, ride: Ride, status: RideStatus) -> None:
    """Apply the transition and clear the deadlines of the previous status."""
    apply_transition(transaction, RIDE_TRANSITIONS, ride, status)
    ride.search_expires_at = None
    ride.no_show_at = None
    ride.overdue_at = None
    if status not in RIDE_TRANSITIONS:
        ride.ended_at = transaction.now


async def publish_status_change(
    transaction: Transaction,
    ride: Ride,
    template: str,
    parameters: Mapping[str, str | int | float] | None = None,
) -> None:
    """Send the ride to both parties and the notification `template` to the customer."""
    await emit_ride_update(transaction, ride)
    await notify_user(
        transaction,
        ride.customer_id,
        template,
        target=NotificationTarget.RIDE,
        target_id=ride.id,
        parameters=parameters,
    )


async def notify_driver(transaction: Transaction, driver_id: UUID | None, template: str) -> None:
    if driver_id is not None:
        await notify_user(transaction, driver_id, template, target=NotificationTarget.DRIVER_HOME)
