"""Input past each limit is refused by name, while the operating system caps the server's memory."""

import asyncio
import json
import sys
import uuid

import psutil
import pytest
from PIL import Image
from websockets.frames import Frame, Opcode

from sadu.auth.codes import CODE_ATTEMPTS, CODE_MAILS
from sadu.auth.credentials import FAILURES_PER_ADDRESS, FAILURES_PER_LOGIN_NAME
from sadu.auth.password_reset import ATTEMPTS_PER_LOGIN_NAME, CALLS_PER_ADDRESS, REQUESTS_PER_LOGIN_NAME
from sadu.calls.rooms import MAX_PARTICIPANT_COUNT
from sadu.core.storage import MAX_FILE_BYTES
from tests.support.chat import create_direct_chat, request_send
from tests.support.meetings import join_meeting, schedule_meeting
from tests.support.processes import TIMEOUT_SECONDS, limit_resource
from tests.support.uploads import MEBIBYTE, encode_image, encode_silence, upload_file, upload_stream

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Only Linux can limit a running process")

# Less than one file of the maximum size. The stacks of new threads, 8 MiB each, count too.
MEMORY_ALLOWANCE_BYTES = 80 * MEBIBYTE
MEMBER_IDS = [str(uuid.UUID(int=index)) for index in range(20_000)]
WRONG_SIGN_IN = {"username": "sara", "password": "wrong"}
WRONG_RESET = {"username": "sara", "code": "123456", "newPassword": "new desert road"}
PING_FRAME = Frame(Opcode.TEXT, b'{"type": "ping"}').serialize(mask=True)
FRAME_BATCH_SIZE = 500


@pytest.fixture(autouse=True)
def memory_cap(api_process):
    child = api_process.find_listening_child()
    with limit_resource(child, psutil.RLIMIT_DATA, child.memory_info().data + MEMORY_ALLOWANCE_BYTES):
        yield
    assert child.is_running()


def describe_error(response):
    return "{code}: {message}".format(**response.json())


async def upload_blank_image(client, width, height):
    return await upload_file(
        client, encode_image(Image.new("1", (width, height)), "PNG"), "a.png", "image/png"
    )


async def test_cap_stops_a_request_that_needs_more_memory(sara):
    """The control: without it, a cap that has no effect would pass every other test."""
    assert (await upload_blank_image(sara, 10_000, 10_000)).json()["code"] == "internal_error"


async def test_file_at_the_limit_is_stored(sara):
    assert (await upload_stream(sara, MAX_FILE_BYTES)).json()["sizeBytes"] == MAX_FILE_BYTES


async def test_file_past_the_limit_is_refused(sara):
    response = await upload_stream(sara, 2 * MAX_FILE_BYTES)

    assert describe_error(response) == "file_too_large: File exceeds 104857600 bytes"


async def test_image_past_the_limit_is_refused(sara):
    response = await upload_blank_image(sara, 10_001, 10_000)

    assert describe_error(response) == "image_too_large: Image exceeds 100000000 pixels"


async def test_voice_note_past_the_limit_is_refused(sara):
    response = await upload_file(
        sara, encode_silence(600, "webm", "libopus"), mime="audio/webm", durationSec=1
    )

    assert describe_error(response) == "voice_note_too_long: Voice note exceeds 300 seconds"


async def test_message_past_the_limit_is_refused(sara, omar):
    reply = await request_send(sara, await create_direct_chat(sara, omar), "a" * 100_000)

    assert "at most 10000 characters" in reply["message"]


async def test_question_past_the_limit_is_refused(sara):
    response = await sara.post("/assistant", json={"question": "a " * 400_000})

    assert "at most 2000 characters" in describe_error(response)


async def test_group_past_the_limit_is_refused(sara):
    response = await sara.post(
        "/conversations", json={"type": "group", "title": "All", "memberIds": MEMBER_IDS}
    )

    assert "at most 1000 items" in describe_error(response)


