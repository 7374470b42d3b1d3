import hashlib
from dataclasses import dataclass
from datetime import timedelta

from sadu.core.errors import RateLimitedError
from sadu.core.runtime import Runtime


@dataclass(frozen=True)
class RateLimit:
    """A fixed-window counter in Redis. A database rollback does not undo it."""

    name: str
    max_count: int
    window: timedelta

    def build_key(self, runtime: Runtime, subject: object) -> str:
        return runtime.build_redis_key("rate", self.name, hashlib.sha256(str(subject).encode()).hexdigest())

    async def consume(self, runtime: Runtime, subject: object) -> None:
        """Count an attempt before it is evaluated, so that concurrent attempts cannot exceed the limit."""
        if await self.add_count(runtime, subject, 1) > self.max_count:
            raise RateLimitedError(f"Limit {self.name} allows {self.max_count} attempts in {self.window}")

    async def refund(self, runtime: Runtime, subject: object) -> None:
        await self.add_count(runtime, subject, -1)

    async def add_count(self, runtime: Runtime, subject: object, amount: int) -> int:
        key = self.build_key(runtime, subject)
        pipeline = runtime.redis.pipeline()
        pipeline.incrby(key, amount)
        pipeline.expire(key, self.window, nx=True)
        count, _ = await pipeline.execute()
        return int(count)

    async def reset(self, runtime: Runtime, subject: object) -> None:
        await runtime.redis.delete(self.build_key(runtime, subject))
