import pytest

from sadu.auth.password_reset import send_reset_code
from tests.support.auth import wait_for_challenge

NEW_PASSWORD = "new desert road"


@pytest.fixture
async def user(create_user):
    return await create_user("sara", password="old palm grove")


@pytest.fixture
async def code(runtime, mailer, user):
    await send_reset_code(runtime, "sara")
    return mailer.get_last_code()


@pytest.fixture
def post_reset(anonymous):
    return lambda code, username="sara", password=NEW_PASSWORD: anonymous.post(
        "/auth/password/reset", json={"username": username, "code": code, "newPassword": password}
    )


async def test_request_mails_a_code(runtime, anonymous, mailer, user):
    await anonymous.post("/auth/password/forgot", json={"username": "SARA@example.com"})

    await wait_for_challenge(runtime)
    assert mailer.mails[0].recipient == user.email


async def test_new_password_signs_in(anonymous, code, post_reset):
    await post_reset(code)

    response = await anonymous.post("/auth/login", json={"username": "sara", "password": NEW_PASSWORD})
    assert "accessToken" in response.json()


async def test_reset_ends_every_login(user, sign_in, code, post_reset):
    phone = await sign_in(user)

    await post_reset(code)

    assert (await phone.get("/me")).json()["code"] == "login_revoked"


async def test_invited_user_chooses_the_first_password(runtime, mailer, create_user, post_reset):
    await create_user("majed", password=None)
    await send_reset_code(runtime, "majed")

    assert (await post_reset(mailer.get_last_code(), "majed")).status_code == 204


async def test_code_works_once(code, post_reset):
    await post_reset(code)

    assert (await post_reset(code)).json()["code"] == "invalid_code"


async def test_expired_code_is_refused_like_a_wrong_one(code, post_reset, clock):
    clock.advance(minutes=10)

    assert (await post_reset(code)).json() == (await post_reset("000000", "nobody")).json()


async def test_new_request_replaces_the_code(runtime, code, post_reset):
    await send_reset_code(runtime, "sara")

    assert (await post_reset(code)).status_code == 401


async def test_weak_password_does_not_use_up_the_code(code, post_reset):
    responses = [await post_reset(code, password="password123"), await post_reset(code)]

    assert [response.status_code for response in responses] == [422, 204]


async def test_disabled_account_gets_no_code(runtime, mailer, create_user):
    await create_user("yousef", is_disabled=True)

    await send_reset_code(runtime, "yousef")

    assert mailer.mails == []


@pytest.mark.parametrize("is_mail_available", [True, False])
async def test_requests_reveal_nothing_up_to_the_limit(anonymous, user, mailer, is_mail_available):
    mailer.is_available = is_mail_available

    async def list_answers(username):
        responses = [
            await anonymous.post("/auth/password/forgot", json={"username": username}) for _ in range(6)
        ]
        return [(response.status_code, response.text) for response in responses]

    assert await list_answers("sara") == await list_answers("nobody")


async def test_wrong_codes_reveal_nothing_up_to_the_limit(code, post_reset):
    async def list_answers(username):
        return [(await post_reset("wrong", username)).json() for _ in range(11)]

    assert await list_answers("sara") == await list_answers("nobody")
