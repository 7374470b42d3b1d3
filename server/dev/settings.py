import os
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from sadu.core.settings import Settings

PROJECT_DIRECTORY = Path(__file__).parents[2]
# PostgreSQL's role defaults to PGUSER or the operating system's user name, as it does in psql.
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/sadu_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
API_PORT = int(os.environ.get("API_PORT", "8000"))
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT", "5173"))


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url).set(database=f"{get_database_name(database_url)}_{suffix}")
    return url.render_as_string(hide_password=False)


def get_data_directory(database_url: str) -> Path:
    return PROJECT_DIRECTORY / ".data" / get_database_name(database_url)


def build_settings(database_url: str) -> Settings:
    """Files and Redis keys are named after the database, so that instances do not interfere."""
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_prefix=get_database_name(database_url),
        secret_key=SecretStr("development-secret-key-that-production-refuses"),
        storage_directory=get_data_directory(database_url) / "files",
        public_url=f"http://127.0.0.1:{API_PORT}",
        cors_origins=[f"http://{host}:{PREVIEW_PORT}" for host in ("127.0.0.1", "localhost")],
        password_hash_rounds=4,
    )
