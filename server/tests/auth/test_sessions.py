import pytest
from sqlalchemy import select

from sadu.auth.logins import disable_user
from sadu.auth.models import RefreshToken
from sadu.users.models import User


@pytest.fixture
def post_refresh(anonymous):
    return lambda token: anonymous.post("/auth/refresh", json={"refreshToken": token})


async def disable_account(runtime, client):
    async with runtime.begin() as transaction:
        await disable_user(transaction, await transaction.session.get_one(User, client.user.id))


async def test_refresh_rotates_the_token(sara, post_refresh):
    response = await post_refresh(sara.session.refresh_token)

    assert response.json()["refreshToken"] != sara.session.refresh_token


async def test_refresh_token_is_not_stored_in_plain_text(sara, runtime):
    async with runtime.begin() as transaction:
        stored_value = (await transaction.session.scalars(select(RefreshToken.token_hash))).one()

    assert sara.session.refresh_token not in stored_value


async def test_prompt_retry_after_a_lost_response_succeeds(sara, post_refresh, clock):
    await post_refresh(sara.session.refresh_token)
    clock.advance(seconds=30)

    assert (await post_refresh(sara.session.refresh_token)).status_code == 200


async def test_reuse_after_the_grace_period_revokes_the_login(sara, post_refresh, clock):
    new_token = (await post_refresh(sara.session.refresh_token)).json()["refreshToken"]
    clock.advance(minutes=3)

    await post_refresh(sara.session.refresh_token)

    assert (await post_refresh(new_token)).json()["code"] == "login_revoked"


async def test_late_retry_is_answered_as_expiry_so_that_unsent_work_stays(sara, post_refresh, clock):
    await post_refresh(sara.session.refresh_token)
    clock.advance(minutes=3)

    assert (await post_refresh(sara.session.refresh_token)).json()["code"] == "session_expired"


async def test_idle_login_expires(sara, post_refresh, clock):
    clock.advance(days=31)

    assert (await post_refresh(sara.session.refresh_token)).json()["code"] == "session_expired"


async def test_access_token_expires(sara, anonymous, clock):
    clock.advance(minutes=15)

    response = await anonymous.get("/me", headers={"Authorization": f"Bearer {sara.session.access_token}"})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


async def test_sign_out_ends_the_access_token(sara):
    await sara.post("/auth/logout")

    assert (await sara.get("/me")).json()["code"] == "login_revoked"


async def test_sign_out_keeps_other_devices(sara, sign_in):
    tablet = await sign_in(sara.user)

    await sara.post("/auth/logout")

    assert (await tablet.get("/me")).status_code == 200


async def test_sign_out_closes_the_socket(sara):
    socket = await sara.connect()

    await sara.post("/auth/logout")

    assert (await socket.receive("login.ended"))["code"] == "login_revoked"
    await socket.connection.wait_closed()


async def test_disabling_ends_the_access_token(sara, runtime):
    await disable_account(runtime, sara)

    response = await sara.get("/me")

    assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


async def test_disabling_closes_the_socket(sara, runtime):
    socket = await sara.connect()

    await disable_account(runtime, sara)

    assert (await socket.receive("login.ended"))["code"] == "account_disabled"
    await socket.connection.wait_closed()
