"""A driver's earnings, by the days of the region's time zone."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta

from sqlalchemy import bindparam
from sqlmodel import col, select

from rawan.accounts.models import User
from rawan.core.database import convert_row_to_dict
from rawan.core.pagination import Page, PageQuery
from rawan.dispatch.models import Earning
from rawan.dispatch.schemas import (
    DailyEarnings,
    EarningPublic,
    EarningsSummaryPublic,
    EarningsTotal,
    JobType,
)
from rawan.runtime.paginator import Paginator
from rawan.runtime.transaction import Transaction

WEEK = timedelta(weeks=1)
EARNING_PAGINATOR = Paginator(
    select(Earning).where(col(Earning.driver_id) == bindparam("driver_id")),
    [col(Earning.at), col(Earning.id)],
)


async def summarize_earnings(transaction: Transaction, user: User) -> EarningsSummaryPublic:
    time_zone = transaction.runtime.region.time_zone
    today = transaction.now.astimezone(time_zone).date()
    monday = today - timedelta(days=today.weekday())
    week_start = datetime.combine(monday, time.min, time_zone)
    rows = await transaction.session.exec(
        select(Earning.at, Earning.job_type, Earning.amount).where(
            Earning.driver_id == user.id, Earning.at >= week_start, Earning.at < week_start + WEEK
        )
    )

    days = [
        DailyEarnings(date=monday + timedelta(days=index), amount=0, ride_count=0, delivery_count=0)
        for index in range(WEEK.days)
    ]
    for earned_at, job_type, amount in rows:
        day = days[earned_at.astimezone(time_zone).weekday()]
        day.amount += amount
        if job_type == JobType.RIDE:
            day.ride_count += 1
        else:
            day.delivery_count += 1
    return EarningsSummaryPublic(today=days[today.weekday()], week=_sum_days(days), days=days)


async def list_earnings(
    transaction: Transaction, user: User, query: PageQuery
) -> Page[EarningPublic]:
    return await EARNING_PAGINATOR.fetch_page(
        transaction,
        query,
        lambda row: EarningPublic.model_validate(convert_row_to_dict(row)),
        driver_id=user.id,
    )


def _sum_days(days: Sequence[DailyEarnings]) -> EarningsTotal:
    return EarningsTotal(
        amount=sum(day.amount for day in days),
        ride_count=sum(day.ride_count for day in days),
        delivery_count=sum(day.delivery_count for day in days),
    )
