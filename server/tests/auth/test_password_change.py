import json

import pytest

from sadu.auth.errors import WeakPasswordError
from sadu.auth.password_policy import check_password_policy, generate_temporary_password
from sadu.core.mail_queue import deliver_queued_mail
from tests.support.clients import open_websocket

OLD_PASSWORD = "old palm grove"
NEW_PASSWORD = "new desert road"
CHANGE = {"currentPassword": OLD_PASSWORD, "newPassword": NEW_PASSWORD}


@pytest.fixture
async def phone(create_user, sign_in):
    return await sign_in(await create_user("sara", password=OLD_PASSWORD))


@pytest.fixture
async def new_employee(create_user, sign_in):
    return await sign_in(await create_user("majed", password=OLD_PASSWORD, must_change_password=True))


async def test_only_the_new_password_signs_in(phone, anonymous):
    await phone.post("/auth/password", json=CHANGE)

    responses = [
        await anonymous.post("/auth/login", json={"username": "sara", "password": password})
        for password in (OLD_PASSWORD, NEW_PASSWORD)
    ]
    assert [response.status_code for response in responses] == [401, 200]


async def test_change_ends_only_the_other_logins(phone, sign_in):
    tablet = await sign_in(phone.user)

    await phone.post("/auth/password", json=CHANGE)

    assert [(await client.get("/me")).status_code for client in (phone, tablet)] == [200, 401]


async def test_change_is_reported_by_mail(phone, runtime, mailer):
    await phone.post("/auth/password", json=CHANGE)

    await deliver_queued_mail(runtime)

    assert [mail.subject for mail in mailer.mails] == ["Your Sadu password was changed"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"currentPassword": "incorrect"}, "wrong_password"),
        ({"currentPassword": None}, "wrong_password"),
        ({"newPassword": OLD_PASSWORD}, "password_unchanged"),
        ({"newPassword": "Password123!"}, "weak_password"),
        ({"newPassword": "short"}, "invalid_request"),
    ],
)
async def test_invalid_change_is_refused(phone, fields, expected_code):
    assert (await phone.post("/auth/password", json=CHANGE | fields)).json()["code"] == expected_code


async def test_wrong_current_passwords_are_throttled(phone):
    for _ in range(10):
        await phone.post("/auth/password", json=CHANGE | {"currentPassword": "incorrect"})

    assert (await phone.post("/auth/password", json=CHANGE)).status_code == 429


@pytest.mark.parametrize(
    "password", ["too short", "aaaaaaaaaaab", "qwertyuiop", "٠٥٥١٢٣٤٥٦٧", "Sara@2027!!", "كلمة المرور ١٢٣"]
)
def test_policy_refuses_a_guessable_password(password):
    with pytest.raises(WeakPasswordError):
        check_password_policy(password, "sara")


@pytest.mark.parametrize(
    "password",
    ["نخلة في وادي حنيفة", "sara rides at dawn", generate_temporary_password()],
    ids=["arabic", "phrase", "generated"],
)
def test_policy_accepts_a_long_password(password):
    assert check_password_policy(password, "sara") is None


async def test_temporary_password_refuses_all_but_the_profile_and_the_change(app, new_employee):
    open_routes = set()
    for path, operations in app.openapi()["paths"].items():
        for method, operation in operations.items():
            if "security" in operation and path != "/auth/logout":
                response = await new_employee.request(method, path, json={})
                if "password_change_required" not in response.text:
                    open_routes.add(f"{method} {path}")

    assert open_routes == {"get /me", "post /auth/password"}


async def test_temporary_password_allows_sign_out(new_employee):
    assert (await new_employee.post("/auth/logout")).status_code == 204


async def test_temporary_password_refuses_the_socket(new_employee, server_url):
    async with open_websocket(server_url) as socket:
        await socket.send(json.dumps({"type": "auth", "accessToken": await new_employee.get_access_token()}))

        assert json.loads(await socket.recv())["code"] == "password_change_required"


async def test_changing_the_temporary_password_opens_the_api(new_employee):
    await new_employee.post("/auth/password", json={"newPassword": NEW_PASSWORD})

    assert (await new_employee.get("/users")).status_code == 200
