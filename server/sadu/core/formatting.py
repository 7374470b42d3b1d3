"""Numbers, dates and names for sentences that the server writes in the reader's language."""

from datetime import date

from babel.dates import format_date

from sadu.core.schemas import Language

ARABIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


def localize_digits(value: str | int, language: Language) -> str:
    return str(value).translate(ARABIC_DIGITS) if language == "ar" else str(value)


def format_day(day: date, language: Language) -> str:
    return localize_digits(format_date(day, "d MMM", locale=language), language)


def format_minutes(minutes: int, language: Language) -> str:
    return localize_digits(f"{minutes // 60}:{minutes % 60:02}", language)


def isolate_text(text: str) -> str:
    """Keep the direction of a name from reordering the sentence around it."""
    return f"\u2068{text}\u2069"
