"""The record of admin actions."""

from uuid import UUID

from rawan.accounts.models import User
from rawan.admin.models import AuditAction, AuditEntry
from rawan.runtime.transaction import Transaction


def record_admin_action(
    transaction: Transaction,
    admin: User,
    action: AuditAction,
    *,
    affected_user_id: UUID | None = None,
    target_id: UUID | None = None,
    detail: str = "",
) -> None:
    """`detail` is the reason or the changed values. Deleting the affected user erases it."""
    transaction.session.add(
        AuditEntry(
            admin_id=admin.id,
            action=action,
            affected_user_id=affected_user_id,
            target_id=target_id,
            detail=detail,
            created_at=transaction.now,
        )
    )
