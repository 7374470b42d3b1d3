from datetime import timedelta

from sadu.calls import frames, handlers
from sadu.calls.router import router
from sadu.calls.tasks import expire_calls_and_participants
from sadu.core.jobs import PeriodicJob
from sadu.realtime.domain import Domain
from sadu.realtime.frames import FrameRoute

DOMAIN = Domain(
    routers=[router],
    frame_routes=[
        FrameRoute(frames.CallInviteFrame, handlers.handle_invite),
        FrameRoute(frames.CallAcceptFrame, handlers.handle_accept),
        FrameRoute(frames.CallDeclineFrame, handlers.handle_decline),
        FrameRoute(frames.CallEndFrame, handlers.handle_end),
        FrameRoute(frames.RoomSignalFrame, handlers.handle_signal),
    ],
    events=[
        frames.CallRingingEvent,
        frames.CallAcceptedEvent,
        frames.CallEndedEvent,
        frames.RoomSignalEvent,
        frames.RoomUpdatedEvent,
        frames.RoomRemovedEvent,
    ],
    jobs=[PeriodicJob(expire_calls_and_participants, timedelta(seconds=5))],
)
