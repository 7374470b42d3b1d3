import uuid

from sadu.audit.service import record_audit_entry
from sadu.chat.sending import send_stored_file
from sadu.core.runtime import Transaction
from sadu.documents import access
from sadu.documents.schemas import DocumentShare
from sadu.users.models import User


async def share_document(
    transaction: Transaction, user: User, document_id: uuid.UUID, share: DocumentShare
) -> None:
    """Send a copy of the current version. The members gain no access to the document itself."""
    document = await access.get_document(transaction, user, document_id)
    version = await access.get_current_version(transaction, document)
    await send_stored_file(
        transaction,
        user,
        share.conversation_id,
        share.client_message_id,
        storage_key=version.storage_key,
        name=document.name,
        mime=version.mime,
        size_bytes=version.size_bytes,
    )
    record_audit_entry(transaction, user, "document.share", document.name, version=version.number)
