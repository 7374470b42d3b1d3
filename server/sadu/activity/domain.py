import sadu.activity.publishing  # noqa: F401  # Registers the announcement's kind.
from sadu.activity.router import router
from sadu.activity.schemas import PushEvent
from sadu.realtime.domain import Domain

DOMAIN = Domain(routers=[router], events=[PushEvent])
