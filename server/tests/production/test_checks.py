import pytest
from pydantic import SecretStr
from sqlalchemy import text

from dev.database import create_maintenance_engine, drop_database, prepare_database
from dev.settings import add_database_suffix, get_database_name
from sadu.production import checks
from sadu.production.checks import StartupError

STRONG_SECRET = "9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08"


@pytest.fixture
def production_settings(settings):
    return settings.model_copy(update={"secret_key": SecretStr(STRONG_SECRET), "password_hash_rounds": 12})


@pytest.fixture
async def c_locale_database_url(settings):
    database_url = add_database_suffix(settings.database_url, "c_locale")
    await drop_database(database_url)
    async with create_maintenance_engine(database_url).connect() as connection:
        name = get_database_name(database_url)
        await connection.execute(
            text(f"CREATE DATABASE \"{name}\" TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
        )
    yield database_url
    await drop_database(database_url)


def test_missing_secret_is_named(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)
    with pytest.raises(StartupError, match="SECRET_KEY: Field required"):
        checks.load_settings()


def test_development_secret_is_refused(settings):
    with pytest.raises(StartupError, match="SECRET_KEY is weak"):
        checks.check_settings(settings)


@pytest.mark.parametrize(
    ("changes", "expected_name"),
    [
        ({"secret_key": SecretStr(STRONG_SECRET[:31])}, "SECRET_KEY"),
        ({"secret_key": SecretStr("abc123" * 10)}, "SECRET_KEY"),
        ({"turn_urls": ["turn:turn.example.com"]}, "TURN_SECRET"),
        ({"password_hash_rounds": 4}, "PASSWORD_HASH_ROUNDS"),
        ({"public_url": "http://sadu.example.com"}, "PUBLIC_URL"),
    ],
)
def test_unsafe_setting_is_named(production_settings, changes, expected_name):
    with pytest.raises(StartupError, match=expected_name):
        checks.check_settings(production_settings.model_copy(update=changes))


async def test_unmigrated_schema_is_refused(c_locale_database_url):
    with pytest.raises(StartupError, match="python -m sadu migrate"):
        await checks.check_database(c_locale_database_url)


async def test_locale_without_arabic_letters_is_refused(c_locale_database_url):
    await prepare_database(c_locale_database_url)
    with pytest.raises(StartupError, match="locale cannot index Arabic"):
        await checks.check_database(c_locale_database_url)


async def test_missing_database_is_named(settings):
    with pytest.raises(StartupError, match="DATABASE_URL"):
        await checks.check_database(add_database_suffix(settings.database_url, "missing"))


def test_missing_storage_directory_is_named(settings, tmp_path):
    with pytest.raises(StartupError, match="STORAGE_DIRECTORY"):
        checks.check_storage(settings.model_copy(update={"storage_directory": tmp_path / "unmounted"}))
