"""The values that replace erased data in rows that other users still read."""

from rawan.geo.schemas import Place
from rawan.runtime.transaction import Transaction

ERASED_LABEL = "—"


def build_erased_place(transaction: Transaction) -> Place:
    center = transaction.runtime.region.center
    return Place(label=ERASED_LABEL, lat=center.lat, lng=center.lng)
