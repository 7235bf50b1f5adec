from datetime import datetime

from rawan.core.schemas import Schema


class DeletionRequestPublic(Schema):
    requested_at: datetime
    due_at: datetime


class DeletionStatusPublic(Schema):
    request: DeletionRequestPublic | None
    completion_period_days: int
