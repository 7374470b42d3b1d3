import errno
from unittest.mock import AsyncMock

import pytest
from PIL import ExifTags, Image

from sadu.core.storage import FileStorage
from tests.support.uploads import encode_image, open_stored_image, read_stored_bytes, upload_file


@pytest.fixture(scope="module")
def rotated_photo():
    """4000×3000 with orientation 6 and a GPS position. Its left half is red, and is the top when upright."""
    image = Image.new("RGB", (4000, 3000), "blue")
    image.paste("red", (0, 0, 2000, 3000))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (24.0, 42.0, 0.0)
    return encode_image(image, exif=exif, xmp=b"GPSLatitude", comment=b"GPSLatitude")


async def upload_photo(client, content, **fields):
    return await upload_file(client, content, "photo.jpg", "image/jpeg", **fields)


async def test_rotated_photo_is_stored_upright_at_2048_pixels(sara, runtime, rotated_photo):
    response = await upload_photo(sara, rotated_photo)

    image = await open_stored_image(runtime, response)
    assert image.size == (response.json()["width"], response.json()["height"]) == (1536, 2048)
    assert image.getpixel((1400, 100)) == pytest.approx((255, 0, 0), abs=5)


@pytest.mark.parametrize("key_name", ["storage_key", "thumbnail_key"])
async def test_stored_photo_has_no_location(sara, runtime, rotated_photo, key_name):
    response = await upload_photo(sara, rotated_photo)

    assert not (await open_stored_image(runtime, response, key_name)).getexif()
    assert b"GPS" not in await read_stored_bytes(runtime, response, key_name)


async def test_photo_gets_a_thumbnail(sara, runtime, rotated_photo):
    response = await upload_photo(sara, rotated_photo)

    assert (await open_stored_image(runtime, response, "thumbnail_key")).size == (480, 640)


async def test_photo_sent_as_a_file_keeps_its_bytes(sara, runtime, rotated_photo):
    response = await upload_photo(sara, rotated_photo, kind="file")

    assert await read_stored_bytes(runtime, response) == rotated_photo


async def test_heic_is_converted_to_jpeg(sara, runtime):
    content = encode_image(Image.new("RGB", (128, 64), "green"), "HEIF")

    response = await upload_file(sara, content, "IMG_0042.HEIC", "image/heic")

    assert (response.json()["name"], response.json()["mime"]) == ("IMG_0042.jpg", "image/jpeg")
    assert (await open_stored_image(runtime, response)).format == "JPEG"


async def test_small_png_keeps_its_size_and_transparency(sara, runtime):
    content = encode_image(Image.new("RGBA", (30, 20), (1, 2, 3, 4)), "PNG")

    image = await open_stored_image(runtime, await upload_file(sara, content, "chart.png", "image/png"))

    assert (image.size, image.getpixel((0, 0))) == ((30, 20), (1, 2, 3, 4))


@pytest.mark.parametrize(
    ("mode", "color", "image_format"),
    [("CMYK", (127, 127, 127, 0), "JPEG"), ("L", 128, "JPEG"), ("I;16", 32768, "PNG")],
)
async def test_other_colour_modes_keep_their_tone(sara, runtime, mode, color, image_format):
    response = await upload_photo(sara, encode_image(Image.new(mode, (8, 8), color), image_format))

    assert (await open_stored_image(runtime, response)).getpixel((0, 0)) == pytest.approx((128,) * 3, abs=3)


async def test_photo_is_deleted_if_its_thumbnail_does_not_fit(
    sara, runtime, rotated_photo, monkeypatch, tmp_path
):
    storage = FileStorage(tmp_path)
    monkeypatch.setattr(runtime, "storage", storage)
    stored_photo = await storage.save_bytes(rotated_photo)
    storage.save_bytes = AsyncMock(side_effect=[stored_photo, OSError(errno.ENOSPC, "No space left")])

    response = await upload_photo(sara, rotated_photo)

    assert (response.json()["code"], list(tmp_path.glob("*/*"))) == ("storage_full", [])


async def test_truncated_image_is_refused(sara, rotated_photo):
    response = await upload_photo(sara, rotated_photo[: len(rotated_photo) // 2])

    assert (response.status_code, response.json()["code"]) == (422, "image_invalid")


async def test_markup_declared_as_an_image_is_refused(sara):
    response = await upload_photo(sara, b"<svg xmlns='http://www.w3.org/2000/svg'/>")

    assert response.json()["code"] == "image_invalid"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_001, 10_000), (15_000, 15_000)])
async def test_image_with_too_many_pixels_is_refused(sara, size):
    response = await upload_photo(sara, encode_image(Image.new("1", size), "PNG"))

    assert (response.status_code, response.json()["code"]) == (422, "image_too_large")
