from datetime import datetime

from sqlmodel import Field

from rawan.core.database import Table

HEARTBEAT_ID = 1


class Heartbeat(Table, table=True):
    """One row: when the deadline queue last ran, and since when it has run without an outage."""

    __tablename__ = "heartbeat"

    id: int = Field(default=HEARTBEAT_ID, primary_key=True)
    recorded_at: datetime
    uptime_started_at: datetime
