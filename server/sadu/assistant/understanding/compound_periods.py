"""Combines the period phrases of a question into one period name, or reports that they cannot be read.

Beside the names of `periods`, a name is `<name>@<containing name>`, `<first name>..<last name>`,
`<since|until|before>/<name>`, or UNCLEAR_PERIOD.
"""

import re
from dataclasses import dataclass

from sadu.assistant.understanding.periods import COUNT, RANGE_CONNECTOR, find_period
from sadu.assistant.understanding.words import PERIOD_MARKER, mask_words

UNCLEAR_PERIOD = "unclear"
# A range whose ends each have a weekday, a date and a year.
MAX_PHRASES = 6

SINGLE_DAY = re.compile(r"today|yesterday|tomorrow|(?:day|date|weekday):[-\w:@]+")
RECURRING_WEEKDAY = re.compile(r"weekday:\d")
RECURRING_IN_YEAR = re.compile(r"(?:.+\.\.)?(?:month:\d+|quarter:\d|date:\d+:\d+)")
WEEK = re.compile(r"\w+_week|weeks_ago:\d+")
YEAR = re.compile(r"\w+_year|year:\d+")
CONSECUTIVE_NAMES = [("yesterday", "today"), ("today", "tomorrow")]

CONTAINMENT_GAP = re.compile("(?:of|in|on|من|في|عام|سنه)?")
CONJUNCTION_GAP = re.compile("(?:and|or|و|او)?")
RANGE_OPENING = re.compile(r"\b(?:from|between|و?من|بين)$")
BEGINNING = "(?: (?:the )?(?:start|beginning) of| بدايه| اول)"
SINCE = re.compile(rf"\b(?:(?:since|و?منذ){BEGINNING}?|(?:from|و?من){BEGINNING})$")
UNTIL_NOW = re.compile(rf"(?:(?:{RANGE_CONNECTOR}) (?:now|date|الان|الحين|دحين)|للحين|للان|onwards?)\b")
UNTIL = re.compile(r"\b(?:by|until|till|up to|حتي|لغايه|لين|بحلول)(?: (?:the )?end of| نهايه)?$")
BEFORE_END = re.compile(r"\b(?:before (?:the )?end of|قبل نهايه)$")
BEFORE = re.compile(r"\b(?:before|قبل)$")

HIJRI_MONTHS = (
    "muharram|safar|rajab|shaban|ramadan|shawwal|محرم|صفر|ربيع|جمادي|رجب|شعبان|رمضان|شوال|القعده|الحجه"
)
# Words about time that remain after the known phrases are masked.
UNREAD_PERIOD = re.compile(
    rf"(?<![^ ])(?:[وب]?(?:{HIJRI_MONTHS})|eid|العيد|ago|weekend|الويكند|fortnight|summer|الصيف"
    rf"|(?:last|past|next|first|اخر|اول) {COUNT} (?:days|weeks|years|ايام|اسابيع|سنوات|سنين)|اخر سنتين"
    "|(?:first|second) half|النصف"
    rf"|(?:week|(?:first|last|اول|اخر) (?:day|يوم|اسبوع)) (?:of|in|من|في) {PERIOD_MARKER}"
    rf"|(?:after|except|بعد|عدا) {PERIOD_MARKER}|(?:بعد|قبل) (?:اسبوع|شهر|سنه|سنتين))(?![^ ])"
)
# Beside a single day, such numbers are times of day.
UNREAD_DAY_NUMBER = re.compile(
    rf"(?<![^ ])(?:(?:on|يوم|تاريخ|بتاريخ|week|اسبوع|[0-9]+(?: (?:{RANGE_CONNECTOR}))?) [0-9]+"
    r"|[0-9]+ (?:st|nd|rd|th))(?![^ ])"
)


@dataclass(frozen=True)
class PeriodPhrase:
    name: str
    indexes: range


def list_phrases(words: list[str]) -> list[PeriodPhrase]:
    phrases: list[PeriodPhrase] = []
    while len(phrases) < MAX_PHRASES and (found := find_period(words)):
        phrases.append(PeriodPhrase(*found))
        words = mask_words(words, phrases[-1].indexes, PERIOD_MARKER)
    return sorted(phrases, key=lambda phrase: phrase.indexes.start)


def mask_phrases(words: list[str], phrases: list[PeriodPhrase]) -> list[str]:
    for phrase in phrases:
        words = mask_words(words, phrase.indexes, PERIOD_MARKER)
    return words


def get_gap(words: list[str], first: PeriodPhrase, second: PeriodPhrase) -> str:
    return " ".join(words[first.indexes.stop : second.indexes.start])


