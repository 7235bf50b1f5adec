"""Status changes that a transition table allows."""

from collections.abc import Collection, Mapping
from datetime import datetime
from enum import StrEnum
from typing import Protocol, TypeVar
from uuid import UUID

from rawan.core.errors import InvalidTransitionError
from rawan.runtime.transaction import Transaction

StatusT = TypeVar("StatusT", bound=StrEnum)
TransitionTable = Mapping[StatusT, Collection[StatusT]]


class Job(Protocol[StatusT]):
    id: UUID
    status: StatusT
    version: int
    updated_at: datetime


def check_transition(
    transitions: TransitionTable[StatusT], row_id: UUID, status: StatusT, new_status: StatusT
) -> None:
    """A status that is not a key of `transitions` is final."""
    if new_status not in transitions.get(status, ()):
        raise InvalidTransitionError(f"{row_id}: cannot change status {status} to {new_status}")


def apply_transition(
    transaction: Transaction,
    transitions: TransitionTable[StatusT],
    job: Job[StatusT],
    new_status: StatusT,
) -> None:
    """Change the status of `job`, which the caller has locked."""
    check_transition(transitions, job.id, job.status, new_status)
    job.status = new_status
    increment_version(transaction, job)


def increment_version(transaction: Transaction, job: Job[StatusT]) -> None:
    job.version += 1
    job.updated_at = transaction.now
