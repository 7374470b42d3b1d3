import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from sadu.audit.models import AuditEntry
from tests.support.console import get_field_value, read_sheet

PASSWORD = "correct horse battery"


async def list_exported_actions(console, **filters):
    _, *rows = read_sheet(await console.get("/audit/export", params=filters)).values
    return [(username, action) for _, _, username, action, *_ in rows]


@pytest.mark.parametrize("statement", [update(AuditEntry).values(subject="edited"), delete(AuditEntry)])
async def test_database_refuses_to_change_an_entry(runtime, sara, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        async with runtime.begin() as transaction:
            await transaction.session.execute(statement)


async def test_log_holds_the_organizations_entries_newest_first(console, outsider):
    await console.submit("/staff/departments", name="Finance")
    assert await list_exported_actions(console) == [
        ("administrator", "Added a department"),
        ("administrator", "Signed in to the console"),
        ("administrator", "Signed in to the app"),
    ]


async def test_refused_action_leaves_no_entry(console, administrator):
    await console.submit(f"/staff/{administrator.id}/disable")
    assert await list_exported_actions(console, action="user.disable") == []


async def test_filter_by_person(console, sara):
    assert await list_exported_actions(console, actor_id=sara.id) == [("sara", "Signed in to the app")]


async def test_day_filter_follows_the_organizations_time_zone(console, administrator, clock):
    clock.advance(hours=15, minutes=30)
    await console.start_session(administrator.user)
    actions = await list_exported_actions(console, first_day="2027-01-11", last_day="2027-01-11")
    assert actions == [("administrator", "Signed in to the console")]


async def test_export_is_itself_recorded(console):
    await console.get("/audit/export")
    assert await list_exported_actions(console, action="audit.export") == [
        ("administrator", "Exported the audit log")
    ]


@pytest.mark.parametrize(
    ("password", "expected_action"),
    [("wrong", "Failed sign-in: wrong password"), (PASSWORD, "Failed sign-in: disabled account")],
)
async def test_refused_sign_in_is_recorded(console, anonymous, create_user, password, expected_action):
    user = await create_user("hind", password=PASSWORD, is_disabled=True)
    await anonymous.post("/auth/login", json={"username": "hind", "password": password})
    assert await list_exported_actions(console, actor_id=user.id) == [("hind", expected_action)]


async def test_wrong_code_in_the_app_is_recorded(console, anonymous, create_user):
    user = await create_user("hind", password=PASSWORD, requires_one_time_code=True)
    challenge = (await anonymous.post("/auth/login", json={"username": "hind", "password": PASSWORD})).json()
    await anonymous.post("/auth/otp", json={"challengeId": challenge["challengeId"], "code": "wrong"})
    assert await list_exported_actions(console, actor_id=user.id) == [("hind", "Failed sign-in: wrong code")]


async def test_wrong_code_in_the_console_is_recorded(console, create_user):
    user = await create_user("hind", password=PASSWORD, is_administrator=True)
    response = await console.submit("/sign-in", login_name="hind", password=PASSWORD)
    await console.submit(
        "/sign-in/code", challenge_id=get_field_value(response, "challenge_id"), code="wrong"
    )
    assert await list_exported_actions(console, actor_id=user.id) == [("hind", "Failed sign-in: wrong code")]
