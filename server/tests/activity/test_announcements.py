import pytest

from sadu.activity.publishing import count_announcement_reads, publish_announcement, withdraw_announcement
from sadu.activity.schemas import AnnouncementText
from sadu.core.errors import InvalidRequestError, NotFoundError
from sadu.users.service import get_or_create_department

ARABIC = AnnouncementText(title="إجازة العيد", body="تبدأ الإجازة يوم الخميس")
ENGLISH = AnnouncementText(title="Eid holiday", body="The holiday starts on Thursday")
BOTH_LANGUAGES = {"ar": ARABIC, "en": ENGLISH}


@pytest.fixture
def publish(runtime, administrator):
    async def publish_texts(texts=BOTH_LANGUAGES, department_id=None):
        async with runtime.begin() as transaction:
            return await publish_announcement(transaction, administrator.user, texts, department_id)

    return publish_texts


@pytest.fixture
def create_department(runtime):
    async def create(organization):
        async with runtime.begin() as transaction:
            return await get_or_create_department(transaction, organization, "Finance")

    return create


async def list_titles(client, **params):
    return [item["title"] for item in (await client.get("/announcements", params=params)).json()["items"]]


async def test_new_announcement_is_unread(sara, publish):
    await publish()

    assert await list_titles(sara, unread=True) == ["Eid holiday"]


async def test_read_announcement_is_unpinned_and_still_listed(sara, publish):
    announcement = await publish()

    await sara.post("/activity/read", json={"refId": str(announcement.id)})

    assert (await list_titles(sara, unread=True), await list_titles(sara)) == ([], ["Eid holiday"])


async def test_mark_all_read_leaves_announcements_pinned(sara, publish):
    await publish()

    await sara.post("/activity/read-all")

    assert await list_titles(sara, unread=True) == ["Eid holiday"]


async def test_missing_translation_falls_back_to_the_other_language(sara, publish):
    await publish({"ar": ARABIC})

    assert await list_titles(sara) == [ARABIC.title]


async def test_announcement_needs_a_language(publish):
    with pytest.raises(InvalidRequestError):
        await publish({})


async def test_search_covers_both_languages(sara, publish):
    await publish()
    await publish({"en": AnnouncementText(title="Parking", body="Level two is open")})

    assert await list_titles(sara, query="اجازه") == ["Eid holiday"]


async def test_department_announcement_reaches_only_its_members(
    sara, publish, organization, create_department, create_user, sign_in
):
    finance = await create_department(organization)
    accountant = await sign_in(await create_user(department=finance))

    await publish(department_id=finance.id)

    assert (await list_titles(accountant), await list_titles(sara)) == (["Eid holiday"], [])


async def test_department_of_another_organization_is_refused(publish, create_organization, create_department):
    department = await create_department(await create_organization())

    with pytest.raises(NotFoundError):
        await publish(department_id=department.id)


async def test_other_organization_gets_404(outsider, publish):
    announcement = await publish()

    assert (await outsider.get(f"/announcements/{announcement.id}")).status_code == 404


async def test_later_employee_finds_it_unpinned(publish, create_user, sign_in):
    announcement = await publish()
    new_employee = await sign_in(await create_user())

    assert (await new_employee.get(f"/announcements/{announcement.id}")).json()["read"] is True


async def test_read_count_is_out_of_the_recipients(runtime, sara, omar, publish):
    announcement = await publish()
    await sara.post("/activity/read", json={"refId": str(announcement.id)})

    async with runtime.begin() as transaction:
        counts = await count_announcement_reads(transaction, [announcement.id])

    assert counts == {announcement.id: (1, 3)}


async def test_withdrawn_announcement_leaves_the_badge(runtime, sara, administrator, publish):
    announcement = await publish()

    async with runtime.begin() as transaction:
        await withdraw_announcement(transaction, administrator.user, announcement.id)

    assert (await sara.get("/activity/counts")).json()["unreadAnnouncements"] == 0
