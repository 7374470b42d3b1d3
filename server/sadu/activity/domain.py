import sadu.activity.models  # noqa: F401
from sadu.realtime.domain import Domain

DOMAIN = Domain()
