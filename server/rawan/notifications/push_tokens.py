"""The push tokens of a user's signed-in devices."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from rawan.accounts.sessions import Identity
from rawan.notifications.models import PushToken
from rawan.runtime.transaction import Transaction


async def register_push_token(transaction: Transaction, identity: Identity, token: str) -> None:
    """Make `token` the session's only token, taking it over from a phone's previous user."""
    await unregister_push_token(transaction, identity)
    owner = {"user_id": identity.user.id, "auth_session_id": identity.auth_session_id}
    await transaction.session.exec(
        insert(PushToken)
        .values(token=token, **owner)
        .on_conflict_do_update(index_elements=["token"], set_=owner)
    )
    await transaction.runtime.gateways.push.register(token)


async def unregister_push_token(transaction: Transaction, identity: Identity) -> None:
    result = await transaction.session.exec(
        delete(PushToken)
        .where(col(PushToken.auth_session_id) == identity.auth_session_id)
        .returning(col(PushToken.token))
    )
    for token in result.scalars():
        await transaction.runtime.gateways.push.unregister(token)


async def list_push_tokens(transaction: Transaction, user_id: UUID) -> list[str]:
    statement = select(PushToken.token).where(PushToken.user_id == user_id)
    return list(await transaction.session.exec(statement))
