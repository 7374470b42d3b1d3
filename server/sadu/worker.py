import asyncio
from collections.abc import Callable

import structlog
from celery import Celery

from sadu.core.clock import Clock
from sadu.core.jobs import PeriodicJob
from sadu.core.mail import Mailer
from sadu.core.runtime import Runtime
from sadu.core.settings import Settings
from sadu.domains import JOBS

logger = structlog.get_logger()


def create_worker(settings: Settings, clock: Clock, mailer: Mailer) -> Celery:
    async def run_job(job: PeriodicJob) -> None:
        # Connections belong to one event loop, and each run has its own.
        runtime = Runtime(settings, clock, mailer)
        try:
            await job.run(runtime)
        except Exception:
            # Celery's own report would quote the exception's message. The next run retries the work.
            logger.exception("job_failed", job=job.name)
        finally:
            await runtime.close()

    def build_task(job: PeriodicJob) -> Callable[[], None]:
        def run_task() -> None:
            asyncio.run(run_job(job))

        return run_task

    worker = Celery("sadu", broker=settings.redis_url)
    worker.conf.broker_transport_options = {"global_keyprefix": f"{settings.redis_prefix}:"}
    worker.conf.worker_prefetch_multiplier = 1
    for job in JOBS:
        task = worker.task(name=job.name)(build_task(job))
        # A run that waited longer than its interval is superseded by the next one.
        seconds = job.interval.total_seconds()
        worker.add_periodic_task(seconds, task.s(), name=job.name, expires=seconds)
    return worker
