"""The HTTP and socket connections of one simulated driver."""

import asyncio
from datetime import UTC, datetime
from typing import Any, TypeVar
from uuid import UUID

from dev.simulator.connection import REQUEST_TIMEOUT_SECONDS, Connection
from rawan.core.schemas import Schema
from rawan.dispatch.schemas import OfferPublic, OfferStatus
from rawan.drivers.schemas import LocationBatchCreate, LocationSampleCreate
from rawan.geo.schemas import Coordinates

SAMPLE_ACCURACY_M = 5

SchemaT = TypeVar("SchemaT", bound=Schema)


class DriverClient:
    def __init__(self, connection: Connection) -> None:
        self._http_client = connection.http_client
        self._socket = connection.socket
        self.state_changed = asyncio.Event()
        self.ended_job_id: UUID | None = None
        self._socket.on("ride:offer", self._handle_offer)
        self._socket.on("disconnect", lambda _reason: self.state_changed.set())

    async def get_resource(self, path: str, schema: type[SchemaT]) -> SchemaT:
        response = await self._http_client.get(path)
        return schema.model_validate_json(response.raise_for_status().content)

    async def post_action(self, path: str) -> None:
        (await self._http_client.post(path)).raise_for_status()

    async def set_online(self) -> None:
        response = await self._http_client.put("/drivers/me/availability", json={"online": True})
        response.raise_for_status()

    async def send_location(self, position: Coordinates) -> None:
        now = datetime.now(UTC)
        sample = LocationSampleCreate(
            lat=position.lat, lng=position.lng, accuracy_m=SAMPLE_ACCURACY_M, recorded_at=now
        )
        payload = LocationBatchCreate(samples=[sample], sent_at=now).model_dump(mode="json")
        await self._socket.call("driver:location", payload, timeout=REQUEST_TIMEOUT_SECONDS)

    def _handle_offer(self, payload: dict[str, Any]) -> None:
        offer = OfferPublic.model_validate(payload)
        if offer.status in (OfferStatus.RELEASED, OfferStatus.FINISHED):
            self.ended_job_id = offer.job_id
        self.state_changed.set()
