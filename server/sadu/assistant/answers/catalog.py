"""For each intent: its answer function, a sample question, and the names that narrow its answer."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from sadu.assistant.answers import (
    documents,
    hours,
    meetings,
    messages,
    passages,
    people,
    projects,
    tasks,
    timesheets,
    updates,
)
from sadu.assistant.answers.context import AnswerContext
from sadu.assistant.answers.wording import Phrase
from sadu.assistant.schemas import AssistantAnswer
from sadu.assistant.understanding.interpretation import Intent


@dataclass(frozen=True)
class Handler:
    answer: Callable[[AnswerContext], Awaitable[AssistantAnswer]]
    question: Phrase
    uses_project: bool = False
    uses_person: bool = False


async def answer_out_of_scope(context: AnswerContext) -> AssistantAnswer:
    return AssistantAnswer(
        summary=context.writer.choose_text(
            "I can only answer questions about your work here: hours, tasks, projects, meetings, approvals, "
            "documents, messages, announcements and colleagues.",
            "أجيب عن أسئلة عملك هنا فقط: الساعات والمهام والمشاريع والاجتماعات والاعتمادات والمستندات "
            "والرسائل والإعلانات والزملاء.",
        )
    )


HANDLERS: dict[Intent, Handler] = {
    "hours_total": Handler(
        hours.answer_hours_total, Phrase("My total hours", "مجموع ساعاتي"), uses_project=True
    ),
    "hours_by_project": Handler(
        hours.answer_hours_by_project, Phrase("My hours per project", "ساعاتي لكل مشروع"), uses_project=True
    ),
    "hours_by_day": Handler(
        hours.answer_hours_by_day, Phrase("My hours per day", "ساعاتي لكل يوم"), uses_project=True
    ),
    "team_hours": Handler(
        hours.answer_team_hours, Phrase("My team's hours", "ساعات فريقي"), uses_project=True, uses_person=True
    ),
    "timesheet_status": Handler(
        timesheets.answer_timesheet_status, Phrase("My timesheet status", "حالة سجل ساعاتي")
    ),
    "timer_status": Handler(
        timesheets.answer_timer_status, Phrase("Is my timer running?", "هل المؤقت يعمل؟")
    ),
    "tasks_open": Handler(
        tasks.answer_tasks_open,
        Phrase("My open tasks", "مهامي المفتوحة"),
        uses_project=True,
        uses_person=True,
    ),
    "tasks_due": Handler(
        tasks.answer_tasks_due,
        Phrase("Tasks due soon", "المهام المستحقة قريبًا"),
        uses_project=True,
        uses_person=True,
    ),
    "tasks_overdue": Handler(
        tasks.answer_tasks_overdue,
        Phrase("My overdue tasks", "مهامي المتأخرة"),
        uses_project=True,
        uses_person=True,
    ),
    "tasks_by_status": Handler(
        tasks.answer_tasks_by_status,
        Phrase("Tasks by status", "المهام حسب الحالة"),
        uses_project=True,
        uses_person=True,
    ),
    "project_progress": Handler(
        projects.answer_project_progress, Phrase("Project progress", "تقدم المشاريع"), uses_project=True
    ),
    "project_members": Handler(
        projects.answer_project_members,
        Phrase("Project members", "أعضاء المشروع"),
        uses_project=True,
        uses_person=True,
    ),
    "meetings_list": Handler(
        meetings.answer_meetings_list, Phrase("My meetings", "اجتماعاتي"), uses_person=True
    ),
    "meeting_next": Handler(
        meetings.answer_meeting_next, Phrase("My next meeting", "اجتماعي القادم"), uses_person=True
    ),
    "approvals_pending": Handler(
        documents.answer_approvals_pending, Phrase("What needs my approval?", "ما الذي ينتظر اعتمادي؟")
    ),
    "document_status": Handler(
        documents.answer_document_status, Phrase("A document's approval status", "حالة اعتماد مستند")
    ),
    "document_search": Handler(
        documents.answer_document_search, Phrase("Search documents", "ابحث في المستندات")
    ),
    "message_search": Handler(
        messages.answer_message_search, Phrase("Search messages", "ابحث في الرسائل"), uses_person=True
    ),
    "passage_search": Handler(
        passages.answer_passage_search, Phrase("Look it up in the policies", "ابحث في السياسات")
    ),
    "announcements_recent": Handler(
        updates.answer_announcements_recent, Phrase("Latest announcements", "آخر الإعلانات")
    ),
    "unread_summary": Handler(updates.answer_unread_summary, Phrase("What did I miss?", "ماذا فاتني؟")),
    "missed_calls": Handler(
        meetings.answer_missed_calls, Phrase("My missed calls", "مكالماتي الفائتة"), uses_person=True
    ),
    "person_lookup": Handler(
        people.answer_person_lookup, Phrase("Find a colleague", "ابحث عن زميل"), uses_person=True
    ),
    "out_of_scope": Handler(answer_out_of_scope, Phrase("What can you do?", "ماذا تستطيع أن تفعل؟")),
}
