"""RLIMIT_FSIZE makes the server's writes fail in the kernel, part of the way through a file."""

import os
import sys
from functools import partial

import psutil
import pytest
from PIL import Image

from tests.support.documents import get_document, get_error, list_names, post_file, upload_document
from tests.support.processes import limit_resource
from tests.support.uploads import MEBIBYTE, encode_image, upload_file

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Only Linux can limit a running process")

MAX_WRITTEN_BYTES = 1000
PHOTO = encode_image(Image.frombytes("L", (200, 200), os.urandom(200 * 200)))
STORAGE_FULL = (507, "storage_full")


@pytest.fixture
def fill_disk(api_process):
    return partial(limit_resource, api_process.find_listening_child(), psutil.RLIMIT_FSIZE, MAX_WRITTEN_BYTES)


@pytest.fixture
async def folder_id(library, sara):
    return await library.create_folder(writers=[sara])


@pytest.fixture(params=["file", "file in TMPDIR", "photo", "document", "avatar"])
def upload(request, sara, folder_id):
    return {
        "file": lambda: upload_file(sara, PHOTO),
        # A body of over 1 MiB goes through a temporary file.
        "file in TMPDIR": lambda: upload_file(sara, bytes(2 * MEBIBYTE)),
        "photo": lambda: upload_file(sara, PHOTO, "a.jpg", "image/jpeg"),
        "document": lambda: post_file(sara, f"/folders/{folder_id}/documents", content=PHOTO),
        "avatar": lambda: sara.put("/me/avatar", files={"file": ("a.jpg", PHOTO)}),
    }[request.param]


def list_stored_files(runtime):
    return set(runtime.storage.root_directory.glob("*/*"))


async def test_upload_is_refused_until_there_is_space(upload, fill_disk):
    with fill_disk():
        refusal = await upload()

    retry = await upload()

    assert (get_error(refusal), retry.is_success) == (STORAGE_FULL, True)


async def test_refused_upload_leaves_no_partial_file(runtime, upload, fill_disk):
    expected_files = list_stored_files(runtime)

    with fill_disk():
        await upload()

    assert list_stored_files(runtime) == expected_files


async def test_refused_document_is_not_listed(sara, folder_id, fill_disk):
    with fill_disk():
        await post_file(sara, f"/folders/{folder_id}/documents", content=PHOTO)

    assert await list_names(sara, f"/folders/{folder_id}/documents") == []


async def test_refused_version_keeps_the_previous_one(sara, folder_id, fill_disk):
    document = await upload_document(sara, folder_id)

    with fill_disk():
        refusal = await post_file(sara, f"/documents/{document['id']}/versions", content=PHOTO)

    assert (get_error(refusal), await get_document(sara, document)) == (STORAGE_FULL, document)


async def test_refused_avatar_keeps_the_previous_one(sara, fill_disk):
    await sara.put("/me/avatar", files={"file": ("a.jpg", encode_image(Image.new("RGB", (8, 8))))})
    expected_content = (await sara.get(f"/users/{sara.id}/avatar")).raise_for_status().content

    with fill_disk():
        await sara.put("/me/avatar", files={"file": ("a.jpg", PHOTO)})

    assert (await sara.get(f"/users/{sara.id}/avatar")).content == expected_content
