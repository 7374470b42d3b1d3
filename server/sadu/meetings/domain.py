from datetime import timedelta

from sadu.core.jobs import PeriodicJob
from sadu.meetings.router import router
from sadu.meetings.tasks import send_due_reminders
from sadu.realtime.domain import Domain

DOMAIN = Domain(routers=[router], jobs=[PeriodicJob(send_due_reminders, timedelta(seconds=10))])
