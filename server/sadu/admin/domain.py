from datetime import timedelta

from sadu.admin.sessions import delete_expired_sessions
from sadu.core.jobs import PeriodicJob
from sadu.realtime.domain import Domain

# The console's routes are not part of the API: `create_app` mounts them as an application of their own.
DOMAIN = Domain(jobs=[PeriodicJob(delete_expired_sessions, timedelta(minutes=10))])
