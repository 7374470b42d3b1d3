import uuid
from collections import defaultdict
from datetime import datetime

from sqlalchemy import any_, literal, select
from sqlalchemy.dialects.postgresql import insert

from sadu.activity.models import ActivityItem
from sadu.core.database import build_id_array
from sadu.core.locks import try_acquire_lock
from sadu.core.mail_queue import queue_mail
from sadu.core.runtime import Runtime, Transaction
from sadu.notifications.digest import build_digest
from sadu.notifications.models import MailWatermark
from sadu.notifications.unseen import UNSEEN_DELAY, select_unseen_items, select_unseen_message_counts
from sadu.users.models import User


async def mail_unseen_items(runtime: Runtime) -> None:
    """Queue one mail per user. The watermarks move in the same transaction, so nothing is listed twice."""
    async with runtime.begin() as transaction:
        if not await try_acquire_lock(transaction, "unseen_mail"):
            return
        cutoff = transaction.now - UNSEEN_DELAY
        message_counts = await load_message_counts(transaction, cutoff)
        items = await load_items(transaction, cutoff)
        is_recipient = User.id == any_(build_id_array(message_counts.keys() | items.keys()))
        for user in await transaction.session.scalars(select(User).where(is_recipient)):
            queue_mail(transaction, build_digest(user, message_counts[user.id], items[user.id]))
        await transaction.session.execute(
            insert(MailWatermark)
            .from_select(["user_id", "covered_until"], select(User.id, literal(cutoff)).where(is_recipient))
            .on_conflict_do_update(index_elements=["user_id"], set_={"covered_until": cutoff})
        )


async def load_message_counts(
    transaction: Transaction, cutoff: datetime
) -> defaultdict[uuid.UUID, list[tuple[str, int]]]:
    counts = defaultdict(list)
    for user_id, sender_name, count in await transaction.session.execute(
        select_unseen_message_counts(cutoff)
    ):
        counts[user_id].append((sender_name, count))
    return counts


async def load_items(
    transaction: Transaction, cutoff: datetime
) -> defaultdict[uuid.UUID, list[ActivityItem]]:
    items = defaultdict(list)
    for item in await transaction.session.scalars(
        select_unseen_items(cutoff).order_by(ActivityItem.created_at)
    ):
        items[item.user_id].append(item)
    return items
