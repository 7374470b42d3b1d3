import re
from datetime import date, datetime
from functools import partial
from zoneinfo import ZoneInfo

from babel.dates import format_date
from jinja2 import Environment, PackageLoader, StrictUndefined
from markupsafe import Markup

from sadu.admin.audit_labels import describe_details, get_action_label
from sadu.admin.translation import TRANSLATIONS
from sadu.core.formatting import format_minutes, localize_digits
from sadu.core.schemas import Language

ARABIC_LETTER = re.compile("[\u0621-\u064a]")


def format_user_text(text: object) -> Markup:
    """Isolate the direction of a name, and select the typeface of its script."""
    language = "ar" if ARABIC_LETTER.search(str(text)) else "en"
    return Markup('<bdi lang="{}">{}</bdi>').format(language, text)


def build_initials(display_name: str) -> str:
    # Two Arabic letters would join into a word.
    letter_count = 1 if ARABIC_LETTER.search(display_name) else 2
    return "".join(word[0] for word in display_name.split()[:letter_count]).upper()


def format_count(count: int, language: Language) -> str:
    return localize_digits(f"{count:,}".replace(",", "٬" if language == "ar" else ","), language)


def format_full_date(day: date, language: Language) -> str:
    return localize_digits(format_date(day, "d MMM y", locale=language), language)


def format_local_time(time: datetime, zone_info: ZoneInfo, language: Language) -> str:
    local_time = time.astimezone(zone_info)
    separator = "، " if language == "ar" else ", "
    clock_time = localize_digits(f"{local_time:%H:%M}", language)
    return format_full_date(local_time.date(), language) + separator + clock_time


def create_environment(language: Language) -> Environment:
    environment = Environment(
        loader=PackageLoader("sadu.admin"),
        extensions=["jinja2.ext.i18n"],
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.install_gettext_translations(TRANSLATIONS[language], newstyle=True)  # type: ignore[attr-defined]
    environment.globals["language"] = language
    environment.filters.update(
        text=format_user_text,
        action_label=get_action_label,
        details=partial(describe_details, language=language),
        initials=build_initials,
        options=lambda rows: [(row.id, row.name) for row in rows],
        number=partial(format_count, language=language),
        day=partial(format_full_date, language=language),
        time=partial(format_local_time, language=language),
        duration=partial(format_minutes, language=language),
        translate=lambda message: message.translate(language),
    )
    return environment


ENVIRONMENTS = {language: create_environment(language) for language in TRANSLATIONS}
