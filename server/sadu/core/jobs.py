from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from sadu.core.runtime import Runtime


@dataclass(frozen=True)
class PeriodicJob:
    """Scheduled work. `run` scans for due rows and is idempotent, since runs can overlap or repeat."""

    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return f"{self.run.__module__}.{self.run.__name__}"
