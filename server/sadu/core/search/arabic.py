"""Light stemming of a normalized Arabic word. Every pattern is valid in Python and in PostgreSQL."""

import re

from sadu.core.search.lexicon import WORD_FORMS

WORD = re.compile("[ء-ي]+")
MIN_STEM_LENGTH = 3
# Shorter results are often unrelated words: تأمين is not a plural of تام, nor لجنة a form of جنة.
MIN_AMBIGUOUS_STEM_LENGTH = 4

ARTICLE = "(?:[وف]?(?:[بك]?ال|لل))"
PRONOUN = "(?:ها|هما|هم|هن|كما|كم|كن|نا|ه|ك|ي)"
WORD_START = "(?<![ء-ي])"
CLITICS = f"{WORD_START}(?:{ARTICLE}|[وف]?[بل]?|عبدال|عبد|ابو)"
OPTIONAL_ARTICLE = f"{WORD_START}{ARTICLE}?"
# Before a two-letter word: a digit, a Latin letter or the end of ARTICLE.
PRECEDING_CHARACTERS = "[0-9a-zل]"
WORD_END = "(?![ء-ي])"
ANY_ENDING = f"(?:ه|ا|ون|ت?[اي]ن|(?:ا?ت|[وي])?{PRONOUN}|ات|و)?{WORD_END}"
FEMININE_ENDING = f"(?:ه|ت[اي]ن|ا?ت{PRONOUN}|ات){WORD_END}"

# The ending, what replaces it, and the least length of the rest.
SUFFIX_RULES = [
    (re.compile(f"ات{PRONOUN}?$"), "", MIN_STEM_LENGTH),
    (re.compile(f"ات{PRONOUN}?$"), "ه", 2),
    (re.compile(f"ت(?:{PRONOUN}|[اي]ن)$"), "ه", 2),
    (re.compile("(?:ون|ين|و)$"), "", MIN_AMBIGUOUS_STEM_LENGTH),
    (re.compile("(?:ها|هم|كم|نا)$"), "", MIN_STEM_LENGTH),
    (re.compile(f"ا[يو]{PRONOUN}$"), "اء", MIN_STEM_LENGTH),
]
# These are usually part of the word, so they are removed only where the rest is in the lexicon.
AMBIGUOUS_SUFFIX = re.compile("(?:[اي]ن|[هكيا])$")


def remove_article(word: str) -> str:
    base = re.sub(f"^{ARTICLE}", "", word)
    return base if len(base) >= MIN_STEM_LENGTH or base in WORD_FORMS else word


def list_stems(word: str) -> set[str]:
    """`word`, its forms without a suffix, and their singulars and broken plurals."""
    if word in WORD_FORMS:
        return WORD_FORMS[word]
    stems = {word}
    for suffix, replacement, min_length in SUFFIX_RULES:
        match = suffix.search(word)
        if match and match.start() >= min_length:
            stems.add(word[: match.start()] + replacement)
    if (stem := AMBIGUOUS_SUFFIX.sub("", word)) in WORD_FORMS:
        stems.add(stem)
    return stems.union(*(WORD_FORMS.get(stem, ()) for stem in stems))


def get_prefix_pattern(stem: str) -> str:
    """A one-letter clitic before a two-letter stem usually spells another word: فرد is not ف and رد."""
    return CLITICS if len(stem) >= MIN_STEM_LENGTH else OPTIONAL_ARTICLE


def build_stem_pattern(stem: str) -> tuple[list[str], str]:
    """Return substrings of which every inflection of `stem` has one, and the pattern of those inflections."""
    if stem.endswith("ه") and len(stem) >= MIN_STEM_LENGTH:
        last_letters, ending = "هتا", FEMININE_ENDING
    elif stem.endswith("اء"):
        last_letters, ending = "ءيو", f"(?:ء{ANY_ENDING}|[يو]{PRONOUN}{WORD_END})"
    else:
        return [stem], stem + ANY_ENDING
    base = stem[:-1]
    # A base of two letters has no trigram without the letter that follows it.
    substrings = [base] if len(base) >= MIN_STEM_LENGTH else [base + letter for letter in last_letters]
    return substrings, base + ending


def list_patterns(word: str) -> list[tuple[str, str]]:
    """Return the alternatives that match `word`, each with a substring that its matches contain."""
    base = word if word in WORD_FORMS else remove_article(word)
    prefixes_by_stem = {
        stem: get_prefix_pattern(stem) for stem in sorted(list_stems(base) | list_stems(word))
    }
    if base == word and word not in WORD_FORMS and word[0] in "وبل":
        # The letter may belong to the word, so no other clitic may take its position: وصول is not فصول.
        for stem in sorted(list_stems(word[1:])):
            if len(stem) >= MIN_AMBIGUOUS_STEM_LENGTH or stem in WORD_FORMS:
                prefixes_by_stem.setdefault(stem, OPTIONAL_ARTICLE)
    patterns: list[tuple[str, str]] = []
    for stem, prefix in prefixes_by_stem.items():
        substrings, pattern = build_stem_pattern(stem)
        patterns.extend((substring, prefix + pattern) for substring in substrings)
    if word.startswith("ابو") and len(name := word.removeprefix("ابو")) >= MIN_STEM_LENGTH:
        patterns.append((name, f"{WORD_START}ابو {name}{WORD_END}"))
    # The last alternative finds a word that is still being typed.
    return [*patterns, (word, get_prefix_pattern(word) + word)]
