import pytest

from sadu.documents.models import FolderPermission
from sadu.users.models import Department
from tests.support.console import ConsoleClient, get_path, get_text


@pytest.fixture
async def finance(console, list_rows):
    await console.submit("/staff/departments", name="Finance")
    (department,) = await list_rows(Department)
    return department


def delete_department(console, department):
    return console.submit(f"/staff/departments/{department.id}/delete")


async def test_department_names_differ_by_more_than_spelling(console):
    await console.submit("/staff/departments", name="الإدارة المالية")
    assert "already exists" in get_text(await console.submit("/staff/departments", name="الادارة الماليه"))


async def test_empty_department_is_deleted(console, finance, list_rows):
    await delete_department(console, finance)
    assert await list_rows(Department) == []


async def test_deleted_department_loses_its_folder_permissions(console, finance, list_rows):
    folder_path = get_path(await console.submit("/folders", name="Contracts"))
    await console.submit(f"{folder_path}/permissions", grantee="department", department_id=finance.id)
    assert len(await list_rows(FolderPermission)) == 1
    await delete_department(console, finance)
    assert await list_rows(FolderPermission) == []


async def test_only_an_empty_department_offers_deletion(console, finance, create_user):
    assert "Delete" in await console.read_page("/staff/departments")
    await create_user(department=finance)
    assert "Delete" not in await console.read_page("/staff/departments")


async def test_department_with_an_account_is_kept(console, finance, create_user):
    await create_user(department=finance, is_disabled=True)
    assert "Move this department's accounts" in get_text(await delete_department(console, finance))


async def test_department_with_an_announcement_is_kept(console, finance):
    await console.submit("/announcements/new", title_en="Audit", body_en="Sunday", department_id=finance.id)
    assert "Withdraw the announcements" in get_text(await delete_department(console, finance))


async def test_another_organization_cannot_delete_a_department(runtime, server_url, finance, outsider):
    async with runtime.begin() as transaction:
        (await transaction.session.merge(outsider.user)).is_administrator = True
    async with ConsoleClient(runtime, server_url) as other_console:
        await other_console.start_session(outsider.user)
        assert "doesn't exist" in get_text(await delete_department(other_console, finance))
