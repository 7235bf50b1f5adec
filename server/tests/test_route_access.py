"""Access control of every route of the production application."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from rawan.accounts.models import Role
from rawan.main import create_production_app

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/health/ready"),
    ("GET", "/service-info"),
    ("POST", "/auth/code"),
    ("POST", "/auth/verify"),
}


@pytest.fixture
def app(production_environment, runtime):
    production_app = create_production_app()
    production_app.state.runtime = runtime
    return production_app


@pytest.fixture
def routes(app):
    # `app.routes` holds included routers unexpanded.
    return {
        (method, route.path_format)
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ()
    }


async def find_routes_without_status(client, routes, expected_status):
    found_routes = set()
    for method, path in routes:
        response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
        if response.status_code != expected_status:
            found_routes.add((method, path))
    return found_routes


def test_walk_covers_routes_inside_and_outside_the_schema(app, routes):
    paths = app.openapi()["paths"]
    documented_routes = {(method.upper(), path) for path in paths for method in paths[path]}

    assert documented_routes <= routes
    assert ("GET", "/health/ready") in routes - documented_routes


async def test_only_public_routes_answer_without_a_token(anonymous, routes):
    assert await find_routes_without_status(anonymous, routes, 401) == PUBLIC_ROUTES


async def test_admin_routes_reject_every_other_role(create_user, routes):
    user = await create_user(roles=[role for role in Role if role != Role.ADMIN])
    admin_routes = {(method, path) for method, path in routes if path.startswith("/admin")}

    assert admin_routes
    assert await find_routes_without_status(user, admin_routes, 403) == set()


def test_no_dev_route_exists(routes):
    assert [path for _, path in routes if path.startswith("/dev")] == []


def test_only_public_photos_and_the_socket_server_are_mounted(app):
    mount_paths = {route.path for route in iter_route_contexts(app.routes) if not route.methods}

    assert mount_paths == {"/media", "/socket.io"}
