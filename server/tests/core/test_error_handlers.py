import errno

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError
from structlog.testing import capture_logs

from sadu.core.error_handlers import convert_exception


@pytest.fixture(autouse=True)
def silence_logs():
    """The development logger takes seconds to render a traceback."""
    with capture_logs():
        yield


@pytest.mark.parametrize(
    ("error_number", "expected_code"),
    [(errno.ENOSPC, "storage_full"), (errno.EDQUOT, "storage_full"), (errno.EACCES, "internal_error")],
)
def test_only_a_lack_of_space_is_reported_as_a_full_disk(error_number, expected_code):
    assert convert_exception(OSError(error_number, "Write failed")).code == expected_code


async def test_full_database_disk_is_reported_as_such(runtime):
    with pytest.raises(DBAPIError) as raised:
        async with runtime.begin() as transaction:
            await transaction.session.execute(text("DO $$ BEGIN RAISE disk_full; END $$"))

    assert convert_exception(raised.value).code == "storage_full"
