"""Resolves the names of an interpretation, asks about what is unclear, and calls the answer function."""

from collections.abc import Sequence

from sadu.assistant.answers.catalog import HANDLERS
from sadu.assistant.answers.context import MAX_LISTED_ITEMS, AnswerContext
from sadu.assistant.answers.date_ranges import UnclearPeriodError
from sadu.assistant.answers.projects import ask_for_project
from sadu.assistant.answers.suggestions import list_suggestions
from sadu.assistant.answers.wording import Writer
from sadu.assistant.schemas import AssistantAnswer, AssistantChoice
from sadu.assistant.understanding.interpretation import Intent, Interpretation
from sadu.core.formatting import isolate_text
from sadu.core.runtime import Transaction
from sadu.projects.access import select_projects
from sadu.projects.models import Project
from sadu.users.access import get_organization, select_colleagues
from sadu.users.models import User


def list_reading_choices(intents: Sequence[Intent], writer: Writer) -> list[AssistantChoice]:
    return [
        AssistantChoice(label=writer.choose_text(*HANDLERS[intent].question), intent=intent)
        for intent in intents
    ]


def ask_for_person(people: Sequence[User], writer: Writer) -> AssistantAnswer:
    choices = [
        AssistantChoice(
            label=writer.join_details(isolate_text(person.display_name), person.title), person_id=person.id
        )
        for person in people[:MAX_LISTED_ITEMS]
    ]
    summary = writer.choose_text(
        "Which colleague do you mean? Choose one, or type the full name.",
        "أي زميل تقصد؟ اختر واحدًا أو اكتب الاسم كاملًا.",
    )
    return AssistantAnswer(summary=summary, choices=choices)


def report_unknown_person(intent: Intent, writer: Writer) -> AssistantAnswer:
    """The choice repeats the question without the name, in case the word was not one."""
    summary = writer.choose_text(
        "I found no colleague or project with that name. Check the spelling, or type the full name.",
        "لم أجد زميلًا أو مشروعًا بهذا الاسم. تحقق من كتابته أو اكتب الاسم كاملًا.",
    )
    return AssistantAnswer(summary=summary, choices=list_reading_choices([intent], writer))


def ask_for_period(writer: Writer) -> AssistantAnswer:
    """The reply is a follow-up, so it keeps the rest of the question."""
    summary = writer.choose_text(
        "Which period do you mean? Type one period in Gregorian dates, such as “last week” or “3 to 9 May”.",
        "أي فترة تقصد؟ اكتب فترة واحدة بالتاريخ الميلادي، مثل «الأسبوع الماضي» أو «من ٣ إلى ٩ مايو».",
    )
    periods = [writer.choose_text("This week", "هذا الأسبوع"), writer.choose_text("This month", "هذا الشهر")]
    return AssistantAnswer(summary=summary, suggestions=periods)


async def resolve_and_answer(
    transaction: Transaction, user: User, interpretation: Interpretation, writer: Writer
) -> AssistantAnswer:
    handler, session = HANDLERS[interpretation.intent], transaction.session
    projects: Sequence[Project] = []
    if handler.uses_project and (interpretation.project_ids or interpretation.names_unknown_project):
        own_projects = (await session.scalars(select_projects(user).order_by(Project.name))).all()
        projects = [project for project in own_projects if project.id in interpretation.project_ids]
        if not projects:
            summary = writer.choose_text(
                "I found no project with that name among yours.", "لم أجد مشروعًا بهذا الاسم بين مشاريعك."
            )
            return ask_for_project(summary, own_projects)
        if len(projects) > 1:
            return ask_for_project(writer.choose_text("Which project?", "أي مشروع تقصد؟"), projects)
    if interpretation.names_unknown_person:
        return report_unknown_person(interpretation.intent, writer)
    people: Sequence[User] = []
    if handler.uses_person and interpretation.person_ids:
        query = (
            select_colleagues(user).where(User.id.in_(interpretation.person_ids)).order_by(User.display_name)
        )
        people = (await session.scalars(query)).all()
        if len(people) > 1:
            return ask_for_person(people, writer)
    organization = await get_organization(transaction, user)
    project, person = next(iter(projects), None), next(iter(people), None)
    try:
        return await handler.answer(
            AnswerContext(transaction, user, organization, interpretation, writer, project, person)
        )
    except UnclearPeriodError:
        return ask_for_period(writer)


async def answer_question(
    transaction: Transaction, user: User, interpretation: Interpretation
) -> AssistantAnswer:
    zone = (await get_organization(transaction, user)).zone_info
    writer = Writer(interpretation.language, zone, transaction.now.astimezone(zone).date())
    if interpretation.is_unsure:
        summary = writer.choose_text(
            "I am not sure what you mean. Is it one of these?",
            "لم أفهم سؤالك تمامًا. هل تقصد أحد هذه الأسئلة؟",
        )
        return AssistantAnswer(summary=summary, choices=list_reading_choices(interpretation.readings, writer))
    answer = await resolve_and_answer(transaction, user, interpretation, writer)
    if not answer.choices:
        other_intents = [intent for intent in interpretation.readings if intent != interpretation.intent]
        answer.choices = list_reading_choices(other_intents, writer)
        answer.suggestions = answer.suggestions or [
            writer.choose_text(*phrase) for phrase in list_suggestions(interpretation, answer)
        ]
    return answer
