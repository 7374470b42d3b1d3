"""Compares a name in Arabic letters with its usual spellings in Latin letters."""

import re
from functools import lru_cache

from sadu.assistant.understanding.words import is_arabic

LATIN_SPELLINGS = {
    "ا": "[aeiou]",
    "ب": "[bp]",
    "ت": "t",
    "ث": "th",
    "ج": "[jg]",
    "ح": "h",
    "خ": "kh",
    "د": "d",
    "ذ": "(?:th|dh|z)",
    "ر": "r",
    "ز": "z",
    "س": "s",
    "ش": "sh",
    "ص": "s",
    "ض": "(?:dh|d)",
    "ط": "t",
    "ظ": "(?:dh|th|z)",
    "ع": "[aeiou]?",
    "غ": "gh",
    "ف": "[fv]",
    "ق": "[qgk]",
    "ك": "[kc]",
    "ل": "l",
    "م": "m",
    "ن": "n",
    "ه": "h",
    "و": "(?:ou|[wou])",
    "ي": "(?:ie|[yie])",
}
# Normalization folds ة into ه and ى into ي, and both sound as "a" at the end of a name.
FINAL_SPELLINGS = {"ه": "(?:ah|a|h)", "ي": "(?:ie|[yiea])", "ع": "[aeiou]?"}
SHORT_VOWEL = "[aeiou]?"
DOUBLED_LETTER = re.compile(r"(.)\1")


@lru_cache(maxsize=20_000)
def compile_latin_pattern(arabic_word: str) -> re.Pattern[str]:
    *letters, last_letter = list(collapse_doubles(arabic_word))
    spellings = [LATIN_SPELLINGS.get(letter, "") for letter in letters]
    last_spelling = FINAL_SPELLINGS.get(last_letter, LATIN_SPELLINGS.get(last_letter, ""))
    return re.compile(SHORT_VOWEL.join([*spellings, last_spelling]))


@lru_cache(maxsize=20_000)
def collapse_doubles(word: str) -> str:
    return DOUBLED_LETTER.sub(r"\1", word)


def find_transliterations(word: str, candidates: list[str]) -> list[str]:
    """Return the `candidates` that spell `word` in the other script."""
    if is_arabic(word):
        pattern = compile_latin_pattern(word)
        return [candidate for candidate in candidates if pattern.fullmatch(collapse_doubles(candidate))]
    latin_word = collapse_doubles(word)
    arabic_candidates = filter(is_arabic, candidates)
    return [
        candidate for candidate in arabic_candidates if compile_latin_pattern(candidate).fullmatch(latin_word)
    ]
