from sqlalchemy import select, union

from sadu.calls.lifecycle import lock_and_expire
from sadu.calls.models import Call, Room
from sadu.core.runtime import Runtime


async def expire_calls_and_participants(runtime: Runtime) -> None:
    query = union(select(Call.organization_id).where(Call.ended_at.is_(None)), select(Room.organization_id))
    async with runtime.begin() as transaction:
        organization_ids = (await transaction.session.scalars(query)).all()
    for organization_id in organization_ids:
        async with runtime.begin() as transaction:
            await lock_and_expire(transaction, organization_id)
