from rawan.core.fields import SearchQuery
from rawan.geo.schemas import OriginQuery


class PlaceSearchQuery(OriginQuery):
    q: SearchQuery
