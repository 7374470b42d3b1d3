"""Finds the period of a question. Patterns are written in normalized spelling (ا for أ, ه for ة, ي for ى).

A period name is `today`, `yesterday`, `tomorrow`, `day:<offset>`, `<last|next>_<count>_days`,
`<this|last|next>_<week|month|quarter|year>`, `month:<1-12>[:<year>]`, `date:<month>:<day>`,
`quarter:<1-4>`, `year:<year>`, `weekday:<0-6>[:last|:next]` with Sunday as 0, or
`<weeks|months>_ago:<count>`. Some phrases, such as "3 to 9 May", yield a name of `compound_periods`.
"""

import re
from collections.abc import Callable

from sadu.assistant.understanding.words import find_phrase

MAX_PERIOD_DAYS = 366

MONTHS = [
    "january|jan|يناير",
    "february|feb|فبراير",
    "march|mar|مارس",
    "april|apr|ابريل",
    "may(?! (?:i|we)\\b)|مايو",
    "june|jun|يونيو|يونيه",
    "july|jul|يوليو|يوليه",
    "august|aug|اغسطس",
    "september|sept|sep|سبتمبر",
    "october|oct|اكتوبر",
    "november|nov|نوفمبر",
    "december|dec|ديسمبر",
]
WEEKDAYS = [
    "sunday|[ال]لاحد",
    "monday|mon|[ال]ل(?:اثنين|اتنين)",
    "tuesday|tues?|[ال]ل(?:ثلاثاء|ثلاثا|ثلوث)",
    "wednesday|wed|[ال]ل(?:اربعاء|اربعا|ربوع)",
    "thursday|thu|thurs|[ال]لخميس",
    "friday|fri|[ال]لجمعه",
    "saturday|[ال]لسبت",
]
QUARTERS = ["first|الاول", "second|الثاني", "third|الثالث", "fourth|الرابع"]
UNITS = {
    "week": "weeks?|wk|اسبوع|سبوع|ويك",
    "month": "months?|mo|mth|شهر",
    "quarter": "quarter|ربع",
    "year": "years?|yr|سنه|عام",
}
DAYS_BY_UNIT = {"days?|d|يوم|يوما|ايام|يومين": 1, "weeks?|اسابيع|اسبوعين": 7, "months?|شهور|اشهر|شهرين": 30}
COUNTS = {
    "two|couple of": 2,
    "three|few|ثلاثه?": 3,
    "four|اربعه?": 4,
    "five|خمسه?": 5,
    "six|سته?": 6,
    "seven|سبعه?": 7,
    "ten|عشره?": 10,
    "fourteen": 14,
    "thirty|ثلاثين|ثلاثون|تلاتين": 30,
    "sixty|ستين": 60,
    "ninety|تسعين": 90,
}

ARTICLE = "(?:ال|لل)"
THAT = "(?:اللي|الي|الذي|التي)"
PAST = f"(?:(?:ال)?(?:ماضي|سابق|فايت|منصرم|اخير)(?:ه|ين)?|{THAT} (?:فات|راح|طاف|مضي|مض|قبل)(?:ت|ه|ها)?)"
FUTURE = f"(?:(?:ال)?(?:قادم|مقبل|جاي|تالي)(?:ه|ين)?|{THAT} (?:جاي|بعد)(?:ه|ها)?)"
MONTH = f"(?P<month>{'|'.join(MONTHS)})"
WEEKDAY = f"(?:يوم )?(?P<weekday>{'|'.join(WEEKDAYS)})"
UNIT = f"(?P<unit>{'|'.join(UNITS.values())})"
COUNT = f"(?P<count>[0-9]{{1,3}}|{'|'.join(COUNTS)})"
# An Arabic dual carries its own count.
SPAN = f"(?:{ARTICLE} ?)?(?:{COUNT} |(?=[^ ]+ين\\b))(?P<span_unit>{'|'.join(DAYS_BY_UNIT)})"
DAY_OF_MONTH = "(?P<day>[12][0-9]|3[01]|0?[1-9])(?: (?:st|nd|rd|th))?"
FIRST_DAY = DAY_OF_MONTH.replace("<day>", "<first_day>")
MONTH_NUMBER = "(?P<number>1[0-2]|0?[1-9])"
RANGE_CONNECTOR = "to|until|till|through|thru|up to|الي|حتي|لين|الين|لغايه|ل"
# The tokenizer drops a dash, so "3-9" has no connector.
DAY_RANGE = f"{FIRST_DAY} (?:(?:{RANGE_CONNECTOR}|and|و) )?(?:the )?{DAY_OF_MONTH}"
# After these words, "اليوم" means "the day".
DAY_QUALIFIER = "(?:الذي|الاطول|الاكثر|اللي (?:اشتغلت|داومت|سجلت))"
YEAR = "(?P<year>20[0-9]{2})"


