import uuid
from urllib.parse import unquote

import pytest
from PIL import Image

from sadu.chat import sending
from tests.support.chat import (
    delete_message,
    forward_message,
    list_items,
    request_send,
    send_file,
    send_message,
)
from tests.support.uploads import encode_image, upload_file


async def send_photo(client, conversation_id):
    upload = await upload_file(client, encode_image(Image.new("RGB", (64, 48))), "photo.jpg", "image/jpeg")
    return await send_message(client, conversation_id, None, kind="image", attachmentId=upload.json()["id"])


async def test_member_downloads_the_file_under_its_name(sara, omar, direct_id):
    message = await send_file(sara, direct_id, "عقد ١٤٤٧.pdf")

    response = await omar.get(message["attachment"]["url"])

    assert response.content == b"content"
    assert unquote(response.headers["content-disposition"]).endswith("عقد ١٤٤٧.pdf")


async def test_download_supports_ranges(sara, omar, direct_id):
    message = await send_file(sara, direct_id)

    response = await omar.get(message["attachment"]["url"], headers={"Range": "bytes=3-6"})

    assert (response.status_code, response.content) == (206, b"tent")


@pytest.mark.parametrize(("name", "mime"), [("page.html", "text/html"), ("logo.svg", "image/svg+xml")])
async def test_markup_is_not_served_as_a_page(sara, direct_id, name, mime):
    upload = (await upload_file(sara, b"<svg></svg>", name, mime)).json()
    await send_message(sara, direct_id, None, kind="file", attachmentId=upload["id"])

    response = await sara.get(upload["url"])

    names = ("content-type", "x-content-type-options", "content-security-policy")
    assert [response.headers[name] for name in names] == ["application/octet-stream", "nosniff", "sandbox"]


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_only_members_download(sara, omar, layla, outsider, direct_id, url_field):
    url = (await send_photo(sara, direct_id))["attachment"][url_field]

    status_codes = [(await client.get(url)).status_code for client in (omar, layla, outsider)]

    assert status_codes == [200, 404, 404]


async def test_unsent_upload_is_visible_to_its_uploader_only(sara, omar):
    url = (await upload_file(sara)).json()["url"]

    assert [(await client.get(url)).status_code for client in (sara, omar)] == [200, 404]


async def test_upload_of_another_user_cannot_be_attached(sara, omar, direct_id):
    upload = (await upload_file(sara)).json()

    reply = await request_send(omar, direct_id, kind="file", attachmentId=upload["id"])

    assert reply["code"] == "not_found"


async def test_file_cannot_be_sent_as_an_image(sara, direct_id):
    upload = (await upload_file(sara)).json()

    reply = await request_send(sara, direct_id, kind="image", attachmentId=upload["id"])

    assert reply["code"] == "invalid_request"


async def test_retry_with_an_attachment_succeeds(sara, direct_id):
    message = await send_file(sara, direct_id)
    fields = {name: message[name] for name in ("clientMessageId", "attachmentId", "kind")}

    assert await send_message(sara, direct_id, None, **fields) == message


async def test_forwarded_file_outlives_the_original(sara, omar, noura, direct_id, group_id):
    original = await send_file(sara, direct_id)
    copy = (await forward_message(omar, original, group_id)).json()

    await delete_message(sara, original)

    assert (await noura.get(copy["attachment"]["url"])).content == b"content"


async def test_stored_file_is_sent_as_a_copy(sara, omar, direct_id, runtime):
    stored_file = await runtime.storage.save_bytes(b"policy")
    async with runtime.begin() as transaction:
        message = await sending.send_stored_file(
            transaction,
            sara.user,
            uuid.UUID(direct_id),
            uuid.uuid4(),
            storage_key=stored_file.key,
            name="policy.pdf",
            mime="application/pdf",
            size_bytes=6,
        )

    await runtime.storage.delete_file(stored_file.key)

    assert (await omar.get(message.attachment.url)).content == b"policy"


async def test_shared_media_and_files_are_listed_apart(sara, direct_id):
    photo, file = await send_photo(sara, direct_id), await send_file(sara, direct_id)
    path = f"/conversations/{direct_id}/shared"

    shared = [await list_items(sara, path, category=category) for category in ("media", "files")]

    assert shared == [[photo], [file]]
