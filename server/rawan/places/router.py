from typing import Annotated

from fastapi import APIRouter, Depends, Query

from rawan.accounts.dependencies import require_identity
from rawan.core.pagination import Page
from rawan.geo.schemas import Coordinates, PlaceMatch
from rawan.places.schemas import PlaceSearchQuery
from rawan.runtime.dependencies import LocaleDep, RuntimeDep

SEARCH_RESULT_LIMIT = 10

router = APIRouter(prefix="/places", tags=["places"], dependencies=[Depends(require_identity)])


@router.get("/search")
async def search_places(
    query: Annotated[PlaceSearchQuery, Query()], runtime: RuntimeDep, locale: LocaleDep
) -> Page[PlaceMatch]:
    gazetteer = runtime.region.gazetteer
    matches = gazetteer.search_places(query.q, locale, query.get_origin(), SEARCH_RESULT_LIMIT)
    return Page(items=matches)


@router.get("/reverse")
async def reverse_geocode(
    position: Annotated[Coordinates, Query()], runtime: RuntimeDep, locale: LocaleDep
) -> PlaceMatch:
    runtime.region.road_network.check_in_service_area(position)
    return runtime.region.gazetteer.reverse_geocode(position, locale)
