import socket
from dataclasses import replace

from rawan.core.database import create_database_engine
from tests.support.ports import find_free_port


async def list_failed_checks(client):
    response = await client.get("/health/ready")
    assert response.status_code == 503
    return [name for name, has_passed in response.json().items() if not has_passed]


async def test_health_runs_no_query(anonymous, sql_statements):
    (await anonymous.get("/health")).raise_for_status()

    assert sql_statements == []


async def test_ready_when_every_check_passes(anonymous):
    response = await anonymous.get("/health/ready")

    assert response.status_code == 200


async def test_reports_a_stopped_deadline_worker(anonymous, clock):
    clock.advance_time(seconds=16)

    assert await list_failed_checks(anonymous) == ["deadlineWorker"]


async def test_reports_a_redis_that_does_not_answer(anonymous, runtime):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        runtime.settings.redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}"

        assert await list_failed_checks(anonymous) == ["redis"]


async def test_reports_an_unreachable_database(app, anonymous, runtime):
    engine = create_database_engine(f"postgresql://127.0.0.1:{find_free_port()}/rawan")
    app.state.runtime = replace(runtime, engine=engine)

    assert await list_failed_checks(anonymous) == ["database", "deadlineWorker"]
