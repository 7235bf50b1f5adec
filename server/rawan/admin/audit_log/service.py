"""The list of recorded admin actions."""

from typing import Any

from sqlalchemy.orm import aliased
from sqlmodel import col, func
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.admin.audit_log.schemas import AuditEntryPublic, AuditLogQuery
from rawan.admin.contacts import ContactRecord, build_contact, get_contact_columns
from rawan.admin.models import AuditEntry
from rawan.core.database import AnyRow
from rawan.core.pagination import Page
from rawan.runtime.paginator import Paginator
from rawan.runtime.transaction import Transaction

Admin = aliased(User)
ENTRIES_QUERY = (
    Select[*tuple[Any, ...]](
        AuditEntry,
        func.row(*get_contact_columns(Admin)).label("admin"),
        func.row(*get_contact_columns(User)).label("affected_user"),
    )
    .join_from(AuditEntry, Admin, col(Admin.id) == AuditEntry.admin_id)
    .outerjoin(User, col(User.id) == AuditEntry.affected_user_id)
)
ENTRY_PAGINATOR = Paginator(ENTRIES_QUERY, [col(AuditEntry.created_at), col(AuditEntry.id)])


async def list_audit_entries(
    transaction: Transaction, query: AuditLogQuery
) -> Page[AuditEntryPublic]:
    filters = []
    if query.affected_user_id is not None:
        filters.append(col(AuditEntry.affected_user_id) == query.affected_user_id)
    return await ENTRY_PAGINATOR.fetch_page(transaction, query, _build_entry_public, *filters)


def _build_entry_public(row: AnyRow) -> AuditEntryPublic:
    affected_user = ContactRecord(*row.affected_user)
    return AuditEntryPublic(
        id=row.id,
        action=row.action,
        admin=build_contact(ContactRecord(*row.admin)),
        affected_user=None if row.affected_user_id is None else build_contact(affected_user),
        detail=row.detail,
        created_at=row.created_at,
    )
