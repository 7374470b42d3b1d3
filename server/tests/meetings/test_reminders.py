import asyncio
from datetime import UTC, datetime

import pytest

from sadu.meetings.tasks import send_due_reminders
from tests.support.activity_items import list_activity_items
from tests.support.meetings import decline_meeting, edit_meeting, schedule_meeting


async def count_reminders(client):
    await send_due_reminders(client.runtime)
    return len(await list_activity_items(client, "meeting_reminder"))


@pytest.mark.parametrize(("minute", "second", "expected_count"), [(49, 59, 0), (50, 0, 1)])
async def test_riyadh_meeting_at_0900_reminds_at_0550_utc(sara, clock, minute, second, expected_count):
    await schedule_meeting(sara, startAt="2027-01-11T09:00:00+03:00", endAt="2027-01-11T10:00:00+03:00")

    clock.time = datetime(2027, 1, 11, 5, minute, second, tzinfo=UTC)

    assert await count_reminders(sara) == expected_count


async def test_overlapping_scans_remind_once(sara, omar, runtime, clock):
    await schedule_meeting(sara, omar, start_min=12)
    clock.advance(minutes=2)

    await asyncio.gather(send_due_reminders(runtime), send_due_reminders(runtime))

    assert await count_reminders(omar) == 1


@pytest.mark.parametrize(("elapsed_min", "expected_count"), [(50, 0), (110, 1)])
async def test_moved_meeting_reminds_only_at_its_new_time(sara, clock, elapsed_min, expected_count):
    await edit_meeting(sara, await schedule_meeting(sara, start_min=60), start_min=120)

    clock.advance(minutes=elapsed_min)

    assert await count_reminders(sara) == expected_count


async def test_renaming_after_the_reminder_does_not_repeat_it(sara, runtime, clock):
    meeting = await schedule_meeting(sara)
    clock.advance(minutes=50)
    await send_due_reminders(runtime)

    await edit_meeting(sara, meeting, title="Renamed")

    assert await count_reminders(sara) == 1


async def test_cancelled_meeting_does_not_remind(sara, clock):
    meeting = await schedule_meeting(sara)
    await sara.post(f"/meetings/{meeting['id']}/cancel")

    clock.advance(minutes=50)

    assert await count_reminders(sara) == 0


async def test_invitee_who_declined_is_not_reminded(sara, omar, clock):
    await decline_meeting(omar, await schedule_meeting(sara, omar))

    clock.advance(minutes=50)

    assert await count_reminders(omar) == 0


async def test_meeting_that_ended_during_an_outage_is_skipped(sara, clock):
    await schedule_meeting(sara)

    clock.advance(minutes=90)

    assert await count_reminders(sara) == 0


async def test_push_has_the_id_of_the_local_reminder(sara, runtime, clock):
    meeting = await schedule_meeting(sara, start_min=60)
    socket = await sara.connect()
    clock.advance(minutes=50)

    await send_due_reminders(runtime)

    assert (await socket.receive("push"))["notificationId"] == f"meeting_reminder:{meeting['id']}:1799563800"
