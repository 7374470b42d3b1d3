from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from dev.stand_ins import AdjustableClock
from sadu.core.runtime import Runtime, Transaction
from sadu.users.models import Department, Organization, User


@dataclass
class Sample:
    """The sample organization under construction. `users` is keyed by username, without the suffix."""

    runtime: Runtime
    clock: AdjustableClock
    now: datetime
    organization: Organization
    users: dict[str, User] = field(default_factory=dict)
    departments: dict[str, Department] = field(default_factory=dict)

    @asynccontextmanager
    async def begin(self, age: timedelta = timedelta()) -> AsyncIterator[Transaction]:
        """Open a transaction whose time is `age` before now."""
        self.clock.set_time(self.now - age)
        async with self.runtime.begin() as transaction:
            yield transaction
