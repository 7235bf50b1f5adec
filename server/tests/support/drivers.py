import math

from rawan.geo.distance import EARTH_RADIUS_KM
from tests.support.photos import upload_photo
from tests.support.responses import get_json

SADDAR = {"label": "Saddar Bazaar", "lat": 33.9985, "lng": 71.5440}
QISSA_KHWANI = {"label": "Qissa Khwani Bazaar", "lat": 34.0085, "lng": 71.5695}


def offset_position(position, north_km=0.0, east_km=0.0):
    parallel_radius_km = EARTH_RADIUS_KM * math.cos(math.radians(position["lat"]))
    return {
        "lat": position["lat"] + math.degrees(north_km / EARTH_RADIUS_KM),
        "lng": position["lng"] + math.degrees(east_km / parallel_radius_km),
    }


async def get_assignment(driver):
    return get_json(await driver.get("/drivers/me/assignment"))


async def get_offer(driver):
    """Return the driver's open offer, or `None`."""
    return (await get_assignment(driver))["offer"]


async def get_driver_profile(driver):
    return get_json(await driver.get("/drivers/me"))["profile"]


async def put_availability(driver, *, online):
    return await driver.put("/drivers/me/availability", json={"online": online})


def build_location_batch(timed_positions, sent_at, accuracy_m=5):
    samples = [
        {**position, "accuracyM": accuracy_m, "recordedAt": recorded_at.isoformat()}
        for position, recorded_at in timed_positions
    ]
    return {"samples": samples, "sentAt": sent_at.isoformat()}


async def post_locations(driver, timed_positions, sent_at, accuracy_m=5):
    batch = build_location_batch(timed_positions, sent_at, accuracy_m)
    return await driver.post("/drivers/me/locations", json=batch)


async def put_application(user, **overrides):
    application = {
        "vehicleType": "bike",
        "vehicleModel": "Honda CD 70",
        "vehicleColor": "Red",
        "plate": "lea 1234",
        "cnic": "17301 1234567 1",
        "licencePhotoId": (await upload_photo(user, "licence"))["id"],
    }
    return await user.put("/drivers/me/application", json=application | overrides)


async def post_decision(admin, driver, decision, reason="Licence has expired"):
    return await admin.post(f"/admin/drivers/{driver.id}/{decision}", json={"reason": reason})
