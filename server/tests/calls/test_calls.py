import asyncio
import uuid

import pytest
from sqlalchemy import update

from sadu.calls.tasks import expire_calls_and_participants
from sadu.core.runtime import Runtime
from sadu.users.models import User
from tests.support.activity_items import list_activity_items
from tests.support.meetings import MEDIA_STATE, join_meeting, schedule_meeting


async def get_current_call(client):
    return (await client.get("/calls/current")).json()["call"]


async def receive_outcome(socket):
    call = (await socket.receive("call.ended"))["call"]
    return call["state"], call["endReason"]


async def count_missed_calls(client):
    return len(await list_activity_items(client, "missed_call"))


async def test_invitation_rings_the_callee_for_45_seconds(sara, omar_socket, ringing_call_id):
    call = (await omar_socket.receive("call.ringing"))["call"]

    assert (call["id"], call["callerId"], call["remainingRingMs"]) == (ringing_call_id, sara.id, 45_000)


async def test_device_that_connects_late_gets_the_remaining_ring_time(omar, clock, ringing_call_id):
    clock.advance(seconds=30)

    assert (await get_current_call(omar))["remainingRingMs"] == 15_000


async def test_repeated_invitation_rings_once(omar, sara_socket, omar_socket, ringing_call_id):
    await sara_socket.request("call.invite", callId=ringing_call_id, calleeId=omar.id)

    assert len(await omar.list_events(omar_socket, "call.ringing")) == 1


async def test_user_of_another_organization_cannot_be_called(sara_socket, outsider):
    assert (await sara_socket.request("call.invite", calleeId=outsider.id))["code"] == "not_found"


async def test_user_cannot_call_themselves(sara, sara_socket):
    assert (await sara_socket.request("call.invite", calleeId=sara.id))["code"] == "invalid_request"


async def test_caller_cannot_accept(sara_socket, ringing_call_id):
    assert (await sara_socket.request("call.accept", callId=ringing_call_id))["code"] == "forbidden"


@pytest.mark.parametrize("frame_type", ["call.accept", "call.decline", "call.end"])
async def test_third_user_cannot_change_the_call(noura, ringing_call_id, frame_type):
    socket = await noura.connect()

    assert (await socket.request(frame_type, callId=ringing_call_id))["code"] == "not_found"


async def test_declined_call_is_not_missed(omar, sara_socket, omar_socket, ringing_call_id):
    await omar_socket.request("call.decline", callId=ringing_call_id)

    assert await receive_outcome(sara_socket) == ("declined", "declined")
    assert await count_missed_calls(omar) == 0


async def test_cancelled_call_is_missed(omar, sara_socket, omar_socket, ringing_call_id):
    await sara_socket.request("call.end", callId=ringing_call_id)

    assert await receive_outcome(omar_socket) == ("missed", "cancelled")
    assert await count_missed_calls(omar) == 1


async def test_accepting_stops_the_ringing_on_the_other_device(omar, sign_in, omar_socket, ringing_call_id):
    tablet_socket = await (await sign_in(omar.user)).connect()

    await omar_socket.request("call.accept", callId=ringing_call_id)

    assert (await tablet_socket.receive("call.accepted"))["call"]["id"] == ringing_call_id


async def test_late_decline_on_the_other_device_keeps_the_call(omar, sign_in, ringing_call_id, call_sessions):
    tablet_socket = await (await sign_in(omar.user)).connect()

    reply = await tablet_socket.request("call.decline", callId=ringing_call_id)

    assert (reply["code"], (await get_current_call(omar))["state"]) == ("call_not_ringing", "active")


async def test_users_who_call_each_other_at_once_get_one_call(
    sara, omar, sara_socket, omar_socket, runtime, clock
):
    await asyncio.gather(
        sara_socket.request("call.invite", calleeId=omar.id),
        omar_socket.request("call.invite", calleeId=sara.id),
    )

    call = await get_current_call(sara)
    assert (call["state"], call) == ("active", await get_current_call(omar))
    clock.advance(minutes=1)
    await expire_calls_and_participants(runtime)
    assert [await count_missed_calls(sara), await count_missed_calls(omar)] == [0, 0]


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(44, 0), (45, 1)])
async def test_call_is_missed_after_45_seconds(
    omar, runtime, clock, ringing_call_id, elapsed_seconds, expected_count
):
    clock.advance(seconds=elapsed_seconds)

    await expire_calls_and_participants(runtime)

    assert await count_missed_calls(omar) == expected_count


