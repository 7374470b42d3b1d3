"""Lists and details of documents. A list takes two statements: the page of ids, and those documents."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, select, tuple_
from sqlalchemy.orm import aliased

from sadu.core.pagination import PAGE_SIZE, TIME_KEY_ADAPTER, Page, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.documents import access
from sadu.documents.folder_queries import SORT_KEY_ADAPTER, list_readable_links
from sadu.documents.folders import list_lineage
from sadu.documents.models import ApprovalRoute, Document, DocumentVersion, RoutingStep
from sadu.documents.names import build_version_name
from sadu.documents.schemas import (
    DocumentVersionEntry,
    LibraryDocument,
    LibraryDocumentDetail,
    RouteProgress,
    RouteTimeline,
    RoutingStepEntry,
)
from sadu.users.models import User
from sadu.users.schemas import UserSummary

Submitter = aliased(User)
NextApprover = aliased(User)


def build_route_progress(route: ApprovalRoute, submitter: User, next_approver: User | None) -> RouteProgress:
    return RouteProgress(
        state=route.state,
        active_order=route.active_order,
        step_count=route.step_count,
        submitter=UserSummary.model_validate(submitter),
        next_approver=UserSummary.model_validate(next_approver) if next_approver else None,
        created_at=route.created_at,
    )


async def load_documents(
    transaction: Transaction, user: User, document_ids: Sequence[uuid.UUID]
) -> list[LibraryDocument]:
    """Return the documents in the order of `document_ids`, which come from a query in `access`."""
    can_write = Document.folder_id.in_(access.select_folder_ids(user, is_writable=True))
    result = await transaction.session.execute(
        select(Document, DocumentVersion, can_write, ApprovalRoute, Submitter, NextApprover)
        .select_from(Document)
        .join(DocumentVersion, access.IS_CURRENT_VERSION)
        .outerjoin(ApprovalRoute, access.IS_CURRENT_ROUTE)
        .outerjoin(Submitter, Submitter.id == ApprovalRoute.submitter_id)
        .outerjoin(RoutingStep, access.IS_ACTIVE_STEP)
        .outerjoin(NextApprover, NextApprover.id == RoutingStep.approver_id)
        .where(Document.id.in_(document_ids))
    )
    documents = {
        document.id: LibraryDocument(
            id=document.id,
            folder_id=document.folder_id,
            name=document.name,
            mime=version.mime,
            size_bytes=version.size_bytes,
            page_count=version.page_count,
            version=version.number,
            sha256=version.sha256,
            updated_at=document.updated_at,
            can_write=is_writable,
            route=build_route_progress(route, submitter, next_approver) if route else None,
        )
        for document, version, is_writable, route, submitter, next_approver in result
    }
    return [documents[document_id] for document_id in document_ids]


async def load_page(
    transaction: Transaction, user: User, query: Select[Document], sort_column: SQLColumnExpression[Any]
) -> Page[LibraryDocument]:
    result = await transaction.session.execute(
        query.with_only_columns(sort_column, Document.id).limit(PAGE_SIZE + 1)
    )
    rows, next_cursor = split_page(result.all(), tuple)
    items = await load_documents(transaction, user, [row.id for row in rows])
    return Page(items=items, next_cursor=next_cursor)


async def load_newest_page(
    transaction: Transaction,
    user: User,
    query: Select[Document],
    time_column: SQLColumnExpression[Any],
    cursor: str | None,
) -> Page[LibraryDocument]:
    if cursor:
        query = query.where(tuple_(time_column, Document.id) < decode_cursor(cursor, TIME_KEY_ADAPTER))
    return await load_page(
        transaction, user, query.order_by(time_column.desc(), Document.id.desc()), time_column
    )


async def list_folder_documents(
    transaction: Transaction, user: User, folder_id: uuid.UUID, cursor: str | None
) -> Page[LibraryDocument]:
    folder = await access.get_folder(transaction, user, folder_id)
    query = select(Document).where(Document.folder_id == folder.id, Document.deleted_at.is_(None))
    if cursor:
        name_key, _ = decode_cursor(cursor, SORT_KEY_ADAPTER)
        query = query.where(Document.name_key > name_key)
    return await load_page(transaction, user, query.order_by(Document.name_key), Document.name_key)


async def list_recent_documents(
    transaction: Transaction, user: User, cursor: str | None
) -> Page[LibraryDocument]:
    return await load_newest_page(
        transaction, user, access.select_documents(user), Document.updated_at, cursor
    )


async def list_routed_documents(
    transaction: Transaction, user: User, cursor: str | None
) -> Page[LibraryDocument]:
    query = access.select_routed_documents(user)
    return await load_newest_page(transaction, user, query, ApprovalRoute.created_at, cursor)


async def list_sent_documents(
    transaction: Transaction, user: User, cursor: str | None
) -> Page[LibraryDocument]:
    query = (
        access.select_documents(user)
        .join(ApprovalRoute, access.IS_CURRENT_ROUTE)
        .where(ApprovalRoute.submitter_id == user.id)
    )
    return await load_newest_page(transaction, user, query, ApprovalRoute.created_at, cursor)


async def list_timelines(transaction: Transaction, version_ids: Sequence[uuid.UUID]) -> list[RouteTimeline]:
    """The routes of the given versions: the current one, then the others from newest to oldest."""
    result = await transaction.session.execute(
        select(ApprovalRoute, DocumentVersion, Submitter, RoutingStep, User)
        .select_from(ApprovalRoute)
        .join(DocumentVersion, DocumentVersion.id == ApprovalRoute.version_id)
        .join(Submitter, Submitter.id == ApprovalRoute.submitter_id)
        .join(RoutingStep, RoutingStep.route_id == ApprovalRoute.id)
        .join(User, User.id == RoutingStep.approver_id)
        .where(ApprovalRoute.version_id.in_(version_ids))
        .order_by(ApprovalRoute.is_current.desc(), ApprovalRoute.created_at.desc())
        .order_by(RoutingStep.order, RoutingStep.is_reassigned.desc(), RoutingStep.acted_at)
    )
    timelines: dict[uuid.UUID, RouteTimeline] = {}
    for route, version, submitter, step, approver in result:
        if route.id not in timelines:
            timelines[route.id] = RouteTimeline(
                id=route.id,
                state=route.state,
                is_current=route.is_current,
                version=version.number,
                sha256=version.sha256,
                submitter=UserSummary.model_validate(submitter),
                created_at=route.created_at,
                steps=[],
            )
        timelines[route.id].steps.append(
            RoutingStepEntry(
                id=step.id,
                approver=UserSummary.model_validate(approver),
                order=step.order,
                state=step.state,
                comment=step.comment,
                acted_at=step.acted_at,
                is_reassigned=step.is_reassigned,
            )
        )
    return list(timelines.values())


async def load_document_detail(
    transaction: Transaction, user: User, document_id: uuid.UUID
) -> LibraryDocumentDetail:
    document = await access.get_document(transaction, user, document_id)
    [summary] = await load_documents(transaction, user, [document.id])
    result = await transaction.session.execute(
        access.select_versions(user)
        .add_columns(User)
        .join(User, User.id == DocumentVersion.uploader_id)
        .where(Document.id == document.id)
        .order_by(DocumentVersion.number.desc())
    )
    version_rows = result.all()
    return LibraryDocumentDetail(
        **dict(summary),
        folders=await list_readable_links(
            transaction, user, await list_lineage(transaction, document.folder_id)
        ),
        versions=[
            DocumentVersionEntry(
                number=version.number,
                name=build_version_name(document, version),
                mime=version.mime,
                size_bytes=version.size_bytes,
                sha256=version.sha256,
                uploader=UserSummary.model_validate(uploader),
                created_at=version.created_at,
            )
            for version, uploader in version_rows
        ],
        routes=await list_timelines(transaction, [version.id for version, _ in version_rows]),
    )
