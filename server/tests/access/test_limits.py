"""Input far past a limit is refused by name, and the server does not hold it in memory."""

import tracemalloc
import uuid

import pytest

from sadu.core.body_limit import MAX_JSON_BYTES

MEBIBYTE = 1024 * 1024
MAX_PEAK_BYTES = 32 * MEBIBYTE
MEMBER_IDS = [str(uuid.UUID(int=index)) for index in range(20_000)]


@pytest.fixture
def get_peak_bytes(sara):
    """Measures from the end of the sign-in. Client and server share this process."""
    tracemalloc.start()
    yield lambda: tracemalloc.get_traced_memory()[1]
    tracemalloc.stop()


async def test_json_body_without_a_declared_length_is_cut_off(sara, get_peak_bytes):
    async def generate_body():
        for _ in range(100):
            yield b" " * MEBIBYTE

    response = await sara.post(
        "/assistant", content=generate_body(), headers={"Content-Type": "application/json"}
    )
    assert str(MAX_JSON_BYTES) in response.json()["message"]
    assert get_peak_bytes() < MAX_PEAK_BYTES


@pytest.mark.parametrize(
    ("path", "body", "expected_text"),
    [
        ("/assistant", {"question": "a " * 400_000}, "at most 2000"),
        ("/conversations", {"type": "group", "title": "All", "memberIds": MEMBER_IDS}, "at most"),
    ],
    ids=["question", "group"],
)
async def test_oversized_field_is_refused(sara, get_peak_bytes, path, body, expected_text):
    assert expected_text in (await sara.post(path, json=body)).json()["message"]
    assert get_peak_bytes() < MAX_PEAK_BYTES
