"""The features of a question that the intent classifier weighs."""

from collections.abc import Callable
from dataclasses import dataclass
from itertools import combinations, groupby, pairwise

from sadu.assistant.understanding.lexicon import CONCEPTS_BY_ENTRY, find_concepts
from sadu.assistant.understanding.words import MARKERS, list_word_forms

CHARACTER_GRAM_LENGTHS = range(2, 6)


def list_character_grams(words: list[str]) -> list[str]:
    padded_words = [f" {word} " for word in words if word not in MARKERS]
    return [
        word[start : start + length]
        for word in padded_words
        for length in CHARACTER_GRAM_LENGTHS
        for start in range(len(word) - length + 1)
    ]


def list_word_grams(words: list[str]) -> list[str]:
    distinct_words = [word for word, _ in groupby(words)]
    forms = [form for word in distinct_words for form in list_word_forms(word)]
    return [*forms, *map(" ".join, pairwise(["^", *distinct_words, "$"]))]


def list_concepts(words: list[str]) -> list[str]:
    phrases = (f"{first}_{second}" for first, second in pairwise(words))
    concepts = {concept for word in words for concept in find_concepts(word)}
    concepts.update(concept for phrase in phrases for concept in CONCEPTS_BY_ENTRY.get(phrase, ()))
    return sorted(concepts | (MARKERS & set(words)))


def list_concept_pairs(words: list[str]) -> list[str]:
    return list(map(" ".join, combinations(list_concepts(words), 2)))


@dataclass(frozen=True)
class FeatureGroup:
    """The values of a group's features in one question form a vector whose length is `weight`."""

    name: str
    extract: Callable[[list[str]], list[str]]
    weight: float

    def list_features(self, words: list[str]) -> list[str]:
        return sorted({f"{self.name}:{feature}" for feature in self.extract(words)})


FEATURE_GROUPS = [
    FeatureGroup("characters", list_character_grams, 1.0),
    FeatureGroup("words", list_word_grams, 0.8),
    FeatureGroup("concepts", list_concepts, 0.5),
    FeatureGroup("concept_pairs", list_concept_pairs, 0.6),
]
