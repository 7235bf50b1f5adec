"""A fresh clone under a temporary root, run with the files in its `deploy` directory."""

import os
import re
import secrets
import shlex
import subprocess
from contextlib import contextmanager

from dotenv import dotenv_values

from dev.settings import SERVER_DIRECTORY

SYSTEM_PATH_PATTERN = re.compile(
    r"/opt/rawan|/var/(?:lib|backups)/rawan|/run/rawan|/var/log/nginx|/etc/letsencrypt"
)
STOP_TIMEOUT_SECONDS = 30


class Installation:
    def __init__(self, root):
        self.root = root
        self.checkout_directory = root / "opt/rawan"
        self.server_directory = self.checkout_directory / "server"
        self.deploy_directory = self.checkout_directory / "deploy"
        self.log_directory = self.create_directory("var/log")
        self.environment = {"PATH": f"{self.server_directory}/.venv/bin:{os.environ['PATH']}"}

    def install_clone(self):
        clone_command = [
            "git",
            "clone",
            "--quiet",
            SERVER_DIRECTORY.parent,
            self.checkout_directory,
        ]
        subprocess.run(clone_command, check=True)
        # With these variables, Poetry would use the environment that runs the tests.
        environment = {
            name: value
            for name, value in os.environ.items()
            if name not in {"PYTHONPATH", "VIRTUAL_ENV", "CONDA_PREFIX"}
        }
        install_command = ["poetry", "install", "--only", "main", "--compile"]
        subprocess.run(install_command, cwd=self.server_directory, env=environment, check=True)

    def configure_environment(self, values):
        example = dotenv_values(self.deploy_directory / "rawan.env.example")
        self.environment |= {name: self.relocate_paths(value) for name, value in example.items()}
        self.environment |= {name: secrets.token_hex(32) for name in ("JWT_SECRET", "CNIC_SECRET")}
        self.environment |= values

    def create_directory(self, relative_path):
        directory = self.root / relative_path
        directory.mkdir(parents=True, exist_ok=True)
        return directory

    def relocate_paths(self, text):
        return SYSTEM_PATH_PATTERN.sub(lambda match: f"{self.root}{match[0]}", text)

    def read_deploy_file(self, relative_path):
        return self.relocate_paths((self.deploy_directory / relative_path).read_text())

    def read_logs(self, pattern="**/*.log"):
        return "".join(path.read_text() for path in self.log_directory.glob(pattern))

    def run_script(self, script):
        """Run `script` as in the deployment guide's service shell, and return its output."""
        return subprocess.check_output(
            ["sh", "-ec", self.relocate_paths(script)],
            cwd=self.server_directory,
            env=self.environment,
            text=True,
        ).strip()

    def start_unit(self, unit_name, instance=""):
        """Run the `ExecStart` command of a systemd unit, with the unit's `Environment`."""
        unit = self.read_deploy_file(f"systemd/{unit_name}.service")
        command = re.search(r"^ExecStart=(.*)", unit, re.MULTILINE)[1]
        arguments = shlex.split(command.replace("%i", instance).replace("%H", "localhost"))
        variables = dict(re.findall(r"^Environment=(\w+)=(.*)", unit, re.MULTILINE))
        return self.start_process(unit_name + instance, arguments, **variables)

    @contextmanager
    def start_process(self, name, arguments, **variables):
        with (self.log_directory / f"{name}.log").open("a") as log_file:
            process = subprocess.Popen(
                arguments,
                cwd=self.server_directory,
                env=self.environment | variables,
                stdout=log_file,
                stderr=log_file,
            )
        try:
            yield
        finally:
            process.terminate()
            process.wait(STOP_TIMEOUT_SECONDS)