async def test_call_is_missed_once_across_a_restart(omar, sara_socket, runtime, clock, ringing_call_id):
    clock.advance(seconds=45)
    restarted_runtime = Runtime(runtime.settings, clock, runtime.mailer)

    await asyncio.gather(
        expire_calls_and_participants(runtime),
        expire_calls_and_participants(restarted_runtime),
        sara_socket.request("call.end", callId=ringing_call_id),
    )
    await expire_calls_and_participants(restarted_runtime)
    await restarted_runtime.close()

    assert await count_missed_calls(omar) == 1


async def test_accepting_after_45_seconds_is_refused_before_any_scan(omar_socket, clock, ringing_call_id):
    clock.advance(seconds=45)

    assert (await omar_socket.request("call.accept", callId=ringing_call_id))["code"] == "call_not_ringing"


async def test_callee_in_a_call_is_busy_and_stays_in_it(omar, noura, ringing_call_id, call_sessions):
    socket = await noura.connect()

    await socket.request("call.invite", calleeId=omar.id)

    assert await receive_outcome(socket) == ("missed", "busy")
    assert (await get_current_call(omar))["id"] == ringing_call_id


async def test_callee_in_a_meeting_is_busy(omar, sara_socket):
    await join_meeting(omar, await schedule_meeting(omar, start_min=0))

    await sara_socket.request("call.invite", calleeId=omar.id)

    assert await receive_outcome(sara_socket) == ("missed", "busy")


async def test_leaving_the_room_ends_the_call(sara, omar_socket, call_sessions):
    await sara.delete(f"/room-participants/{call_sessions[0]['participantId']}")

    assert await receive_outcome(omar_socket) == ("ended", "hung_up")


async def test_vanished_participants_are_not_left_busy(omar, noura, clock, call_sessions):
    clock.advance(seconds=30)
    socket = await noura.connect()

    await socket.request("call.invite", calleeId=omar.id)

    call = await get_current_call(omar)
    assert (call["state"], call["callerId"]) == ("ringing", noura.id)


async def test_accepted_call_that_nobody_joins_ends(
    sara_socket, omar_socket, runtime, clock, ringing_call_id
):
    await omar_socket.request("call.accept", callId=ringing_call_id)
    clock.advance(seconds=30)

    await expire_calls_and_participants(runtime)

    assert await receive_outcome(sara_socket) == ("ended", "disconnected")


async def test_heartbeats_keep_the_call_active(sara, omar, runtime, clock, call_sessions):
    for _ in range(3):
        clock.advance(seconds=20)
        for client, session in zip((sara, omar), call_sessions, strict=True):
            await client.put(f"/room-participants/{session['participantId']}", json=MEDIA_STATE)
        await expire_calls_and_participants(runtime)

    assert (await get_current_call(sara))["state"] == "active"


async def test_caller_can_call_again_at_once_after_a_crash(omar, sara_socket, call_sessions):
    call_id = str(uuid.uuid4())

    await sara_socket.request("call.invite", callId=call_id, calleeId=omar.id)

    assert (await get_current_call(omar))["id"] == call_id


async def test_room_of_a_ringing_call_cannot_be_joined(sara, ringing_call_id):
    response = await sara.post(f"/calls/{ringing_call_id}/join", json=MEDIA_STATE)

    assert response.json()["code"] == "call_not_active"


async def test_finished_call_is_an_entry_in_the_conversation(
    sara_socket, omar_socket, clock, ringing_call_id, call_sessions
):
    clock.advance(seconds=20)

    await sara_socket.request("call.end", callId=ringing_call_id)

    entry = (await omar_socket.receive("message.new"))["message"]["call"]
    assert entry == {"media": "video", "outcome": "ended", "durationSec": 20}


async def test_missed_call_item_opens_the_conversation(omar, sara_socket, ringing_call_id):
    await sara_socket.request("call.end", callId=ringing_call_id)

    [item] = await list_activity_items(omar, "missed_call")
    [conversation] = (await omar.get("/conversations")).json()["items"]
    assert (item.ref_type, str(item.ref_id)) == ("conversation", conversation["id"])


async def test_call_ends_although_the_callee_was_disabled(sara, omar, runtime, clock, ringing_call_id):
    async with runtime.begin() as transaction:
        await transaction.session.execute(
            update(User).where(User.id == omar.user.id).values(is_disabled=True)
        )
    clock.advance(seconds=45)

    await expire_calls_and_participants(runtime)

    assert await get_current_call(sara) is None
