from tests.support.documents import (
    get_document,
    get_error,
    list_names,
    post_decision,
    post_file,
    upload_document,
)


def list_approver_names(document):
    return [step["approver"]["displayName"] for step in document["routes"][0]["steps"]]


async def test_uploader_cannot_approve_their_own_upload(library, sara, omar):
    folder_id = await library.create_folder(writers=[sara], approvers=[sara, omar])
    document = await upload_document(sara, folder_id)

    assert get_error(await post_decision(sara, document)) == (403, "forbidden")
    assert list_approver_names(document) == ["Omar"]


async def test_omitted_approver_decides_on_a_version_by_a_colleague(library, sara, omar, noura):
    folder_id = await library.create_folder(writers=[sara, noura], approvers=[sara, omar])
    document = await upload_document(sara, folder_id)

    response = await post_file(noura, f"/documents/{document['id']}/versions")

    assert list_approver_names(response.json()) == ["Sara", "Omar"]


async def test_uploader_gets_no_step_when_a_colleague_submits_by_moving(library, sara, omar, noura):
    drafts_id = await library.create_folder("Drafts", writers=[sara, noura])
    invoices_id = await library.create_folder("Invoices", writers=[noura], approvers=[sara, omar])
    document = await upload_document(sara, drafts_id)

    await noura.put(f"/documents/{document['id']}/location", json={"folderId": invoices_id})

    assert list_approver_names(await get_document(noura, document)) == ["Omar"]


async def test_upload_by_the_only_approver_is_refused(library, sara):
    folder_id = await library.create_folder(writers=[sara], approvers=[sara])

    response = await post_file(sara, f"/folders/{folder_id}/documents")

    assert get_error(response) == (409, "self_approval")
    assert await list_names(sara, f"/folders/{folder_id}/documents") == []


async def test_step_cannot_be_reassigned_to_the_submitter(library, administrator, sara, omar):
    folder_id = await library.create_folder(writers=[sara], approvers=[omar])
    [step] = (await upload_document(sara, folder_id))["routes"][0]["steps"]

    response = await administrator.put(f"/routing-steps/{step['id']}/approver", json={"approverId": sara.id})

    assert get_error(response) == (409, "self_approval")


async def test_folder_names_only_the_other_approvers(library, sara, omar):
    folder_id = await library.create_folder(writers=[sara], approvers=[sara, omar])

    folder = (await sara.get(f"/folders/{folder_id}")).json()

    assert [approver["displayName"] for approver in folder["approvers"]] == ["Omar"]
