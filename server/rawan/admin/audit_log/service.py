"""The list of recorded admin actions."""

from sqlalchemy.orm import aliased
from sqlmodel import col, select

from rawan.accounts.models import User
from rawan.admin.audit_log.schemas import AuditEntryPublic, AuditLogQuery
from rawan.admin.models import AuditEntry
from rawan.admin.schemas import build_contact
from rawan.core.pagination import Page, build_page, limit_newest_first
from rawan.runtime.transaction import Transaction

Admin = aliased(User)
ENTRIES_QUERY = (
    select(AuditEntry, Admin, User)
    .join_from(AuditEntry, Admin, col(Admin.id) == AuditEntry.admin_id)
    .outerjoin(User, col(User.id) == AuditEntry.affected_user_id)
)


async def list_audit_entries(
    transaction: Transaction, query: AuditLogQuery
) -> Page[AuditEntryPublic]:
    statement = ENTRIES_QUERY
    if query.affected_user_id is not None:
        statement = statement.where(AuditEntry.affected_user_id == query.affected_user_id)
    result = await transaction.session.exec(
        limit_newest_first(statement, col(AuditEntry.created_at), col(AuditEntry.id), query)
    )
    return build_page(
        result.all(),
        query,
        build_item=lambda row: _build_entry_public(*row),
        get_key=lambda row: (row[0].created_at, row[0].id),
    )


def _build_entry_public(entry: AuditEntry, admin: User, user: User | None) -> AuditEntryPublic:
    return AuditEntryPublic(
        **dict(entry),
        admin=build_contact(admin),
        affected_user=None if user is None else build_contact(user),
    )
