from collections.abc import Sequence

from sadu.assistant.answers.context import MAX_LISTED_ITEMS, AnswerContext, cite_item
from sadu.assistant.answers.wording import Noun
from sadu.assistant.schemas import (
    AssistantAnswer,
    AssistantChart,
    AssistantChartPoint,
    AssistantChoice,
    AssistantListItem,
)
from sadu.core.formatting import isolate_text
from sadu.projects.models import Project
from sadu.projects.queries import list_projects, load_project
from sadu.projects.schemas import ProjectDetail, ProjectSummary
from sadu.users.models import User

PROJECTS = Noun("project", "projects", "مشروع واحد", "مشروعان", "مشاريع", "مشروعًا", "مشروع")
MEMBERS = Noun("member", "members", "عضو واحد", "عضوان", "أعضاء", "عضوًا", "عضو")
MAX_LISTED_MEMBERS = 20


def answer_no_projects(context: AnswerContext) -> AssistantAnswer:
    return AssistantAnswer(
        summary=context.writer.choose_text("You are not on any project yet.", "لست عضوًا في أي مشروع بعد.")
    )


def ask_for_project(summary: str, projects: Sequence[Project | ProjectSummary]) -> AssistantAnswer:
    choices = [AssistantChoice(label=project.name, project_id=project.id) for project in projects]
    return AssistantAnswer(summary=summary, choices=choices[:MAX_LISTED_ITEMS])


def get_done_percent(project: ProjectSummary) -> int:
    """Rounded down as in the app, so that 100 means that every task is done."""
    return 100 * project.done_task_count // max(1, project.task_count)


def build_progress_chart(context: AnswerContext, projects: list[ProjectSummary]) -> AssistantChart:
    writer = context.writer
    return AssistantChart(
        # Percentages of different wholes are neither slices nor a sequence.
        kind="bar",
        title=writer.choose_text("Project progress, ", "تقدم المشاريع، ") + writer.format_day(writer.today),
        max_value=100,
        series=[
            AssistantChartPoint(
                label=project.name,
                value=get_done_percent(project),
                value_text=writer.format_percent(get_done_percent(project)),
            )
            for project in projects
        ],
    )


async def answer_project_progress(context: AnswerContext) -> AssistantAnswer:
    writer = context.writer
    conditions = [Project.id == context.project.id] if context.project else []
    projects = await list_projects(context.transaction, context.user, *conditions)
    if not projects:
        return answer_no_projects(context)
    projects.sort(key=lambda project: project.progress, reverse=True)
    top = projects[0]
    name, percent = isolate_text(top.name), writer.format_percent(get_done_percent(top))
    if len(projects) == 1:
        done, total = writer.format_number(top.done_task_count), writer.format_number(top.task_count)
        summary = writer.choose_text(
            f"{name} is {percent} complete. Tasks done: {done} of {total}.",
            f"نسبة الإنجاز في {name} {percent}. المهام المنجزة: {done} من {total}.",
        )
    else:
        count = writer.format_count(len(projects), PROJECTS)
        summary = writer.choose_text(
            f"You are on {count}. {name} is furthest along, at {percent}.",
            f"لديك {count}، والأعلى إنجازًا {name} بنسبة {percent}.",
        )
    return AssistantAnswer(
        summary=summary,
        emphasis=percent,
        chart=build_progress_chart(context, projects),
        sources=[cite_item("project", project.id, project.name) for project in projects],
    )


def describe_membership(
    context: AnswerContext, person: User, projects: list[ProjectSummary]
) -> AssistantAnswer:
    writer, name = context.writer, isolate_text(person.display_name)
    shared_projects = [project for project in projects if person.id in project.member_ids]
    if shared_projects:
        names = writer.join_names(isolate_text(project.name) for project in shared_projects)
        summary = writer.choose_text(f"{name} is on {names}.", f"{name} من أعضاء {names}.")
    else:
        names = (
            isolate_text(context.project.name)
            if context.project
            else writer.choose_text("any of your projects", "مشاريعك")
        )
        summary = writer.choose_text(f"{name} is not on {names}.", f"لم أجد {name} بين أعضاء {names}.")
    sources = [
        cite_item("project", project.id, project.name)
        for project in (projects if context.project else shared_projects)
    ]
    return AssistantAnswer(
        summary=summary, sources=[*sources, cite_item("person", person.id, person.display_name)]
    )


def list_members(context: AnswerContext, project: ProjectDetail) -> AssistantAnswer:
    writer, name = context.writer, isolate_text(project.name)
    count = writer.format_count(len(project.members), MEMBERS)
    lead_names = [isolate_text(member.display_name) for member in project.members if member.is_lead]
    leads = writer.choose_text(", led by ", "، بقيادة ") + writer.join_names(lead_names) if lead_names else ""
    return AssistantAnswer(
        summary=writer.choose_text(f"{name} has {count}{leads}.", f"في {name} {count}{leads}."),
        emphasis=count,
        items=[
            AssistantListItem(title=member.display_name, detail=member.title)
            for member in project.members[:MAX_LISTED_MEMBERS]
        ],
        sources=[cite_item("project", project.id, project.name)],
    )


async def answer_project_members(context: AnswerContext) -> AssistantAnswer:
    conditions = [Project.id == context.project.id] if context.project else []
    projects = await list_projects(context.transaction, context.user, *conditions)
    if not projects:
        return answer_no_projects(context)
    if context.person:
        return describe_membership(context, context.person, projects)
    if len(projects) > 1:
        return ask_for_project(context.writer.choose_text("Which project?", "أي مشروع تقصد؟"), projects)
    return list_members(context, await load_project(context.transaction, context.user, projects[0].id))
