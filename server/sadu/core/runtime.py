import uuid
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial
from typing import Any

import structlog
from redis.asyncio import BlockingConnectionPool, Redis
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from sadu.core.batching import Batcher, Item, Result
from sadu.core.clock import Clock
from sadu.core.database import create_engine
from sadu.core.events import ChangedEvent, Topic, encode_delivery, join_deliveries
from sadu.core.mail import Mailer
from sadu.core.schemas import Schema
from sadu.core.settings import Settings
from sadu.core.storage import FileStorage

logger = structlog.get_logger()


class Runtime:
    """The connections and injected dependencies of one process."""

    def __init__(self, settings: Settings, clock: Clock, mailer: Mailer) -> None:
        self.settings = settings
        self.clock = clock
        self.mailer = mailer
        self.storage = FileStorage(settings.storage_directory)
        self.engine = create_engine(settings.database_url, settings.database_pool_size)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.batchers: dict[object, Batcher[Any, Any]] = {}
        self.redis = Redis.from_pool(BlockingConnectionPool.from_url(settings.redis_url))
        self.event_channel = self.build_redis_key("events")

    def build_redis_key(self, *parts: object) -> str:
        return ":".join(map(str, (self.settings.redis_prefix, *parts)))

    @asynccontextmanager
    async def begin(self, *, autocommit: bool = False) -> AsyncIterator["Transaction"]:
        """Commit on success, then publish the events. An exception rolls back and publishes nothing.

        `autocommit` saves the BEGIN and COMMIT round trips of work that writes with at most one statement.
        """
        engine = self.autocommit_engine if autocommit else self.engine
        async with self.create_session(bind=engine) as session, session.begin():
            transaction = Transaction(self, session, self.clock.now())
            yield transaction
        await self.publish_deliveries(transaction.deliveries)
        for callback in transaction.commit_callbacks:
            await callback()

    async def publish_deliveries(self, deliveries: list[str]) -> None:
        if not deliveries:
            return
        try:
            await self.redis.publish(self.event_channel, join_deliveries(deliveries))
        except RedisError:
            # The change is committed, so the request succeeded. Clients catch up by version.
            logger.warning("event_publish_failed", delivery_count=len(deliveries))

    async def run_batched(
        self, process_batch: Callable[["Runtime", Sequence[Item]], Awaitable[Result]], item: Item
    ) -> Result:
        """Pass `item` to `process_batch`, together with the items of concurrent callers."""
        if process_batch not in self.batchers:
            self.batchers[process_batch] = Batcher(partial(process_batch, self))
        batcher: Batcher[Item, Result] = self.batchers[process_batch]
        return await batcher.submit_item(item)

    async def close(self) -> None:
        await self.redis.aclose()
        await self.engine.dispose()


@dataclass
class Transaction:
    """The unit of work of one HTTP request, socket frame or job. Every service function takes one."""

    runtime: Runtime
    session: AsyncSession
    now: datetime
    deliveries: list[str] = field(default_factory=list)
    commit_callbacks: list[Callable[[], Awaitable[None]]] = field(default_factory=list)

    def publish_event(self, recipient_ids: Iterable[uuid.UUID | str], event: Schema) -> None:
        """Send `event` after commit to the sockets of the given users, logins or organizations."""
        if recipients := list(recipient_ids):
            self.deliveries.append(encode_delivery(recipients, event))

    def publish_change(self, recipient_ids: Iterable[uuid.UUID], topic: Topic) -> None:
        self.publish_event(recipient_ids, ChangedEvent(topic=topic))

    def run_after_commit(self, callback: Callable[[], Awaitable[None]]) -> None:
        self.commit_callbacks.append(callback)
