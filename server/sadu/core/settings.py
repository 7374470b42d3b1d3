from pathlib import Path
from typing import Literal

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Deployment settings. Each field is read from the environment variable of the same name."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr
    storage_directory: Path
    public_url: str

    # Separates deployments that share one Redis server; pub/sub ignores the database index.
    redis_prefix: str = "sadu"
    database_pool_size: int = 10
    password_hash_rounds: int = 12
    cors_origins: list[str] = []
    # Addresses or networks whose X-Forwarded-For header is believed.
    trusted_proxies: list[str] = ["127.0.0.1", "::1"]

    log_level: Literal["info", "warning", "error"] = "info"
    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = None

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_starttls: bool = True
    mail_from: str = "sadu@example.com"

    turn_urls: list[str] = []
    turn_secret: SecretStr = SecretStr("")
    # Sends all media through the TURN server, so that participants do not learn each other's addresses.
    turn_relay_only: bool = False
