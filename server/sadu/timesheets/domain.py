from datetime import timedelta

from sadu.core.jobs import PeriodicJob
from sadu.realtime.domain import Domain
from sadu.timesheets import entry_router, router, timer_router
from sadu.timesheets.tasks import reassign_review_actions, warn_about_long_timers

DOMAIN = Domain(
    routers=[router.router, entry_router.router, timer_router.router],
    jobs=[
        PeriodicJob(warn_about_long_timers, timedelta(minutes=1)),
        PeriodicJob(reassign_review_actions, timedelta(minutes=1)),
    ],
)
