from datetime import timedelta

from sadu.attachments.router import router
from sadu.attachments.tasks import delete_unused_uploads
from sadu.core.jobs import PeriodicJob
from sadu.realtime.domain import Domain

DOMAIN = Domain(routers=[router], jobs=[PeriodicJob(delete_unused_uploads, timedelta(hours=1))])
