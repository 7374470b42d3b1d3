import re
import uuid
from datetime import timedelta

from dev.sample import chat_files
from dev.sample.chat_scripts import HISTORY_TEMPLATES, PDF_CONTENTS, SCRIPTS, Line, Script
from dev.sample.context import Sample
from sadu.attachments.models import Attachment
from sadu.attachments.uploads import create_attachment_from_bytes
from sadu.chat import conversations, editing, schemas, sending, stars
from sadu.chat.insertion import insert_messages
from sadu.chat.receipts import Receipt, advance_receipts
from sadu.core.runtime import Transaction
from sadu.users.models import User

CONVERSATION_AGE = timedelta(days=90)
HISTORY_END_AGE = timedelta(days=4)
HISTORY_INTERVAL = timedelta(hours=8)


async def load_chat(sample: Sample) -> None:
    for script in SCRIPTS:
        conversation_id = await create_conversation(sample, script)
        message_ids: list[uuid.UUID] = []
        for line in script.lines:
            async with sample.begin(timedelta(minutes=line.age_minutes)) as transaction:
                message_ids.append(await send_line(transaction, sample, conversation_id, line, message_ids))
                await change_message(transaction, sample, message_ids[-1], line)
        await record_member_state(sample, conversation_id, script)


async def create_conversation(sample: Sample, script: Script) -> uuid.UUID:
    members = [sample.users[username] for username in script.members]
    creation = schemas.ConversationCreation(
        type="group" if script.title else "direct",
        title=script.title,
        member_ids=[user.id for user in members],
    )
    async with sample.begin(CONVERSATION_AGE) as transaction:
        conversation_id = await conversations.create_conversation(transaction, members[0], creation)
        history = []
        for index in range(script.history_length):
            sample.clock.set_time(
                sample.now - HISTORY_END_AGE - (script.history_length - index) * HISTORY_INTERVAL
            )
            text = HISTORY_TEMPLATES[index % len(HISTORY_TEMPLATES)].format(1000 + index)
            sender = members[index % 3]
            history.append(
                sending.build_new_message(sample.runtime, sender, conversation_id, uuid.uuid4(), "text", text)
            )
        if history:
            await insert_messages(transaction, history)
    return conversation_id


async def upload_attachment(transaction: Transaction, sender: User, line: Line) -> Attachment | None:
    if line.voice_seconds:
        return await create_attachment_from_bytes(
            transaction,
            sender,
            chat_files.synthesize_voice_note(line.voice_seconds),
            name="voice-note.wav",
            waveform=chat_files.build_waveform(line.voice_seconds),
        )
    if line.file_name is None:
        return None
    pdf_content = PDF_CONTENTS.get(line.file_name)
    content = chat_files.draw_pdf(*pdf_content) if pdf_content else chat_files.draw_rack_photo()
    return await create_attachment_from_bytes(transaction, sender, content, name=line.file_name)


async def send_line(
    transaction: Transaction,
    sample: Sample,
    conversation_id: uuid.UUID,
    line: Line,
    message_ids: list[uuid.UUID],
) -> uuid.UUID:
    sender = sample.users[line.sender]
    attachment = await upload_attachment(transaction, sender, line)
    # A username has a suffix in a test's private copy of the sample.
    text = line.text and re.sub(r"@(\w+)", lambda match: f"@{sample.users[match[1]].username}", line.text)
    message = await sending.send_message(
        transaction,
        sender,
        conversation_id,
        uuid.uuid4(),
        kind=attachment.kind if attachment else "text",
        text=text,
        attachment_id=attachment.id if attachment else None,
        reply_to_id=None if line.reply_to is None else message_ids[line.reply_to],
    )
    return message.id


async def change_message(transaction: Transaction, sample: Sample, message_id: uuid.UUID, line: Line) -> None:
    for name, usernames in line.reactions.items():
        for username in usernames:
            await editing.set_reaction(transaction, sample.users[username], message_id, name, is_active=True)
    for username in line.starred_by:
        await stars.add_star(transaction, sample.users[username], message_id)
    if line.edited_text:
        await editing.edit_message(transaction, sample.users[line.sender], message_id, line.edited_text)
    if line.is_deleted:
        await editing.delete_message(transaction, sample.users[line.sender], message_id)


async def record_member_state(sample: Sample, conversation_id: uuid.UUID, script: Script) -> None:
    last_sequence = script.history_length + len(script.lines)
    receipts = [
        Receipt(
            conversation_id,
            sample.users[username].id,
            last_sequence,
            last_sequence - script.unread_counts.get(username, 0),
        )
        for username in script.members
    ]
    muted = schemas.ConversationPreferences(is_muted=True)
    async with sample.begin() as transaction:
        await advance_receipts(transaction, receipts)
        for username in script.muted_by:
            await conversations.update_preferences(
                transaction, sample.users[username], conversation_id, muted
            )
