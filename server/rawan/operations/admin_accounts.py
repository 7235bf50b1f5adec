"""Creation of admins, which only the command line can do."""

from rawan.accounts.models import Role
from rawan.accounts.service import find_or_create_user, grant_role, lock_user
from rawan.admin.audit import record_admin_action
from rawan.admin.models import AuditAction
from rawan.core.translations import Locale
from rawan.runtime.transaction import Transaction


async def grant_admin_role(transaction: Transaction, phone: str) -> None:
    """Make the account of `phone` an admin, and create the account if it is absent."""
    user = await find_or_create_user(transaction, phone, Locale.ENGLISH)
    user = await lock_user(transaction, user.id)
    if Role.ADMIN not in user.roles:
        grant_role(user, Role.ADMIN)
        record_admin_action(transaction, user, AuditAction.CREATE_ADMIN, affected_user_id=user.id)
