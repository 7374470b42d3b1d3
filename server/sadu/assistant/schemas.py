import uuid
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from sadu.assistant.understanding.interpretation import ChartKind, Intent
from sadu.core.schemas import Language, Schema, constrain_text

MAX_QUESTION_LENGTH = 2000

SourceType = Literal[
    "announcement",
    "conversation",
    "document",
    "meeting",
    "message",
    "person",
    "project",
    "task",
    "timesheet",
    "week",
]


class AssistantSource(Schema):
    """An item that an answer used. The `id` of a `week` of the user's own hours is a date in that week."""

    type: SourceType
    id: str
    title: str
    page: int | None = None
    # The position of a message.
    conversation_id: uuid.UUID | None = None
    sequence: int | None = None


class AssistantChartPoint(Schema):
    label: str
    value: float
    value_text: str


class AssistantChart(Schema):
    kind: ChartKind
    title: str
    series: list[AssistantChartPoint]
    # The value of a full bar, where the scale has a natural end.
    max_value: float | None = None


class AssistantListItem(Schema):
    title: str
    detail: str


class AssistantChoice(Schema):
    """One way to resolve an unclear question. The fields that are set replace those that were understood."""

    label: Annotated[str, constrain_text(MAX_QUESTION_LENGTH)]
    intent: Intent | None = None
    project_id: uuid.UUID | None = None
    person_id: uuid.UUID | None = None


class AssistantAnswer(Schema):
    summary: str
    # The part of `summary` that holds the main figure.
    emphasis: str | None = None
    quote: str | None = None
    items: list[AssistantListItem] = Field(default_factory=list)
    sources: list[AssistantSource] = Field(default_factory=list)
    chart: AssistantChart | None = None
    choices: list[AssistantChoice] = Field(default_factory=list)
    suggestions: list[str] = Field(default_factory=list)


class AssistantTurn(AssistantAnswer):
    """`answerText` is `summary`, `quote` and `items` as plain text."""

    id: uuid.UUID
    question: str
    answer_text: str
    lang: Language
    intent: Intent
    created_at: datetime


class AssistantClarification(Schema):
    turn_id: uuid.UUID
    choice: AssistantChoice


class AssistantQuestion(Schema):
    question: Annotated[str, constrain_text(MAX_QUESTION_LENGTH)]
    clarification: AssistantClarification | None = None
