import uuid

import pytest

from tests.support.documents import list_items, upload_document


@pytest.fixture
async def document(sara, folder_id):
    return await upload_document(sara, folder_id)


@pytest.fixture
async def conversation_id(sara, omar):
    return (await sara.post("/conversations", json={"type": "direct", "memberIds": [omar.id]})).json()["id"]


async def share_document(client, document, conversation_id):
    body = {"conversationId": conversation_id, "clientMessageId": str(uuid.uuid4())}
    return await client.post(f"/documents/{document['id']}/share", json=body)


async def test_chat_member_gets_a_copy_but_not_the_document(document, conversation_id, sara, omar):
    await share_document(sara, document, conversation_id)

    [message] = await list_items(omar, f"/conversations/{conversation_id}/messages")
    assert (await omar.get(message["attachment"]["url"])).content == b"first version"
    assert (await omar.get(f"/documents/{document['id']}")).status_code == 404


async def test_unreadable_document_cannot_be_shared(document, conversation_id, omar):
    assert (await share_document(omar, document, conversation_id)).status_code == 404
