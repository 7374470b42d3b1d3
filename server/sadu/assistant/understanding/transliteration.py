"""Compares a name in Arabic letters with its usual spellings in Latin letters."""

import re
from functools import lru_cache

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
    *letters, last_letter = list(DOUBLED_LETTER.sub(r"\1", arabic_word))
    spellings = [LATIN_SPELLINGS.get(letter, "") for letter in letters]
    last_spelling = FINAL_SPELLINGS.get(last_letter, LATIN_SPELLINGS.get(last_letter, ""))
    return re.compile(SHORT_VOWEL.join([*spellings, last_spelling]))


def is_transliteration(arabic_word: str, latin_word: str) -> bool:
    return compile_latin_pattern(arabic_word).fullmatch(DOUBLED_LETTER.sub(r"\1", latin_word)) is not None