def find_nested_name(first_name: str, second_name: str) -> str | None:
    """Name "Monday last week", "May 2026" or "Monday 5 May", in either order."""
    for inner, outer in ((first_name, second_name), (second_name, first_name)):
        if RECURRING_WEEKDAY.fullmatch(inner) and WEEK.fullmatch(outer):
            return f"{inner}@{outer}"
        if RECURRING_IN_YEAR.fullmatch(inner) and YEAR.fullmatch(outer):
            return f"{inner}@{outer}"
        if RECURRING_WEEKDAY.fullmatch(inner) and SINGLE_DAY.fullmatch(outer) and "weekday" not in outer:
            return outer
    return None


def merge_nested_phrases(words: list[str], phrases: list[PeriodPhrase]) -> list[PeriodPhrase]:
    merged = phrases[:1]
    for phrase in phrases[1:]:
        name = find_nested_name(merged[-1].name, phrase.name)
        is_conjoined = words[phrase.indexes.start].startswith("و")
        if name and not is_conjoined and CONTAINMENT_GAP.fullmatch(get_gap(words, merged[-1], phrase)):
            merged[-1] = PeriodPhrase(name, range(merged[-1].indexes.start, phrase.indexes.stop))
        else:
            merged.append(phrase)
    return merged


def join_range(words: list[str], first: PeriodPhrase, last: PeriodPhrase) -> PeriodPhrase | None:
    gap, names = get_gap(words, first, last), (first.name, last.name)
    if any(".." in name for name in names):
        return None
    opening = RANGE_OPENING.search(" ".join(words[: first.indexes.start]))
    indexes = range(first.indexes.start - bool(opening), last.indexes.stop)
    is_conjunction = CONJUNCTION_GAP.fullmatch(gap) is not None
    if is_conjunction and names[::-1] in CONSECUTIVE_NAMES:
        return PeriodPhrase(f"{last.name}..{first.name}", indexes)
    is_between = is_conjunction and opening is not None and opening[0] in ("between", "بين")
    has_attached_connector = not gap and words[last.indexes.start].startswith("ل")
    is_consecutive = is_conjunction and names in CONSECUTIVE_NAMES
    if re.fullmatch(RANGE_CONNECTOR, gap) or is_between or has_attached_connector or is_consecutive:
        return PeriodPhrase("..".join(names), indexes)
    return None


def apply_bound(words: list[str], phrase: PeriodPhrase) -> PeriodPhrase:
    """Make `phrase` one end of a range if the words around it say so."""
    start, stop = phrase.indexes.start, phrase.indexes.stop
    before, after = " ".join(words[:start]), " ".join(words[stop:])
    if ".." in phrase.name:
        return PeriodPhrase(phrase.name, range(start - bool(RANGE_OPENING.search(before)), stop))
    # "من الأحد" means "since Sunday", but "from Sunday" and "من الشهر الماضي" mean "of".
    is_since_day = words[start - 1 : start] == ["من"] and SINGLE_DAY.fullmatch(phrase.name)
    is_since = (
        SINCE.search(before) or is_since_day or (RANGE_OPENING.search(before) and UNTIL_NOW.match(after))
    )
    if is_since and not phrase.name.startswith(("this_", "today", "tomorrow")):
        return PeriodPhrase(f"since/{phrase.name}", range(start - 1, stop))
    if UNTIL.search(before) or BEFORE_END.search(before):
        return PeriodPhrase(f"until/{phrase.name}", phrase.indexes)
    if BEFORE.search(before) and not phrase.name.startswith("this_"):
        return PeriodPhrase(f"before/{phrase.name}", phrase.indexes)
    return phrase


def has_unread_period(masked_words: list[str], name: str | None) -> bool:
    text = " ".join(masked_words)
    is_single_day = name is not None and SINGLE_DAY.fullmatch(name) is not None
    return bool(UNREAD_PERIOD.search(text) or (UNREAD_DAY_NUMBER.search(text) and not is_single_day))


def extract_period(words: list[str]) -> tuple[str | None, list[str]]:
    """Return the name of the period, and `words` with a marker for each word that states it."""
    phrases = merge_nested_phrases(words, list_phrases(words))
    if len(phrases) == 1:
        phrases = [apply_bound(words, phrases[0])]
    elif len(phrases) == 2 and (joined_phrase := join_range(words, *phrases)):
        phrases = [joined_phrase]
    masked_words = mask_phrases(words, phrases)
    names = {phrase.name for phrase in phrases}
    name = next(iter(names), None)
    is_unclear = len(names) > 1 or has_unread_period(masked_words, name)
    return UNCLEAR_PERIOD if is_unclear else name, masked_words
