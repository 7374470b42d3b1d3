"""Turns a question into an Interpretation. It is CPU-bound and reads no database."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from sadu.assistant.understanding.classifier import Reading, load_classifier
from sadu.assistant.understanding.compound_periods import extract_period
from sadu.assistant.understanding.interpretation import ChartKind, Intent, Interpretation
from sadu.assistant.understanding.language import detect_language
from sadu.assistant.understanding.lexicon import (
    CONNECTIVES,
    FOLLOW_UP_WORDS,
    FUNCTION_WORDS,
    PAST_TENSE_WORDS,
    find_concepts,
    is_listed,
)
from sadu.assistant.understanding.names import Name, NameMatch, find_name
from sadu.assistant.understanding.periods import is_calendar_name
from sadu.assistant.understanding.unknown_names import has_unknown_person_name, has_unknown_project_name
from sadu.assistant.understanding.vocabulary import correct_spelling, is_known_word
from sadu.assistant.understanding.words import (
    MARKERS,
    PERIOD_MARKER,
    PERSON_MARKER,
    PROJECT_MARKER,
    mask_words,
    split_words,
)
from sadu.core.schemas import Language

# Below this lead over the second reading, the answer also offers the other readings.
CONFIDENT_MARGIN = 0.3
# Below this score, and without that lead, it offers only the readings.
MIN_ANSWER_SCORE = -0.45
MAX_READINGS = 3
# Bounds the comparisons with a large directory. Later words are still classified.
MAX_NAME_SEARCH_WORDS = 30

CHART_KIND_WORDS: dict[ChartKind, re.Pattern[str]] = {
    "pie": re.compile("pie|donut|doughnut|(?:ال|ب|ك)?(?:دايري|دايريه|دايريا|دايره|فطيره|باي)"),
    "line": re.compile("line|trend|curve|(?:ال|ب|ك)?(?:خطي|خطيا|خط|منحني)"),
    "bar": re.compile("bars?|columns?|histogram|(?:ال|بال|ب|ك)?(?:اعمده|شريطي|عمودي|بار)"),
}
# An own-hours question that names a colleague is about that colleague's hours.
OWN_HOURS_INTENTS = frozenset({"hours_total", "hours_by_project", "hours_by_day"})


@dataclass(frozen=True)
class Directory:
    """The names that a question may refer to: the user's projects and active colleagues."""

    projects: Sequence[Name]
    people: Sequence[Name]


def find_chart_kind(words: list[str]) -> ChartKind | None:
    return next((kind for kind, word in CHART_KIND_WORDS.items() if any(map(word.fullmatch, words))), None)


def find_names(words: list[str], directory: Directory) -> tuple[NameMatch | None, NameMatch | None]:
    """Return the project and the person. Where both match the same words, the longer match wins."""
    project = find_name(words[:MAX_NAME_SEARCH_WORDS], directory.projects)
    # A first name such as علي is also an ordinary word, so it counts only before a family name.
    candidate_words = [
        "" if is_known_word(word) and is_known_word(next_word) else word
        for word, next_word in pairwise([*words[:MAX_NAME_SEARCH_WORDS], PERSON_MARKER])
    ]
    person = find_name(candidate_words, directory.people)
    if project and person and set(project.indexes) & set(person.indexes):
        return (project, None) if len(project.indexes) > len(person.indexes) else (None, person)
    return project, person


def is_follow_up(masked_words: list[str], previous: Interpretation) -> bool:
    other_words = [word for word in masked_words if word not in MARKERS and not find_chart_kind([word])]
    if len(other_words) == len(masked_words) or previous.intent == "out_of_scope":
        return False
    return all(is_listed(word, FOLLOW_UP_WORDS) or "chart" in find_concepts(word) for word in other_words)


def is_awaiting_name(interpretation: Interpretation) -> bool:
    is_ambiguous = len(interpretation.person_ids) > 1 or len(interpretation.project_ids) > 1
    lacks_project = interpretation.intent == "project_members" and not interpretation.project_ids
    is_unknown = interpretation.names_unknown_project or interpretation.names_unknown_person
    return is_ambiguous or lacks_project or is_unknown


