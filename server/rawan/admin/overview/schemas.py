from datetime import datetime

from pydantic import Field

from rawan.core.schemas import Schema


class DailyJobsPublic(Schema):
    """The jobs created today, in the region's time zone."""

    count: int
    completed_count: int
    completed_amount: int


class WorkQueuePublic(Schema):
    count: int
    oldest_at: datetime | None


class OverviewPublic(Schema):
    online_driver_count: int = Field(description="Online drivers with a current location")
    live_job_count: int
    overdue_job_count: int
    rides_today: DailyJobsPublic
    orders_today: DailyJobsPublic
    driver_applications: WorkQueuePublic
    restaurant_applications: WorkQueuePublic
    reports: WorkQueuePublic
    deletion_request_count: int
    next_deletion_due_at: datetime | None
