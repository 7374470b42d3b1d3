import asyncio
import uuid

import pytest

from tests.support.meetings import build_meeting_input, decline_meeting, edit_meeting, schedule_meeting


async def list_titles(client):
    return [meeting["title"] for meeting in (await client.get("/meetings")).json()["items"]]


async def list_busy_ids(client, *invitees, **fields):
    response = await client.post("/availability", json=build_meeting_input(*invitees, **fields))
    assert list(response.json()) == ["busyUserIds"]
    return response.json()["busyUserIds"]


async def test_invitee_sees_the_meeting_with_the_organizer_first(sara, omar):
    await schedule_meeting(sara, omar)

    [meeting] = (await omar.get("/meetings")).json()["items"]

    responses = [(attendee["id"], attendee["response"]) for attendee in meeting["attendees"]]
    assert responses == [(sara.id, "accepted"), (omar.id, "pending")]


async def test_repeated_request_schedules_one_meeting(sara, omar):
    client_id = str(uuid.uuid4())

    await asyncio.gather(*(schedule_meeting(sara, omar, clientId=client_id) for _ in range(2)))

    assert len((await omar.get("/meetings")).json()["items"]) == 1


async def test_times_are_returned_in_utc(sara):
    meeting = await schedule_meeting(
        sara, startAt="2027-01-11T09:00:00+03:00", endAt="2027-01-11T10:00:00+03:00"
    )

    assert (meeting["startAt"], meeting["joinOpensAt"]) == ("2027-01-11T06:00:00Z", "2027-01-11T05:50:00Z")


async def test_meeting_is_hidden_from_a_colleague_without_invitation(sara, omar, noura):
    meeting = await schedule_meeting(sara, omar)

    assert (await noura.get(f"/meetings/{meeting['id']}")).status_code == 404


async def test_user_of_another_organization_cannot_be_invited(sara, outsider):
    assert (await sara.post("/meetings", json=build_meeting_input(outsider))).status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"start_min": -60, "duration_min": 120}, "meeting_in_past"),
        ({"start_min": -10, "duration_min": 5}, "meeting_in_past"),
        ({"duration_min": 0}, "invalid_request"),
        ({"duration_min": 24 * 60 + 1}, "invalid_request"),
        ({"title": "  "}, "invalid_request"),
        ({"startAt": "0001-01-01T00:00:00+03:00"}, "invalid_request"),
    ],
)
async def test_invalid_meeting_is_refused(sara, fields, expected_code):
    response = await sara.post("/meetings", json=build_meeting_input(**fields))

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(("elapsed_min", "expected_titles"), [(899, ["Today"]), (900, [])])
async def test_ended_meeting_is_listed_until_midnight_in_riyadh(sara, clock, elapsed_min, expected_titles):
    await schedule_meeting(sara, title="Today")

    clock.advance(minutes=elapsed_min)

    assert await list_titles(sara) == expected_titles


async def test_pages_list_every_meeting_once_in_order(sara):
    for index in range(52):
        await schedule_meeting(sara, title=f"{index:02}", start_min=index)

    first_page = (await sara.get("/meetings")).json()
    second_page = (await sara.get("/meetings", params={"cursor": first_page["nextCursor"]})).json()

    titles = [meeting["title"] for meeting in first_page["items"] + second_page["items"]]
    assert titles == [f"{index:02}" for index in range(52)]


async def test_statement_count_does_not_grow_with_the_list(sara, omar, record_statements):
    await schedule_meeting(sara, omar)
    with record_statements() as short_list_statements:
        await sara.get("/meetings")
    for _ in range(3):
        await schedule_meeting(sara, omar)

    with record_statements() as long_list_statements:
        await sara.get("/meetings")

    assert len(long_list_statements) == len(short_list_statements)


async def test_invitee_cannot_edit(sara, omar):
    meeting = await schedule_meeting(sara, omar)

    assert (await edit_meeting(omar, meeting, sara)).status_code == 403


async def test_invitee_cannot_cancel(sara, omar):
    meeting = await schedule_meeting(sara, omar)

    assert (await omar.post(f"/meetings/{meeting['id']}/cancel")).status_code == 403


async def test_running_meeting_can_be_extended(sara, clock):
    meeting = await schedule_meeting(sara, start_min=0)
    clock.advance(minutes=25)

    response = await edit_meeting(sara, meeting, start_min=0, duration_min=60)

    assert response.json()["endAt"] == "2027-01-10T07:00:00Z"


async def test_cancelled_meeting_leaves_the_list(sara, omar):
    meeting = await schedule_meeting(sara, omar)

    await sara.post(f"/meetings/{meeting['id']}/cancel")

    assert await list_titles(omar) == []


async def test_removed_invitee_is_told_to_refetch_and_loses_access(sara, omar):
    meeting = await schedule_meeting(sara, omar)
    socket = await omar.connect()

    await edit_meeting(sara, meeting)

    assert {"type": "changed", "topic": "meetings"} in await omar.list_events(socket, "changed")
    assert await list_titles(omar) == []


async def test_moving_a_meeting_asks_invitees_again(sara, omar):
    meeting = await schedule_meeting(sara, omar)
    await decline_meeting(omar, meeting)

    response = await edit_meeting(sara, meeting, omar, start_min=120)

    assert [attendee["response"] for attendee in response.json()["attendees"]] == ["accepted", "pending"]


@pytest.mark.parametrize(("start_min", "is_busy"), [(30, False), (31, True), (89, True), (90, False)])
async def test_availability_reports_only_overlaps(sara, omar, start_min, is_busy):
    await schedule_meeting(omar, start_min=60)

    assert await list_busy_ids(sara, omar, start_min=start_min) == ([omar.id] if is_busy else [])


async def test_declined_meeting_is_no_conflict(sara, omar, noura):
    await decline_meeting(omar, await schedule_meeting(noura, omar))

    assert await list_busy_ids(sara, omar) == []


async def test_edited_meeting_does_not_conflict_with_itself(sara, omar):
    meeting = await schedule_meeting(sara, omar)

    assert await list_busy_ids(sara, omar, ignoredMeetingId=meeting["id"]) == []


async def test_availability_of_another_organization_is_not_disclosed(sara, outsider):
    await schedule_meeting(outsider)

    assert await list_busy_ids(sara, outsider) == []