def list_close_intents(readings: list[Reading]) -> list[Intent]:
    """Return the likeliest intents if the best has no clear lead, and otherwise nothing."""
    min_score = readings[0].score - CONFIDENT_MARGIN
    intents = [reading.intent for reading in readings[:MAX_READINGS] if reading.score > min_score]
    return [intent for intent in intents if intent != "out_of_scope"] if len(intents) > 1 else []


def parse_question(
    question: str, directory: Directory, default_language: Language, previous: Interpretation | None = None
) -> Interpretation:
    words = split_words(question.replace("<", " "))
    project, person = find_names(words, directory)
    named_words = mask_words(words, person.indexes, PERSON_MARKER) if person else words
    if project and (project.is_complete or len(project.indexes) > 1):
        named_words = mask_words(named_words, project.indexes, PROJECT_MARKER)
    corrected_words = [correct_spelling(word) for word in named_words]
    period, masked_words = extract_period(corrected_words)
    slots = {
        "period": period,
        "chart_kind": find_chart_kind(masked_words),
        "project_ids": project.ids if project else [],
        "person_ids": person.ids if person else [],
    }
    language = detect_language(corrected_words)
    slot_words = mask_words(masked_words, project.indexes, PROJECT_MARKER) if project else masked_words

    if previous:
        is_bare_name = set(slot_words) <= {PERSON_MARKER, PROJECT_MARKER} and not has_connective(words)
        if is_follow_up(slot_words, previous) and (is_awaiting_name(previous) or not is_bare_name):
            return refine_interpretation(previous, language=language, **slots)

    readings = load_classifier().rank_intents(masked_words)
    close_intents = list_close_intents(readings)
    interpretation = Interpretation(
        intent=readings[0].intent,
        language=language or detect_language(words) or default_language,
        readings=close_intents,
        is_unsure=len(close_intents) > 1 and readings[0].score < MIN_ANSWER_SCORE,
        is_past_tense=any(is_listed(word, PAST_TENSE_WORDS) for word in words),
        names_unknown_project=project is None and has_unknown_project_name(masked_words),
        names_unknown_person=person is None
        and has_unknown_person_name(question, slot_words[:MAX_NAME_SEARCH_WORDS], readings[0].intent),
        topic_words=list_topic_words(words, masked_words),
        **slots,
    )
    return redirect_intent(interpretation)


def has_connective(words: list[str]) -> bool:
    return any(is_listed(word, CONNECTIVES) for word in words) or "".join(words).startswith("و")


def list_topic_words(words: list[str], masked_words: list[str]) -> list[str]:
    """Return the words as typed, without grammar and the person. A month may be part of a file name."""
    topic_words = [
        word
        for word, masked_word in zip(words, masked_words, strict=True)
        if masked_word != PERSON_MARKER
        and (masked_word != PERIOD_MARKER or is_calendar_name(word))
        and not is_listed(word, FUNCTION_WORDS)
    ]
    return list(dict.fromkeys(topic_words))


def redirect_intent(interpretation: Interpretation) -> Interpretation:
    if interpretation.person_ids and interpretation.intent in OWN_HOURS_INTENTS:
        return interpretation.model_copy(update={"intent": "team_hours"})
    if interpretation.chart_kind == "pie" and interpretation.intent == "tasks_open":
        return interpretation.model_copy(update={"intent": "tasks_by_status"})
    return interpretation


def refine_interpretation(previous: Interpretation, **changes: object) -> Interpretation:
    """Apply the non-empty `changes` of a follow-up or a choice, which also accepts the reading."""
    changes = {field: value for field, value in changes.items() if value}
    accepted: dict[str, object] = {"readings": [], "is_unsure": False}
    if "project_ids" in changes:
        accepted["names_unknown_project"] = False
    if changes.keys() & {"intent", "person_ids", "project_ids"}:
        accepted["names_unknown_person"] = False
    return redirect_intent(previous.model_copy(update=accepted | changes))
