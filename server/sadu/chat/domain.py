from sadu.chat import conversation_router, frames, handlers, message_router
from sadu.realtime.domain import Domain
from sadu.realtime.frames import FrameRoute

DOMAIN = Domain(
    routers=[conversation_router.router, message_router.router],
    frame_routes=[
        FrameRoute(frames.MessageSendFrame, handlers.handle_send),
        FrameRoute(frames.MessageEditFrame, handlers.handle_edit),
        FrameRoute(frames.MessageDeleteFrame, handlers.handle_delete),
        FrameRoute(frames.MessageReactFrame, handlers.handle_react),
        FrameRoute(frames.MessageDeliveredFrame, handlers.handle_delivered, is_commutative=True),
        FrameRoute(frames.MessageReadFrame, handlers.handle_read, is_commutative=True),
        FrameRoute(frames.TypingFrame, handlers.handle_typing),
    ],
    events=[
        frames.MessageNewEvent,
        frames.MessageUpdatedEvent,
        frames.MessageDeletedEvent,
        frames.ReceiptEvent,
        frames.TypingEvent,
        frames.ConversationChangedEvent,
        frames.ConversationRemovedEvent,
    ],
)
