"""A linear intent classifier, trained from the examples once in each process."""

import threading
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from itertools import combinations, groupby, pairwise

from sadu.assistant.understanding.examples import Example, load_examples
from sadu.assistant.understanding.interpretation import Intent
from sadu.assistant.understanding.lexicon import CONCEPTS_BY_ENTRY, find_concepts
from sadu.assistant.understanding.words import MARKERS, list_word_forms, split_words

CHARACTER_GRAM_LENGTHS = range(2, 6)
FEATURE_WEIGHTS = {"characters": 1.0, "words": 0.8, "concepts": 0.5, "concept_pairs": 0.6}
ERROR_PENALTY = 1.0
SOLVER_TOLERANCE = 0.03

TRAINING_LOCK = threading.Lock()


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
class Reading:
    intent: Intent
    # The signed distance from the intent's decision boundary. Training aims at 1 for it and -1 for others.
    score: float


class IntentClassifier:
    def __init__(self, examples: Sequence[Example]) -> None:
        # scikit-learn takes about a second to import, which workers and migrations should not pay.
        from sklearn.feature_extraction.text import TfidfVectorizer
        from sklearn.pipeline import FeatureUnion, make_pipeline
        from sklearn.svm import LinearSVC

        analyzers = {
            "characters": list_character_grams,
            "words": list_word_grams,
            "concepts": list_concepts,
            "concept_pairs": list_concept_pairs,
        }
        features = FeatureUnion(
            [(name, TfidfVectorizer(analyzer=analyze, binary=True)) for name, analyze in analyzers.items()],
            transformer_weights=FEATURE_WEIGHTS,
        )
        rows = [(question, example.intent) for example in examples for question in example.list_questions()]
        self.pipeline = make_pipeline(
            features, LinearSVC(C=ERROR_PENALTY, tol=SOLVER_TOLERANCE, dual=True, random_state=0)
        )
        self.pipeline.fit([split_words(question) for question, _ in rows], [intent for _, intent in rows])

    def rank_intents(self, words: list[str]) -> list[Reading]:
        scores = self.pipeline.decision_function([words])[0].tolist()
        readings = map(Reading, self.pipeline.classes_.tolist(), scores)
        return sorted(readings, key=lambda reading: reading.score, reverse=True)


@cache
def train_classifier() -> IntentClassifier:
    return IntentClassifier(load_examples())


def get_classifier() -> IntentClassifier:
    """The first call trains for a few seconds, so call it off the event loop."""
    with TRAINING_LOCK:
        return train_classifier()


def start_training() -> None:
    """Train in a thread, so that the process serves other requests meanwhile."""
    threading.Thread(target=get_classifier, name="classifier-training", daemon=True).start()
