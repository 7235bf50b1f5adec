"""Session rows and the JWTs that name them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, delete, select

from rawan.accounts.models import AuthSession, SocketConnection, User
from rawan.core.database import NOW_PARAMETER
from rawan.core.errors import UnauthorizedError
from rawan.core.settings import Settings
from rawan.runtime.transaction import Transaction

SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"
SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession)
    .where(col(AuthSession.id) == bindparam("id"), col(AuthSession.expires_at) > NOW_PARAMETER)
)


@dataclass(frozen=True)
class Identity:
    user: User
    auth_session_id: UUID


def create_session_token(transaction: Transaction, user: User) -> str:
    auth_session = AuthSession(
        user_id=user.id, created_at=transaction.now, expires_at=transaction.now + SESSION_LIFETIME
    )
    transaction.session.add(auth_session)
    return encode_session_token(
        transaction.runtime.settings, auth_session.id, auth_session.expires_at
    )


def encode_session_token(settings: Settings, auth_session_id: UUID, expires_at: datetime) -> str:
    claims = {"sid": str(auth_session_id), "exp": expires_at}
    return jwt.encode(claims, _load_jwt_key(settings.jwt_secret), JWT_ALGORITHM)


async def authenticate_token(transaction: Transaction, token: str) -> Identity:
    key = _load_jwt_key(transaction.runtime.settings.jwt_secret)
    try:
        # The session row decides expiry, against the transaction's clock.
        claims = jwt.decode(token, key, [JWT_ALGORITHM], options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"token is invalid: {type(error).__name__}") from error
    return await authenticate_session(transaction, UUID(claims["sid"]))


async def authenticate_session(transaction: Transaction, auth_session_id: UUID) -> Identity:
    user = await transaction.session.scalar(
        SELECT_SESSION_USER, {"id": auth_session_id, "now": transaction.now}
    )
    if user is None or user.suspended_at is not None:
        raise UnauthorizedError(f"session {auth_session_id} is revoked or expired")
    return Identity(user, auth_session_id)


async def revoke_session(transaction: Transaction, auth_session_id: UUID) -> None:
    await _revoke_sessions(transaction, col(AuthSession.id) == auth_session_id)


async def revoke_user_sessions(transaction: Transaction, user_id: UUID) -> None:
    await _revoke_sessions(transaction, col(AuthSession.user_id) == user_id)


async def revoke_expired_sessions(transaction: Transaction) -> None:
    await _revoke_sessions(transaction, col(AuthSession.expires_at) <= transaction.now)


async def _revoke_sessions(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    # The lock waits for a handshake that is inserting its socket, so the next query sees it.
    await transaction.session.exec(select(AuthSession.id).where(condition).with_for_update())
    socket_ids = await transaction.session.exec(
        select(SocketConnection.socket_id).join(AuthSession).where(condition)
    )
    for socket_id in socket_ids:
        transaction.events.disconnect_socket(socket_id)
    await transaction.session.exec(delete(AuthSession).where(condition))


@cache
def _load_jwt_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)
