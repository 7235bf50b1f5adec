from dev.logins import ADMIN, DEV_LOGINS
from rawan.accounts.models import Role, User
from rawan.accounts.service import find_or_create_user, grant_role, set_user_name
from rawan.core.translations import Locale
from rawan.runtime.transaction import Transaction


async def find_or_create_named_user(transaction: Transaction, phone: str, name: str) -> User:
    user = await find_or_create_user(transaction, phone, Locale.ENGLISH)
    set_user_name(user, name)
    return user


async def seed_logins(transaction: Transaction) -> None:
    for login in DEV_LOGINS:
        user = await find_or_create_named_user(transaction, login.phone, login.name)
        if login == ADMIN:
            grant_role(user, Role.ADMIN)
