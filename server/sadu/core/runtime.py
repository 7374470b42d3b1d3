import uuid
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime

import structlog
from redis.asyncio import BlockingConnectionPool, Redis
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from sadu.core.clock import Clock
from sadu.core.database import create_engine
from sadu.core.events import ChangedEvent, Topic, encode_delivery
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
        self.redis = Redis.from_pool(BlockingConnectionPool.from_url(settings.redis_url))
        self.event_channel = self.build_redis_key("events")

    def build_redis_key(self, *parts: object) -> str:
        return ":".join(map(str, (self.settings.redis_prefix, *parts)))

    @asynccontextmanager
    async def begin(self) -> AsyncIterator["Transaction"]:
        """Commit on success, then publish the events. An exception rolls back and publishes nothing."""
        async with self.create_session.begin() as session:
            transaction = Transaction(self, session, self.clock.now())
            yield transaction
        await self.publish_deliveries(transaction.deliveries)
        for callback in transaction.commit_callbacks:
            await callback()

    async def publish_deliveries(self, deliveries: list[bytes]) -> None:
        try:
            for delivery in deliveries:
                await self.redis.publish(self.event_channel, delivery)
        except RedisError:
            # The change is committed, so the request succeeded. Clients catch up by version.
            logger.warning("event_publish_failed", delivery_count=len(deliveries))

    async def close(self) -> None:
        await self.redis.aclose()
        await self.engine.dispose()


@dataclass
class Transaction:
    """The unit of work of one HTTP request, socket frame or job. Every service function takes one."""

    runtime: Runtime
    session: AsyncSession
    now: datetime
    deliveries: list[bytes] = field(default_factory=list)
    commit_callbacks: list[Callable[[], Awaitable[None]]] = field(default_factory=list)

    def publish_event(self, recipient_ids: Iterable[uuid.UUID], event: Schema) -> None:
        """Send `event` after commit to the sockets of the given users, logins or organizations."""
        self.deliveries.append(encode_delivery(recipient_ids, event))

    def publish_change(self, recipient_ids: Iterable[uuid.UUID], topic: Topic) -> None:
        self.publish_event(recipient_ids, ChangedEvent(topic=topic))

    def run_after_commit(self, callback: Callable[[], Awaitable[None]]) -> None:
        self.commit_callbacks.append(callback)
