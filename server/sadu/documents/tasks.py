import asyncio
import uuid
from datetime import timedelta

import structlog
from sqlalchemy import delete, select

from sadu.core.runtime import Runtime, Transaction
from sadu.core.search import normalize_text
from sadu.documents.access import lock_library
from sadu.documents.extraction import ExtractedText, extract_text
from sadu.documents.models import Document, DocumentPage, DocumentVersion
from sadu.documents.names import build_version_name

logger = structlog.get_logger()

MAX_ATTEMPT_COUNT = 3
RETRY_DELAY = timedelta(minutes=10)


async def claim_next_version(runtime: Runtime) -> tuple[DocumentVersion, Document] | None:
    """The claim commits before extraction, so that an attempt counts even if the file crashes the worker."""
    async with runtime.begin() as transaction:
        result = await transaction.session.execute(
            select(DocumentVersion, Document)
            .join(Document, Document.id == DocumentVersion.document_id)
            .where(DocumentVersion.extraction_due_at <= transaction.now)
            .order_by(DocumentVersion.extraction_due_at)
            .limit(1)
            .with_for_update(of=DocumentVersion, skip_locked=True, key_share=True)
        )
        for version, document in result:
            version.extraction_attempt_count += 1
            has_attempts_left = version.extraction_attempt_count < MAX_ATTEMPT_COUNT
            version.extraction_due_at = transaction.now + RETRY_DELAY if has_attempts_left else None
            return version, document
        return None


async def save_text(transaction: Transaction, version_id: uuid.UUID, extracted_text: ExtractedText) -> None:
    version = await transaction.session.get_one(DocumentVersion, version_id)
    document = await transaction.session.get_one(Document, version.document_id)
    await lock_library(transaction, document.organization_id)
    await transaction.session.refresh(document)
    version.page_count, version.extraction_due_at = extracted_text.page_count, None
    if version.number != document.version_number:
        return
    # An attempt that outlasts RETRY_DELAY overlaps the next one.
    await transaction.session.execute(delete(DocumentPage).where(DocumentPage.document_id == document.id))
    transaction.session.add_all(
        DocumentPage(
            document_id=document.id,
            number=number,
            is_paginated=extracted_text.page_count is not None,
            text=text,
            search_text=normalize_text(text),
        )
        for number, text in enumerate(extracted_text.pages, start=1)
        if text
    )
    transaction.publish_change([document.organization_id], "documents")


async def extract_document_text(runtime: Runtime) -> None:
    while claim := await claim_next_version(runtime):
        version, document = claim
        path = runtime.storage.get_path(version.storage_key)
        try:
            extracted_text = await asyncio.to_thread(
                extract_text, path, build_version_name(document, version)
            )
        except Exception as error:  # The parsers raise many unrelated types on damaged input.
            logger.warning("text_extraction_failed", version_id=str(version.id), error=type(error).__name__)
            continue
        async with runtime.begin() as transaction:
            await save_text(transaction, version.id, extracted_text)
