from typing import Annotated

from fastapi import APIRouter, Query

from rawan.admin.audit_log import service
from rawan.admin.audit_log.schemas import AuditEntryPublic, AuditLogQuery
from rawan.core.pagination import Page
from rawan.runtime.dependencies import TransactionDep

router = APIRouter()


@router.get("/audit-log")
async def list_audit_entries(
    query: Annotated[AuditLogQuery, Query()], transaction: TransactionDep
) -> Page[AuditEntryPublic]:
    return await service.list_audit_entries(transaction, query)
