"""A user's thread for a subject, which may not exist yet."""

from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.chat.errors import NoCounterpartError, OwnListingChatError
from rawan.chat.models import Thread, ThreadMember
from rawan.chat.schemas import SubjectReference, ThreadHeaderPublic
from rawan.chat.subjects import Subject, load_subject
from rawan.chat.threads import build_counterpart, build_counterpart_columns, load_thread
from rawan.core.errors import NotFoundError
from rawan.listings.errors import ListingRemovedError
from rawan.listings.models import ListingStatus
from rawan.runtime.transaction import Transaction


async def load_thread_header(
    transaction: Transaction, user: User, reference: SubjectReference
) -> ThreadHeaderPublic:
    subject = await load_subject(transaction, reference)
    customer_id, provider_id = _resolve_member_ids(user, subject)
    thread_id = await _find_thread_id(transaction, subject, customer_id, provider_id)
    if thread_id is not None:
        return await load_thread(transaction, user, thread_id)
    _check_thread_creatable(subject, provider_id)

    counterpart_id = provider_id if user.id == customer_id else customer_id
    statement: Select[*tuple[Any, ...]] = Select(*build_counterpart_columns(user.id))
    result = await transaction.session.exec(statement.where(col(User.id) == counterpart_id))
    row: Any = result.one()
    return ThreadHeaderPublic(
        id=None,
        subject=subject.summary,
        counterpart=build_counterpart(row),
        is_customer=user.id == customer_id,
        is_read_only=subject.has_ended or row.is_counterpart_inactive,
        is_blocked=row.is_blocked_by_me or row.is_blocked_by_counterpart,
        is_blocked_by_me=row.is_blocked_by_me,
        unread_count=0,
    )


async def find_or_create_thread(
    transaction: Transaction, user: User, reference: SubjectReference
) -> UUID:
    subject = await load_subject(transaction, reference)
    customer_id, provider_id = _resolve_member_ids(user, subject)
    # Both members of a job can send the first message at the same time.
    await transaction.acquire_lock(f"thread:{reference.id}:{customer_id}")
    thread_id = await _find_thread_id(transaction, subject, customer_id, provider_id)
    if thread_id is not None:
        return thread_id
    _check_thread_creatable(subject, provider_id)

    thread = Thread(
        subject_type=reference.type,
        subject_id=reference.id,
        customer_id=customer_id,
        provider_id=provider_id,
    )
    transaction.session.add(thread)
    await transaction.session.flush()
    transaction.session.add_all(
        ThreadMember(
            thread_id=thread.id,
            user_id=member_id,
            counterpart_id=counterpart_id,
            last_at=transaction.now,
        )
        for member_id, counterpart_id in [(customer_id, provider_id), (provider_id, customer_id)]
    )
    return thread.id


def _resolve_member_ids(user: User, subject: Subject) -> tuple[UUID, UUID]:
    """Return the customer and provider ids of the only thread that `user` can have."""
    if subject.customer_id is not None and subject.customer_id != user.id:
        return subject.customer_id, user.id
    if subject.provider_id is None:
        raise NoCounterpartError(f"{subject.summary.type} {subject.summary.id} has no driver")
    if subject.provider_id == user.id:
        raise OwnListingChatError(f"user {user.id} owns listing {subject.summary.id}")
    return user.id, subject.provider_id


def _check_thread_creatable(subject: Subject, provider_id: UUID) -> None:
    summary = subject.summary
    if subject.provider_id != provider_id:
        raise NotFoundError(f"user {provider_id} is not a member of {summary.type} {summary.id}")
    if summary.listing_status == ListingStatus.REMOVED:
        raise ListingRemovedError(f"listing {summary.id} is removed or hidden")


async def _find_thread_id(
    transaction: Transaction, subject: Subject, customer_id: UUID, provider_id: UUID
) -> UUID | None:
    result = await transaction.session.exec(
        select(Thread.id).where(
            Thread.subject_id == subject.summary.id,
            Thread.customer_id == customer_id,
            Thread.provider_id == provider_id,
        )
    )
    return result.first()
