"""Random sequences of actions and clock advances, against the real API and database."""

import asyncio
from collections import Counter
from datetime import timedelta

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlmodel import select

from rawan.dispatch.models import Earning, Offer
from rawan.rides.models import Ride
from rawan.runtime.transaction import open_transaction
from tests.support.drivers import SADDAR, offset_position, post_locations, put_availability
from tests.support.rides import post_booking, post_ride_action

USER_COUNT = 3
USER_INDEXES = st.integers(0, USER_COUNT - 1)
MACHINE_SETTINGS = settings(
    max_examples=8, stateful_step_count=30, suppress_health_check=[HealthCheck.too_slow]
)


class RideMachine(RuleBasedStateMachine):
    def __init__(self, run_coroutine, runtime, create_users, run_tasks_after):
        super().__init__()
        self.run_coroutine = run_coroutine
        self.runtime = runtime
        self.run_tasks_after = run_tasks_after
        self.customers, self.drivers = run_coroutine(create_users())
        self.bookings = []
        self.book_ride(0)

    def send_request(self, request):
        response = self.run_coroutine(request)
        assert not response.is_server_error
        return response

    def list_rows(self, table, *conditions):
        async def load_rows():
            async with open_transaction(self.runtime) as transaction:
                return (await transaction.session.exec(select(table).where(*conditions))).all()

        return self.run_coroutine(load_rows())

    def list_active_offers(self):
        """Return each `(driver, offer)` pair in the order of the drivers, which is repeatable."""
        offers = self.list_rows(Offer, Offer.status.in_(["open", "accepted"]))
        return [
            (driver, offer)
            for driver in self.drivers
            for offer in offers
            if offer.driver_id == driver.id
        ]

    @rule(index=USER_INDEXES)
    def book_ride(self, index):
        response = self.send_request(post_booking(self.customers[index]))
        if response.is_success:
            self.bookings.append((self.customers[index], response.json()))
        # Distinct deadlines fix the order in which searches are served.
        self.advance_clock(1)

    @precondition(lambda self: self.list_active_offers())
    @rule(
        index=USER_INDEXES,
        actions=st.sampled_from(
            [
                ("accept", "arrive", "start", "complete"),
                ("accept", "arrive", "start"),
                ("accept", "driver-cancel"),
                ("accept",),
                ("decline",),
            ]
        ),
    )
    def advance_job(self, index, actions):
        offers = self.list_active_offers()
        driver, offer = offers[index % len(offers)]
        for action in actions:
            self.send_request(post_ride_action(driver, {"id": offer.job_id}, action))

    @rule(index=USER_INDEXES, action=st.sampled_from(["accept", "decline", "complete"]))
    def send_action_for_latest_ride(self, index, action):
        self.send_request(post_ride_action(self.drivers[index], self.bookings[-1][1], action))

    @rule(index=USER_INDEXES, action=st.sampled_from(["cancel", "close-overdue"]))
    def cancel_ride(self, index, action):
        customer, ride = self.bookings[-1 - index % len(self.bookings)]
        self.send_request(post_ride_action(customer, ride, action))

    @rule(index=USER_INDEXES, online=st.booleans())
    def set_availability(self, index, online):
        driver, now = self.drivers[index], self.runtime.get_time()
        self.send_request(put_availability(driver, online=online))
        self.send_request(post_locations(driver, [(offset_position(SADDAR, index), now)], now))

    @rule(seconds=st.sampled_from([1, 20, 60, 180, 300, 3600]))
    def advance_clock(self, seconds):
        self.run_coroutine(self.run_tasks_after(seconds=seconds))

    @invariant()
    def check_each_driver_has_at_most_one_offer_or_job(self):
        driver_ids = [driver.id for driver, _ in self.list_active_offers()]
        assert len(driver_ids) == len(set(driver_ids))

    @invariant()
    def check_each_accepted_ride_has_exactly_one_assignment(self):
        rides = self.list_rows(Ride, Ride.status.in_(["accepted", "arriving", "in_progress"]))
        assignments = self.list_rows(Offer, Offer.status == "accepted")
        expected = Counter((ride.id, ride.driver_id) for ride in rides)
        assert Counter((offer.job_id, offer.driver_id) for offer in assignments) == expected

    @invariant()
    def check_each_search_ends_within_three_minutes(self):
        for ride in self.list_rows(Ride, Ride.status == "requested"):
            assert self.runtime.get_time() - ride.updated_at < timedelta(minutes=3)

    @invariant()
    def check_each_completed_ride_has_exactly_one_earning(self):
        rides = self.list_rows(Ride, Ride.status == "completed")
        expected = Counter((ride.id, ride.final_fare) for ride in rides)
        earnings = self.list_rows(Earning)
        assert Counter((earning.job_id, earning.amount) for earning in earnings) == expected


async def test_ride_invariants_hold_for_any_sequence_of_actions(
    runtime, reset_database, create_user, create_drivers, run_tasks_after
):
    loop = asyncio.get_running_loop()

    async def create_users():
        await reset_database()
        customers = [await create_user() for _ in range(USER_COUNT)]
        return customers, await create_drivers(*range(USER_COUNT))

    def run_coroutine(coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, loop).result()

    def create_machine():
        return RideMachine(run_coroutine, runtime, create_users, run_tasks_after)

    # Hypothesis is synchronous, so it runs in a thread and submits its steps to this loop.
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
