"""The queue of deletion requests."""

from typing import Any
from uuid import UUID

from sqlmodel import col, or_, update
from sqlmodel.sql.expression import Select

from rawan.account_deletion.job_erasure import select_job_ids
from rawan.account_deletion.service import build_deletion_request, complete_deletion
from rawan.accounts.models import User
from rawan.admin.audit import record_admin_action
from rawan.admin.contacts import build_contact, get_contact_columns
from rawan.admin.deletions.schemas import AdminDeletionRequestPublic
from rawan.admin.models import AuditAction, AuditEntry
from rawan.admin.sms import commit_and_send_sms
from rawan.core.database import AnyRow
from rawan.core.pagination import Page, PageQuery
from rawan.core.translations import translate_message
from rawan.runtime.paginator import Paginator
from rawan.runtime.transaction import Transaction

REQUESTED_AT = col(User.deletion_requested_at)
REQUEST_PAGINATOR = Paginator(
    Select[*tuple[Any, ...]](*get_contact_columns(User), REQUESTED_AT).where(
        REQUESTED_AT.is_not(None)
    ),
    [REQUESTED_AT, col(User.id)],
    descending=False,
)


async def list_deletion_requests(
    transaction: Transaction, query: PageQuery
) -> Page[AdminDeletionRequestPublic]:
    return await REQUEST_PAGINATOR.fetch_page(transaction, query, _build_request_public)


async def complete_deletion_request(transaction: Transaction, admin: User, user_id: UUID) -> None:
    phone = await complete_deletion(transaction, user_id)
    concerns_user = or_(
        AuditEntry.affected_user_id == user_id,
        col(AuditEntry.target_id).in_(select_job_ids(user_id)),
    )
    await transaction.session.exec(update(AuditEntry).where(concerns_user).values(detail=""))
    record_admin_action(transaction, admin, AuditAction.COMPLETE_DELETION, affected_user_id=user_id)
    user = await transaction.session.get_one(User, user_id)
    text = translate_message(user.locale, "sms.deletion_completed")
    await commit_and_send_sms(transaction, phone, text)


def _build_request_public(user: AnyRow) -> AdminDeletionRequestPublic:
    request = build_deletion_request(user.deletion_requested_at)
    return AdminDeletionRequestPublic(**vars(request), **vars(build_contact(user)))
