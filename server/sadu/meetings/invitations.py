"""Tells participants of a change by Activity item and by mail, which also reaches an offline phone."""

from collections.abc import Sequence

from icalendar import Calendar, Event, vCalAddress

from sadu.activity.service import add_activity_items
from sadu.core.mail import Mail
from sadu.core.mail_queue import queue_mail
from sadu.core.runtime import Transaction
from sadu.meetings.activity import MeetingCancelled, MeetingContent
from sadu.meetings.models import Meeting
from sadu.users.access import get_organization
from sadu.users.models import User

ORGANIZER_LABELS = {"en": "Organizer", "ar": "المنظّم"}
JOIN_INSTRUCTIONS = {
    "en": "Join from Communication > Meetings in Sadu.",
    "ar": "انضم من قسم الاجتماعات في تبويب التواصل في تطبيق سدو.",
}


def build_calendar_address(user: User) -> vCalAddress:
    return vCalAddress(f"mailto:{user.email}", params={"CN": " ".join(user.display_name.split())})


def build_calendar(
    transaction: Transaction, meeting: Meeting, organizer: User, recipient: User, *, is_cancellation: bool
) -> str:
    event = Event()
    event.add("uid", f"{meeting.id}@sadu")
    event.add("sequence", meeting.revision)
    event.add("dtstamp", transaction.now)
    event.add("dtstart", meeting.start_at)
    event.add("dtend", meeting.end_at)
    event.add("summary", meeting.title)
    event.add("description", meeting.agenda)
    event.add("status", "CANCELLED" if is_cancellation else "CONFIRMED")
    event.add("organizer", build_calendar_address(organizer))
    event.add("attendee", build_calendar_address(recipient))
    calendar = Calendar()
    calendar.add("prodid", "-//Sadu//Meetings//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "CANCEL" if is_cancellation else "REQUEST")
    calendar.add_component(event)
    return bytes(calendar.to_ical()).decode()


async def notify_participants(
    transaction: Transaction,
    meeting: Meeting,
    organizer: User,
    participants: Sequence[User],
    content_class: type[MeetingContent],
) -> None:
    recipients = [user for user in participants if user.id != organizer.id and not user.is_disabled]
    if not recipients:
        return
    organization = await get_organization(transaction, organizer)
    local_start_at = meeting.start_at.astimezone(organization.zone_info)
    content = content_class(title=meeting.title, local_start_at=local_start_at)
    await add_activity_items(transaction, [user.id for user in recipients], content, meeting.id)
    is_cancellation = content_class is MeetingCancelled
    for recipient in recipients:
        language = recipient.locale
        paragraphs = [
            f"{content.render_body(language)} ({organization.time_zone})",
            f"{ORGANIZER_LABELS[language]}: {organizer.display_name}",
            *([] if is_cancellation else [meeting.agenda, JOIN_INSTRUCTIONS[language]]),
        ]
        calendar = build_calendar(transaction, meeting, organizer, recipient, is_cancellation=is_cancellation)
        body = "\n\n".join(filter(None, paragraphs))
        queue_mail(transaction, Mail(recipient.email, content.render_title(language), body, calendar))