def find_index(patterns: list[str], text: str) -> int:
    return next(index for index, pattern in enumerate(patterns) if re.fullmatch(pattern, text))


def parse_count(match: re.Match[str]) -> int:
    text = match["count"] or "2"
    return int(text) if text.isdigit() else list(COUNTS.values())[find_index(list(COUNTS), text)]


def parse_day_count(match: re.Match[str]) -> int:
    unit_days = list(DAYS_BY_UNIT.values())[find_index(list(DAYS_BY_UNIT), match["span_unit"])]
    return max(1, min(parse_count(match) * unit_days, MAX_PERIOD_DAYS))


FIELD_PARSERS: dict[str, Callable[[re.Match[str]], object]] = {
    "month": lambda match: find_index(MONTHS, match["month"]) + 1,
    "weekday": lambda match: find_index(WEEKDAYS, match["weekday"]),
    "quarter": lambda match: find_index(QUARTERS, match["quarter"]) + 1,
    "unit": lambda match: list(UNITS)[find_index(list(UNITS.values()), match["unit"])],
    "count": parse_count,
    "span_unit": parse_day_count,
    "day": lambda match: int(match["day"]),
    "first_day": lambda match: int(match["first_day"]),
    "number": lambda match: int(match["number"]),
    "year": lambda match: match["year"],
}

