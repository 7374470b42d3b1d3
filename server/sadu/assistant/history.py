"""A user's earlier turns."""

import uuid
from collections.abc import Sequence
from datetime import timedelta
from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, delete, select, union_all

from sadu.activity.access import select_announcements
from sadu.activity.models import Announcement
from sadu.assistant.models import Turn
from sadu.assistant.schemas import AssistantAnswer, AssistantTurn, SourceType
from sadu.assistant.understanding.interpretation import Interpretation
from sadu.chat.access import build_visible_condition, select_conversations
from sadu.chat.models import Conversation, Message
from sadu.core.errors import NotFoundError
from sadu.core.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from sadu.core.runtime import Runtime, Transaction
from sadu.documents.access import select_documents
from sadu.documents.models import Document
from sadu.meetings.access import select_meetings
from sadu.meetings.models import Meeting
from sadu.projects.access import select_projects, select_tasks
from sadu.projects.models import Project, Task
from sadu.users.models import User

RETENTION = timedelta(days=90)
FOLLOW_UP_WINDOW = timedelta(hours=24)
REVOCABLE_TYPES: frozenset[SourceType] = frozenset(
    {"announcement", "conversation", "document", "meeting", "message", "project", "task"}
)
SORT_KEY_ADAPTER = TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**63)]])


def select_turns(user: User) -> Select[Turn]:
    return select(Turn).where(Turn.user_id == user.id).order_by(Turn.number.desc())


def build_turn(turn: Turn) -> AssistantTurn:
    answer = AssistantAnswer.model_validate(turn.answer)
    interpretation = Interpretation.model_validate(turn.interpretation)
    lines = [
        answer.summary,
        *([f"“{answer.quote}”"] if answer.quote else []),
        *(f"• {item.title}: {item.detail}" for item in answer.items),
    ]
    return AssistantTurn(
        **dict(answer),
        id=turn.id,
        question=turn.question,
        answer_text="\n".join(lines),
        lang=interpretation.language,
        intent=interpretation.intent,
        created_at=turn.created_at,
    )


async def get_interpretation(transaction: Transaction, user: User, turn_id: uuid.UUID) -> Interpretation:
    turn = await transaction.session.scalar(select_turns(user).where(Turn.id == turn_id))
    if turn is None:
        raise NotFoundError(f"Assistant turn {turn_id} not found")
    return Interpretation.model_validate(turn.interpretation)


async def find_last_interpretation(transaction: Transaction, user: User) -> Interpretation | None:
    query = select_turns(user).where(Turn.created_at > transaction.now - FOLLOW_UP_WINDOW).limit(1)
    turn = await transaction.session.scalar(query)
    return Interpretation.model_validate(turn.interpretation) if turn else None


def list_revocable_ids(turn: AssistantTurn) -> set[uuid.UUID]:
    return {uuid.UUID(source.id) for source in turn.sources if source.type in REVOCABLE_TYPES}


async def remove_revoked_turns(
    transaction: Transaction, user: User, turns: Sequence[AssistantTurn]
) -> list[AssistantTurn]:
    """Leave out each turn that cites an item that was deleted, or that `user` may no longer see."""
    cited_ids = {source_id for turn in turns for source_id in list_revocable_ids(turn)}
    visible_rows = [
        (select_announcements(user), Announcement.id),
        (select_conversations(user), Conversation.id),
        (select_documents(user), Document.id),
        (select_meetings(user), Meeting.id),
        (select(Message).where(build_visible_condition(user), ~Message.deleted), Message.id),
        (select_projects(user), Project.id),
        (select_tasks(user), Task.id),
    ]
    id_queries = (query.with_only_columns(key).where(key.in_(cited_ids)) for query, key in visible_rows)
    visible_ids = set(await transaction.session.scalars(union_all(*id_queries)))
    return [turn for turn in turns if list_revocable_ids(turn) <= visible_ids]


async def list_turns(transaction: Transaction, user: User, cursor: str | None) -> Page[AssistantTurn]:
    query = select_turns(user).limit(PAGE_SIZE + 1)
    if cursor:
        query = query.where(Turn.number < decode_cursor(cursor, SORT_KEY_ADAPTER)[0])
    rows, next_cursor = split_page(
        (await transaction.session.scalars(query)).all(), lambda turn: (turn.number,)
    )
    turns = await remove_revoked_turns(transaction, user, [build_turn(turn) for turn in rows])
    return Page(items=turns, next_cursor=next_cursor)


async def delete_turns(transaction: Transaction, user: User) -> None:
    await transaction.session.execute(delete(Turn).where(Turn.user_id == user.id))


async def delete_expired_turns(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        await transaction.session.execute(delete(Turn).where(Turn.created_at < transaction.now - RETENTION))
