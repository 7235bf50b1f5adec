"""Approved drivers, and a week of rides between the test logins."""

import io
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from PIL import Image, ImageDraw

from dev.logins import BIKE_DRIVER, CAR_DRIVER, CUSTOMER
from dev.seed.accounts import find_or_create_named_user
from dev.seed.photos import store_photo
from dev.simulator.fleet import FLEET, Vehicle
from rawan.accounts.models import Role, User
from rawan.accounts.service import grant_role
from rawan.dispatch.models import Earning
from rawan.dispatch.schemas import JobType
from rawan.drivers.models import DriverProfile, DriverStatus
from rawan.drivers.schemas import DriverApplicationCreate
from rawan.drivers.service import add_driver_rating, submit_application
from rawan.geo.schemas import Place, VehicleType
from rawan.photos.encoding import encode_photo
from rawan.photos.models import PhotoPurpose
from rawan.rides.booking import build_ride
from rawan.rides.models import RideStatus
from rawan.rides.schemas import RideCreate
from rawan.runtime.transaction import Transaction

LOGIN_VEHICLES = [
    (BIKE_DRIVER, Vehicle(VehicleType.BIKE, "Honda CG 125", "Red", "FK 3092")),
    (CAR_DRIVER, Vehicle(VehicleType.CAR, "Suzuki Alto", "White", "BC 4821")),
]
PICKUP = Place(label="Saddar Bazaar", lat=33.9985, lng=71.5440)
DROPOFFS = [
    Place(label="Qissa Khwani Bazaar", lat=34.0085, lng=71.5695),
    Place(label="University Town", lat=33.9940, lng=71.4970),
    Place(label="Lady Reading Hospital", lat=34.0110, lng=71.5690),
    Place(label="Hayatabad", lat=33.9780, lng=71.4460),
    Place(label="Board Bazaar", lat=33.9980, lng=71.4700),
]
RIDE_AGES = [timedelta(hours=hours) for hours in (1, 3, 26, 52, 75)]
RATINGS = [5, 5, 4, 5, 5]


async def seed_login_drivers(transaction: Transaction) -> None:
    for login, vehicle in LOGIN_VEHICLES:
        await _create_approved_driver(transaction, login.phone, login.name, vehicle)


async def seed_fleet_drivers(transaction: Transaction) -> None:
    for member in FLEET:
        user = await _create_approved_driver(transaction, member.phone, member.name, member.vehicle)
        for rating in RATINGS:
            await add_driver_rating(transaction, user.id, rating)


async def seed_sample_rides(transaction: Transaction) -> None:
    for index, (login, _) in enumerate(LOGIN_VEHICLES):
        user = await find_or_create_named_user(transaction, login.phone, login.name)
        for dropoff, age, rating in zip(DROPOFFS, RIDE_AGES, RATINGS, strict=True):
            booked_at = transaction.now - age - timedelta(hours=index)
            await _create_completed_ride(replace(transaction, now=booked_at), user, dropoff, rating)


async def _create_approved_driver(
    transaction: Transaction, phone: str, name: str, vehicle: Vehicle
) -> User:
    user = await find_or_create_named_user(transaction, phone, name)
    driver = await create_driver_application(transaction, user, vehicle)
    driver.status = DriverStatus.APPROVED
    grant_role(user, Role.DRIVER)
    return user


async def create_driver_application(
    transaction: Transaction, user: User, vehicle: Vehicle
) -> DriverProfile:
    contents = encode_photo(_draw_licence(user.name))
    photo_id = await store_photo(transaction, user, PhotoPurpose.LICENCE, contents)
    application = DriverApplicationCreate(
        vehicle_type=vehicle.type,
        vehicle_model=vehicle.model,
        vehicle_color=vehicle.color,
        plate=vehicle.plate,
        cnic="00000-0000000-0",
        licence_photo_id=photo_id,
    )
    return await submit_application(transaction, user, application)


def _draw_licence(name: str) -> io.BytesIO:
    image = Image.new("RGB", (640, 400), "#E8F6EE")
    text = f"SAMPLE DRIVING LICENCE\n\n{name}"
    ImageDraw.Draw(image).text((40, 120), text, fill="#007233", font_size=40)
    file = io.BytesIO()
    image.save(file, "PNG")
    file.seek(0)
    return file


async def _create_completed_ride(
    transaction: Transaction, driver_user: User, dropoff: Place, rating: int
) -> None:
    customer = await find_or_create_named_user(transaction, CUSTOMER.phone, CUSTOMER.name)
    driver = await transaction.session.get_one(DriverProfile, driver_user.id)
    booking = RideCreate(
        client_id=uuid4(),
        vehicle_type=driver.vehicle_type,
        pickup=PICKUP,
        dropoff=dropoff,
        expected_fare=0,
    )
    ride = await build_ride(transaction, customer, booking)
    ride.status = RideStatus.COMPLETED
    ride.driver_id = driver.user_id
    ride.final_fare = ride.fare_estimate
    ride.rating = rating
    ride.search_expires_at = None
    ride.started_at = transaction.now
    ride.ended_at = transaction.now + timedelta(minutes=ride.duration_min)
    earning = Earning(
        driver_id=driver.user_id,
        job_type=JobType.RIDE,
        job_id=ride.id,
        amount=ride.final_fare,
        label=dropoff.label,
        distance_km=ride.distance_km,
        at=ride.ended_at,
    )
    transaction.session.add_all([ride, earning])
    await add_driver_rating(transaction, driver.user_id, rating)
