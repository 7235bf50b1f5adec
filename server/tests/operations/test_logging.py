import logging
from uuid import uuid4

import pytest
from prometheus_client import REGISTRY

from rawan.operations.push import LoggingPushGateway


def format_log(caplog):
    formatter = logging.getLogger().handlers[0].formatter
    return "\n".join(formatter.format(record) for record in caplog.records)


def count_requests(route, status):
    labels = {"route": route, "status": status}
    return REGISTRY.get_sample_value("rawan_http_request_duration_seconds_count", labels) or 0


@pytest.mark.parametrize("value", ["923001234567", "1730112345671", "17301-1234567-1"])
def test_logged_exception_omits_phone_and_cnic(settings, caplog, value):
    logging.getLogger("library").error("failed", exc_info=ValueError(f"Key=({value}) exists"))

    assert "Key=([redacted]) exists" in format_log(caplog)


async def test_push_log_omits_the_text(settings, caplog):
    await LoggingPushGateway().send(uuid4(), "private title", "private body", {"target": "thread"})

    assert "push_skipped" in format_log(caplog)
    assert "private" not in format_log(caplog)


@pytest.mark.parametrize(
    ("path", "route", "status"),
    [("/photos/1/full", "download_photo", "401"), ("/unknown", "other", "404")],
)
async def test_request_is_counted_by_route_name(anonymous, path, route, status):
    previous_count = count_requests(route, status)

    await anonymous.get(path)

    assert count_requests(route, status) == previous_count + 1
