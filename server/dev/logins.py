"""The test logins that the seed creates and the app's dev entries offer."""

from rawan.core.schemas import Schema


class DevLogin(Schema):
    label: str
    name: str
    phone: str
    mode: str


CUSTOMER = DevLogin(label="Customer", name="Ayesha Khan", phone="+923000000001", mode="customer")
BIKE_DRIVER = DevLogin(
    label="Bike driver", name="Bilal Afridi", phone="+923000000002", mode="driver"
)
CAR_DRIVER = DevLogin(
    label="Car driver", name="Imran Khattak", phone="+923000000003", mode="driver"
)
VENDOR = DevLogin(label="Vendor", name="Gul Rehman", phone="+923000000004", mode="vendor")
ADMIN = DevLogin(label="Admin", name="Saima Durrani", phone="+923000000005", mode="admin")

DEV_LOGINS = [CUSTOMER, BIKE_DRIVER, CAR_DRIVER, VENDOR, ADMIN]
