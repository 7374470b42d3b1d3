from sadu.assistant.understanding.lexicon import FUNCTION_WORDS, is_listed
from sadu.assistant.understanding.vocabulary import is_known_word
from sadu.assistant.understanding.words import is_arabic
from sadu.core.schemas import Language

FUNCTION_WORD_WEIGHT = 6
KNOWN_WORD_WEIGHT = 3
UNKNOWN_WORD_WEIGHT = 1
# Arabic speakers borrow English work terms; English speakers borrow little Arabic except names.
ARABIC_KNOWN_WORD_WEIGHT = 7


def weigh_word(word: str) -> int:
    if is_arabic(word) and is_known_word(word):
        return ARABIC_KNOWN_WORD_WEIGHT
    if is_listed(word, FUNCTION_WORDS):
        return FUNCTION_WORD_WEIGHT
    return KNOWN_WORD_WEIGHT if is_known_word(word) else UNKNOWN_WORD_WEIGHT


def detect_language(words: list[str]) -> Language | None:
    """Return the language of the grammar of `words`, or None if they have no letters. Markers are ignored."""
    weights: dict[Language, int] = {}
    for word in filter(str.isalpha, words):
        language: Language = "ar" if is_arabic(word) else "en"
        weights[language] = weights.get(language, 0) + weigh_word(word)
    # On a tie, `max` returns the language of the first word.
    return max(weights, key=weights.__getitem__, default=None)
