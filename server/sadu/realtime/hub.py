import asyncio
from collections import defaultdict

import structlog
from redis.exceptions import RedisError

from sadu.core.events import decode_delivery
from sadu.core.runtime import Runtime
from sadu.realtime.connection import Connection

logger = structlog.get_logger()

RESUBSCRIBE_DELAY_SECONDS = 0.5


class Hub:
    """Delivers the events of every process to the sockets of this one."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.connections_by_recipient: defaultdict[str, set[Connection]] = defaultdict(set)
        self.subscribed = asyncio.Event()

    def add_connection(self, connection: Connection) -> None:
        for recipient_id in connection.recipient_ids:
            self.connections_by_recipient[recipient_id].add(connection)

    def remove_connection(self, connection: Connection) -> None:
        for recipient_id in connection.recipient_ids:
            self.connections_by_recipient[recipient_id].discard(connection)
            if not self.connections_by_recipient[recipient_id]:
                del self.connections_by_recipient[recipient_id]

    async def run(self) -> None:
        while True:
            try:
                await self.forward_events()
            except RedisError:
                logger.warning("event_subscription_lost")
            self.subscribed.clear()
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def forward_events(self) -> None:
        async with self.runtime.redis.pubsub() as subscription:
            await subscription.subscribe(self.runtime.event_channel)
            async for message in subscription.listen():
                if message["type"] == "subscribe":
                    self.subscribed.set()
                else:
                    self.deliver_frame(*decode_delivery(message["data"]))

    def deliver_frame(self, recipient_ids: list[str], frame: str) -> None:
        for recipient_id in recipient_ids:
            for connection in self.connections_by_recipient.get(recipient_id, ()):
                connection.send_frame(frame)
