"""The model-labelled training questions: one file for each intent, one question on each line."""

import random
import re
from dataclasses import dataclass
from functools import cache
from typing import get_args

from sadu.assistant.understanding.interpretation import Intent
from sadu.assistant.understanding.lexicon import DATA_DIRECTORY, load_table
from sadu.assistant.understanding.words import (
    ARABIC_LETTER,
    PERIOD_MARKER,
    PERSON_MARKER,
    PROJECT_MARKER,
    split_words,
)

PLACEHOLDER = re.compile(r"\{\w+\}")
SLOT_VALUES = load_table("slots")


@dataclass(frozen=True)
class Example:
    intent: Intent
    template: str

    def list_literal_words(self) -> list[str]:
        return split_words(PLACEHOLDER.sub(" ", self.template))

    def list_questions(self) -> list[str]:
        """Fill the placeholders twice: with names that were recognized, and with names that were not."""
        generator = random.Random(self.template)
        slot_values = SLOT_VALUES["ar" if ARABIC_LETTER.search(self.template) else "en"]
        questions = []
        for markers in ({"person": PERSON_MARKER, "project": PROJECT_MARKER}, {}):
            values = {slot: generator.choice(choices) for slot, choices in slot_values.items()}
            questions.append(self.template.format_map(values | markers | {"period": PERIOD_MARKER}))
        return list(dict.fromkeys(questions))


@cache
def load_examples() -> list[Example]:
    return [
        Example(intent, line)
        for intent in get_args(Intent)
        for line in (DATA_DIRECTORY / "examples" / f"{intent}.txt").read_text(encoding="utf-8").splitlines()
        if line and not line.startswith("#")
    ]
