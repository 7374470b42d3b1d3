import pytest

from sadu.auth import credentials
from sadu.auth.password_change import set_password

PASSWORD = "correct horse"


@pytest.fixture
def post_login(anonymous):
    return lambda username, password=PASSWORD: anonymous.post(
        "/auth/login", json={"username": username, "password": password}
    )


@pytest.mark.parametrize("login_name", ["sara", "SARA", " Sara@Example.com "])
async def test_username_or_email_in_any_case_signs_in(create_user, post_login, anonymous, login_name):
    user = await create_user("sara", password=PASSWORD)

    session = (await post_login(login_name)).json()

    profile = await anonymous.get("/me", headers={"Authorization": f"Bearer {session['accessToken']}"})
    assert profile.json()["id"] == str(user.id)


async def test_unknown_account_and_wrong_password_get_the_same_answer(create_user, post_login):
    await create_user("sara", password=PASSWORD)

    responses = [await post_login("sara", "wrong"), await post_login("nobody", "wrong")]

    assert [response.status_code for response in responses] == [401, 401]
    assert responses[0].json() == responses[1].json()


async def test_disabled_account_is_refused(create_user, post_login):
    await create_user("sara", password=PASSWORD, is_disabled=True)

    response = await post_login("sara")

    assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


async def test_wrong_password_does_not_reveal_a_disabled_account(create_user, post_login):
    await create_user("sara", password=PASSWORD, is_disabled=True)

    assert (await post_login("sara", "wrong")).json()["code"] == "invalid_credentials"


async def test_arabic_password_is_checked_to_its_last_letter(create_user, post_login):
    await create_user("sara", password="س" * 40)

    responses = [await post_login("sara", "س" * 39 + "ش"), await post_login("sara", "س" * 40)]

    assert [response.status_code for response in responses] == [401, 200]


@pytest.mark.parametrize("login_name", ["sara", "nobody"])
async def test_eleventh_failure_is_throttled(create_user, post_login, login_name):
    await create_user("sara", password=PASSWORD)
    for _ in range(10):
        await post_login(login_name, "wrong")

    assert (await post_login(login_name)).status_code == 429


async def test_successful_sign_ins_are_not_throttled(create_user, post_login):
    await create_user("sara", password=PASSWORD)

    assert {(await post_login("sara")).status_code for _ in range(12)} == {200}


@pytest.mark.parametrize("requires_code", [False, True])
async def test_password_that_is_replaced_during_its_check_is_refused(
    runtime, create_user, post_login, monkeypatch, requires_code
):
    user = await create_user("sara", password=PASSWORD, requires_one_time_code=requires_code)

    async def replace_and_accept_password(*_arguments):
        async with runtime.begin() as transaction:
            await set_password(transaction, await transaction.session.merge(user), "new desert road")
        return True

    monkeypatch.setattr(credentials, "verify_password", replace_and_accept_password)

    assert (await post_login("sara")).json()["code"] == "invalid_credentials"
