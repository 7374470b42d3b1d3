"""Time-limited credentials in the format of coturn's `use-auth-secret` option."""

import base64
import hmac
import uuid
from datetime import timedelta

from sadu.calls.schemas import IceConfiguration, IceServer
from sadu.core.runtime import Transaction

CREDENTIAL_LIFETIME = timedelta(hours=1)


def build_ice_configuration(transaction: Transaction, participant_id: uuid.UUID) -> IceConfiguration:
    settings = transaction.runtime.settings
    if not settings.turn_urls:
        return IceConfiguration(ice_servers=[], ice_transport_policy="all")
    username = f"{int((transaction.now + CREDENTIAL_LIFETIME).timestamp())}:{participant_id}"
    digest = hmac.digest(settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1")
    server = IceServer(
        urls=settings.turn_urls, username=username, credential=base64.b64encode(digest).decode()
    )
    return IceConfiguration(
        ice_servers=[server], ice_transport_policy="relay" if settings.turn_relay_only else "all"
    )
