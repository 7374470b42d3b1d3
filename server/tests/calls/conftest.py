import uuid

import pytest

from tests.support.meetings import MEDIA_STATE


@pytest.fixture
async def sara_socket(sara):
    return await sara.connect()


@pytest.fixture
async def omar_socket(omar):
    return await omar.connect()


@pytest.fixture
async def ringing_call_id(omar, sara_socket, omar_socket):
    """Sara is calling Omar."""
    call_id = str(uuid.uuid4())
    await sara_socket.request("call.invite", callId=call_id, calleeId=omar.id, media="video")
    return call_id


@pytest.fixture
async def call_sessions(sara, omar, omar_socket, ringing_call_id):
    """The room sessions of Sara and Omar in their active call."""
    await omar_socket.request("call.accept", callId=ringing_call_id)
    path = f"/calls/{ringing_call_id}/join"
    return [(await client.post(path, json=MEDIA_STATE)).json() for client in (sara, omar)]
