"""Trains the assistant's intent classifier, and stores it in the server's source."""

import hashlib

import numpy

from sadu.assistant.understanding.classifier import MODEL_PATH
from sadu.assistant.understanding.examples import load_examples
from sadu.assistant.understanding.features import FEATURE_GROUPS
from sadu.assistant.understanding.interpretation import Intent
from sadu.assistant.understanding.words import split_words

SOLVER_OPTIONS = {"C": 1.0, "tol": 0.03, "dual": True, "random_state": 0}


def list_training_rows() -> list[tuple[list[str], Intent]]:
    return [
        (split_words(question), example.intent)
        for example in load_examples()
        for question in example.list_questions()
    ]


def compute_training_digest() -> str:
    """A hash of all that training depends on. The weights themselves vary slightly between machines."""
    rows = [
        ([(group.weight, group.list_features(words)) for group in FEATURE_GROUPS], intent)
        for words, intent in list_training_rows()
    ]
    return hashlib.sha256(repr((rows, SOLVER_OPTIONS)).encode()).hexdigest()


def train_model() -> None:
    # scikit-learn takes about a second to import, which the other commands should not pay.
    from sklearn.feature_extraction.text import TfidfVectorizer
    from sklearn.pipeline import FeatureUnion
    from sklearn.svm import LinearSVC

    questions, intents = zip(*list_training_rows(), strict=True)
    vectorizers = {group.name: TfidfVectorizer(analyzer=group.list_features) for group in FEATURE_GROUPS}
    union = FeatureUnion(
        list(vectorizers.items()), transformer_weights={group.name: group.weight for group in FEATURE_GROUPS}
    )
    classifier = LinearSVC(**SOLVER_OPTIONS).fit(union.fit_transform(questions), intents)
    features = [name for vectorizer in vectorizers.values() for name in vectorizer.get_feature_names_out()]
    numpy.savez_compressed(
        MODEL_PATH,
        training_digest=compute_training_digest(),
        intents=classifier.classes_,
        # An array of strings would pad each feature to the longest, at four bytes a character.
        features=numpy.frombuffer("\n".join(features).encode(), numpy.uint8),
        inverse_frequencies=numpy.concatenate([vectorizer.idf_ for vectorizer in vectorizers.values()]),
        weights=classifier.coef_.T.astype(numpy.float16),
        intercepts=classifier.intercept_,
    )
