from sqlalchemy import select

from sadu.auth.models import CodeChallenge
from tests.support.processes import wait_until


async def wait_for_challenge(runtime):
    """A reset code is mailed and saved after the response, which must not reach into the next test."""

    async def find_challenge():
        async with runtime.begin() as transaction:
            return await transaction.session.scalar(select(CodeChallenge.id))

    await wait_until(find_challenge)
