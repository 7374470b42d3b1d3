import asyncio
import hashlib

import pytest
from sqlalchemy import select

from sadu.activity.models import ActivityItem
from sadu.audit.models import AuditEntry
from sadu.documents import administration
from sadu.users.models import User
from tests.support.documents import (
    get_document,
    get_error,
    list_items,
    list_names,
    post_decision,
    upload_document,
    upload_version,
)


@pytest.fixture
async def document(library, folder_id, sara, omar, noura):
    """Uploaded by Sara and routed to Omar, then Noura. Neither may read its folder."""
    await library.set_route(f"/folders/{folder_id}", [omar, noura])
    return await upload_document(sara, folder_id)


@pytest.fixture
async def layla(create_user, sign_in):
    return await sign_in(await create_user("layla"))


async def list_steps(client, document, route_index=0):
    route = (await get_document(client, document))["routes"][route_index]
    return [(step["approver"]["displayName"], step["state"]) for step in route["steps"]]


async def list_activity(client, **filters):
    async with client.runtime.begin() as transaction:
        return list(
            await transaction.session.scalars(select(ActivityItem).filter_by(user_id=client.id, **filters))
        )


async def reassign_first_step(administrator, document, approver):
    step_id = document["routes"][0]["steps"][0]["id"]
    return await administrator.put(f"/routing-steps/{step_id}/approver", json={"approverId": approver.id})


async def test_upload_is_routed_to_the_first_approver_only(document, omar, noura):
    assert await list_names(omar, "/documents/routed") == ["Contract.txt"]
    assert await list_names(noura, "/documents/routed") == []


async def test_action_names_the_version_and_its_hash(document, omar):
    [action] = await list_activity(omar, action_state="open")

    assert action.parameters["version"] == 1
    assert action.parameters["sha256"] == hashlib.sha256(b"first version").hexdigest()


async def test_approval_passes_the_action_to_the_next_approver(document, omar, noura):
    await post_decision(omar, document)

    assert await list_activity(omar, action_state="open") == []
    assert len(await list_activity(noura, action_state="open")) == 1


async def test_last_approval_completes_the_route_and_notifies_the_submitter(document, sara, omar, noura):
    await post_decision(omar, document)
    await post_decision(noura, document)

    assert [item["route"]["state"] for item in await list_items(sara, "/documents/sent")] == ["approved"]
    assert [item.kind for item in await list_activity(sara)] == ["document_approved"]


async def test_concurrent_approvals_record_one_decision(document, sara, omar, noura, sign_in):
    second_device = await sign_in(omar.user)

    responses = await asyncio.gather(post_decision(omar, document), post_decision(second_device, document))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert await list_steps(sara, document) == [("Omar", "approved"), ("Noura", "pending")]
    assert len(await list_activity(noura)) == 1


async def test_acting_out_of_turn_is_refused(document, noura):
    assert get_error(await post_decision(noura, document)) == (409, "step_not_active")


async def test_reader_who_is_no_approver_is_refused(document, sara):
    assert get_error(await post_decision(sara, document)) == (403, "forbidden")


async def test_rejection_needs_a_comment(document, omar):
    assert (await post_decision(omar, document, "reject", comment="  ")).status_code == 422


async def test_rejection_skips_the_remaining_steps(document, sara, omar, noura):
    await post_decision(omar, document, "reject", comment="Wrong amount")

    assert await list_steps(sara, document) == [("Omar", "rejected"), ("Noura", "skipped")]
    assert get_error(await post_decision(noura, document)) == (409, "step_not_active")


async def test_submitter_is_told_why_it_was_rejected(document, sara, omar):
    await post_decision(omar, document, "reject", comment="Wrong amount")

    assert [item.parameters["comment"] for item in await list_activity(sara)] == ["Wrong amount"]


async def test_audit_entry_names_the_approved_file(document, omar, runtime):
    await post_decision(omar, document)

    async with runtime.begin() as transaction:
        entry = await transaction.session.scalar(select(AuditEntry).filter_by(action="document.approve"))
    assert entry.details == {"step": 1, "version": 1, "sha256": document["sha256"]}


async def test_decision_with_another_hash_is_refused(document, omar):
    assert get_error(await post_decision(omar, document, sha256="0" * 64)) == (409, "document_changed")


async def test_approving_a_replaced_version_is_refused(document, sara, omar):
    await upload_version(sara, document)

    assert get_error(await post_decision(omar, document)) == (409, "document_changed")


