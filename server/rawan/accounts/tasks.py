from sqlmodel import col, delete

from rawan.accounts.code_limits import DAY
from rawan.accounts.models import SignInCode
from rawan.accounts.sessions import revoke_expired_sessions
from rawan.runtime.context import Runtime
from rawan.runtime.periodic import RETENTION_INTERVAL, PeriodicTask
from rawan.runtime.transaction import open_transaction


async def delete_expired_codes(runtime: Runtime) -> None:
    """Delete the codes that no longer count toward a rate limit."""
    async with open_transaction(runtime) as transaction:
        await transaction.session.exec(
            delete(SignInCode).where(col(SignInCode.created_at) <= transaction.now - DAY)
        )


async def delete_expired_sessions(runtime: Runtime) -> None:
    async with open_transaction(runtime) as transaction:
        await revoke_expired_sessions(transaction)


PERIODIC_TASKS = [
    PeriodicTask(delete_expired_codes, RETENTION_INTERVAL),
    PeriodicTask(delete_expired_sessions, RETENTION_INTERVAL),
]
