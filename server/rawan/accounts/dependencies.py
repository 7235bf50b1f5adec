"""Dependencies that authenticate a request. Roles are read from the database each time.

They call each other directly, because FastAPI resolves each level of nesting on every request.
"""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rawan.accounts.models import Role, User
from rawan.accounts.sessions import Identity, authenticate_token
from rawan.core.errors import ForbiddenError, UnauthorizedError
from rawan.runtime.dependencies import TransactionDep

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_identity(transaction: TransactionDep, credentials: Credentials) -> Identity:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return await authenticate_token(transaction, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(require_identity)]


async def require_user(transaction: TransactionDep, credentials: Credentials) -> User:
    return (await require_identity(transaction, credentials)).user


CurrentUser = Annotated[User, Depends(require_user)]


async def require_admin(transaction: TransactionDep, credentials: Credentials) -> User:
    user = await require_user(transaction, credentials)
    if Role.ADMIN not in user.roles:
        raise ForbiddenError(f"user {user.id} lacks the admin role")
    return user


CurrentAdmin = Annotated[User, Depends(require_admin)]
