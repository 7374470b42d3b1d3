import pytest

from sadu.activity.models import Announcement
from sadu.users.models import Department
from tests.support.console import get_text

ENGLISH = {"title_en": "Ramadan hours", "body_en": "10:00 to 16:00"}


async def test_read_count_follows_the_readers(console, sara, omar, list_rows):
    await console.submit("/announcements/new", **ENGLISH)
    (announcement,) = await list_rows(Announcement)
    (await sara.post("/activity/read", json={"refId": str(announcement.id)})).raise_for_status()
    assert "Read by 1 of 3" in await console.read_page("/announcements")


async def test_department_announcement_reaches_only_its_members(console, create_user, list_rows):
    await console.submit("/staff/departments", name="Finance")
    (finance,) = await list_rows(Department)
    await create_user(department=finance)
    response = await console.submit("/announcements/new", **ENGLISH, department_id=finance.id)
    assert "Read by 0 of 1" in get_text(response)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [({}, "at least one language"), (ENGLISH | {"title_ar": "دوام رمضان"}, "This field is required")],
)
async def test_incomplete_announcement_is_refused(console, fields, expected_text):
    assert expected_text in get_text(await console.submit("/announcements/new", **fields))


async def test_withdrawn_announcement_leaves_the_app(console, sara, list_rows):
    await console.submit("/announcements/new", **ENGLISH)
    (announcement,) = await list_rows(Announcement)
    await console.submit(f"/announcements/{announcement.id}/withdraw")
    assert (await sara.get(f"/announcements/{announcement.id}")).status_code == 404


async def test_eleventh_announcement_starts_a_second_page(console):
    for _ in range(11):
        await console.submit("/announcements/new", **ENGLISH)
    response = await console.get("/announcements")
    assert (response.text.count("<article"), "cursor=" in response.text) == (10, True)
