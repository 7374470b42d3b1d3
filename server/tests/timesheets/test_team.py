from tests.support.projects import SUNDAY, list_activity_kinds, log_time, submit_week


async def list_team(client):
    members = (await client.get(f"/weeks/{SUNDAY}/team")).json()["members"]
    return [(member["user"]["displayName"], member["state"], member["minutes"]) for member in members]


async def remind(lead, member):
    return await lead.post(f"/weeks/{SUNDAY}/team/reminders", json={"userIds": [member.id]})


async def test_lead_sees_who_has_not_submitted_with_hours_on_led_projects(sara, layla, banking, data_center):
    await log_time(sara, banking, 120)
    await log_time(sara, data_center, 30)
    await submit_week(sara)

    assert await list_team(layla) == [("Omar", "draft", 0), ("Sara", "submitted", 120)]


async def test_member_has_no_team(sara, banking):
    assert await list_team(sara) == []


async def test_reminder_is_sent_once_in_24_hours(omar, layla, banking):
    await remind(layla, omar)
    await remind(layla, omar)

    assert await list_activity_kinds(omar) == ["timesheet_reminder"]


async def test_reminder_can_be_repeated_the_next_day(clock, omar, layla, banking):
    await remind(layla, omar)
    clock.advance(hours=24)

    await remind(layla, omar)

    assert await list_activity_kinds(omar) == ["timesheet_reminder"] * 2


async def test_member_who_has_submitted_gets_no_reminder(omar, layla, banking):
    await log_time(omar, banking)
    await submit_week(omar)

    await remind(layla, omar)

    assert await list_activity_kinds(omar) == []


async def test_only_a_lead_of_the_member_can_remind(sara, omar, khalid, banking, data_center):
    assert [(await remind(client, omar)).status_code for client in (sara, khalid)] == [404, 404]
