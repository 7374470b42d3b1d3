import pytest
from icalendar import Calendar

from sadu.core.mail_queue import deliver_queued_mail
from tests.support.meetings import edit_meeting, schedule_meeting


@pytest.fixture
def collect_mails(runtime, mailer):
    async def collect():
        mailer.mails.clear()
        await deliver_queued_mail(runtime)
        return list(mailer.mails)

    return collect


@pytest.fixture
async def meeting(sara, omar, collect_mails):
    meeting = await schedule_meeting(sara, omar)
    await collect_mails()
    return meeting


def summarize_mail(mail):
    calendar = Calendar.from_ical(mail.calendar)
    [event] = calendar.events
    return mail.recipient, calendar["method"], event["sequence"], event.start.isoformat()


async def test_invitation_goes_to_invitees_with_a_calendar_file(sara, omar, collect_mails):
    await schedule_meeting(sara, omar)

    [mail] = await collect_mails()

    assert summarize_mail(mail) == ("omar@example.com", "REQUEST", 0, "2027-01-10T07:00:00+00:00")


async def test_mail_has_the_local_time_in_the_language_of_the_recipient(
    sara, create_user, sign_in, collect_mails
):
    await schedule_meeting(sara, await sign_in(await create_user(locale="ar")))

    [mail] = await collect_mails()

    assert "١٠ يناير، الساعة ١٠:٠٠" in mail.body


async def test_move_replaces_the_calendar_entry(sara, omar, meeting, collect_mails):
    await edit_meeting(sara, meeting, omar, start_min=120)

    [mail] = await collect_mails()

    assert summarize_mail(mail) == ("omar@example.com", "REQUEST", 1, "2027-01-10T08:00:00+00:00")
    assert Calendar.from_ical(mail.calendar).events[0]["uid"] == f"{meeting['id']}@sadu"


async def test_cancellation_removes_the_calendar_entry(sara, meeting, collect_mails):
    await sara.post(f"/meetings/{meeting['id']}/cancel")

    [mail] = await collect_mails()

    assert summarize_mail(mail)[:3] == ("omar@example.com", "CANCEL", 1)


async def test_replacing_an_invitee_cancels_for_one_and_invites_the_other(
    sara, noura, meeting, collect_mails
):
    await edit_meeting(sara, meeting, noura)

    summaries = {summarize_mail(mail)[:2] for mail in await collect_mails()}

    assert summaries == {("omar@example.com", "CANCEL"), ("noura@example.com", "REQUEST")}


async def test_saving_without_changes_sends_nothing(sara, omar, meeting, collect_mails):
    await edit_meeting(sara, meeting, omar)

    assert await collect_mails() == []


async def test_calendar_syntax_in_the_agenda_stays_text(sara, omar, collect_mails):
    agenda = "Budget; Q1, Q2\nEND:VEVENT\nBEGIN:VEVENT"
    await schedule_meeting(sara, omar, agenda=agenda)

    [mail] = await collect_mails()

    assert [event["description"] for event in Calendar.from_ical(mail.calendar).events] == [agenda]
