import asyncio

import pytest

from sadu.core.storage import MAX_FILE_BYTES
from tests.support.uploads import (
    FINAL_BOUNDARY,
    MEBIBYTE,
    MULTIPART_HEADERS,
    PART_HEADER,
    read_stored_bytes,
    upload_file,
    upload_stream,
)


async def test_file_is_stored_with_its_name_and_bytes(sara, runtime):
    response = await upload_file(sara, b"%PDF-1.7", "عقد ١٤٤٧.pdf", "application/pdf")

    expected_fields = {"kind": "file", "name": "عقد ١٤٤٧.pdf", "mime": "application/pdf", "sizeBytes": 8}
    assert response.json().items() >= expected_fields.items()
    assert await read_stored_bytes(runtime, response) == b"%PDF-1.7"


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("../../notes.txt", "notes.txt"),
        ("..\\..\\notes.txt", "notes.txt"),
        ("two\r\nlines.txt", "twolines.txt"),
        ('"quoted".txt', '"quoted".txt'),
        ("report\u202efdp.exe", "reportfdp.exe"),
        ("..", "file"),
        ("a" * 300 + ".pdf", "a" * 196 + ".pdf"),
    ],
)
async def test_unsafe_name_is_sanitized(sara, name, expected_name):
    response = await sara.post("/attachments", files={"file": ("upload", b"content")}, data={"name": name})

    assert response.json()["name"] == expected_name


async def test_missing_type_is_inferred_from_the_name(sara):
    response = await upload_file(sara, name="contract.pdf", mime="application/octet-stream")

    assert response.json()["mime"] == "application/pdf"


@pytest.mark.parametrize("mime", ["text/plain", "image/jpeg"])
async def test_empty_file_is_refused(sara, mime):
    response = await upload_file(sara, b"", mime=mime)

    assert (response.status_code, response.json()["code"]) == (422, "file_empty")


async def test_file_one_byte_over_the_limit_is_refused(sara):
    response = await upload_stream(sara, MAX_FILE_BYTES + 1)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


async def test_upload_that_outlasts_its_access_token_completes(sara, clock):
    async def generate_body():
        # More than the socket buffers hold, so the server is reading the body when the clock advances.
        yield PART_HEADER + bytes(16 * MEBIBYTE)
        clock.advance(hours=1)
        yield FINAL_BOUNDARY

    response = await sara.post("/attachments", content=generate_body(), headers=MULTIPART_HEADERS)

    assert response.json()["sizeBytes"] == 16 * MEBIBYTE


async def test_anonymous_upload_is_refused_before_its_body_is_sent(anonymous):
    reader, writer = await asyncio.open_connection(anonymous.base_url.host, anonymous.base_url.port)

    writer.write(
        b"POST /attachments HTTP/1.1\r\nHost: localhost\r\nContent-Length: 50000000\r\n"
        b"Content-Type: multipart/form-data; boundary=boundary\r\n\r\n"
    )
    status_line = await asyncio.wait_for(reader.readline(), timeout=10)
    writer.close()

    assert status_line.startswith(b"HTTP/1.1 401")


async def test_multipart_body_on_a_json_route_keeps_the_json_limit(anonymous):
    response = await upload_stream(anonymous, 2 * MEBIBYTE, "/auth/login")

    assert response.json()["code"] == "request_too_large"
