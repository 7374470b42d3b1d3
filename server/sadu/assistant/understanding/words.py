"""Tokenization, and the markers that replace the words of a period or a name."""

import re

from sadu.core.search import normalize_text

PERIOD_MARKER = "<period>"
PERSON_MARKER = "<person>"
PROJECT_MARKER = "<project>"
MARKERS = frozenset({PERIOD_MARKER, PERSON_MARKER, PROJECT_MARKER})

ARABIC_LETTER = re.compile("[\u0621-\u064a]")
# Scripts are split, so that "الـtasks" yields "ال" and "tasks".
WORD = re.compile(r"<(?:period|person|project)>|[\u0621-\u064a]+|[0-9]+|[^\W\d_\u0621-\u064a]+")
CONTRACTION_APOSTROPHE = re.compile(r"(?<=what|here|when)['’]|(?<=who|how)['’]|['’](?!s\b)")
POSSESSIVE = re.compile(r"['’]s\b")
ELONGATION = re.compile(r"([^\W\d])\1{2,}")
ARABIC_PREFIXES = ("و", "ف", "ب", "ل", "ك", "ال", "وال", "فال", "بال", "كال", "لل", "وب", "ول", "هال", "عال")
MIN_STEM_LENGTH = 2


def split_words(text: str) -> list[str]:
    plain_text = POSSESSIVE.sub("", CONTRACTION_APOSTROPHE.sub("", normalize_text(text)))
    return WORD.findall(ELONGATION.sub(r"\1", plain_text))


def is_arabic(word: str) -> bool:
    return ARABIC_LETTER.match(word) is not None


def list_word_forms(word: str) -> list[str]:
    """Return `word`, then what remains of it without each Arabic article or clitic that it may start with."""
    stems = (word.removeprefix(prefix) for prefix in ARABIC_PREFIXES if word.startswith(prefix))
    return [word, *(stem for stem in stems if len(stem) >= MIN_STEM_LENGTH)]


def mask_words(words: list[str], indexes: range, marker: str) -> list[str]:
    return [marker if index in indexes else word for index, word in enumerate(words)]


def find_phrase(pattern: re.Pattern[str], words: list[str]) -> tuple[re.Match[str], range] | None:
    """Search the space-separated `words`, and return the match with the indexes of the words it covers."""
    text = " ".join(words)
    match = pattern.search(text)
    if match is None:
        return None
    return match, range(text.count(" ", 0, match.start()), text.count(" ", 0, match.end()) + 1)
