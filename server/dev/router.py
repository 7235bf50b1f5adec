"""Routes that exist only in the dev entry."""

from dataclasses import replace
from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import FileResponse
from pydantic import AwareDatetime

from dev.gateways import FakePushGateway, InMemorySmsGateway, SentPush
from dev.logins import DEV_LOGINS, DevLogin
from dev.map_labels import MapLabel, load_map_labels
from dev.task_runner import extend_uptime, run_periodic_tasks
from rawan.accounts.dependencies import CurrentUser
from rawan.accounts.schemas import SignInResult
from rawan.accounts.service import find_or_create_user, set_user_name
from rawan.accounts.sessions import create_session_token
from rawan.core.errors import NotFoundError
from rawan.core.fields import Name, Phone
from rawan.core.pagination import Page
from rawan.core.schemas import Schema
from rawan.geo.files.roads import ROADS_FILE_NAME
from rawan.runtime.dependencies import LocaleDep, RuntimeDep, TransactionDep


class LastCode(Schema):
    code: str


class DevSessionCreate(Schema):
    phone: Phone
    name: Name | None = None


class TaskRun(Schema):
    at: AwareDatetime | None = None


def create_dev_router(sms_gateway: InMemorySmsGateway, push_gateway: FakePushGateway) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/last-code")
    async def get_last_code(phone: Phone) -> LastCode:
        code = sms_gateway.find_last_code(phone)
        if code is None:
            raise NotFoundError(f"no code was sent to {phone}")
        return LastCode(code=code)

    @router.get("/logins")
    async def list_logins() -> Page[DevLogin]:
        return Page(items=DEV_LOGINS)

    @router.post("/sessions")
    async def create_session(
        body: DevSessionCreate, transaction: TransactionDep, locale: LocaleDep
    ) -> SignInResult:
        user = await find_or_create_user(transaction, body.phone, locale)
        user.locale = locale
        if body.name is not None:
            set_user_name(user, body.name)
        return SignInResult(token=create_session_token(transaction, user), is_new=not user.name)

    @router.post("/task-runs", status_code=HTTPStatus.NO_CONTENT)
    async def run_tasks(body: TaskRun, runtime: RuntimeDep) -> None:
        run_time = body.at or runtime.get_time()
        runtime_at_run_time = replace(runtime, get_time=lambda: run_time)
        await extend_uptime(runtime_at_run_time)
        await run_periodic_tasks(runtime_at_run_time)

    @router.get("/pushes")
    async def list_pushes(user: CurrentUser) -> Page[SentPush]:
        return Page(items=push_gateway.list_pushes(user.id))

    @router.get("/map/roads")
    async def download_roads(runtime: RuntimeDep) -> FileResponse:
        return FileResponse(runtime.settings.region_directory / ROADS_FILE_NAME)

    @router.get("/map/labels")
    def list_map_labels(runtime: RuntimeDep, locale: LocaleDep) -> Page[MapLabel]:
        return Page(items=load_map_labels(runtime.settings.region_directory, locale))

    return router
