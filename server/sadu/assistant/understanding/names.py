"""Finds the colleague or project that a question names, despite typos, clitics and a change of script."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz import fuzz, process

from sadu.assistant.understanding.lexicon import FUNCTION_WORDS, find_concepts
from sadu.assistant.understanding.transliteration import find_transliterations
from sadu.assistant.understanding.vocabulary import is_known_word
from sadu.assistant.understanding.words import list_word_forms, split_words

EXACT_SCORE = 100.0
MIN_FUZZY_SCORE = 82
MIN_FUZZY_LENGTH = 5
MIN_NAME_LENGTH = 3


@dataclass(frozen=True)
class Name:
    id: uuid.UUID
    text: str


@dataclass(frozen=True)
class NameMatch:
    """`ids` has every name that matches equally well."""

    ids: list[uuid.UUID]
    indexes: range
    is_complete: bool


@lru_cache(maxsize=20_000)
def split_name(text: str) -> tuple[str, ...]:
    return tuple(word for word in split_words(text) if word != "al" and "project" not in find_concepts(word))


def list_name_forms(word: str) -> list[str]:
    """Family names occur with and without the article."""
    stem = word.removeprefix("ال").removeprefix("al")
    return [word, stem] if stem != word and len(stem) > MIN_NAME_LENGTH else [word]


def match_form(form: str, name_forms: list[str]) -> dict[str, float]:
    """Score the `name_forms` that are `form`, a misspelling of it, or its spelling in the other script."""
    matches = process.extract(form, name_forms, scorer=fuzz.ratio, score_cutoff=MIN_FUZZY_SCORE, limit=None)
    scores = {
        name_form: score
        for name_form, score, _ in matches
        if score == EXACT_SCORE or len(name_form) >= MIN_FUZZY_LENGTH
    }
    if len(form) >= MIN_NAME_LENGTH:
        scores.update(dict.fromkeys(find_transliterations(form, name_forms), EXACT_SCORE))
    return scores


def score_words(words: list[str], name_words: set[str]) -> dict[str, dict[int, float]]:
    """Map each name word to the indexes of the question words that resemble it, with their scores."""
    name_words_by_form = defaultdict(list)
    for name_word in name_words:
        for name_form in list_name_forms(name_word):
            name_words_by_form[name_form].append(name_word)
    name_forms = list(name_words_by_form)
    scores: dict[str, dict[int, float]] = defaultdict(dict)
    for index, word in enumerate(words):
        for form in list_word_forms(word):
            for name_form, score in match_form(form, name_forms).items():
                for name_word in name_words_by_form[name_form]:
                    scores[name_word][index] = max(score, scores[name_word].get(index, 0))
    return scores


def is_distinctive(words: list[str]) -> bool:
    """One ordinary word of questions, such as "staff", does not identify "Staff Portal"."""
    content_words = [word for word in words if word not in FUNCTION_WORDS]
    return len(content_words) > 1 or any(
        len(word) >= MIN_NAME_LENGTH and not is_known_word(word) for word in content_words
    )


def find_name(words: list[str], names: Sequence[Name]) -> NameMatch | None:
    if not any(words):
        return None
    scores = score_words(words, {word for name in names for word in split_name(name.text)})
    ids_by_rank: dict[tuple[float, bool], list[uuid.UUID]] = {}
    indexes_by_rank: dict[tuple[float, bool], range] = {}
    for name in names:
        name_words = split_name(name.text)
        hits = {index: score for word in name_words for index, score in scores.get(word, {}).items()}
        if not hits:
            continue
        indexes = find_longest_run(sorted(hits))
        is_complete = len(indexes) >= len(name_words)
        if is_distinctive([words[index] for index in indexes]):
            rank = (sum(hits[index] for index in indexes), is_complete)
            ids_by_rank.setdefault(rank, []).append(name.id)
            indexes_by_rank[rank] = indexes
    if not ids_by_rank:
        return None
    best_rank = max(ids_by_rank)
    return NameMatch(ids_by_rank[best_rank], indexes_by_rank[best_rank], is_complete=best_rank[1])


def find_longest_run(indexes: list[int]) -> range:
    """Return the longest run of consecutive values in the ascending `indexes`."""
    runs: list[range] = []
    for index in indexes:
        start = runs.pop().start if runs and runs[-1].stop == index else index
        runs.append(range(start, index + 1))
    return max(runs, key=len)
