from sadu.projects.router import router
from sadu.realtime.domain import Domain

DOMAIN = Domain(routers=[router])
