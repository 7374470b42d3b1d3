"""The registry of every domain. Importing it also registers every model and error code."""

from datetime import timedelta

from sadu.activity.domain import DOMAIN as ACTIVITY
from sadu.admin.domain import DOMAIN as ADMIN
from sadu.assistant.domain import DOMAIN as ASSISTANT
from sadu.attachments.domain import DOMAIN as ATTACHMENTS
from sadu.auth.router import router as auth_router
from sadu.auth.schemas import LoginEndedEvent
from sadu.auth.tasks import delete_expired_credentials
from sadu.calls.domain import DOMAIN as CALLS
from sadu.chat.domain import DOMAIN as CHAT
from sadu.core.events import ChangedEvent
from sadu.core.health import router as health_router
from sadu.core.jobs import PeriodicJob
from sadu.core.mail_queue import deliver_queued_mail
from sadu.directory.domain import DOMAIN as DIRECTORY
from sadu.documents.domain import DOMAIN as DOCUMENTS
from sadu.meetings.domain import DOMAIN as MEETINGS
from sadu.notifications.domain import DOMAIN as NOTIFICATIONS
from sadu.projects.domain import DOMAIN as PROJECTS
from sadu.realtime.domain import Domain
from sadu.realtime.frames import (
    AcknowledgementEvent,
    ErrorEvent,
    FrameRoute,
    PingFrame,
    PongEvent,
    ReadyEvent,
)
from sadu.realtime.presence import PresenceEvent, PresenceSubscribeFrame, handle_presence_subscribe
from sadu.realtime.socket import handle_ping
from sadu.timesheets.domain import DOMAIN as TIMESHEETS

# The packages below `realtime` cannot import Domain, so they are declared here.
PLATFORM = Domain(
    routers=[health_router, auth_router],
    frame_routes=[
        FrameRoute(PingFrame, handle_ping),
        FrameRoute(PresenceSubscribeFrame, handle_presence_subscribe),
    ],
    events=[
        ReadyEvent,
        PongEvent,
        AcknowledgementEvent,
        ErrorEvent,
        ChangedEvent,
        LoginEndedEvent,
        PresenceEvent,
    ],
    jobs=[
        PeriodicJob(deliver_queued_mail, timedelta(seconds=10)),
        PeriodicJob(delete_expired_credentials, timedelta(hours=1)),
    ],
)

DOMAINS = [
    PLATFORM,
    ACTIVITY,
    ADMIN,
    ASSISTANT,
    ATTACHMENTS,
    CALLS,
    CHAT,
    DIRECTORY,
    DOCUMENTS,
    MEETINGS,
    NOTIFICATIONS,
    PROJECTS,
    TIMESHEETS,
]

ROUTERS = [router for domain in DOMAINS for router in domain.routers]
FRAME_ROUTES = [route for domain in DOMAINS for route in domain.frame_routes]
EVENTS = [event for domain in DOMAINS for event in domain.events]
JOBS = [job for domain in DOMAINS for job in domain.jobs]
