import pytest

from tests.support.chat import create_direct_chat, create_group


@pytest.fixture
async def direct_id(sara, omar):
    return await create_direct_chat(sara, omar)


@pytest.fixture
async def group_id(sara, omar, noura):
    """Sara owns the group."""
    return await create_group(sara, omar, noura)


@pytest.fixture
async def layla(create_user, sign_in):
    """A colleague who is in neither conversation."""
    return await sign_in(await create_user("layla"))
