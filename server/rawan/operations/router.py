from http import HTTPStatus

from fastapi import APIRouter, Response

from rawan.core.schemas import Schema
from rawan.geo.schemas import Coordinates
from rawan.operations.readiness import Readiness, check_readiness
from rawan.runtime.dependencies import RuntimeDep

router = APIRouter(tags=["operations"])


class Health(Schema):
    status: str


class ServiceInfo(Schema):
    region_name: str
    region_center: Coordinates
    time_zone: str
    map_attribution: str
    support_phone: str


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.get("/health/ready", include_in_schema=False)
async def get_readiness(runtime: RuntimeDep, response: Response) -> Readiness:
    readiness = await check_readiness(runtime)
    if not readiness.is_ready:
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
    return readiness


@router.get("/service-info")
async def get_service_info(runtime: RuntimeDep) -> ServiceInfo:
    return ServiceInfo(
        region_name=runtime.region.name,
        region_center=runtime.region.center,
        time_zone=runtime.region.time_zone.key,
        map_attribution=runtime.region.attribution,
        support_phone=runtime.settings.support_phone,
    )
