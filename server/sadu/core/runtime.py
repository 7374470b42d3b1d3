import asyncio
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
from sqlalchemy import Executable, Row
from sqlalchemy.ext.asyncio import AsyncSession

from sadu.core.batching import Batcher, Item, Result
from sadu.core.clock import Clock
from sadu.core.compiled_statements import CompiledStatement, DirectPool, RowValues
from sadu.core.database import create_engine
from sadu.core.events import ChangedEvent, Delivery, Topic, encode_deliveries
from sadu.core.mail import Mailer
from sadu.core.schemas import Schema
from sadu.core.settings import Settings
from sadu.core.storage import FileStorage

logger = structlog.get_logger()

PUBLISH_TIMEOUT_SECONDS = 5

AnyRow = Row[*tuple[Any, ...]]


class Runtime:
    """The connections and injected dependencies of one process."""

    def __init__(self, settings: Settings, clock: Clock, mailer: Mailer) -> None:
        self.settings = settings
        self.clock = clock
        self.mailer = mailer
        self.storage = FileStorage(settings.storage_directory)
        self.engine = create_engine(settings.database_url, settings.database_pool_size)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.direct_pool = DirectPool(settings.database_url)
        self.batchers: dict[object, Batcher[Any, Any]] = {}
        self.redis = Redis.from_pool(BlockingConnectionPool.from_url(settings.redis_url))
        # With a socket timeout, redis-py writes from a new task, which would run after the local fan-out.
        self.publisher = Redis.from_pool(
            BlockingConnectionPool.from_url(settings.redis_url, socket_timeout=None)
        )
        self.event_channel = self.build_redis_key("events")
        self.process_id = uuid.uuid4().hex
        # The hub of an API process sets this, so that its own sockets do not wait for Redis.
        self.deliver_locally: Callable[[Iterable[Delivery]], None] = lambda _deliveries: None

    def build_redis_key(self, *parts: object) -> str:
        return ":".join(map(str, (self.settings.redis_prefix, *parts)))

    @asynccontextmanager
    async def begin(self) -> AsyncIterator["Transaction"]:
        """Commit on success, then publish the events. An exception rolls back and publishes nothing."""
        transaction = Transaction(self, self.clock.now())
        async with transaction.session as session, session.begin():
            yield transaction
        await self.finish_transaction(transaction)

    @asynccontextmanager
    async def begin_autocommit(self) -> AsyncIterator["Transaction"]:
        """Like `begin`, without BEGIN and COMMIT: each statement commits itself, and nothing is flushed."""
        transaction = Transaction(self, self.clock.now(), is_autocommit=True)
        try:
            yield transaction
        finally:
            if transaction.opened_session:
                await transaction.opened_session.close()
        await self.finish_transaction(transaction)

    async def finish_transaction(self, transaction: "Transaction") -> None:
        await self.publish_deliveries(transaction.deliveries)
        for callback in transaction.commit_callbacks:
            await callback()

    async def publish_deliveries(self, deliveries: list[Delivery]) -> None:
        if not deliveries:
            return
        self.deliver_locally(deliveries)
        try:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await self.publisher.publish(
                    self.event_channel, encode_deliveries(self.process_id, deliveries)
                )
        except (RedisError, TimeoutError):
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
        await self.publisher.aclose()
        await self.direct_pool.close()
        await self.engine.dispose()


@dataclass
class Transaction:
    """The unit of work of one HTTP request, socket frame or job. Every service function takes one."""

    runtime: Runtime
    now: datetime
    is_autocommit: bool = False
    opened_session: AsyncSession | None = None
    deliveries: list[Delivery] = field(default_factory=list)
    commit_callbacks: list[Callable[[], Awaitable[None]]] = field(default_factory=list)

    @property
    def session(self) -> AsyncSession:
        """Opened on first use. A plain message or a receipt needs none."""
        if self.opened_session is None:
            engine = self.runtime.autocommit_engine if self.is_autocommit else self.runtime.engine
            self.opened_session = AsyncSession(engine, expire_on_commit=False)
        return self.opened_session

    async def fetch_rows(self, statement: Executable, **parameters: object) -> Sequence[AnyRow]:
        """Run a statement without the ORM's overhead. Pending changes of the session are not flushed."""
        connection = await self.session.connection()
        return (await connection.execute(statement, parameters)).all()

    async def fetch_values(self, statement: CompiledStatement, **parameters: object) -> Sequence[RowValues]:
        """Like `fetch_rows`. In autocommit mode, the statement runs directly on asyncpg."""
        if self.is_autocommit:
            return await self.runtime.direct_pool.fetch_rows(statement, parameters)
        return await self.fetch_rows(statement.source, **parameters)

    def publish_event(self, recipient_ids: Iterable[uuid.UUID | str], event: Schema) -> None:
        """Send `event` after commit to the sockets of the given users, logins or organizations."""
        if recipients := [str(recipient_id) for recipient_id in recipient_ids]:
            self.deliveries.append(Delivery(recipients, event.model_dump_json()))

    def publish_change(self, recipient_ids: Iterable[uuid.UUID], topic: Topic) -> None:
        self.publish_event(recipient_ids, ChangedEvent(topic=topic))

    def run_after_commit(self, callback: Callable[[], Awaitable[None]]) -> None:
        self.commit_callbacks.append(callback)
