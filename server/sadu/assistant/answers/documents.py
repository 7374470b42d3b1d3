"""Approvals, the state of routed documents, and document search."""

import uuid
from collections.abc import Sequence

from sqlalchemy import Select, and_, select

from sadu.assistant.answers.context import MAX_LISTED_ITEMS, AnswerContext, cite_item, shorten_text
from sadu.assistant.answers.date_ranges import DateRange, format_dates
from sadu.assistant.answers.matching import (
    STRICT_COVERAGE,
    build_all_terms_condition,
    build_coverage,
    build_match_condition,
    build_terms,
)
from sadu.assistant.answers.wording import Noun, Phrase
from sadu.assistant.schemas import AssistantAnswer, AssistantListItem
from sadu.core.formatting import format_minutes, isolate_text
from sadu.documents.access import (
    IS_CURRENT_ROUTE,
    load_read_condition,
    select_documents,
    select_routed_documents,
)
from sadu.documents.document_queries import load_documents
from sadu.documents.models import ApprovalRoute, Document, DocumentPage, RouteState, RoutingStep
from sadu.documents.schemas import LibraryDocument, RouteProgress
from sadu.documents.search import load_page_condition
from sadu.timesheets.queries import list_pending_timesheets
from sadu.users.models import User

REQUESTS = Noun("request", "requests", "طلب واحد", "طلبان", "طلبات", "طلبًا", "طلب")
ROUTE_PHRASES: dict[RouteState, Phrase] = {
    "pending": Phrase("waiting for approval", "بانتظار الاعتماد"),
    "approved": Phrase("approved", "معتمد"),
    "rejected": Phrase("rejected", "مرفوض"),
    "cancelled": Phrase("no longer routed", "أُلغي توجيهه"),
}


def describe_step(context: AnswerContext, route: RouteProgress | ApprovalRoute) -> str:
    order, count = map(context.writer.format_number, (route.active_order, route.step_count))
    return context.writer.choose_text(f"step {order} of {count}", f"الخطوة {order} من {count}")


async def answer_approvals_pending(context: AnswerContext) -> AssistantAnswer:
    writer = context.writer
    rows, document_count = await context.fetch_listed_rows(
        select_routed_documents(context.user)
        .add_columns(ApprovalRoute, User.display_name)
        .join(User, User.id == ApprovalRoute.submitter_id)
        .order_by(ApprovalRoute.created_at)
    )
    timesheets = await list_pending_timesheets(context.transaction, context.user)
    items, sources = [], []
    for document, route, submitter_name, _ in rows:
        sender = writer.choose_text("from ", "من ") + isolate_text(submitter_name)
        items.append(
            AssistantListItem(
                title=document.name, detail=writer.join_details(describe_step(context, route), sender)
            )
        )
        sources.append(cite_item("document", document.id, document.name))
    for timesheet in timesheets:
        name = isolate_text(timesheet.user.display_name)
        title = writer.choose_text(f"Timesheet of {name}", f"سجل ساعات {name}")
        week = format_dates(DateRange("week", timesheet.week_start, timesheet.week_end), writer)
        items.append(
            AssistantListItem(
                title=title,
                detail=writer.join_details(week, format_minutes(timesheet.minutes, writer.language)),
            )
        )
        sources.append(cite_item("timesheet", timesheet.id, title))
    if not items:
        return AssistantAnswer(
            summary=writer.choose_text("Nothing is waiting for your approval.", "لا شيء بانتظار اعتمادك.")
        )
    total_count = document_count + len(timesheets)
    count = writer.format_count(total_count, REQUESTS)
    return AssistantAnswer(
        summary=writer.choose_text(
            f"You have {count} waiting for your approval.", f"لديك {count} بانتظار اعتمادك."
        )
        + context.describe_truncation(total_count),
        emphasis=count,
        items=items[:MAX_LISTED_ITEMS],
        sources=sources[:MAX_LISTED_ITEMS],
    )


async def fetch_documents(context: AnswerContext, query: Select[Document]) -> list[LibraryDocument]:
    ids = await context.session.scalars(query.with_only_columns(Document.id).limit(MAX_LISTED_ITEMS))
    return await load_documents(context.transaction, context.user, ids.all())


def select_by_name(context: AnswerContext, query: Select[Document]) -> Select[Document]:
    terms = build_terms(context.search_words)
    return query.where(build_match_condition(Document.search_text, terms, STRICT_COVERAGE)).order_by(
        build_coverage(Document.search_text, terms).desc(), Document.updated_at.desc()
    )


