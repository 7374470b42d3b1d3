from datetime import timedelta

from sadu.core.jobs import PeriodicJob
from sadu.documents import administration_router, document_router, folder_router
from sadu.documents.tasks import extract_document_text
from sadu.realtime.domain import Domain

DOMAIN = Domain(
    routers=[folder_router.router, document_router.router, administration_router.router],
    jobs=[PeriodicJob(extract_document_text, timedelta(seconds=5))],
)
