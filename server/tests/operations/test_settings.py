import subprocess
import sys

import pytest

from dev.settings import SERVER_DIRECTORY
from rawan.core.settings import ApiSettings, Settings, SmtpSettings, check_environment
from tests.support.ports import find_free_port


def run_module(arguments, environment=None):
    command = [sys.executable, "-m", *arguments]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, timeout=120
    )


@pytest.mark.parametrize(
    ("arguments", "entry_variable"),
    [
        (["rawan.main"], "PROMETHEUS_MULTIPROC_DIR"),
        (["celery", "--app", "rawan.worker", "worker"], "SMTP_HOST"),
    ],
)
def test_entry_names_each_missing_variable(arguments, entry_variable):
    result = run_module(arguments, environment={})

    assert result.stderr.startswith("Invalid settings")
    for name in ("DATABASE_URL", "JWT_SECRET", "CNIC_SECRET", "REGION_DIRECTORY", entry_variable):
        assert f"{name}: not set" in result.stderr


def test_api_exits_on_an_invalid_region(production_environment, monkeypatch, tmp_path):
    monkeypatch.setenv("REGION_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("PROMETHEUS_MULTIPROC_DIR", str(tmp_path))
    monkeypatch.setenv("API_PORT", str(find_free_port()))
    monkeypatch.setenv("METRICS_PORT", str(find_free_port()))

    result = run_module(["rawan.main"])

    assert "region.toml" in result.stderr
    assert "Traceback" not in result.stderr


def test_short_secret_is_named_without_its_value(production_environment, monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(SystemExit, match=r"JWT_SECRET: .*32") as exit_info:
        check_environment(Settings)

    assert "hunter2" not in str(exit_info.value)


@pytest.mark.parametrize("settings_class", [Settings, ApiSettings, SmtpSettings])
def test_every_setting_is_documented(settings_class):
    page = (SERVER_DIRECTORY.parent / "docs" / "settings.md").read_text("utf-8")
    prefix = settings_class.model_config["env_prefix"]

    for field_name in settings_class.model_fields:
        assert f"`{prefix}{field_name.upper()}`" in page
