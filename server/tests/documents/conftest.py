import pytest

from tests.support.library import library  # noqa: F401


@pytest.fixture
async def folder_id(library, sara):  # noqa: F811
    """A top-level folder that only Sara may read and write."""
    return await library.create_folder(writers=[sara])
