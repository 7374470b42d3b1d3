from sadu.assistant.answers.context import AnswerContext, cite_item
from sadu.assistant.answers.matching import LOOSE_COVERAGE, build_coverage, build_terms
from sadu.assistant.schemas import AssistantAnswer, AssistantListItem
from sadu.core.formatting import isolate_text
from sadu.users.access import select_colleagues
from sadu.users.models import Department, User


async def answer_person_lookup(context: AnswerContext) -> AssistantAnswer:
    """The named colleague, or else those whose name, title or department has the words of the question."""
    writer = context.writer
    query = (
        select_colleagues(context.user)
        .add_columns(Department.name)
        .outerjoin(Department, Department.id == User.department_id)
        .where(~User.is_disabled)
    )
    if context.person:
        query = query.where(User.id == context.person.id)
    else:
        coverage = build_coverage(User.search_text, build_terms(context.search_words))
        query = query.where(coverage >= LOOSE_COVERAGE).order_by(coverage.desc(), User.display_name)
    rows, total_count = await context.fetch_listed_rows(query)
    if not rows:
        return AssistantAnswer(
            summary=writer.choose_text(
                "I found no such colleague in the directory.", "لم أجد زميلًا مطابقًا في الدليل."
            )
        )
    sources = [cite_item("person", person.id, person.display_name) for person, *_ in rows]
    if total_count > 1:
        return AssistantAnswer(
            summary=writer.choose_text("These colleagues match.", "هؤلاء هم الزملاء المطابقون.")
            + context.describe_truncation(total_count),
            items=[
                AssistantListItem(
                    title=person.display_name,
                    detail=writer.join_details(isolate_text(person.title), person.email),
                )
                for person, *_ in rows
            ],
            sources=sources,
        )
    person, department_name, _ = rows[0]
    name = isolate_text(person.display_name)
    details = {
        writer.choose_text("Department", "القسم"): department_name,
        writer.choose_text("Email", "البريد"): person.email,
    }
    return AssistantAnswer(
        summary=f"{name}: {isolate_text(person.title)}" if person.title else name,
        emphasis=name,
        items=[AssistantListItem(title=title, detail=detail) for title, detail in details.items() if detail],
        sources=sources,
    )
