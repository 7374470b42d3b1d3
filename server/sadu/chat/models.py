import uuid
from datetime import datetime
from typing import Any, Literal

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey
from sadu.core.search import build_search_index

ConversationType = Literal["direct", "group"]
MessageKind = Literal["text", "image", "file", "voice", "chart", "call"]
CallOutcome = Literal["ended", "missed", "declined"]
CallMediaType = Literal["audio", "video"]
ReactionName = Literal["like", "heart", "check", "laugh", "sad", "eyes"]


class Conversation(Base):
    """Every change increments `version` while it holds this row's lock."""

    __tablename__ = "conversations"

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"))
    type: Mapped[ConversationType] = mapped_column(Text)
    title: Mapped[str | None]
    # The two user ids of a direct chat, sorted, so that a pair has one chat.
    pair_key: Mapped[str | None] = mapped_column(unique=True)
    owner_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    # Mirrors the Member rows, in joining order. A statement that waited for this row's lock reads the
    # new value of this column, but an old snapshot of other tables, so writes check access here.
    member_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    version: Mapped[int] = mapped_column(default=0)
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime]


class Member(Base):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # Messages up to this sequence are visible to the member but never unread.
    joined_sequence: Mapped[int]
    delivered_sequence: Mapped[int] = mapped_column(default=0)
    read_sequence: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)
    is_pinned: Mapped[bool] = mapped_column(default=False)


class Message(Base):
    """A deleted message stays as a tombstone, so the sequences of a conversation have no gaps."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        Index(None, "conversation_id", "version"),
        Index(None, "conversation_id", "sent_at"),
        Index(None, "reply_to_id", postgresql_where=text("reply_to_id IS NOT NULL")),
        Index(None, "attachment_id", postgresql_where=text("attachment_id IS NOT NULL")),
        Index(
            "ix_messages_shared",
            "conversation_id",
            "sequence",
            postgresql_where=text("attachment_id IS NOT NULL"),
        ),
        build_search_index("messages"),
    )

    # Derived from the sender and `client_message_id`, so the primary key makes a send idempotent.
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("conversations.id"))
    sender_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    client_message_id: Mapped[uuid.UUID]
    sequence: Mapped[int]
    version: Mapped[int]
    kind: Mapped[MessageKind] = mapped_column(Text)
    text: Mapped[str | None]
    search_text: Mapped[str]
    attachment_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("attachments.id"))
    reply_to_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("messages.id"))
    mention_user_ids: Mapped[list[uuid.UUID] | None] = mapped_column(ARRAY(Uuid))
    # User ids by reaction name.
    reactions: Mapped[dict[ReactionName, list[str]] | None] = mapped_column(JSONB(none_as_null=True))
    # A MessageCall.
    call: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_forwarded: Mapped[bool]
    deleted: Mapped[bool] = mapped_column(server_default="false")
    sent_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]


class Star(Base):
    __tablename__ = "stars"
    __table_args__ = (Index(None, "user_id", "starred_at", "message_id"),)

    message_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    starred_at: Mapped[datetime]
