from sqlalchemy import select

from sadu.activity.models import ActivityItem


async def list_activity_items(client, kind):
    query = select(ActivityItem).where(ActivityItem.user_id == client.user.id, ActivityItem.kind == kind)
    async with client.runtime.begin() as transaction:
        return list(await transaction.session.scalars(query))
