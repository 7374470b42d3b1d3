import uuid
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from sadu.attachments.schemas import Attachment
from sadu.chat.models import CallMediaType, CallOutcome, ConversationType, MessageKind, ReactionName
from sadu.core.schemas import Schema, Title, constrain_text
from sadu.core.search import MatchRange
from sadu.users.schemas import Colleague, UserSummary

MAX_GROUP_MEMBERS = 1000
MAX_MESSAGE_LENGTH = 10_000
MAX_SEQUENCE = 2_000_000_000

MessageText = Annotated[str, constrain_text(MAX_MESSAGE_LENGTH)]
MemberIds = Annotated[list[uuid.UUID], Field(min_length=1, max_length=MAX_GROUP_MEMBERS)]
MessageStatus = Literal["sent", "delivered", "read"]


class MessageSender(Schema):
    id: uuid.UUID
    display_name: str


class MessageQuote(Schema):
    """The message that a reply answers. `text` is an excerpt, or the name of a file without a caption."""

    id: uuid.UUID
    sequence: int
    sender: MessageSender
    kind: MessageKind
    text: str | None
    deleted: bool


class MessageReaction(Schema):
    name: ReactionName
    user_ids: list[uuid.UUID]


class MessageCall(Schema):
    """The caller is the sender of the message."""

    media: CallMediaType
    outcome: CallOutcome
    duration_sec: int | None


class Message(Schema):
    """Receipts are outside `version`: `status` and `readBy` are derived only for the user's own messages
    in a history page. Elsewhere they are `sent` and empty, and the app derives them from receipts."""

    id: uuid.UUID
    conversation_id: uuid.UUID
    client_message_id: uuid.UUID
    sequence: int
    version: int
    sender_id: uuid.UUID
    sender: MessageSender
    kind: MessageKind
    text: str | None
    attachment_id: uuid.UUID | None
    attachment: Attachment | None
    reply_to: MessageQuote | None
    reactions: list[MessageReaction]
    mention_user_ids: list[uuid.UUID]
    call: MessageCall | None
    is_forwarded: bool
    sent_at: datetime
    edited_at: datetime | None
    deleted: bool
    status: MessageStatus
    read_by: list[uuid.UUID]


class MessageHit(Message):
    """The ranges of `text`, and of the name of a file, that match the query."""

    text_matches: list[MatchRange]
    file_name_matches: list[MatchRange]


class StarredMessage(Message):
    starred_at: datetime


class ConversationVersion(Schema):
    """What the app compares on each heartbeat. `others...` is the maximum over the other members."""

    id: uuid.UUID
    version: int
    read_sequence: int
    others_delivered_sequence: int
    others_read_sequence: int
    is_muted: bool
    is_pinned: bool


class Conversation(ConversationVersion):
    """`unreadCount` and `hasUnreadMention` cover the newest 1,000 messages."""

    type: ConversationType
    title: str | None
    owner_id: uuid.UUID | None
    member_ids: list[uuid.UUID]
    member_count: int
    peer: UserSummary | None
    last_sequence: int
    last_message: Message | None
    last_message_at: datetime
    unread_count: int
    has_unread_mention: bool


class ConversationMember(Colleague):
    delivered_sequence: int
    read_sequence: int
    is_online: bool
    is_owner: bool


class ConversationChanges(Schema):
    """The messages above the requested version, in version order. `version` is the next cursor."""

    conversation: Conversation
    items: list[Message]
    version: int
    has_more: bool


class ConversationCreation(Schema):
    """`memberIds` lists the others. A group needs a `title`."""

    type: ConversationType
    member_ids: MemberIds
    title: Title | None = None


class ConversationRename(Schema):
    title: Title


class ConversationPreferences(Schema):
    is_muted: bool | None = None
    is_pinned: bool | None = None


class MemberAddition(Schema):
    member_ids: MemberIds


class MessageForward(Schema):
    conversation_id: uuid.UUID
    client_message_id: uuid.UUID
