from datetime import timedelta

from sadu.assistant.history import delete_expired_turns
from sadu.assistant.router import router
from sadu.core.jobs import PeriodicJob
from sadu.realtime.domain import Domain

DOMAIN = Domain(routers=[router], jobs=[PeriodicJob(delete_expired_turns, timedelta(hours=1))])
