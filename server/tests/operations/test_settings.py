import subprocess
import sys

import pytest

from dev.settings import SERVER_DIRECTORY
from rawan.core.settings import Settings, check_environment


@pytest.mark.parametrize(
    ("arguments", "entry_variable"),
    [
        (["rawan.main"], "PROMETHEUS_MULTIPROC_DIR"),
        (["celery", "--app", "rawan.worker", "worker"], "SMTP_HOST"),
    ],
)
def test_entry_names_each_missing_variable(arguments, entry_variable):
    command = [sys.executable, "-m", *arguments]

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, env={}, capture_output=True, text=True)

    assert result.stderr.startswith("Invalid settings")
    for name in ("DATABASE_URL", "JWT_SECRET", "CNIC_SECRET", "REGION_DIRECTORY", entry_variable):
        assert f"{name}: not set" in result.stderr


def test_short_secret_is_named_without_its_value(production_environment, monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(SystemExit, match=r"JWT_SECRET: .*32") as exit_info:
        check_environment(Settings)

    assert "hunter2" not in str(exit_info.value)
