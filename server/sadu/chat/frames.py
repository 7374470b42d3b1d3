"""The socket frames that a client sends, and the events that it receives."""

import uuid
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from sadu.chat.models import ReactionName
from sadu.chat.schemas import MAX_MESSAGE_LENGTH, MAX_SEQUENCE, Message, MessageText
from sadu.core.schemas import Schema, constrain_text
from sadu.realtime.frames import ClientFrameBase

SendableKind = Literal["text", "image", "file", "voice", "chart"]


class MessageSendFrame(ClientFrameBase):
    """`text` is the caption of an attachment. `@username` in it mentions a member."""

    type: Literal["message.send"]
    conversation_id: uuid.UUID
    client_message_id: uuid.UUID
    kind: SendableKind
    text: Annotated[str, constrain_text(MAX_MESSAGE_LENGTH, min_length=0)] | None = None
    attachment_id: uuid.UUID | None = None
    reply_to_id: uuid.UUID | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if self.kind == "text" and (not self.text or self.attachment_id):
            raise ValueError("kind text requires text and allows no attachmentId")
        if self.kind != "text" and self.attachment_id is None:
            raise ValueError(f"kind {self.kind} requires attachmentId")
        return self


class MessageEditFrame(ClientFrameBase):
    type: Literal["message.edit"]
    message_id: uuid.UUID
    text: MessageText


class MessageDeleteFrame(ClientFrameBase):
    type: Literal["message.delete"]
    message_id: uuid.UUID


class MessageReactFrame(ClientFrameBase):
    type: Literal["message.react"]
    message_id: uuid.UUID
    name: ReactionName
    is_active: bool


class ReceiptFrameBase(ClientFrameBase):
    conversation_id: uuid.UUID
    sequence: Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class MessageDeliveredFrame(ReceiptFrameBase):
    type: Literal["message.delivered"]


class MessageReadFrame(ReceiptFrameBase):
    type: Literal["message.read"]


class TypingFrame(ClientFrameBase):
    type: Literal["typing"]
    conversation_id: uuid.UUID


class MessageNewEvent(Schema):
    type: Literal["message.new"] = "message.new"
    message: Message


class MessageUpdatedEvent(Schema):
    type: Literal["message.updated"] = "message.updated"
    message: Message


class MessageDeletedEvent(Schema):
    type: Literal["message.deleted"] = "message.deleted"
    message: Message


class ReceiptEvent(Schema):
    type: Literal["receipt"] = "receipt"
    conversation_id: uuid.UUID
    user_id: uuid.UUID
    delivered_sequence: int
    read_sequence: int


class TypingEvent(Schema):
    type: Literal["typing"] = "typing"
    conversation_id: uuid.UUID
    user_id: uuid.UUID
    display_name: str


class ConversationChangedEvent(Schema):
    """The conversation is new or changed, and the app pulls its changes. Mute and pin keep `version`."""

    type: Literal["conversation.changed"] = "conversation.changed"
    conversation_id: uuid.UUID
    version: int


class ConversationRemovedEvent(Schema):
    type: Literal["conversation.removed"] = "conversation.removed"
    conversation_id: uuid.UUID
