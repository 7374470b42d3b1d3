"""The handlers of the chat's socket frames."""

from sadu.chat import access, editing, frames
from sadu.chat.receipts import Receipt, record_receipt
from sadu.chat.sending import send_frame_message
from sadu.core.runtime import Runtime
from sadu.realtime.connection import Connection


async def handle_send(runtime: Runtime, connection: Connection, frame: frames.MessageSendFrame) -> None:
    await send_frame_message(runtime, connection.user, frame)


async def handle_edit(runtime: Runtime, connection: Connection, frame: frames.MessageEditFrame) -> None:
    async with runtime.begin() as transaction:
        await editing.edit_message(transaction, connection.user, frame.message_id, frame.text)


async def handle_delete(runtime: Runtime, connection: Connection, frame: frames.MessageDeleteFrame) -> None:
    async with runtime.begin() as transaction:
        await editing.delete_message(transaction, connection.user, frame.message_id)


async def handle_react(runtime: Runtime, connection: Connection, frame: frames.MessageReactFrame) -> None:
    async with runtime.begin() as transaction:
        await editing.set_reaction(
            transaction, connection.user, frame.message_id, frame.name, frame.is_active
        )


async def handle_delivered(
    runtime: Runtime, connection: Connection, frame: frames.MessageDeliveredFrame
) -> None:
    await record_receipt(runtime, Receipt(frame.conversation_id, connection.user.id, frame.sequence, 0))


async def handle_read(runtime: Runtime, connection: Connection, frame: frames.MessageReadFrame) -> None:
    await record_receipt(
        runtime, Receipt(frame.conversation_id, connection.user.id, frame.sequence, frame.sequence)
    )


async def handle_typing(runtime: Runtime, connection: Connection, frame: frames.TypingFrame) -> None:
    user = connection.user
    async with runtime.begin_autocommit() as transaction:
        conversation = await access.get_conversation(transaction, user, frame.conversation_id)
        event = frames.TypingEvent(
            conversation_id=conversation.id, user_id=user.id, display_name=user.display_name
        )
        transaction.publish_event(set(conversation.member_ids) - {user.id}, event)
