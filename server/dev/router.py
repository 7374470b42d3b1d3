"""Routes with which browser tests control the dev server. The production entry point has none of them."""

import itertools
import secrets
import uuid
from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import update

from dev.sample import load_sample_organization
from dev.stand_ins import AdjustableClock, ConsoleMailer
from sadu.core.dependencies import CurrentRuntime, CurrentTransaction
from sadu.core.mail import Mail
from sadu.domains import JOBS
from sadu.projects.models import Project
from sadu.users.models import User


def create_dev_router(clock: AdjustableClock, mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")
    # Consecutive, so that no two copies of one run collide. The random start separates runs on one database.
    copy_numbers = itertools.count(secrets.randbelow(0xF000))

    @router.post("/organizations")
    async def create_sample_organization(runtime: CurrentRuntime) -> dict[str, str]:
        """Load a private copy of the sample organization, whose usernames end in `suffix`."""
        suffix = f".{next(copy_numbers):04x}"
        await load_sample_organization(runtime.settings, clock.now(), suffix)
        return {"suffix": suffix}

    @router.put("/clock")
    async def set_clock_offset(offset_seconds: float) -> None:
        clock.offset = timedelta(seconds=offset_seconds)

    @router.post("/jobs")
    async def run_jobs(runtime: CurrentRuntime) -> None:
        for job in JOBS:
            await job.run(runtime)

    @router.put("/users/{username}/name")
    async def rename_user(transaction: CurrentTransaction, username: str, name: str) -> None:
        await transaction.session.execute(
            update(User).where(User.username == username).values(display_name=name)
        )

    @router.put("/projects/{project_id}/name")
    async def rename_project(transaction: CurrentTransaction, project_id: uuid.UUID, name: str) -> None:
        await transaction.session.execute(update(Project).where(Project.id == project_id).values(name=name))

    @router.get("/mail")
    async def list_mails(recipient: str) -> list[Mail]:
        return [mail for mail in mailer.read_mails() if mail.recipient == recipient]

    return router
