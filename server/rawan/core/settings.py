"""Configuration read from environment variables."""

import sys
from pathlib import Path
from typing import Annotated, Literal

from pydantic import DirectoryPath, Field, FilePath, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32

LogLevel = Literal["DEBUG", "INFO", "WARNING", "ERROR"]

Port = Annotated[int, Field(ge=1, le=65535)]


class EnvironmentSettings(BaseSettings):
    # hide_input_in_errors: a validation error would otherwise print the other secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern="^postgres.*://")


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern="^rediss?://")
    redis_namespace: str = "rawan"
    jwt_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    cnic_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    region_directory: DirectoryPath
    upload_directory: Path
    support_phone: str
    daily_sms_budget: int = Field(default=5000, ge=0)
    log_level: LogLevel = "INFO"


class ApiSettings(EnvironmentSettings):
    api_host: str = "127.0.0.1"
    api_port: Port = 8000
    api_workers: int = Field(default=2, ge=1)
    trusted_proxies: str = "127.0.0.1"
    metrics_host: str = "127.0.0.1"
    metrics_port: Port = 8001
    prometheus_multiproc_dir: DirectoryPath


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: Port = 587
    security: Literal["starttls", "tls"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    ca_file: FilePath | None = None
    sender: str = Field(pattern=r"^[^@\s]+@[^@\s]+$")
    recipient_template: str = Field(pattern=r"^[^{}]*\{phone\}[^{}]*$")


def check_environment(*settings_classes: type[EnvironmentSettings]) -> None:
    """Exit with one line for each variable of `settings_classes` that is missing or invalid."""
    lines = []
    for settings_class in settings_classes:
        try:
            settings_class()
        except ValidationError as error:
            for detail in error.errors():
                name = f"{settings_class.model_config['env_prefix']}{detail['loc'][0]}".upper()
                cause = "not set" if detail["type"] == "missing" else detail["msg"]
                lines.append(f"  {name}: {cause}")
    if lines:
        sys.exit("\n".join(["Invalid settings (see docs/settings.md):", *lines]))
