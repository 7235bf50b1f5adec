"""Local defaults for the settings that production requires. The environment overrides them."""

from pathlib import Path

from pydantic import DirectoryPath, SecretStr

from rawan.core.settings import LogLevel, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


class DevSettings(Settings):
    database_url: str = "postgresql://localhost:5432/rawan_dev"
    redis_url: str = "redis://localhost:6379/0"
    redis_namespace: str = "rawan_dev"
    jwt_secret: SecretStr = SecretStr("development-only-jwt-secret-0123456789")
    cnic_secret: SecretStr = SecretStr("development-only-cnic-secret-0123456789")
    region_directory: DirectoryPath = SERVER_DIRECTORY / "regions" / "peshawar"
    upload_directory: Path = DATA_DIRECTORY / "uploads"
    support_phone: str = "+923000000000"
    # The simulator's requests would otherwise fill the terminal.
    log_level: LogLevel = "WARNING"
    api_port: int = 8000

    @property
    def api_url(self) -> str:
        return f"http://127.0.0.1:{self.api_port}"
