import io

import pytest
from PIL import Image

from tests.support.uploads import encode_image


async def upload_avatar(client, image_format="JPEG"):
    content = encode_image(Image.new("RGB", (1200, 900), "green"), image_format)
    return (await client.put("/me/avatar", files={"file": ("photo", content)})).json()["avatarUrl"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_colleague_downloads_the_resized_avatar(sara, omar, image_format):
    response = await omar.get(await upload_avatar(sara, image_format))

    image = Image.open(io.BytesIO(response.content))
    assert (image.size, response.headers["content-type"]) == ((384, 288), f"image/{image_format.lower()}")


async def test_other_organization_cannot_download_an_avatar(sara, outsider):
    assert (await outsider.get(await upload_avatar(sara))).status_code == 404


async def test_replaced_avatar_is_deleted_from_storage(sara, runtime):
    old_key = (await upload_avatar(sara)).split("key=")[1]

    await upload_avatar(sara)

    assert not runtime.storage.get_path(old_key).exists()


async def test_invalid_image_keeps_the_avatar(sara):
    avatar_url = await upload_avatar(sara)

    response = await sara.put("/me/avatar", files={"file": ("photo.jpg", b"not an image")})

    assert (response.json()["code"], (await sara.get("/me")).json()["avatarUrl"]) == (
        "image_invalid",
        avatar_url,
    )


async def test_removed_avatar_is_not_found(sara):
    avatar_url = await upload_avatar(sara)

    await sara.delete("/me/avatar")

    assert (await sara.get(avatar_url)).status_code == 404


async def test_partial_update_keeps_the_other_fields(sara):
    profile = (await sara.patch("/me", json={"receivesUnseenMail": False})).json()

    assert (profile["receivesUnseenMail"], profile["locale"]) == (False, "en")
