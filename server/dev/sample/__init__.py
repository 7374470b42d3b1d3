"""A bilingual sample organization, created through the real services with dates relative to today."""

from datetime import datetime

from dev.sample.announcements import load_announcements
from dev.sample.chat import load_chat
from dev.sample.context import Sample
from dev.sample.documents import load_documents
from dev.sample.meetings import load_meetings
from dev.sample.projects import load_projects
from dev.sample.staff import load_staff
from dev.stand_ins import AdjustableClock, ConsoleMailer
from sadu.core.runtime import Runtime
from sadu.core.settings import Settings
from sadu.users.service import create_organization


async def load_sample_organization(settings: Settings, now: datetime, suffix: str = "") -> None:
    clock = AdjustableClock()
    runtime = Runtime(settings, clock, ConsoleMailer(settings.database_url))
    async with runtime.begin() as transaction:
        organization = await create_organization(transaction, "Al Nakheel Holding")
    sample = Sample(runtime, clock, now, organization)
    await load_staff(sample, suffix)
    for load_part in (load_chat, load_documents, load_projects, load_meetings, load_announcements):
        await load_part(sample)
    await runtime.close()
