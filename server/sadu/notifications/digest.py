"""The text of the mail about unseen items. It has titles only, because a body can quote a message."""

from collections.abc import Sequence

from sadu.activity.models import ActivityItem
from sadu.core.formatting import isolate_text, localize_digits
from sadu.core.mail import Mail
from sadu.core.schemas import Language
from sadu.users.models import User

MAX_LINES = 20

SUBJECTS = {"ar": "لديك جديد في سدو", "en": "New for you in Sadu"}
MESSAGE_LINES = {"ar": "رسائل جديدة من {name}: {count}", "en": "New messages from {name}: {count}"}
MORE_LINES = {"ar": "عناصر أخرى: {count}", "en": "Other items: {count}"}
BODIES = {
    "ar": "لم تطّلع بعد على:\n\n{lines}\n\nافتح سدو لقراءتها. يمكنك إيقاف هذا البريد من الإعدادات.",
    "en": "You haven't seen these yet:\n\n{lines}\n\n"
    "Open Sadu to read them. You can turn these emails off in Settings.",
}


def render_message_line(sender_name: str, message_count: int, language: Language) -> str:
    count = localize_digits(message_count, language)
    return MESSAGE_LINES[language].format(name=isolate_text(sender_name), count=count)


def build_digest(
    user: User, message_counts: Sequence[tuple[str, int]], items: Sequence[ActivityItem]
) -> Mail:
    language = user.locale
    lines = [render_message_line(name, count, language) for name, count in message_counts]
    lines += [item.parse_content().render_title(language) for item in items]
    if len(lines) > MAX_LINES:
        omitted_count = localize_digits(len(lines) - MAX_LINES, language)
        lines[MAX_LINES:] = [MORE_LINES[language].format(count=omitted_count)]
    body = BODIES[language].format(lines="\n".join(f"- {line}" for line in lines))
    return Mail(user.email, SUBJECTS[language], body)
