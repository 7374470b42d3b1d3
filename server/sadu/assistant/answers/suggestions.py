"""The questions that are offered after an answer."""

from sadu.assistant.answers.catalog import HANDLERS
from sadu.assistant.answers.wording import Phrase
from sadu.assistant.schemas import AssistantAnswer
from sadu.assistant.understanding.interpretation import Intent, Interpretation

PERIOD_FOLLOW_UPS = {
    "last_month": Phrase("And last month?", "والشهر الماضي؟"),
    "this_month": Phrase("And this month?", "وهذا الشهر؟"),
    "last_week": Phrase("And last week?", "والأسبوع الماضي؟"),
    "this_week": Phrase("And this week?", "وهذا الأسبوع؟"),
    "tomorrow": Phrase("And tomorrow?", "وغدًا؟"),
    "next_week": Phrase("And next week?", "والأسبوع القادم؟"),
}
OTHER_PERIODS: dict[Intent, tuple[str, str]] = {
    "hours_total": ("last_month", "this_week"),
    "hours_by_project": ("last_month", "this_month"),
    "hours_by_day": ("last_month", "last_week"),
    "team_hours": ("last_month", "this_week"),
    "tasks_due": ("next_week", "this_month"),
    "meetings_list": ("tomorrow", "next_week"),
}
RELATED_INTENTS: dict[Intent, Intent] = {
    "hours_total": "hours_by_project",
    "hours_by_day": "hours_by_project",
    "timesheet_status": "hours_by_day",
    "timer_status": "hours_total",
    "tasks_open": "tasks_overdue",
    "tasks_due": "tasks_overdue",
    "tasks_overdue": "tasks_due",
    "tasks_by_status": "tasks_open",
    "project_progress": "tasks_by_status",
    "meeting_next": "meetings_list",
    "unread_summary": "approvals_pending",
}
GENERAL_INTENTS: list[Intent] = ["unread_summary", "meeting_next", "tasks_open"]
AS_PIE = Phrase("As a pie", "كرسم دائري")
AS_BARS = Phrase("As bars", "كأعمدة")
SUGGESTION_COUNT = 3


def list_suggestions(interpretation: Interpretation, answer: AssistantAnswer) -> list[Phrase]:
    intent = interpretation.intent
    other_periods = [name for name in OTHER_PERIODS.get(intent, ()) if name != interpretation.period]
    suggestions = [PERIOD_FOLLOW_UPS[name] for name in other_periods[:1]]
    if answer.chart and answer.chart.max_value is None and intent != "hours_by_day":
        suggestions.append(AS_BARS if answer.chart.kind == "pie" else AS_PIE)
    next_intents = dict.fromkeys([RELATED_INTENTS.get(intent, intent), *GENERAL_INTENTS])
    suggestions += [HANDLERS[next_intent].question for next_intent in next_intents if next_intent != intent]
    return suggestions[:SUGGESTION_COUNT]
