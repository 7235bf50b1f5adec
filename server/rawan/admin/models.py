from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from rawan.core.database import Table, build_enum_type


class AuditAction(StrEnum):
    APPROVE_DRIVER = "approve_driver"
    REJECT_DRIVER = "reject_driver"
    SUSPEND_DRIVER = "suspend_driver"
    APPROVE_RESTAURANT = "approve_restaurant"
    REJECT_RESTAURANT = "reject_restaurant"
    SUSPEND_RESTAURANT = "suspend_restaurant"
    UPDATE_FARE_RULE = "update_fare_rule"
    CANCEL_RIDE = "cancel_ride"
    CANCEL_ORDER = "cancel_order"
    REMOVE_LISTING = "remove_listing"
    CLOSE_REPORT = "close_report"
    SUSPEND_USER = "suspend_user"
    REINSTATE_USER = "reinstate_user"
    COMPLETE_DELETION = "complete_deletion"
    CREATE_ADMIN = "create_admin"


class AuditEntry(Table, table=True):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    admin_id: UUID = Field(foreign_key="users.id")
    action: AuditAction = Field(sa_type=build_enum_type(AuditAction))
    affected_user_id: UUID | None = Field(foreign_key="users.id", index=True)
    target_id: UUID | None
    detail: str
    created_at: datetime
