from sqlalchemy import ColumnElement, Select, func

from sadu.assistant.answers.context import AnswerContext, cite_item
from sadu.assistant.answers.date_ranges import DateRange
from sadu.assistant.answers.wording import Noun, Phrase
from sadu.assistant.schemas import AssistantAnswer, AssistantChart, AssistantChartPoint, AssistantListItem
from sadu.core.formatting import isolate_text
from sadu.projects.access import select_projects, select_tasks
from sadu.projects.models import Project, Task, TaskStatus

TASKS = Noun("task", "tasks", "مهمة واحدة", "مهمتان", "مهام", "مهمة", "مهمة")
OPEN_TASKS = Noun(
    "open task",
    "open tasks",
    "مهمة واحدة مفتوحة",
    "مهمتان مفتوحتان",
    "مهام مفتوحة",
    "مهمة مفتوحة",
    "مهمة مفتوحة",
)
DUE_TASKS = Noun(
    "task due",
    "tasks due",
    "مهمة واحدة مستحقة",
    "مهمتان مستحقتان",
    "مهام مستحقة",
    "مهمة مستحقة",
    "مهمة مستحقة",
)
OVERDUE_TASKS = Noun(
    "overdue task",
    "overdue tasks",
    "مهمة واحدة متأخرة",
    "مهمتان متأخرتان",
    "مهام متأخرة",
    "مهمة متأخرة",
    "مهمة متأخرة",
)
STATUS_PHRASES: dict[TaskStatus, Phrase] = {
    "todo": Phrase("To do", "لم تبدأ"),
    "in_progress": Phrase("In progress", "قيد التنفيذ"),
    "done": Phrase("Done", "منجزة"),
}


def select_assigned_tasks(context: AnswerContext) -> Select[Task]:
    query = select_tasks(context.user).where(Task.assignee_id == (context.person or context.user).id)
    return query.where(Task.project_id == context.project.id) if context.project else query


def describe_assignment(context: AnswerContext, tasks: str, period: DateRange | None = None) -> str:
    """A sentence that says who has `tasks`, without its full stop."""
    scope = context.describe_scope(period)
    if context.person is None:
        return context.writer.choose_text(f"You have {tasks}{scope}", f"لديك {tasks}{scope}")
    name = isolate_text(context.person.display_name)
    return context.writer.choose_text(
        f"In your projects, {name} has {tasks}{scope}", f"في مشاريعك، لدى {name} {tasks}{scope}"
    )


def answer_no_tasks(context: AnswerContext, noun: Noun, period: DateRange | None = None) -> AssistantAnswer:
    owner = isolate_text(context.person.display_name) if context.person else None
    arabic_owner = f"لدى {owner} في مشاريعك" if owner else "لديك"
    return AssistantAnswer(
        summary=context.writer.choose_text(
            f"{describe_assignment(context, f'no {noun.plural}', period)}.",
            f"لا توجد {noun.few} {arabic_owner}{context.describe_scope(period)}.",
        )
    )


async def list_unfinished_tasks(
    context: AnswerContext, noun: Noun, *conditions: ColumnElement[bool], period: DateRange | None = None
) -> AssistantAnswer:
    writer = context.writer
    rows, total_count = await context.fetch_listed_rows(
        select_assigned_tasks(context)
        .add_columns(Project.name)
        .join(Project, Project.id == Task.project_id)
        .where(Task.status != "done", *conditions)
        .order_by(Task.due_date.nulls_last(), Task.title)
    )
    if not rows:
        return answer_no_tasks(context, noun, period)
    count = writer.format_count(total_count, noun)
    due_word = writer.choose_text("due", "موعدها")
    return AssistantAnswer(
        summary=f"{describe_assignment(context, count, period)}.{context.describe_truncation(total_count)}",
        emphasis=count,
        items=[
            AssistantListItem(
                title=task.title,
                detail=writer.join_details(
                    isolate_text(project_name),
                    f"{due_word} {writer.format_day(task.due_date)}" if task.due_date else None,
                ),
            )
            for task, project_name, _ in rows
        ],
        sources=[cite_item("task", task.id, task.title) for task, *_ in rows],
    )


async def answer_tasks_open(context: AnswerContext) -> AssistantAnswer:
    if context.interpretation.period:
        return await answer_tasks_due(context)
    return await list_unfinished_tasks(context, OPEN_TASKS)


async def answer_tasks_due(context: AnswerContext) -> AssistantAnswer:
    period = context.get_period("next_7_days", is_future=True)
    return await list_unfinished_tasks(
        context, DUE_TASKS, Task.due_date.between(period.start, period.end), period=period
    )


async def answer_tasks_overdue(context: AnswerContext) -> AssistantAnswer:
    return await list_unfinished_tasks(context, OVERDUE_TASKS, Task.due_date < context.writer.today)


async def answer_tasks_by_status(context: AnswerContext) -> AssistantAnswer:
    """All tasks of the named project, or else the tasks of one assignee."""
    writer = context.writer
    project = None if context.person else context.project
    tasks = (
        select_tasks(context.user).where(Task.project_id == project.id)
        if project
        else select_assigned_tasks(context)
    )
    rows = await context.session.execute(
        tasks.with_only_columns(Task.status, func.count()).group_by(Task.status)
    )
    counts = dict.fromkeys(STATUS_PHRASES, 0) | {row[0]: row[1] for row in rows}
    if not any(counts.values()):
        return answer_no_tasks(context, TASKS)
    total = writer.format_count(sum(counts.values()), TASKS)
    if project:
        opening = writer.choose_text(
            f"{isolate_text(project.name)} has {total}", f"في {isolate_text(project.name)} {total}"
        )
    else:
        opening = describe_assignment(context, total)
    series = [
        AssistantChartPoint(
            label=writer.choose_text(*STATUS_PHRASES[status]),
            value=count,
            value_text=writer.format_number(count),
        )
        for status, count in counts.items()
    ]
    separator = writer.choose_text(", ", "، ")
    subject = project.name if project else (context.person or context.user).display_name
    projects = await context.session.scalars(
        select_projects(context.user)
        .where(Project.id.in_(tasks.with_only_columns(Task.project_id)))
        .order_by(Project.name)
    )
    period_note = writer.choose_text(
        " This is the status now; I cannot limit it to a period.",
        " هذه حالتها الآن، ولا يمكنني حصرها في فترة.",
    )
    breakdown = separator.join(f"{point.value_text} {point.label.lower()}" for point in series)
    return AssistantAnswer(
        summary=f"{opening}: {breakdown}.{period_note if context.interpretation.period else ''}",
        emphasis=total,
        chart=AssistantChart(
            kind=context.interpretation.chart_kind or "pie",
            title=writer.choose_text("Tasks by status", "المهام حسب الحالة")
            + separator
            + isolate_text(subject),
            series=series,
        ),
        sources=[cite_item("project", source.id, source.name) for source in projects],
    )
