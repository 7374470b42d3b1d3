import uuid
from collections.abc import Sequence
from functools import partial

from sqlalchemy import Select, select

from sadu.assistant.answers.context import MAX_LISTED_ITEMS, AnswerContext, shorten_text
from sadu.assistant.answers.date_ranges import DateRange
from sadu.assistant.answers.matching import (
    LOOSE_COVERAGE,
    Term,
    build_all_terms_condition,
    build_coverage,
    build_match_condition,
    build_terms,
)
from sadu.assistant.answers.meetings import describe_person
from sadu.assistant.schemas import AssistantAnswer, AssistantListItem, AssistantSource
from sadu.assistant.understanding.periods import is_calendar_name
from sadu.attachments.models import Attachment
from sadu.chat.models import Conversation, Message
from sadu.chat.search import fetch_newest_rows, load_scope_condition
from sadu.core.formatting import isolate_text
from sadu.core.runtime import AnyRow, Transaction
from sadu.users.models import User


async def fetch_partial_matches(
    transaction: Transaction, query: Select[uuid.UUID], terms: Sequence[Term], row_count: int
) -> Sequence[AnyRow]:
    build_condition = partial(build_match_condition, Message.search_text, terms, LOOSE_COVERAGE)
    if len(terms) == 2:
        # Every partial match has the same coverage, so the search can stop at the newest ones.
        return await fetch_newest_rows(transaction, query, build_condition, transaction.now, row_count)
    coverage = build_coverage(Message.search_text, terms)
    return await transaction.fetch_rows(
        query.where(build_condition()).order_by(coverage.desc(), Message.sent_at.desc()).limit(row_count)
    )


async def find_message_ids(context: AnswerContext, period: DateRange | None) -> list[uuid.UUID]:
    """The newest messages with every word, then those with the most words."""
    transaction = context.transaction
    query = select(Message.id).where(
        await load_scope_condition(transaction, context.user), ~Message.deleted, Message.search_text != ""
    )
    if context.person:
        query = query.where(Message.sender_id == context.person.id)
    if period:
        query = query.where(period.build_time_condition(Message.sent_at, context.writer.zone))
    terms = build_terms([word for word in context.search_words if not (period and is_calendar_name(word))])
    build_condition = partial(build_all_terms_condition, Message.search_text, terms)
    rows = await fetch_newest_rows(transaction, query, build_condition, transaction.now, MAX_LISTED_ITEMS)
    if len(terms) > 1 and len(rows) < MAX_LISTED_ITEMS:
        query = query.where(Message.id.not_in([row.id for row in rows]))
        rows += await fetch_partial_matches(transaction, query, terms, MAX_LISTED_ITEMS - len(rows))
    return [row.id for row in rows]


async def answer_message_search(context: AnswerContext) -> AssistantAnswer:
    writer, period = context.writer, context.find_search_period()
    message_ids = await find_message_ids(context, period)
    result = await context.session.execute(
        select(Message, User.display_name, Conversation.title, Attachment.name)
        .join_from(Message, User, User.id == Message.sender_id)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .outerjoin(Attachment, Attachment.id == Message.attachment_id)
        .where(Message.id.in_(message_ids))
    )
    rows = sorted(result, key=lambda row: message_ids.index(row.Message.id))
    scope = describe_person(context, "from", "من") + context.describe_scope(period)
    if not rows:
        return AssistantAnswer(
            summary=writer.choose_text(
                f"I found no such message{scope} in your chats.", f"لم أجد رسالة مطابقة{scope} في محادثاتك."
            )
        )
    items, sources = [], []
    for message, sender_name, group_title, file_name in rows:
        time = writer.format_moment(message.sent_at)
        detail = writer.join_details(
            isolate_text(sender_name), isolate_text(group_title) if group_title else None, time
        )
        items.append(AssistantListItem(title=shorten_text(message.text or file_name), detail=detail))
        title = writer.join_details(isolate_text(group_title or sender_name), time)
        sources.append(
            AssistantSource(
                type="message",
                id=str(message.id),
                title=title,
                conversation_id=message.conversation_id,
                sequence=message.sequence,
            )
        )
    return AssistantAnswer(
        summary=writer.choose_text(
            f"Here is what I found{scope} in your chats.", f"هذا ما وجدته{scope} في محادثاتك."
        ),
        items=items,
        sources=sources,
    )
