import pytest

from sadu.documents import administration
from sadu.users.service import get_or_create_department
from tests.support.documents import (
    get_error,
    list_items,
    list_names,
    post_file,
    search_names,
    upload_document,
)


@pytest.fixture
async def document(sara, folder_id):
    return await upload_document(sara, folder_id)


async def test_permission_for_everyone_stops_at_the_organization(library, folder_id, omar, outsider):
    await library.grant(folder_id)

    assert await list_names(omar, "/folders") == ["Contracts"]
    assert await list_names(outsider, "/folders") == []


async def test_department_permission_covers_only_its_members(
    runtime, organization, library, folder_id, omar, create_user, sign_in
):
    async with runtime.begin() as transaction:
        finance = await get_or_create_department(transaction, organization, "Finance")
    reem = await sign_in(await create_user("reem", department=finance))

    await library.grant(folder_id, department_id=finance.id)

    assert await list_names(reem, "/folders") == ["Contracts"]
    assert await list_names(omar, "/folders") == []


async def test_subfolder_inherits_write_access(library, folder_id, sara):
    child_id = await library.create_folder("2027", parent_id=folder_id)

    assert (await upload_document(sara, child_id))["canWrite"]


async def test_granted_subfolder_is_top_level_and_hides_its_parent(library, folder_id, omar):
    child_id = await library.create_folder("Shared", parent_id=folder_id, readers=[omar])

    assert await list_names(omar, "/folders") == ["Shared"]
    assert (await omar.get(f"/folders/{child_id}")).json()["ancestors"] == []


async def test_administrator_has_no_implicit_access(document, administrator):
    assert (await administrator.get(f"/documents/{document['id']}")).status_code == 404


async def test_revocation_hides_the_document_everywhere_at_once(library, folder_id, document, omar):
    permission = await library.grant(folder_id, user_id=omar.id)
    assert await search_names(omar, "contract") == ["Contract.txt"]

    await library.run(administration.revoke_permission, permission.id)

    assert await search_names(omar, "contract") == []
    assert await list_items(omar, "/folders", query="contracts") == []
    for path in ("/folders", "/writable-folders", "/documents/recent"):
        assert await list_items(omar, path) == [], path
    for path in (
        f"/folders?parentId={folder_id}",
        f"/folders/{folder_id}/documents",
        f"/documents/{document['id']}",
        f"/documents/{document['id']}/versions/1",
    ):
        assert (await omar.get(path)).status_code == 404, path


async def test_revocation_hides_a_document_from_its_submitter(library, omar, noura):
    folder_id = await library.create_folder(approvers=[noura])
    permission = await library.grant(folder_id, user_id=omar.id, can_write=True)
    await upload_document(omar, folder_id)

    await library.run(administration.revoke_permission, permission.id)

    assert await list_items(omar, "/documents/sent") == []


async def test_upload_without_write_access_is_refused_and_not_stored(runtime, library, folder_id, omar):
    await library.grant(folder_id, user_id=omar.id)
    expected_files = set(runtime.storage.root_directory.glob("*/*"))

    response = await post_file(omar, f"/folders/{folder_id}/documents")

    assert get_error(response) == (403, "forbidden")
    assert set(runtime.storage.root_directory.glob("*/*")) == expected_files


async def test_reader_cannot_change_a_document(library, folder_id, document, omar):
    await library.grant(folder_id, user_id=omar.id)
    own_folder_id = await library.create_folder("Own", writers=[omar])
    path = f"/documents/{document['id']}"

    responses = [
        await omar.put(f"{path}/name", json={"name": "Mine"}),
        await omar.put(f"{path}/location", json={"folderId": own_folder_id}),
        await post_file(omar, f"{path}/versions"),
        await omar.delete(path),
    ]

    assert [response.status_code for response in responses] == [403] * 4


async def test_document_cannot_move_into_a_read_only_folder(library, document, sara):
    policies_id = await library.create_folder("Policies", readers=[sara])

    response = await sara.put(f"/documents/{document['id']}/location", json={"folderId": policies_id})

    assert get_error(response) == (403, "forbidden")


async def test_writable_folders_are_listed_with_their_readable_ancestors(library, omar):
    parent_id = await library.create_folder("Finance", readers=[omar])
    await library.create_folder("Receipts", parent_id=parent_id, writers=[omar])

    [folder] = await list_items(omar, "/writable-folders")

    assert (folder["name"], folder["ancestors"]) == ("Receipts", [{"id": parent_id, "name": "Finance"}])
