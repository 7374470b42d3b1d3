import uuid

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from sadu.chat import access, schemas
from sadu.chat.editing import check_not_deleted
from sadu.chat.models import Message, Star
from sadu.chat.serialization import render_messages
from sadu.core.pagination import PAGE_SIZE, TIME_KEY_ADAPTER, Page, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.users.models import User


async def add_star(transaction: Transaction, user: User, message_id: uuid.UUID) -> None:
    check_not_deleted(await access.get_message(transaction, user, message_id, share_lock=True))
    await transaction.session.execute(
        insert(Star)
        .values(user_id=user.id, message_id=message_id, starred_at=transaction.now)
        .on_conflict_do_nothing()
    )
    transaction.publish_change([user.id], "stars")


async def remove_star(transaction: Transaction, user: User, message_id: uuid.UUID) -> None:
    await access.get_message(transaction, user, message_id)
    await transaction.session.execute(
        delete(Star).where(Star.user_id == user.id, Star.message_id == message_id)
    )
    transaction.publish_change([user.id], "stars")


async def list_starred_messages(
    transaction: Transaction, user: User, cursor: str | None
) -> Page[schemas.StarredMessage]:
    query = (
        access.select_message_rows(user)
        .add_columns(Star.starred_at)
        .join(Star, Star.message_id == Message.id)
        .where(Star.user_id == user.id)
        .order_by(Star.starred_at.desc(), Star.message_id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        query = query.where(
            tuple_(Star.starred_at, Star.message_id) < decode_cursor(cursor, TIME_KEY_ADAPTER)
        )
    result = await transaction.session.execute(query)
    rows, next_cursor = split_page(result.all(), lambda row: (row.starred_at, row.id))
    items = [
        schemas.StarredMessage(**message, starred_at=row.starred_at)
        for row, message in zip(rows, await render_messages(transaction, rows), strict=True)
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_starred_ids(
    transaction: Transaction, user: User, conversation_id: uuid.UUID
) -> list[uuid.UUID]:
    await access.get_conversation(transaction, user, conversation_id)
    query = select(Star.message_id).where(access.build_star_condition(user.id, conversation_id))
    return list(await transaction.session.scalars(query))
