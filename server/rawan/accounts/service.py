"""Sign-in, roles and the user lock."""

from uuid import UUID

from sqlmodel import select

from rawan.accounts.codes import consume_code
from rawan.accounts.errors import AccountSuspendedError, DeletionPendingError
from rawan.accounts.models import Role, User
from rawan.accounts.schemas import SignInResult
from rawan.accounts.sessions import create_session_token
from rawan.core.errors import NotFoundError
from rawan.core.text import build_search_key
from rawan.core.translations import Locale
from rawan.runtime.rows import lock_row
from rawan.runtime.transaction import Transaction


async def sign_in_with_code(
    transaction: Transaction, phone: str, code: str, locale: Locale
) -> SignInResult:
    await consume_code(transaction, phone, code)
    user = await find_or_create_user(transaction, phone, locale)
    if user.suspended_at is not None:
        support_phone = transaction.runtime.settings.support_phone
        raise AccountSuspendedError(f"user {user.id} is suspended", phone=support_phone)
    user.locale = locale
    return SignInResult(token=create_session_token(transaction, user), is_new=not user.name)


async def find_or_create_user(transaction: Transaction, phone: str, locale: Locale) -> User:
    user = await transaction.session.scalar(select(User).where(User.phone == phone))
    if user is None:
        user = User(phone=phone, locale=locale, created_at=transaction.now)
        transaction.session.add(user)
        await transaction.session.flush()
    return user


async def lock_user(transaction: Transaction, user_id: UUID) -> User:
    """Lock and reload a user. This serializes one user's creates, limits and role changes."""
    user = await lock_row(transaction, User, user_id)
    # A request that waited for the lock during a deletion must not write the user's data back.
    if user.deleted_at is not None:
        raise NotFoundError(f"user {user_id} is deleted")
    return user


def check_no_deletion_pending(user: User) -> None:
    if user.deletion_requested_at is not None:
        raise DeletionPendingError(f"user {user.id} has requested deletion")


def set_user_name(user: User, name: str) -> None:
    user.name = name
    user.search_key = build_search_key(name)


def grant_role(user: User, role: Role) -> None:
    if role not in user.roles:
        user.roles = [*user.roles, role]
