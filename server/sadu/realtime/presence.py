"""Who has an open socket, across processes.

Each process keeps the set of its users in Redis, under a key that expires unless the process renews it.
"""

import time
import uuid
from collections.abc import Sequence
from typing import Annotated, Literal

from pydantic import Field

from sadu.core.events import Delivery
from sadu.core.runtime import Runtime
from sadu.core.schemas import Schema
from sadu.realtime.connection import Connection
from sadu.realtime.frames import ClientFrameBase

PRESENCE_LIFETIME_SECONDS = 60
MAX_SUBSCRIBED_USERS = 1000


class PresenceSubscribeFrame(ClientFrameBase):
    """Replaces the socket's subscription. A `presence` event with the state of every user answers it."""

    type: Literal["presence.subscribe"]
    user_ids: Annotated[list[uuid.UUID], Field(max_length=MAX_SUBSCRIBED_USERS)]


class PresenceEvent(Schema):
    type: Literal["presence"] = "presence"
    online_user_ids: list[uuid.UUID]
    offline_user_ids: list[uuid.UUID]


def build_presence_id(organization_id: uuid.UUID, user_id: uuid.UUID) -> str:
    """The set member and event recipient of a user. Nobody outside the organization can build it."""
    return f"{organization_id}/{user_id}"


async def store_presence(
    runtime: Runtime, online_ids: Sequence[str], offline_ids: Sequence[str] | None
) -> None:
    """Update the set of this process. With `offline_ids` None, `online_ids` replace the set."""
    index_key = runtime.build_redis_key("presence")
    set_key = runtime.build_redis_key("presence", runtime.process_id)
    pipeline = runtime.redis.pipeline()
    if offline_ids is None:
        pipeline.delete(set_key)
    elif offline_ids:
        pipeline.srem(set_key, *offline_ids)
    if online_ids:
        pipeline.sadd(set_key, *online_ids)
    pipeline.expire(set_key, PRESENCE_LIFETIME_SECONDS)
    pipeline.zadd(index_key, {set_key: time.time()})
    pipeline.zremrangebyscore(index_key, 0, time.time() - PRESENCE_LIFETIME_SECONDS)
    pipeline.expire(index_key, PRESENCE_LIFETIME_SECONDS)
    await pipeline.execute()


async def find_online_ids(runtime: Runtime, presence_ids: Sequence[str]) -> set[str]:
    if not presence_ids:
        return set()
    pipeline = runtime.redis.pipeline(transaction=False)
    for set_key in await runtime.redis.zrange(runtime.build_redis_key("presence"), 0, -1):
        pipeline.execute_command("SMISMEMBER", set_key, *presence_ids)
    return {
        presence_id
        for flags in await pipeline.execute()
        for presence_id, is_member in zip(presence_ids, flags, strict=True)
        if is_member
    }


async def find_online_user_ids(
    runtime: Runtime, organization_id: uuid.UUID, user_ids: Sequence[uuid.UUID]
) -> set[uuid.UUID]:
    user_id_by_presence_id = {build_presence_id(organization_id, user_id): user_id for user_id in user_ids}
    online_ids = await find_online_ids(runtime, list(user_id_by_presence_id))
    return {user_id_by_presence_id[presence_id] for presence_id in online_ids}


def build_presence_event(user_ids: Sequence[uuid.UUID], online_user_ids: set[uuid.UUID]) -> PresenceEvent:
    return PresenceEvent(
        online_user_ids=[user_id for user_id in user_ids if user_id in online_user_ids],
        offline_user_ids=[user_id for user_id in user_ids if user_id not in online_user_ids],
    )


async def publish_presence(runtime: Runtime, user_id_by_presence_id: dict[str, uuid.UUID]) -> None:
    """Read the state back first, because a user may still have a socket in another process."""
    online_ids = await find_online_ids(runtime, list(user_id_by_presence_id))
    online_user_ids = {user_id_by_presence_id[presence_id] for presence_id in online_ids}
    await runtime.publish_deliveries(
        [
            Delivery([presence_id], build_presence_event([user_id], online_user_ids).model_dump_json())
            for presence_id, user_id in user_id_by_presence_id.items()
        ]
    )


async def handle_presence_subscribe(
    runtime: Runtime, connection: Connection, frame: PresenceSubscribeFrame
) -> None:
    organization_id = connection.user.organization_id
    connection.subscribe([build_presence_id(organization_id, user_id) for user_id in frame.user_ids])
    online_user_ids = await find_online_user_ids(runtime, organization_id, frame.user_ids)
    connection.send_event(build_presence_event(frame.user_ids, online_user_ids))
