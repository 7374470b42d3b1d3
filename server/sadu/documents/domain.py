from sadu.documents import administration_router, document_router, folder_router
from sadu.realtime.domain import Domain

DOMAIN = Domain(routers=[folder_router.router, document_router.router, administration_router.router])