async def load_rejection_comments(
    context: AnswerContext, documents: Sequence[LibraryDocument]
) -> dict[uuid.UUID, str]:
    rows = await context.session.execute(
        select(ApprovalRoute.document_id, RoutingStep.comment)
        .join(RoutingStep, RoutingStep.route_id == ApprovalRoute.id)
        .where(ApprovalRoute.document_id.in_([document.id for document in documents]))
        .where(ApprovalRoute.is_current, RoutingStep.state == "rejected")
    )
    return {document_id: isolate_text(shorten_text(comment)) for document_id, comment in rows if comment}


def describe_route(context: AnswerContext, route: RouteProgress | None) -> str:
    writer = context.writer
    if route is None:
        return writer.choose_text("not routed for approval", "غير موجّه للاعتماد")
    if route.state == "pending" and route.next_approver:
        name, step = isolate_text(route.next_approver.display_name), describe_step(context, route)
        return writer.choose_text(f"waiting for {name} ({step})", f"بانتظار اعتماد {name} ({step})")
    return writer.choose_text(*ROUTE_PHRASES[route.state])


async def answer_document_status(context: AnswerContext) -> AssistantAnswer:
    """The routed documents whose name matches, or else those that the user sent."""
    writer = context.writer
    routed = select_documents(context.user).join(ApprovalRoute, IS_CURRENT_ROUTE)
    documents = (
        await fetch_documents(context, select_by_name(context, routed)) if context.search_words else []
    )
    is_match = bool(documents)
    if not is_match:
        sent = routed.where(ApprovalRoute.submitter_id == context.user.id)
        documents = await fetch_documents(context, sent.order_by(ApprovalRoute.created_at.desc()))
    comments = await load_rejection_comments(context, documents)
    items = [
        AssistantListItem(
            title=document.name,
            detail=writer.join_details(describe_route(context, document.route), comments.get(document.id)),
        )
        for document in documents
    ]
    sources = [cite_item("document", document.id, document.name) for document in documents]
    if is_match:
        name, state = isolate_text(documents[0].name), describe_route(context, documents[0].route)
        summary = writer.choose_text(f"{name} is {state}.", f"المستند {name} {state}.")
        return AssistantAnswer(
            summary=summary,
            emphasis=state,
            items=items if len(items) > 1 or comments else [],
            sources=sources,
        )
    sentences = []
    if context.search_words:
        sentences.append(
            writer.choose_text(
                "I found no routed document with that name.", "لم أجد مستندًا موجّهًا بهذا الاسم."
            )
        )
    if documents:
        sentences.append(
            writer.choose_text(
                "These are the latest that you sent for approval.", "هذه أحدث ما أرسلته للاعتماد."
            )
        )
    else:
        sentences.append(
            writer.choose_text("You have sent no documents for approval.", "لم ترسل أي مستند للاعتماد.")
        )
    return AssistantAnswer(summary=" ".join(sentences), items=items, sources=sources)


async def find_documents(context: AnswerContext) -> list[LibraryDocument]:
    """Documents whose name matches, or else those with every word on one page."""
    readable = select(Document).where(await load_read_condition(context.transaction, context.user))
    newest = readable.order_by(Document.updated_at.desc())
    if not context.search_words:
        return await fetch_documents(context, newest)
    if documents := await fetch_documents(context, select_by_name(context, readable)):
        return documents
    terms = build_terms(context.search_words)
    has_matching_page = await load_page_condition(
        context.transaction,
        and_(*(term.build_candidate_condition(DocumentPage.search_text) for term in terms)),
        build_all_terms_condition(DocumentPage.search_text, terms, use_index=False),
    )
    return await fetch_documents(context, newest.where(has_matching_page))


async def answer_document_search(context: AnswerContext) -> AssistantAnswer:
    writer = context.writer
    documents = await find_documents(context)
    if not documents:
        return AssistantAnswer(
            summary=writer.choose_text(
                "I found no such document among those you can open.",
                "لم أجد مستندًا مطابقًا ضمن ما يمكنك فتحه.",
            )
        )
    if not context.search_words:
        summary = writer.choose_text("These documents changed most recently.", "هذه أحدث المستندات.")
    elif len(documents) == 1:
        summary = writer.choose_text("I found this document.", "وجدت هذا المستند.")
    else:
        summary = writer.choose_text("These documents match best.", "هذه أقرب المستندات إلى طلبك.")
    updated_word = writer.choose_text("updated", "آخر تحديث")
    return AssistantAnswer(
        summary=summary,
        items=[
            AssistantListItem(
                title=document.name, detail=f"{updated_word} {writer.format_moment(document.updated_at)}"
            )
            for document in documents
        ],
        sources=[cite_item("document", document.id, document.name) for document in documents],
    )
