"""Configuration read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import DirectoryPath, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    # hide_input_in_errors: a validation error would otherwise print the other secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_namespace: str = "rawan"
    jwt_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    cnic_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    region_directory: DirectoryPath
    upload_directory: Path
    support_phone: str
    daily_sms_budget: int = Field(default=5000, ge=0)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    ca_file: str | None = None
    sender: str
    recipient_template: str = Field(pattern=r"^[^{}]*\{phone\}[^{}]*$")
