import asyncio
import html
import re

import pytest

from sadu.admin import staff
from sadu.admin.forms import FormError
from sadu.core.mail_queue import deliver_queued_mail
from sadu.core.pagination import PAGE_SIZE
from sadu.users.models import Department
from tests.support.console import get_field_value, get_text

HIND = {"username": "Hind", "email": "Hind@Example.com", "display_name": "هند الزهراني", "locale": "en"}


def build_form(user, **changes):
    return {"username": user.username, "email": user.email, "display_name": user.display_name, **changes}


async def test_invitation_is_mailed_with_the_username(console, runtime, mailer):
    await console.submit("/staff/new", **HIND)
    await deliver_queued_mail(runtime)
    assert [(mail.recipient, "hind" in mail.body) for mail in mailer.mails] == [("hind@example.com", True)]


async def test_temporary_password_signs_in_and_must_be_changed(console, anonymous):
    response = await console.submit("/staff/new", **HIND, first_sign_in="password")
    password = re.search(r'class="secret"[^>]*>([^<]+)', response.text).group(1)
    session = (await anonymous.post("/auth/login", json={"username": "hind", "password": password})).json()
    profile = await anonymous.get("/me", headers={"Authorization": f"Bearer {session['accessToken']}"})
    assert profile.json()["mustChangePassword"]


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"username": "outsider"}, "Another account has this username"),
        ({"email": "OUTSIDER@example.com"}, "Another account has this email"),
        ({"username": "هند"}, "Latin letters"),
        ({"email": "hind@"}, "name@example.com"),
        ({"title": "x" * 201}, "at most 200 characters"),
    ],
)
async def test_refused_form_names_the_problem_and_keeps_the_text(console, outsider, changes, expected_text):
    response = await console.submit("/staff/new", **HIND | changes)
    assert expected_text in get_text(response)
    assert get_field_value(response, "display_name") == HIND["display_name"]


async def test_edit_reaches_the_directory(console, sara, omar, list_rows):
    await console.submit("/staff/departments", name="Finance")
    (finance,) = await list_rows(Department)
    await console.submit(f"/staff/{sara.id}", **build_form(sara.user, department_id=finance.id))
    await console.submit(f"/staff/departments/{finance.id}", new_name="Treasury")
    colleagues = (await omar.get("/users", params={"query": "treasury"})).json()["items"]
    assert [colleague["id"] for colleague in colleagues] == [sara.id]


async def test_one_time_code_can_be_required(console, create_user, anonymous):
    user = await create_user("hind", password="correct horse")
    await console.submit(f"/staff/{user.id}", **build_form(user, requires_one_time_code=["false", "true"]))
    response = await anonymous.post("/auth/login", json={"username": "hind", "password": "correct horse"})
    assert "challengeId" in response.json()


@pytest.mark.parametrize(
    ("action", "expected_code"), [("disable", "account_disabled"), ("sign-out", "login_revoked")]
)
async def test_action_ends_the_users_sockets(console, sara, action, expected_code):
    socket = await sara.connect()
    await console.submit(f"/staff/{sara.id}/{action}")
    assert (await socket.receive("login.ended"))["code"] == expected_code


async def test_disabled_account_can_be_enabled(console, create_user, get_user):
    user = await create_user("hind", is_disabled=True)
    await console.submit(f"/staff/{user.id}/enable")
    assert not (await get_user("hind")).is_disabled


@pytest.mark.parametrize("suffix", ["", "/disable"])
async def test_last_administrator_cannot_be_removed(console, administrator, create_user, suffix):
    await create_user("invited", is_administrator=True)
    response = await console.submit(f"/staff/{administrator.id}{suffix}", **build_form(administrator.user))
    assert "last administrator" in get_text(response)


async def test_two_administrators_cannot_disable_each_other_at_once(runtime, create_user):
    first, second = [await create_user(is_administrator=True, password="correct horse") for _ in range(2)]

    async def disable(actor, user):
        async with runtime.begin() as transaction:
            await staff.disable_account(transaction, actor, await transaction.session.merge(user))

    results = await asyncio.gather(disable(first, second), disable(second, first), return_exceptions=True)
    assert {type(result) for result in results} == {type(None), FormError}


@pytest.mark.parametrize("suffix", ["/disable", "/enable", "/sign-out", "/invitation", "/password"])
async def test_other_organizations_accounts_are_not_found(console, outsider, suffix):
    assert (await console.submit(f"/staff/{outsider.id}{suffix}")).status_code == 404


async def test_names_are_escaped(console, create_user):
    await create_user(display_name="<script>alert(1)</script>")
    assert "<script>alert" not in (await console.get("/staff")).text


async def test_pages_list_everyone_once_with_constant_statements(console, create_user, record_statements):
    for _ in range(PAGE_SIZE + 1):
        await create_user(display_name="Same name")
    with record_statements() as statements:
        first_page = await console.get("/staff")
    next_query = html.unescape(re.search(r'rel="next" href="([^"]+)"', first_page.text).group(1))
    emails = re.findall(
        r"\w+@example.com", get_text(first_page) + await console.read_page(f"/staff{next_query}")
    )
    assert len(emails) == len(set(emails)) == PAGE_SIZE + 2
    assert len(statements) < 10


async def test_people_search_finds_active_colleagues_only(console, create_user, outsider):
    expected_user = await create_user(display_name="أحمد Outsider")
    await create_user(display_name="Disabled Outsider", is_disabled=True)
    response = await console.get("/people", params={"query": "outsider"})
    assert re.findall(r'data-user-id="([^"]+)"', response.text) == [str(expected_user.id)]


async def test_user_is_told_when_an_administrator_replaces_their_password(
    console, create_user, runtime, mailer
):
    user = await create_user("hind", password="correct horse")
    await console.submit(f"/staff/{user.id}/password")
    await deliver_queued_mail(runtime)
    assert [mail.subject for mail in mailer.mails] == ["Your Sadu password was changed"]
