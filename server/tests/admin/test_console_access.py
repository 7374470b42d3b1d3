import re
import uuid

import pytest

from sadu.admin.console import PAGE_MODULES
from sadu.admin.context import SESSION_COOKIE
from sadu.admin.models import ConsoleSession
from sadu.admin.sessions import delete_expired_sessions
from sadu.auth.credentials import verify_sign_in_code
from sadu.auth.password_change import set_password
from sadu.openapi import build_openapi
from tests.support.console import get_field_value, get_path, get_text

PASSWORD = "correct horse battery"
PUBLIC_PATHS = {"/sign-in", "/sign-in/code", "/sign-in/resend", "/preferences"}
ROUTES = [
    (method, re.sub(r"{.*?}", str(uuid.UUID(int=1)), route.path))
    for module in PAGE_MODULES
    for route in module.router.routes
    for method in route.methods
]


@pytest.fixture
async def abdullah(create_user):
    return await create_user("abdullah", password=PASSWORD, is_administrator=True)


async def submit_credentials(browser, username="abdullah", password=PASSWORD):
    return await browser.submit("/sign-in", login_name=username, password=password)


async def complete_sign_in(browser, mailer, **fields):
    challenge_id = get_field_value(await submit_credentials(browser), "challenge_id")
    return await browser.submit(
        "/sign-in/code", challenge_id=challenge_id, **{"code": mailer.get_last_code(), **fields}
    )


async def is_signed_in(browser):
    return get_path(await browser.get("/")) == "/"


async def list_reachable_routes(browser):
    reachable_routes = []
    for method, path in ROUTES:
        response = await (browser.get(path) if method == "GET" else browser.submit(path))
        if path not in PUBLIC_PATHS and get_path(response) != "/sign-in":
            reachable_routes.append((method, path))
    return reachable_routes


async def test_password_and_code_open_the_requested_page(browser, abdullah, mailer):
    assert get_path(await complete_sign_in(browser, mailer, destination="/staff")) == "/staff"


async def test_password_alone_opens_nothing(browser, abdullah):
    await submit_credentials(browser)
    assert not await is_signed_in(browser)


async def test_wrong_code_is_refused(browser, abdullah, mailer):
    assert "The code is incorrect" in get_text(await complete_sign_in(browser, mailer, code="wrong"))


async def test_console_code_does_not_sign_in_to_the_app(browser, abdullah, mailer, anonymous):
    challenge_id = get_field_value(await submit_credentials(browser), "challenge_id")
    response = await anonymous.post(
        "/auth/otp", json={"challengeId": challenge_id, "code": mailer.get_last_code()}
    )
    assert response.status_code == 401


async def test_password_that_is_replaced_during_the_code_check_opens_nothing(
    browser, abdullah, mailer, monkeypatch
):
    async def verify_code_and_replace_password(runtime, *arguments):
        user = await verify_sign_in_code(runtime, *arguments)
        async with runtime.begin() as transaction:
            await set_password(transaction, await transaction.session.merge(abdullah), "new desert road")
        return user

    monkeypatch.setattr("sadu.admin.pages.sign_in.verify_sign_in_code", verify_code_and_replace_password)
    await complete_sign_in(browser, mailer)
    assert not await is_signed_in(browser)


async def test_sign_in_replaces_the_cookie(browser, abdullah, mailer):
    await browser.get("/sign-in")
    anonymous_token = browser.cookies[SESSION_COOKIE]
    await complete_sign_in(browser, mailer)
    assert browser.cookies[SESSION_COOKIE] != anonymous_token


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({}, "isn't an administrator"),
        ({"is_administrator": True, "is_disabled": True}, "is disabled"),
        ({"is_administrator": True, "must_change_password": True}, "temporary password"),
    ],
)
async def test_ineligible_account_is_told_why(browser, create_user, fields, expected_text):
    await create_user("abdullah", password=PASSWORD, **fields)
    assert expected_text in get_text(await submit_credentials(browser))


async def test_stopped_mail_server_is_named(browser, abdullah, mailer):
    mailer.is_available = False
    assert "mail server" in get_text(await submit_credentials(browser))


async def test_anonymous_visitor_reaches_no_route(browser):
    assert await list_reachable_routes(browser) == []


async def test_session_of_a_former_administrator_reaches_no_route(browser, sara):
    await browser.start_session(sara.user)
    assert await list_reachable_routes(browser) == []


async def test_every_form_needs_the_csrf_token(console):
    responses = [
        await console.post(path, data={"csrf_token": "x"}) for method, path in ROUTES if method == "POST"
    ]
    assert {response.status_code for response in responses} == {400}


async def test_unknown_ids_and_empty_forms_cause_no_server_error(console):
    for method, path in ROUTES:
        if path != "/sign-out":
            response = await (console.get(path) if method == "GET" else console.submit(path))
            assert response.status_code < 500, (method, path)


@pytest.mark.parametrize("query", ["query=%00", "cursor=abc", "first_day=0001-01-01", "actor_id=x"])
async def test_malformed_filter_is_refused(console, query):
    assert (await console.get(f"/audit?{query}")).status_code == 422


async def test_session_ends_after_an_idle_hour(console, clock):
    clock.advance(minutes=61)
    assert not await is_signed_in(console)


async def test_active_session_ends_after_twelve_hours(console, clock):
    states = []
    for _ in range(15):
        clock.advance(minutes=50)
        states.append(await is_signed_in(console))
    assert states == [True] * 14 + [False]


async def test_sign_out_invalidates_the_cookie(console):
    session_token = console.cookies[SESSION_COOKIE]
    await console.submit("/sign-out")
    console.headers["Cookie"] = f"{SESSION_COOKIE}={session_token}"
    assert (await console.get("/", follow_redirects=False)).status_code == 303


async def test_expired_sessions_are_deleted(console, clock, runtime, list_rows):
    clock.advance(hours=2)
    await delete_expired_sessions(runtime)
    assert await list_rows(ConsoleSession) == []


async def test_cookie_is_secure_under_https(browser, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "public_url", "https://sadu.example.com")
    cookie = (await browser.get("/sign-in")).headers["set-cookie"]
    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/admin"} <= set(cookie.split("; "))


async def test_pages_allow_only_their_own_assets(browser):
    assert (
        (await browser.get("/sign-in")).headers["content-security-policy"].startswith("default-src 'self';")
    )


async def test_language_switch_returns_to_the_page_right_to_left(console):
    response = await console.submit("/preferences", language="ar", return_path="/admin/staff?query=a")
    assert (get_path(response), 'lang="ar" dir="rtl"' in response.text) == ("/staff", True)


async def test_preferences_never_redirect_outside_the_console(console):
    console.follow_redirects = False
    response = await console.submit("/preferences", theme="dark", return_path="//example.com/staff")
    assert response.headers["location"] == "/admin/staff"


def test_console_is_not_in_the_openapi_file():
    assert [path for path in build_openapi()["paths"] if path.startswith("/admin")] == []
