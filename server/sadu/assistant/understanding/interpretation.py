import uuid
from typing import Literal

from pydantic import BaseModel

from sadu.core.schemas import Language

Intent = Literal[
    "hours_total",
    "hours_by_project",
    "hours_by_day",
    "team_hours",
    "timesheet_status",
    "timer_status",
    "tasks_open",
    "tasks_due",
    "tasks_overdue",
    "tasks_by_status",
    "project_progress",
    "project_members",
    "meetings_list",
    "meeting_next",
    "approvals_pending",
    "document_status",
    "document_search",
    "message_search",
    "passage_search",
    "announcements_recent",
    "unread_summary",
    "missed_calls",
    "person_lookup",
    "out_of_scope",
]
ChartKind = Literal["bar", "line", "pie"]


class Interpretation(BaseModel):
    """What a question asks for. It is stored with the turn, so that a follow-up can refine it."""

    intent: Intent
    language: Language
    # The likeliest intents, `intent` first, when the classifier's margin is small. Otherwise empty.
    readings: list[Intent] = []
    is_unsure: bool = False
    period: str | None = None
    # "Which meetings did I have in May?" is about the last May, not the next.
    is_past_tense: bool = False
    chart_kind: ChartKind | None = None
    # More than one id means that the name is ambiguous.
    project_ids: list[uuid.UUID] = []
    person_ids: list[uuid.UUID] = []
    names_unknown_project: bool = False
    names_unknown_person: bool = False
    topic_words: list[str] = []
