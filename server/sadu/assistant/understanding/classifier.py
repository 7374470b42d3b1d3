"""A linear intent classifier. `python -m dev train-assistant` writes its weights to MODEL_PATH."""

from dataclasses import dataclass
from functools import cache

import numpy

from sadu.assistant.understanding.features import FEATURE_GROUPS
from sadu.assistant.understanding.interpretation import Intent
from sadu.assistant.understanding.lexicon import DATA_DIRECTORY

MODEL_PATH = DATA_DIRECTORY / "model.npz"


@dataclass(frozen=True)
class Reading:
    intent: Intent
    # The signed distance from the intent's decision boundary. Training aims at 1 for it and -1 for others.
    score: float


class IntentClassifier:
    def __init__(self) -> None:
        with numpy.load(MODEL_PATH) as model:
            self.training_digest = str(model["training_digest"])
            self.intents: list[Intent] = model["intents"].tolist()
            features = model["features"].tobytes().decode().split("\n")
            self.inverse_frequencies = model["inverse_frequencies"]
            # A row for each feature, and a column for each intent.
            self.weights = model["weights"]
            self.intercepts = model["intercepts"]
        self.index_by_feature = {feature: index for index, feature in enumerate(features)}

    def rank_intents(self, words: list[str]) -> list[Reading]:
        scores = self.intercepts.copy()
        for group in FEATURE_GROUPS:
            features = self.index_by_feature.keys() & group.list_features(words)
            if indexes := sorted(self.index_by_feature[feature] for feature in features):
                values = self.inverse_frequencies[indexes]
                scores += group.weight * values @ self.weights[indexes] / numpy.linalg.norm(values)
        readings = map(Reading, self.intents, scores.tolist())
        return sorted(readings, key=lambda reading: reading.score, reverse=True)


@cache
def load_classifier() -> IntentClassifier:
    return IntentClassifier()