async def test_new_version_restarts_the_route_and_keeps_the_history(document, sara, omar, noura):
    await post_decision(omar, document)

    await upload_version(sara, document)

    assert await list_steps(sara, document) == [("Omar", "pending"), ("Noura", "pending")]
    assert await list_steps(sara, document, 1) == [("Omar", "approved"), ("Noura", "skipped")]
    assert await list_activity(noura, action_state="open") == []


async def test_new_version_of_an_approved_document_is_pending(document, sara, omar, noura):
    await post_decision(omar, document)
    await post_decision(noura, document)

    assert (await upload_version(sara, document))["route"]["state"] == "pending"


async def test_moved_document_keeps_its_route_for_later_versions(document, library, sara):
    drafts_id = await library.create_folder("Drafts", writers=[sara])
    await sara.put(f"/documents/{document['id']}/location", json={"folderId": drafts_id})

    await upload_version(sara, document)

    assert await list_steps(sara, document) == [("Omar", "pending"), ("Noura", "pending")]


async def test_document_moved_into_a_routed_folder_enters_its_route(library, folder_id, sara, omar):
    routed_folder_id = await library.create_folder("Invoices", writers=[sara], approvers=[omar])
    document = await upload_document(sara, folder_id)

    await sara.put(f"/documents/{document['id']}/location", json={"folderId": routed_folder_id})

    assert await list_steps(sara, document) == [("Omar", "pending")]


async def test_subfolder_inherits_the_route(library, sara, omar):
    parent_id = await library.create_folder(writers=[sara], approvers=[omar])
    child = (await sara.post("/folders", json={"parentId": parent_id, "name": "2027"})).json()

    assert await list_steps(sara, await upload_document(sara, child["id"])) == [("Omar", "pending")]


async def test_administrator_routes_one_document(library, folder_id, sara, omar):
    document = await upload_document(sara, folder_id)

    await library.set_route(f"/documents/{document['id']}", [omar])

    assert await list_names(omar, "/documents/routed") == ["Contract.txt"]


async def test_employee_cannot_set_a_route(folder_id, sara):
    response = await sara.put(f"/folders/{folder_id}/route", json={"approverIds": [sara.id]})

    assert get_error(response) == (403, "forbidden")


async def test_route_lists_each_approver_once(folder_id, administrator, omar):
    response = await administrator.put(f"/folders/{folder_id}/route", json={"approverIds": [omar.id] * 2})

    assert get_error(response) == (422, "duplicate_approver")


async def test_step_of_a_disabled_approver_is_reassigned_with_its_history(
    document, runtime, administrator, sara, omar, layla
):
    async with runtime.begin() as transaction:
        (await transaction.session.get_one(User, omar.user.id)).is_disabled = True

    await reassign_first_step(administrator, document, layla)
    await post_decision(layla, document)

    assert await list_steps(sara, document) == [
        ("Omar", "skipped"),
        ("Layla", "approved"),
        ("Noura", "pending"),
    ]


async def test_replaced_approver_loses_the_document(document, administrator, omar, layla):
    await reassign_first_step(administrator, document, layla)

    assert (await omar.get(f"/documents/{document['id']}")).status_code == 404
    assert await list_activity(omar, action_state="open") == []


async def test_decided_step_cannot_be_reassigned(document, administrator, omar, layla):
    await post_decision(omar, document)

    assert get_error(await reassign_first_step(administrator, document, layla)) == (409, "step_not_active")


async def test_approver_reads_the_document_without_its_folder(document, omar):
    download = await omar.get(f"/documents/{document['id']}/versions/1")

    assert download.content == b"first version"
    assert (await get_document(omar, document))["folders"] == []


async def test_approver_reads_nothing_else_in_the_folder(library, folder_id, sara, omar):
    routed_document = await upload_document(sara, folder_id)
    other_document = await upload_document(sara, folder_id, "Salaries.txt")
    await upload_version(sara, routed_document)

    await library.set_route(f"/documents/{routed_document['id']}", [omar])

    for path in (
        f"/folders/{folder_id}",
        f"/folders/{folder_id}/documents",
        f"/documents/{other_document['id']}",
        f"/documents/{routed_document['id']}/versions/1",
    ):
        assert (await omar.get(path)).status_code == 404, path


async def test_deletion_withdraws_the_action(document, sara, omar):
    await sara.delete(f"/documents/{document['id']}")

    assert await list_activity(omar, action_state="open") == []
    assert (await post_decision(omar, document)).status_code == 404


async def test_restoring_resumes_the_route(document, library, sara, omar):
    await sara.delete(f"/documents/{document['id']}")

    await library.run(administration.restore_document, document["id"])

    assert len(await list_activity(omar, action_state="open")) == 1