# The first pattern that matches wins, so specific phrases precede the phrases that they contain.
PERIOD_PHRASES = [
    ("day:-2", "day before yesterday|(?:اول|قبل) (?:امس|البارح|البارحه)|قبل يومين"),
    ("day:2", "day after tomorrow|(?:بعد|عقب) (?:غد|الغد|بكره|بكرا|باكر|يومين)"),
    ("weeks_ago:2", "week before last|قبل اسبوعين|الاسبوع قبل الماضي"),
    ("weeks_ago:1", "a week ago|قبل اسبوع"),
    ("weeks_ago:{count}", f"{COUNT} weeks? ago"),
    ("weeks_ago:{count}", f"قبل {COUNT} اسابيع"),
    ("months_ago:2", "month before last|قبل شهرين|الشهر (?:اللي |الذي )?قبل (?:الماضي|اللي فات)"),
    ("months_ago:1", "a month ago|قبل شهر$"),
    ("months_ago:{count}", f"{COUNT} months? ago"),
    ("months_ago:{count}", f"قبل {COUNT} (?:شهور|اشهر)"),
    ("day:-{count}", f"{COUNT} days? ago"),
    ("day:-{count}", f"قبل {COUNT} (?:ايام|يوم|يوما)"),
    ("day:{count}", f"(?:بعد|عقب) {COUNT} (?:ايام|يوم|يوما)"),
    ("last_{span_unit}_days", f"(?:last|past|previous|اخر|منذ) {SPAN}"),
    ("last_{span_unit}_days", f"{SPAN} {PAST}"),
    ("next_{span_unit}_days", f"(?:next|coming|within) {SPAN}"),
    ("next_{span_unit}_days", f"{SPAN} {FUTURE}"),
    ("until/day:{span_unit}", f"in {SPAN}"),
    ("date:{number}:{day}@year:{year}", f"{YEAR} {MONTH_NUMBER} {DAY_OF_MONTH}"),
    ("date:{number}:{day}@year:{year}", f"{DAY_OF_MONTH} {MONTH_NUMBER} {YEAR}"),
    ("date:{month}:{first_day}..date:{month}:{day}", f"{DAY_RANGE} (?:of )?{MONTH}"),
    ("date:{month}:{first_day}..date:{month}:{day}", f"{MONTH} {DAY_RANGE}"),
    ("date:{month}:{day}", f"{DAY_OF_MONTH} (?:of )?{MONTH}"),
    ("date:{month}:{day}", f"{MONTH} {DAY_OF_MONTH}"),
    ("month:{month}:{year}", f"(?:شهر )?{MONTH} {YEAR}"),
    ("month:{month}", f"(?:شهر )?{MONTH}(?: {PAST})?"),
    ("month:{number}", f"شهر {MONTH_NUMBER}"),
    ("quarter:{number}", "q (?P<number>[1-4])"),
    ("quarter:{quarter}", f"(?:الربع |(?=[a-z]+ quarter))(?P<quarter>{'|'.join(QUARTERS)})(?: quarter)?"),
    ("weekday:{weekday}:last", f"last {WEEKDAY}"),
    ("weekday:{weekday}:last", f"{WEEKDAY} {PAST}"),
    ("weekday:{weekday}:next", f"next {WEEKDAY}"),
    ("weekday:{weekday}:next", f"{WEEKDAY} {FUTURE}"),
    ("weekday:{weekday}", WEEKDAY),
    ("last_7_days", "past week|(?:اخر|منذ) اسبوع"),
    ("last_30_days", "past month|اخر شهر|منذ شهر$"),
    ("last_{unit}", f"(?:last|lst|previous|prev|prior|past) (?:calendar )?{UNIT}(?! of)"),
    ("last_{unit}", f"{ARTICLE}?{UNIT} {PAST}"),
    ("next_{unit}", f"(?:next|nxt|coming|following) {UNIT}"),
    ("next_{unit}", f"{ARTICLE}?{UNIT} {FUTURE}"),
    ("yesterday", "yesterdays?|yday|yest|last night|(?:ال)?امس|البارحه?|امبارح"),
    ("tomorrow", "tomorrows?|tomorow|tomoro|tmrw|tmrow|tmr|tmw|غدا|الغد|يوم غد|بكره|بكرا|بكري|باكر|باجر"),
    ("this_{unit}", f"(?:this|ths|current|(?:end|start|beginning|rest) of the|for the|over the) {UNIT}"),
    ("this_{unit}", f"{UNIT} (?:to date|so far|began|started)"),
    ("this_{unit}", f"(?:(?:هذا|هذه|هذي|ذا|ذي|ها) ال|هال){UNIT}"),
    ("this_{unit}", f"{ARTICLE}{UNIT} (?:هذا|هذي|هذه|ذا|ذي|دا|ده|دي|هادا|الحاليه?|الجاري)"),
    ("today", "todays?|tdy|tonight|this (?:morning|afternoon|evening)"),
    (
        "today",
        f"(?<!حسب )(?<!في )(?:ال|لل|هال)يوم(?! {DAY_QUALIFIER})|الليله",
    ),
    ("this_year", "ytd"),
    ("this_month", "mtd"),
    ("this_{unit}", f"{ARTICLE}{UNIT}"),
    ("year:{year}", YEAR),
]
# A conjunction or a preposition may be attached to the first word, but "بالسنه" means "per year".
PERIOD_PATTERNS = [
    (name, re.compile(f"(?<![^ ])و?(?:[لف]|ب(?!اليوم|ال(?:سنه|شهر|اسبوع)$))?(?:{phrase})(?![^ ])"))
    for name, phrase in PERIOD_PHRASES
]


def find_period(words: list[str]) -> tuple[str, range] | None:
    """Return the name of the period in `words`, and the indexes of the words that state it."""
    for name, pattern in PERIOD_PATTERNS:
        if found := find_phrase(pattern, words):
            match, indexes = found
            fields = {field: FIELD_PARSERS[field](match) for field in match.groupdict()}
            return name.format_map(fields), indexes
    return None


def is_calendar_name(word: str) -> bool:
    period = find_period([word])
    return word.isdigit() or (period is not None and period[0].startswith("month:"))
