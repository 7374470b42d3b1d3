"""Announcements, and the summary of what the user has not seen."""

from sqlalchemy import func

from sadu.activity.access import select_activity_items, select_announcements
from sadu.activity.announcements import build_unread_condition
from sadu.activity.models import ActivityItem, Announcement
from sadu.assistant.answers.context import MAX_LISTED_ITEMS, AnswerContext, cite_item, shorten_text
from sadu.assistant.answers.matching import build_coverage, build_terms
from sadu.assistant.answers.wording import Noun
from sadu.assistant.schemas import AssistantAnswer, AssistantListItem
from sadu.chat.listing import list_conversations
from sadu.chat.schemas import Conversation

UNREAD_MESSAGES = Noun(
    "unread message",
    "unread messages",
    "رسالة واحدة غير مقروءة",
    "رسالتان غير مقروءتين",
    "رسائل غير مقروءة",
    "رسالة غير مقروءة",
    "رسالة غير مقروءة",
)
NOTIFICATIONS = Noun(
    "new notification",
    "new notifications",
    "إشعار جديد واحد",
    "إشعاران جديدان",
    "إشعارات جديدة",
    "إشعارًا جديدًا",
    "إشعار جديد",
)
ACTIONS = Noun(
    "pending action",
    "pending actions",
    "إجراء معلّق واحد",
    "إجراءان معلّقان",
    "إجراءات معلّقة",
    "إجراءً معلّقًا",
    "إجراء معلّق",
)
UNREAD_ANNOUNCEMENTS = Noun(
    "unread announcement",
    "unread announcements",
    "إعلان واحد غير مقروء",
    "إعلانان غير مقروءين",
    "إعلانات غير مقروءة",
    "إعلانًا غير مقروء",
    "إعلان غير مقروء",
)
ANNOUNCEMENTS = Noun("announcement", "announcements", "إعلان واحد", "إعلانان", "إعلانات", "إعلانًا", "إعلان")


async def answer_announcements_recent(context: AnswerContext) -> AssistantAnswer:
    """Newest first, after those that have the words of the question."""
    writer = context.writer
    query = select_announcements(context.user)
    period = context.find_search_period()
    if period:
        query = query.where(period.build_time_condition(Announcement.published_at, writer.zone))
    if terms := build_terms(context.search_words):
        query = query.order_by(build_coverage(Announcement.search_text, terms).desc())
    rows, total_count = await context.fetch_listed_rows(query.order_by(Announcement.published_at.desc()))
    scope = context.describe_scope(period)
    if not rows:
        return AssistantAnswer(
            summary=writer.choose_text(
                f"No announcements were published{scope}.", f"لم يُنشر أي إعلان{scope}."
            )
        )
    count = writer.format_count(total_count, ANNOUNCEMENTS)
    if period:
        summary = writer.choose_text(
            f"You received {count}{scope}.", f"نُشر {count}{scope}."
        ) + context.describe_truncation(total_count)
    else:
        summary = writer.choose_text("These are the latest announcements.", "هذه أحدث الإعلانات.")
    return AssistantAnswer(
        summary=summary,
        emphasis=count if period else None,
        items=[
            AssistantListItem(
                title=item.get_title(writer.language),
                detail=f"{writer.format_moment(item.published_at)}\n{shorten_text(item.get_body(writer.language))}",
            )
            for item, _ in rows
        ],
        sources=[cite_item("announcement", item.id, item.get_title(writer.language)) for item, _ in rows],
    )


def get_conversation_title(conversation: Conversation) -> str:
    return conversation.peer.display_name if conversation.peer else conversation.title or ""


def describe_conversation(context: AnswerContext, conversation: Conversation) -> AssistantListItem:
    writer = context.writer
    mention = (
        writer.choose_text("mentions you", "فيها إشارة إليك") if conversation.has_unread_mention else None
    )
    return AssistantListItem(
        title=get_conversation_title(conversation),
        detail=writer.join_details(writer.format_count(conversation.unread_count, UNREAD_MESSAGES), mention),
    )


async def count_activity_items(context: AnswerContext) -> tuple[int, int]:
    """Return the counts of unread notifications and of open actions."""
    is_unread = (ActivityItem.type == "notification") & ActivityItem.read_at.is_(None)
    result = await context.session.execute(
        select_activity_items(context.user).with_only_columns(
            func.count().filter(is_unread), func.count().filter(ActivityItem.action_state == "open")
        )
    )
    notification_count, action_count = result.one()
    return notification_count, action_count


async def answer_unread_summary(context: AnswerContext) -> AssistantAnswer:
    """Everything that is unread now, however old it is."""
    writer = context.writer
    conversations = [
        item for item in await list_conversations(context.transaction, context.user) if item.unread_count
    ]
    conversations.sort(
        key=lambda item: (item.has_unread_mention, item.type == "direct", item.last_message_at), reverse=True
    )
    announcement_rows, announcement_count = await context.fetch_listed_rows(
        select_announcements(context.user)
        .where(build_unread_condition(context.user))
        .order_by(Announcement.published_at.desc())
    )
    notification_count, action_count = await count_activity_items(context)
    counts = {
        UNREAD_MESSAGES: sum(item.unread_count for item in conversations),
        NOTIFICATIONS: notification_count,
        ACTIONS: action_count,
        UNREAD_ANNOUNCEMENTS: announcement_count,
    }
    parts = [writer.format_count(count, noun) for noun, count in counts.items() if count]
    if not parts:
        return AssistantAnswer(summary=writer.choose_text("You are all caught up.", "لم يفتك شيء."))
    listed = conversations[:MAX_LISTED_ITEMS]
    return AssistantAnswer(
        summary=writer.choose_text(
            f"Right now you have {writer.join_names(parts)}.", f"لديك الآن {writer.join_names(parts)}."
        ),
        emphasis=parts[0],
        items=[describe_conversation(context, item) for item in listed],
        sources=[
            *(cite_item("conversation", item.id, get_conversation_title(item)) for item in listed),
            *(
                cite_item("announcement", item.id, item.get_title(writer.language))
                for item, _ in announcement_rows
            ),
        ],
    )
