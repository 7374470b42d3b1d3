"""Forward-only delivered and read sequences. They merge by maximum, so they stay outside the version."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    case,
    func,
    select,
    true,
    update,
)

from sadu.chat.frames import ReceiptEvent
from sadu.chat.mentions import mark_mention_items_read
from sadu.chat.models import Conversation, Member, Message
from sadu.core.compiled_statements import CompiledStatement
from sadu.core.errors import NotFoundError
from sadu.core.runtime import Runtime, Transaction

MemberKey = tuple[uuid.UUID, uuid.UUID]


@dataclass(frozen=True, slots=True)
class Receipt:
    conversation_id: uuid.UUID
    user_id: uuid.UUID
    delivered_sequence: int
    read_sequence: int


requested = (
    func.unnest(
        bindparam("conversation_ids", type_=ARRAY(Uuid)),
        bindparam("user_ids", type_=ARRAY(Uuid)),
        bindparam("delivered_sequences", type_=ARRAY(Integer)),
        bindparam("read_sequences", type_=ARRAY(Integer)),
    )
    .table_valued("conversation_id", "user_id", "delivered", "read")
    .render_derived("requested")
)


# Locks are taken in key order, so that the batches of two processes cannot deadlock.
ordered = select(requested).order_by(requested.c.conversation_id, requested.c.user_id).subquery("ordered")


def advance_sequence(
    current: SQLColumnExpression[int], target: SQLColumnExpression[int]
) -> ColumnElement[int]:
    return func.greatest(current, func.least(target, Conversation.last_sequence))


# A lateral subquery looks each member up by key. A join may read every member of a group per receipt.
member = (
    select(
        Member.conversation_id,
        Member.user_id,
        Conversation.member_ids,
        Member.delivered_sequence.label("previous_delivered"),
        Member.read_sequence.label("previous_read"),
        advance_sequence(Member.delivered_sequence, ordered.c.delivered).label("delivered"),
        advance_sequence(Member.read_sequence, ordered.c.read).label("read"),
    )
    .join(Conversation)
    .where(Member.conversation_id == ordered.c.conversation_id, Member.user_id == ordered.c.user_id)
    .with_for_update(key_share=True, of=Member)
    .correlate(ordered)
    .lateral("member")
)
locked = select(member).join_from(ordered, member, true()).cte("locked")
has_read = locked.c.read > locked.c.previous_read
advanced = (
    update(Member)
    .where(Member.conversation_id == locked.c.conversation_id, Member.user_id == locked.c.user_id)
    .where(has_read | (locked.c.delivered > locked.c.previous_delivered))
    .values(delivered_sequence=locked.c.delivered, read_sequence=locked.c.read)
    .cte("advanced")
)
is_newly_read = (Message.sequence > locked.c.previous_read) & (Message.sequence <= locked.c.read)
covered = (
    select(Message.id, Message.sender_id, Message.mention_user_ids, is_newly_read.label("is_newly_read"))
    .where(
        Message.conversation_id == locked.c.conversation_id,
        Message.sequence > case((has_read, locked.c.previous_read), else_=locked.c.previous_delivered),
        Message.sequence <= locked.c.delivered,
        is_newly_read | (Message.sequence > locked.c.previous_delivered),
    )
    # The order favours the sequence index. Any other index reads the whole conversation for each receipt.
    .order_by(Message.sequence)
    .correlate(locked)
    .lateral("covered")
)
affected = (
    select(
        func.array_to_string(
            func.array_agg(covered.c.sender_id.distinct()).filter(
                covered.c.sender_id != locked.c.user_id, covered.c.sender_id == any_(locked.c.member_ids)
            ),
            " ",
        ).label("sender_ids"),
        func.array_agg(covered.c.id)
        .filter(covered.c.is_newly_read, locked.c.user_id == any_(covered.c.mention_user_ids))
        .label("mention_message_ids"),
    )
    .correlate(locked)
    .lateral("affected")
)
ADVANCE_RECEIPTS = CompiledStatement(
    select(locked.c.conversation_id, locked.c.user_id, locked.c.delivered, locked.c.read, has_read, affected)
    .join_from(locked, affected, true())
    .add_cte(advanced)
)


async def advance_receipts(transaction: Transaction, receipts: Sequence[Receipt]) -> set[MemberKey]:
    """Store and publish `receipts`, and return the keys of those whose user is a member."""
    sequences: dict[MemberKey, tuple[int, int]] = {}
    for receipt in receipts:
        key = (receipt.conversation_id, receipt.user_id)
        delivered, read = sequences.get(key, (0, 0))
        sequences[key] = (max(delivered, receipt.delivered_sequence), max(read, receipt.read_sequence))
    rows = await transaction.fetch_values(
        ADVANCE_RECEIPTS,
        conversation_ids=[conversation_id for conversation_id, _ in sequences],
        user_ids=[user_id for _, user_id in sequences],
        delivered_sequences=[delivered for delivered, _ in sequences.values()],
        read_sequences=[read for _, read in sequences.values()],
    )
    member_keys = set()
    for conversation_id, user_id, delivered, read, has_advanced_read, sender_ids, mention_message_ids in rows:
        member_keys.add((conversation_id, user_id))
        event = ReceiptEvent(
            conversation_id=conversation_id, user_id=user_id, delivered_sequence=delivered, read_sequence=read
        )
        recipient_ids = sender_ids.split() if sender_ids else []
        transaction.publish_event([*recipient_ids, user_id] if has_advanced_read else recipient_ids, event)
        if mention_message_ids:
            await mark_mention_items_read(transaction, conversation_id, user_id, mention_message_ids)
    return member_keys


async def advance_receipt_batch(runtime: Runtime, receipts: Sequence[Receipt]) -> set[MemberKey]:
    async with runtime.begin_autocommit() as transaction:
        return await advance_receipts(transaction, receipts)


async def record_receipt(runtime: Runtime, receipt: Receipt) -> None:
    member_keys = await runtime.run_batched(advance_receipt_batch, receipt)
    if (receipt.conversation_id, receipt.user_id) not in member_keys:
        raise NotFoundError(f"Conversation {receipt.conversation_id} not found")
