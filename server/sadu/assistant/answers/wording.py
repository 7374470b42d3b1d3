"""Counts, durations and dates in the language of an answer."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from babel import Locale
from babel.dates import format_date

from sadu.core.formatting import localize_digits
from sadu.core.schemas import Language

get_arabic_plural_form = Locale("ar").plural_form


class Phrase(NamedTuple):
    english: str
    arabic: str


class Noun(NamedTuple):
    """The Arabic singular and dual carry their own count. The dual is in the case that its sentences need."""

    singular: str
    plural: str
    one: str
    two: str
    few: str
    many: str
    other: str


HOURS = Noun("hour", "hours", "ساعة واحدة", "ساعتين", "ساعات", "ساعة", "ساعة")
MINUTES = Noun("minute", "minutes", "دقيقة واحدة", "دقيقتين", "دقائق", "دقيقة", "دقيقة")
DAYS = Noun("day", "days", "يوم واحد", "يومين", "أيام", "يومًا", "يوم")


@dataclass(frozen=True)
class Writer:
    language: Language
    zone: ZoneInfo
    today: date

    def choose_text(self, english: str, arabic: str) -> str:
        return arabic if self.language == "ar" else english

    def format_number(self, value: int | str) -> str:
        return localize_digits(value, self.language)

    def format_percent(self, percent: int) -> str:
        return self.format_number(percent) + self.choose_text("%", "٪")

    def format_count(self, count: int, noun: Noun) -> str:
        if self.language == "en":
            return f"{count} {noun.singular if count == 1 else noun.plural}"
        form = get_arabic_plural_form(count)
        if form in ("one", "two"):
            return noun.one if form == "one" else noun.two
        return f"{self.format_number(count)} {({'few': noun.few, 'many': noun.many}).get(form, noun.other)}"

    def format_duration(self, total_minutes: int) -> str:
        hours, minutes = divmod(total_minutes, 60)
        parts = [
            self.format_count(count, noun) for count, noun in ((hours, HOURS), (minutes, MINUTES)) if count
        ]
        return self.choose_text(" ", " و").join(parts) or self.choose_text("under a minute", "أقل من دقيقة")

    def format_date(self, day: date, pattern: str) -> str:
        return self.format_number(format_date(day, pattern, locale=self.language))

    def format_day(self, day: date) -> str:
        pattern = self.choose_text("EEE d MMM", "EEEE d MMMM")
        return self.format_date(day, pattern if day.year == self.today.year else f"{pattern} y")

    def format_clock_time(self, moment: datetime) -> str:
        return self.format_number(f"{moment.astimezone(self.zone):%H:%M}")

    def format_moment(self, moment: datetime) -> str:
        day = moment.astimezone(self.zone).date()
        relative_days = {
            -1: Phrase("yesterday", "أمس"),
            0: Phrase("today", "اليوم"),
            1: Phrase("tomorrow", "غدًا"),
        }
        relative_day = relative_days.get((day - self.today).days)
        day_text = self.choose_text(*relative_day) if relative_day else self.format_day(day)
        return f"{day_text} {self.format_clock_time(moment)}"

    def join_details(self, *details: str | None) -> str:
        # A middle dot reads as zero beside Arabic-Indic digits.
        return self.choose_text(" · ", "، ").join(filter(None, details))

    def join_names(self, names: Iterable[str]) -> str:
        *first_names, last_name = names
        if not first_names:
            return last_name
        return self.choose_text(
            f"{', '.join(first_names)} and {last_name}", " و".join([*first_names, last_name])
        )