async def test_participant_past_the_limit_is_refused(sara, create_user, sign_in, clock):
    invitees = [await sign_in(await create_user()) for _ in range(MAX_PARTICIPANT_COUNT)]
    meeting = await schedule_meeting(sara, *invitees, start_min=0, now=clock.now())
    for invitee in invitees:
        await join_meeting(invitee, meeting)

    response = await join_meeting(sara, meeting)

    assert describe_error(response) == "room_full: A room holds at most 8 participants"


async def test_json_body_past_the_limit_is_refused_without_a_declared_length(sara):
    async def generate_body():
        for _ in range(200):
            yield b" " * MEBIBYTE

    response = await sara.post(
        "/assistant", content=generate_body(), headers={"Content-Type": "application/json"}
    )

    assert describe_error(response) == "request_too_large: Request body exceeds 1048576 bytes"


async def test_frame_past_the_limit_is_refused_by_its_header(sara):
    socket = await sara.connect()

    # A masked text frame that announces 1 GiB.
    socket.connection.transport.write(b"\x81\xff" + (1024 * MEBIBYTE).to_bytes(8) + bytes(4))

    await asyncio.wait_for(socket.connection.wait_closed(), 30)
    assert (socket.connection.close_code, "131072 bytes" in socket.connection.close_reason) == (1009, True)


async def test_frames_past_the_rate_limit_are_refused(sara):
    socket = await sara.connect()

    # A batch is one write, so that a busy machine still passes the rate. Its replies fit the server's queue.
    async with asyncio.timeout(TIMEOUT_SECONDS):
        reply = {}
        while reply.get("type") != "error":
            socket.connection.transport.write(PING_FRAME * FRAME_BATCH_SIZE)
            replies = [await socket.connection.recv() for _ in range(FRAME_BATCH_SIZE)]
            reply = json.loads(replies[-1])

    assert reply["message"] == "A socket may send 5000 frames in 5 seconds"


@pytest.mark.parametrize(
    ("path", "body", "limit", "subject"),
    [
        ("/auth/login", WRONG_SIGN_IN, FAILURES_PER_LOGIN_NAME, "sara"),
        ("/auth/login", WRONG_SIGN_IN, FAILURES_PER_ADDRESS, "127.0.0.1"),
        ("/auth/otp", {"challengeId": MEMBER_IDS[0], "code": "123456"}, FAILURES_PER_ADDRESS, "127.0.0.1"),
        ("/auth/password/forgot", {"username": "sara"}, REQUESTS_PER_LOGIN_NAME, "sara"),
        ("/auth/password/forgot", {"username": "sara"}, CALLS_PER_ADDRESS, "127.0.0.1"),
        ("/auth/password/reset", WRONG_RESET, ATTEMPTS_PER_LOGIN_NAME, "sara"),
        ("/auth/password/reset", WRONG_RESET, CALLS_PER_ADDRESS, "127.0.0.1"),
    ],
)
async def test_attempt_past_a_rate_limit_is_refused(
    runtime, anonymous, smtp_server, path, body, limit, subject
):
    await limit.add_count(runtime, subject, limit.max_count - 1)
    assert (await anonymous.post(path, json=body)).status_code != 429

    response = await anonymous.post(path, json=body)

    assert describe_error(response).startswith(f"rate_limited: Limit {limit.name}")


@pytest.mark.parametrize(("path", "limit"), [("/auth/otp", CODE_ATTEMPTS), ("/auth/otp/resend", CODE_MAILS)])
async def test_code_past_an_accounts_limit_is_refused(anonymous, create_user, smtp_server, path, limit):
    await create_user("sara", password="password", requires_one_time_code=True)
    challenge = (
        await anonymous.post("/auth/login", json={"username": "sara", "password": "password"})
    ).json()

    responses = [
        await anonymous.post(path, json=challenge | {"code": "x"}) for _ in range(limit.max_count + 1)
    ]

    assert describe_error(responses[-1]).startswith(f"rate_limited: Limit {limit.name}")
