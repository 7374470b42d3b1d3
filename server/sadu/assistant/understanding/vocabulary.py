"""Which words are ordinary question words, and which are misspellings, names or search terms."""

from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from sadu.assistant.understanding.examples import load_examples
from sadu.assistant.understanding.interpretation import Intent
from sadu.assistant.understanding.lexicon import (
    CONCEPTS_BY_ENTRY,
    EXPANSIONS,
    FILLER_WORDS,
    FUNCTION_WORDS,
    PASSAGE_FRAME_WORDS,
    PERIOD_WORDS,
    find_concepts,
    find_synonyms,
    is_generic_word,
    is_listed,
)
from sadu.assistant.understanding.words import MARKERS, list_word_forms

MIN_CORRECTED_LENGTH = 4
MIN_SUBSTITUTED_LENGTH = 7
MAX_SEARCH_WORDS = 8
# Words of these concepts name the thing that is searched for, even where an example has them.
SUBJECT_CONCEPTS = frozenset({"benefit", "document_kind", "policy"})
FRAME_CONCEPTS: dict[Intent, frozenset[str]] = {
    "announcements_recent": frozenset({"announcement", "company", "new"}),
    "document_search": frozenset({"document", "search"}),
    "document_status": frozenset({"approve", "document", "reject", "status", "submit", "waiting"}),
    "message_search": frozenset({"message", "say", "search"}),
    "passage_search": frozenset({"entitled", "quantity"}),
    "person_lookup": frozenset({"contact", "role", "search"}),
}


@cache
def load_vocabulary() -> frozenset[str]:
    example_words = {word for example in load_examples() for word in example.list_literal_words()}
    return FUNCTION_WORDS | PERIOD_WORDS | MARKERS | example_words


@cache
def load_correction_targets() -> list[str]:
    concept_words = {word for word in load_vocabulary() if find_concepts(word)}
    keywords = concept_words | {entry for entry in CONCEPTS_BY_ENTRY if entry.isalpha()}
    return [*sorted(PERIOD_WORDS), *sorted(word for word in keywords if "leisure" not in find_concepts(word))]


@cache
def load_frame_words(intent: Intent) -> frozenset[str]:
    """Return the words that phrase a question of `intent` and say nothing about its subject."""
    if intent == "passage_search":
        return PASSAGE_FRAME_WORDS
    examples = [example for example in load_examples() if example.intent == intent]
    if intent == "person_lookup":
        # The other examples have job titles and departments, which are search terms.
        examples = [example for example in examples if "{person}" in example.template]
    words = {word for example in examples for word in example.list_literal_words()}
    return frozenset(
        form for word in words if not is_subject_word(word) for form in (word, word.removeprefix("ال"))
    )


def is_subject_word(word: str) -> bool:
    has_synonyms = bool(find_synonyms(word)) and not is_generic_word(word)
    return has_synonyms or not SUBJECT_CONCEPTS.isdisjoint(find_concepts(word))


def is_known_word(word: str) -> bool:
    return is_listed(word, load_vocabulary()) or word.isdigit() or bool(find_concepts(word))


def correct_spelling(word: str) -> str:
    """Replace an unknown word by a keyword that is one edit away."""
    if len(word) < MIN_CORRECTED_LENGTH or is_known_word(word):
        return word
    matches = process.extract(word, load_correction_targets(), scorer=OSA.distance, score_cutoff=1)
    return next((keyword for keyword, _, _ in matches if is_likely_typo(word, keyword)), word)


def is_likely_typo(word: str, keyword: str) -> bool:
    """Words that differ in their first letter, and short words with a foreign letter, tend to be distinct."""
    if word[0] != keyword[0]:
        return False
    is_omission_or_swap = len(word) < len(keyword) or set(word) == set(keyword)
    return is_omission_or_swap or len(word) >= MIN_SUBSTITUTED_LENGTH


def list_search_words(topic_words: list[str], intent: Intent) -> list[str]:
    frame_words = load_frame_words(intent) | FILLER_WORDS
    frame_concepts = FRAME_CONCEPTS.get(intent, frozenset())
    search_words = [
        word
        for word in topic_words
        if frame_words.isdisjoint(list_word_forms(word))
        and frame_concepts.isdisjoint(find_concepts(correct_spelling(word)))
    ]
    return " ".join(EXPANSIONS.get(word, word) for word in search_words).split()[:MAX_SEARCH_WORDS]
