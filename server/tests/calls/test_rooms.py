import asyncio
import uuid

import pytest
from pydantic import SecretStr

from sadu.calls.tasks import expire_calls_and_participants
from sadu.calls.turn import build_ice_configuration
from tests.support.meetings import MEDIA_STATE, edit_meeting, join_meeting, schedule_meeting

OFFER = {"kind": "offer", "sdp": "v=0\r\n"}


@pytest.fixture
async def meeting(sara, omar):
    return await schedule_meeting(sara, omar, start_min=0)


@pytest.fixture
async def participant_ids(sara, omar, meeting):
    return [(await join_meeting(client, meeting)).json()["participantId"] for client in (sara, omar)]


def build_envelope(sender_id, target_id):
    return {"senderId": sender_id, "targetId": target_id, "attempt": 0, "signal": OFFER}


def list_user_ids(room):
    return [member["user"]["id"] for member in room["members"]]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_code"),
    [(2999, "meeting_not_open"), (3000, None), (5399, None), (5400, "meeting_ended")],
)
async def test_join_window_opens_ten_minutes_before_the_start(sara, clock, elapsed_seconds, expected_code):
    meeting = await schedule_meeting(sara, start_min=60)

    clock.advance(seconds=elapsed_seconds)

    assert (await join_meeting(sara, meeting)).json().get("code") == expected_code


async def test_overrunning_meeting_can_be_joined_while_it_is_occupied(sara, omar, clock, meeting):
    clock.advance(minutes=29, seconds=55)
    await join_meeting(sara, meeting)
    clock.advance(seconds=10)

    assert (await join_meeting(omar, meeting)).status_code == 200


async def test_joining_needs_an_invitation(noura, meeting):
    assert (await join_meeting(noura, meeting)).status_code == 404


async def test_cancelled_meeting_cannot_be_joined(sara, meeting):
    await sara.post(f"/meetings/{meeting['id']}/cancel")

    assert (await join_meeting(sara, meeting)).json()["code"] == "meeting_cancelled"


async def test_one_of_nine_simultaneous_joins_is_refused(create_user, sign_in):
    clients = [await sign_in(await create_user()) for _ in range(9)]
    meeting = await schedule_meeting(*clients, start_min=0)

    responses = await asyncio.gather(*(join_meeting(client, meeting) for client in clients))

    assert [response.json()["code"] for response in responses if response.is_error] == ["room_full"]


async def test_joining_on_a_second_device_replaces_the_first(
    sara, omar, sign_in, sara_socket, meeting, participant_ids
):
    response = await join_meeting(await sign_in(sara.user), meeting)

    assert list_user_ids(response.json()["room"]) == [omar.id, sara.id]
    assert (await sara_socket.receive("room.removed"))["participantId"] == participant_ids[0]


async def test_cancelling_the_meeting_empties_its_room(sara, omar_socket, runtime, meeting, participant_ids):
    await sara.post(f"/meetings/{meeting['id']}/cancel")

    await expire_calls_and_participants(runtime)

    assert (await omar_socket.receive("room.removed"))["isCancelled"]
    assert (await sara.get("/meeting-rooms")).json()["items"] == []


async def test_removed_invitee_is_removed_from_the_room(sara, runtime, meeting, participant_ids):
    await edit_meeting(sara, meeting, start_min=0)

    await expire_calls_and_participants(runtime)

    response = await sara.put(f"/room-participants/{participant_ids[0]}", json=MEDIA_STATE)
    assert list_user_ids(response.json()["room"]) == [sara.id]


async def test_only_participant_can_join_again(sara, meeting):
    await join_meeting(sara, meeting)

    assert list_user_ids((await join_meeting(sara, meeting)).json()["room"]) == [sara.id]


async def test_mute_and_camera_off_reach_the_peers(sara, omar, participant_ids):
    socket = await omar.connect()

    await sara.put(f"/room-participants/{participant_ids[0]}", json={"isMuted": True, "isCameraOn": False})

    member = (await socket.receive("room.updated"))["room"]["members"][0]
    assert (member["id"], member["isMuted"], member["isCameraOn"]) == (participant_ids[0], True, False)


async def test_participant_without_heartbeats_leaves_the_room(omar, runtime, clock, participant_ids):
    socket = await omar.connect()
    clock.advance(seconds=20)
    await omar.put(f"/room-participants/{participant_ids[1]}", json=MEDIA_STATE)
    clock.advance(seconds=10)

    await expire_calls_and_participants(runtime)

    assert list_user_ids((await socket.receive("room.updated"))["room"]) == [omar.id]


async def test_heartbeat_after_the_timeout_is_refused(sara, clock, participant_ids):
    clock.advance(seconds=30)

    response = await sara.put(f"/room-participants/{participant_ids[0]}", json=MEDIA_STATE)

    assert response.json()["code"] == "not_in_room"


async def test_user_cannot_remove_another_participant(sara, omar, participant_ids):
    await omar.delete(f"/room-participants/{participant_ids[0]}")

    [occupancy] = (await sara.get("/meeting-rooms")).json()["items"]
    assert set(occupancy["userIds"]) == {sara.id, omar.id}


async def test_occupancy_is_hidden_without_an_invitation(noura, participant_ids):
    assert (await noura.get("/meeting-rooms")).json()["items"] == []


async def test_signal_reaches_its_target_unchanged(sara_socket, omar_socket, participant_ids):
    envelope = build_envelope(*participant_ids)

    await sara_socket.send("room.signal", envelope=envelope)

    assert (await omar_socket.receive("room.signal"))["envelope"] == envelope


async def test_signal_from_outside_the_room_is_refused(noura, participant_ids):
    socket = await noura.connect()

    reply = await socket.request("room.signal", envelope=build_envelope(*participant_ids))

    assert reply["code"] == "not_in_room"


async def test_signal_to_another_room_is_refused(sara_socket, noura, participant_ids):
    other_session = (await join_meeting(noura, await schedule_meeting(noura, start_min=0))).json()
    envelope = build_envelope(participant_ids[0], other_session["participantId"])

    assert (await sara_socket.request("room.signal", envelope=envelope))["code"] == "not_in_room"


async def test_no_ice_server_is_a_default(sara, meeting):
    assert (await join_meeting(sara, meeting)).json()["iceConfiguration"]["iceServers"] == []


async def test_turn_credential_is_signed_and_expires_in_one_hour(runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "turn_urls", ["turn:127.0.0.1:3478"])
    monkeypatch.setattr(runtime.settings, "turn_secret", SecretStr("secret"))

    async with runtime.begin() as transaction:
        [server] = build_ice_configuration(transaction, uuid.UUID(int=0)).ice_servers

    # The credential is the output of `openssl dgst -sha1 -hmac secret -binary | base64` for the username.
    assert (server.username, server.credential) == (
        "1799564400:00000000-0000-0000-0000-000000000000",
        "EP64NUG7ghagqd+ScVYnRTF1aLQ=",
    )
