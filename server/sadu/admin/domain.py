from sadu.realtime.domain import Domain

DOMAIN = Domain()
