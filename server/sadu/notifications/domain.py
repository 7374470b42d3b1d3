from datetime import timedelta

from sadu.core.jobs import PeriodicJob
from sadu.notifications.tasks import mail_unseen_items
from sadu.realtime.domain import Domain

DOMAIN = Domain(jobs=[PeriodicJob(mail_unseen_items, timedelta(minutes=1))])
