import pytest

from sadu.documents.models import FolderPermission, RoutingStep
from tests.support.console import get_path, get_text
from tests.support.documents import list_names, post_decision, upload_document


@pytest.fixture
async def folder_path(console, sara):
    """A folder that only Sara can read and write."""
    path = get_path(await console.submit("/folders", name="Contracts"))
    await console.submit(f"{path}/permissions", grantee="person", user_id=sara.id, can_write="true")
    return path


async def upload_contract(client, folder_path):
    return await upload_document(client, folder_path.removeprefix("/folders/"))


async def test_grant_reaches_only_its_grantee(folder_path, sara, omar):
    assert [(await client.get(folder_path)).status_code for client in (sara, omar)] == [200, 404]


async def test_revoked_permission_hides_the_folder(console, folder_path, sara, list_rows):
    (permission,) = await list_rows(FolderPermission)
    await console.submit(f"{folder_path}/permissions/{permission.id}/delete")
    assert (await sara.get(folder_path)).status_code == 404


async def test_grant_without_its_person_is_not_a_grant_to_everyone(console, folder_path, omar):
    await console.submit(f"{folder_path}/permissions", grantee="person", user_id="")
    assert (await omar.get(folder_path)).status_code == 404


async def test_refused_move_also_undoes_the_rename(console, folder_path, sara):
    child_id = get_path(await console.submit(f"{folder_path}/folders", name="2027")).removeprefix("/folders/")
    response = await console.submit(folder_path, new_name="Renamed", parent_id=child_id)
    assert "can't be moved into itself" in get_text(response)
    assert (await sara.get(folder_path)).json()["name"] == "Contracts"


async def test_folder_route_sends_uploads_to_the_first_approver(console, folder_path, sara, omar, noura):
    await console.submit(f"{folder_path}/route", approver_ids=["", noura.id, omar.id])
    await upload_contract(sara, folder_path)
    assert "Noura noura Step 1 of 2" in await console.read_page("/routes")


async def test_reassigned_step_is_decided_by_the_new_approver(
    console, folder_path, sara, omar, noura, list_rows
):
    document = await upload_contract(sara, folder_path)
    await console.submit(f"/documents/{document['id']}/route", approver_ids=omar.id)
    (step,) = await list_rows(RoutingStep)
    await console.submit(f"/documents/{document['id']}/reassignment", step_id=step.id, approver_id=noura.id)
    assert [(await post_decision(client, document)).is_success for client in (omar, noura)] == [False, True]


async def test_deleted_document_is_listed_and_restored(console, folder_path, sara):
    document = await upload_contract(sara, folder_path)
    await sara.delete(f"/documents/{document['id']}")
    assert "Contract.txt" in await console.read_page("/documents/deleted")
    await console.submit(f"/documents/{document['id']}/restore")
    assert await list_names(sara, f"{folder_path}/documents") == ["Contract.txt"]


async def test_other_organizations_library_is_not_found(
    console, folder_path, create_user, create_organization
):
    await console.start_session(
        await create_user(organization=await create_organization(), is_administrator=True)
    )
    assert (await console.get(folder_path)).status_code == 404
