import asyncio
import uuid

from sadu.documents import administration
from tests.support.documents import (
    get_document,
    get_error,
    list_items,
    list_names,
    upload_document,
    upload_version,
)


async def create_subfolder(client, parent_id, name):
    return (await client.post("/folders", json={"parentId": parent_id, "name": name})).json()["id"]


async def move_folder(client, folder_id, destination_id):
    return await client.put(f"/folders/{folder_id}/location", json={"folderId": destination_id})


async def test_duplicate_name_gets_a_number_and_overwrites_nothing(sara, folder_id):
    original = await upload_document(sara, folder_id, "Plan.txt", b"original")

    duplicate = await upload_document(sara, folder_id, "plan.txt", b"duplicate")

    assert duplicate["name"] == "plan (2).txt"
    assert (await sara.get(f"/documents/{original['id']}/versions/1")).content == b"original"


async def test_concurrent_uploads_of_one_name_are_all_kept(sara, folder_id):
    documents = await asyncio.gather(*(upload_document(sara, folder_id, "A.txt") for _ in range(3)))

    assert {document["name"] for document in documents} == {"A.txt", "A (2).txt", "A (3).txt"}


async def test_retried_upload_creates_one_document(sara, folder_id):
    upload_id = str(uuid.uuid4())

    for _ in range(2):
        await upload_document(sara, folder_id, clientUploadId=upload_id)

    assert await list_names(sara, f"/folders/{folder_id}/documents") == ["Contract.txt"]


async def test_rename_keeps_the_extension(sara, folder_id):
    document = await upload_document(sara, folder_id)

    await sara.put(f"/documents/{document['id']}/name", json={"name": "عقد 1/2027"})

    assert (await get_document(sara, document))["name"] == "عقد 1-2027.txt"


async def test_rename_to_a_taken_name_is_refused(sara, folder_id):
    await upload_document(sara, folder_id, "Plan.txt")
    document = await upload_document(sara, folder_id)

    response = await sara.put(f"/documents/{document['id']}/name", json={"name": "PLAN"})

    assert get_error(response) == (409, "name_taken")


async def test_move_onto_a_taken_name_is_refused(sara, folder_id):
    archive_id = await create_subfolder(sara, folder_id, "Archive")
    await upload_document(sara, archive_id)
    document = await upload_document(sara, folder_id)

    response = await sara.put(f"/documents/{document['id']}/location", json={"folderId": archive_id})

    assert get_error(response) == (409, "name_taken")


async def test_earlier_version_stays_downloadable(sara, folder_id):
    document = await upload_version(sara, await upload_document(sara, folder_id))

    assert [version["number"] for version in document["versions"]] == [2, 1]
    assert (await sara.get(f"/documents/{document['id']}/versions/1")).content == b"first version"


async def test_new_version_keeps_the_name_and_changes_the_extension(sara, folder_id):
    document = await upload_version(sara, await upload_document(sara, folder_id), "signed.pdf")

    assert (document["name"], document["mime"]) == ("Contract.pdf", "application/pdf")


async def test_earlier_version_keeps_its_extension(sara, folder_id):
    document = await upload_version(sara, await upload_document(sara, folder_id), "signed.pdf")

    download = await sara.get(f"/documents/{document['id']}/versions/1")

    assert [version["name"] for version in document["versions"]] == ["Contract.pdf", "Contract.txt"]
    assert "Contract.txt" in download.headers["content-disposition"]


async def test_deleted_document_leaves_lists_and_counts(sara, folder_id):
    document = await upload_document(sara, folder_id)

    await sara.delete(f"/documents/{document['id']}")

    assert await list_items(sara, "/documents/recent") == []
    assert [folder["documentCount"] for folder in await list_items(sara, "/folders")] == [0]


async def test_restored_document_does_not_overwrite_its_successor(library, sara, folder_id):
    document = await upload_document(sara, folder_id)
    await sara.delete(f"/documents/{document['id']}")
    await upload_document(sara, folder_id)

    await library.run(administration.restore_document, document["id"])

    assert set(await list_names(sara, f"/folders/{folder_id}/documents")) == {
        "Contract.txt",
        "Contract (2).txt",
    }


async def test_restoring_a_document_restores_its_deleted_folder(library, sara, folder_id):
    archive_id = await create_subfolder(sara, folder_id, "Archive")
    document = await upload_document(sara, archive_id)
    await sara.delete(f"/documents/{document['id']}")
    (await sara.delete(f"/folders/{archive_id}")).raise_for_status()

    await library.run(administration.restore_document, document["id"])

    assert [link["name"] for link in (await get_document(sara, document))["folders"]] == [
        "Contracts",
        "Archive",
    ]


async def test_folder_with_documents_cannot_be_deleted(sara, folder_id):
    archive_id = await create_subfolder(sara, folder_id, "Archive")
    await upload_document(sara, archive_id)

    assert get_error(await sara.delete(f"/folders/{archive_id}")) == (409, "folder_not_empty")


async def test_duplicate_folder_name_is_refused(sara, folder_id):
    await create_subfolder(sara, folder_id, "Archive")

    response = await sara.post("/folders", json={"parentId": folder_id, "name": "archive"})

    assert get_error(response) == (409, "name_taken")


async def test_writer_cannot_rename_the_folder_that_was_granted(sara, folder_id):
    assert get_error(await sara.put(f"/folders/{folder_id}/name", json={"name": "Mine"})) == (
        403,
        "forbidden",
    )


async def test_folder_cannot_move_into_itself_or_a_descendant(sara, folder_id):
    outer_id = await create_subfolder(sara, folder_id, "Outer")
    inner_id = await create_subfolder(sara, outer_id, "Inner")

    assert get_error(await move_folder(sara, outer_id, outer_id)) == (409, "folder_cycle")
    assert get_error(await move_folder(sara, outer_id, inner_id)) == (409, "folder_cycle")


async def test_concurrent_moves_form_no_cycle(sara, folder_id):
    first_id = await create_subfolder(sara, folder_id, "First")
    second_id = await create_subfolder(sara, folder_id, "Second")

    responses = await asyncio.gather(
        move_folder(sara, first_id, second_id), move_folder(sara, second_id, first_id)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_pages_cover_every_document_once_in_constant_statements(sara, folder_id, record_statements):
    expected_names = [
        (await upload_document(sara, folder_id, f"{index:02}.txt"))["name"] for index in range(52)
    ]
    path = f"/folders/{folder_id}/documents"

    with record_statements() as full_page_statements:
        first_page = (await sara.get(path)).json()
    with record_statements() as short_page_statements:
        last_names = await list_names(sara, path, cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"]] + last_names == expected_names
    assert len(full_page_statements) == len(short_page_statements)
