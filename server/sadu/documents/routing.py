"""Approval routes. Every function runs under the library lock."""

import uuid

from sqlalchemy import select, update

from sadu.activity.content import ActivityContent
from sadu.activity.service import add_activity_items, close_actions
from sadu.core.errors import ForbiddenError
from sadu.core.runtime import Transaction
from sadu.documents import access
from sadu.documents.activity import DocumentApprovalRequest, DocumentApproved, DocumentRejected
from sadu.documents.errors import DocumentChangedError, SelfApprovalError, StepNotActiveError
from sadu.documents.folders import get_inherited_approver_ids, list_lineage, record_change
from sadu.documents.models import ApprovalRoute, Document, DocumentVersion, RoutingStep, StepState
from sadu.documents.schemas import DocumentApproval, DocumentRejection
from sadu.users.models import User


async def find_current_route(transaction: Transaction, document: Document) -> ApprovalRoute | None:
    query = select(ApprovalRoute).where(ApprovalRoute.document_id == document.id, ApprovalRoute.is_current)
    return await transaction.session.scalar(query.execution_options(populate_existing=True))


async def request_approval(transaction: Transaction, document: Document) -> None:
    """Give the approver of the active step, if there is one, the document's only open action."""
    await close_actions(transaction, document.id)
    result = await transaction.session.execute(
        select(RoutingStep, ApprovalRoute.step_count, DocumentVersion, User.display_name)
        .join(ApprovalRoute, access.IS_ACTIVE_STEP)
        .join(DocumentVersion, DocumentVersion.id == ApprovalRoute.version_id)
        .join(User, User.id == ApprovalRoute.submitter_id)
        .where(ApprovalRoute.document_id == document.id)
    )
    for step, step_count, version, submitter_name in result:
        content = DocumentApprovalRequest(
            document_id=document.id,
            document_name=document.name,
            version=version.number,
            sha256=version.sha256,
            step_order=step.order,
            step_count=step_count,
            submitter_name=submitter_name,
        )
        await add_activity_items(transaction, [step.approver_id], content, document.id)


async def skip_pending_steps(transaction: Transaction, route: ApprovalRoute) -> None:
    await transaction.session.execute(
        update(RoutingStep)
        .where(RoutingStep.route_id == route.id, RoutingStep.state == "pending")
        .values(state="skipped")
    )


async def start_route(transaction: Transaction, document: Document, submitter_id: uuid.UUID) -> None:
    """The uploader and the submitter get no step, so that nobody approves their own document."""
    version = await access.get_current_version(transaction, document)
    approver_ids = [
        user_id for user_id in document.approver_ids if user_id not in (submitter_id, version.uploader_id)
    ]
    if not approver_ids:
        raise SelfApprovalError("The route has no approver other than the uploader and the submitter")
    route = ApprovalRoute(
        document_id=document.id,
        version_id=version.id,
        submitter_id=submitter_id,
        state="pending",
        is_current=True,
        active_order=1,
        step_count=len(approver_ids),
        created_at=transaction.now,
    )
    transaction.session.add(route)
    await transaction.session.flush()
    transaction.session.add_all(
        RoutingStep(route_id=route.id, approver_id=approver_id, order=order, state="pending")
        for order, approver_id in enumerate(approver_ids, start=1)
    )


async def restart_route(transaction: Transaction, document: Document, submitter_id: uuid.UUID) -> None:
    """Retire the current route, and send the current version through `document.approver_ids`, if any."""
    previous_route = await find_current_route(transaction, document)
    if previous_route:
        previous_route.is_current = False
        if previous_route.state == "pending":
            previous_route.state = "cancelled"
        await skip_pending_steps(transaction, previous_route)
    if document.approver_ids:
        await start_route(transaction, document, submitter_id)
    await request_approval(transaction, document)


async def submit_document(transaction: Transaction, submitter: User, document: Document) -> None:
    """Route the current version through the document's approvers, or else through its folder's."""
    if not document.approver_ids:
        document.approver_ids = get_inherited_approver_ids(
            await list_lineage(transaction, document.folder_id)
        )
    if document.approver_ids:
        await restart_route(transaction, document, submitter.id)


async def record_decision(
    transaction: Transaction,
    user: User,
    document_id: uuid.UUID,
    decision: DocumentApproval | DocumentRejection,
    state: StepState,
) -> tuple[Document, ApprovalRoute]:
    await access.lock_library(transaction, user.organization_id)
    document = await access.get_document(transaction, user, document_id)
    version = await access.get_current_version(transaction, document)
    if (decision.version, decision.sha256) != (version.number, version.sha256):
        raise DocumentChangedError(f"version and sha256 do not name the current version, {version.number}")

    result = await transaction.session.execute(
        select(RoutingStep, ApprovalRoute)
        .join(ApprovalRoute, ApprovalRoute.id == RoutingStep.route_id)
        .where(ApprovalRoute.document_id == document.id, ApprovalRoute.is_current)
        .where(RoutingStep.approver_id == user.id, ~RoutingStep.is_reassigned)
    )
    row = result.one_or_none()
    if row is None:
        raise ForbiddenError(f"User {user.id} is not an approver of document {document.id}")
    step, route = row
    if step.state != "pending" or step.order != route.active_order:
        raise StepNotActiveError(f"Step {step.order} is not the lowest pending step")

    step.state, step.comment, step.acted_at = state, decision.comment or None, transaction.now
    action = "document.approve" if state == "approved" else "document.reject"
    record_change(
        transaction,
        user,
        action,
        document.name,
        step=step.order,
        version=version.number,
        sha256=version.sha256,
    )
    return document, route


async def notify_submitter(
    transaction: Transaction, document: Document, route: ApprovalRoute, content: ActivityContent
) -> None:
    submitter = await transaction.session.get_one(User, route.submitter_id)
    if await transaction.session.scalar(access.select_documents(submitter).where(Document.id == document.id)):
        await add_activity_items(transaction, [submitter.id], content, document.id)


async def approve_document(
    transaction: Transaction, user: User, document_id: uuid.UUID, approval: DocumentApproval
) -> None:
    document, route = await record_decision(transaction, user, document_id, approval, "approved")
    if route.active_order < route.step_count:
        route.active_order += 1
    else:
        route.state = "approved"
        await notify_submitter(transaction, document, route, DocumentApproved(document_name=document.name))
    await request_approval(transaction, document)


async def reject_document(
    transaction: Transaction, user: User, document_id: uuid.UUID, rejection: DocumentRejection
) -> None:
    document, route = await record_decision(transaction, user, document_id, rejection, "rejected")
    route.state = "rejected"
    await skip_pending_steps(transaction, route)
    await close_actions(transaction, document.id)
    content = DocumentRejected(
        document_name=document.name, approver_name=user.display_name, comment=rejection.comment
    )
    await notify_submitter(transaction, document, route, content)
