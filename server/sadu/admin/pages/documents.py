"""Routes and deleted documents. The console shows names and decisions, never a document's content."""

import uuid

from fastapi import APIRouter, Response
from sqlalchemy import select

from sadu.admin.context import CurrentContext
from sadu.admin.listing import AnySelect, ListQuery, SortOrder, load_listing
from sadu.admin.pages.people import load_picked_people
from sadu.admin.staff import build_staff_search_condition
from sadu.admin.translation import Message
from sadu.core.pagination import TIME_KEY_ADAPTER
from sadu.core.search import build_search_condition
from sadu.documents import administration
from sadu.documents.folders import list_lineage
from sadu.documents.models import ApprovalRoute, Document, Folder, RoutingStep
from sadu.documents.routing import find_current_route
from sadu.documents.schemas import RouteDefinition, StepReassignment
from sadu.users.models import User

OLDEST_ROUTE_FIRST = SortOrder([ApprovalRoute.created_at, ApprovalRoute.id], TIME_KEY_ADAPTER)
LAST_DELETED_FIRST = SortOrder([Document.deleted_at, Document.id], TIME_KEY_ADAPTER, is_descending=True)

router = APIRouter()


class ReassignmentForm(StepReassignment):
    step_id: uuid.UUID


def select_active_steps(administrator: User) -> AnySelect:
    return administration.select_pending_steps(administrator).where(
        RoutingStep.order == ApprovalRoute.active_order
    )


@router.get("/routes")
async def list_routes_in_progress(context: CurrentContext) -> Response:
    query = select_active_steps(context.administrator)
    if search_query := context.parse_query(ListQuery).query:
        has_name = build_search_condition(Document.search_text, search_query)
        query = query.where(has_name | build_staff_search_condition(search_query))
    return context.render(
        "documents/routes.html", listing=await load_listing(context, query, OLDEST_ROUTE_FIRST)
    )


@router.get("/documents/deleted")
async def list_deleted_documents(context: CurrentContext) -> Response:
    query = (
        administration.select_all_documents(context.administrator, is_deleted=True)
        .add_columns(Folder.name, User)
        .join(Folder, Folder.id == Document.folder_id)
        .join(User, User.id == Document.deleted_by_id)
    )
    if search_query := context.parse_query(ListQuery).query:
        query = query.where(build_search_condition(Document.search_text, search_query))
    return context.render(
        "documents/deleted.html", listing=await load_listing(context, query, LAST_DELETED_FIRST)
    )


@router.post("/documents/{document_id:uuid}/restore")
async def restore_document(context: CurrentContext, document_id: uuid.UUID) -> Response:
    document = await administration.restore_document(context.transaction, context.administrator, document_id)
    return context.redirect("/documents/deleted", Message("%(name)s was restored.", {"name": document.name}))


@router.get("/documents/{document_id:uuid}")
async def show_document(context: CurrentContext, document_id: uuid.UUID) -> Response:
    transaction = context.transaction
    document = await administration.get_document(transaction, context.administrator, document_id)
    route = await find_current_route(transaction, document)
    result = await transaction.session.execute(
        select(RoutingStep, User)
        .join(User, User.id == RoutingStep.approver_id)
        .where(RoutingStep.route_id == (route.id if route else None))
        .order_by(RoutingStep.order, RoutingStep.acted_at.nulls_last())
    )
    steps = result.all()
    return context.render(
        "documents/document.html",
        document=document,
        ancestors=await list_lineage(transaction, document.folder_id),
        route=route,
        steps=steps,
        pending_steps=[
            (step.id, approver.display_name) for step, approver in steps if step.state == "pending"
        ],
        approvers=await load_picked_people(context, "approver_ids", document.approver_ids),
    )


@router.post("/documents/{document_id:uuid}/route")
async def save_document_route(context: CurrentContext, document_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        approver_ids = context.parse_form(RouteDefinition).approver_ids
        await administration.set_document_route(
            context.transaction, context.administrator, document_id, approver_ids
        )
        return context.redirect(f"/documents/{document_id}", Message("Route saved."))
    return await show_document(context, document_id)


@router.post("/documents/{document_id:uuid}/reassignment")
async def reassign_step(context: CurrentContext, document_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        form = context.parse_form(ReassignmentForm)
        await administration.reassign_step(
            context.transaction, context.administrator, form.step_id, form.approver_id
        )
        return context.redirect(f"/documents/{document_id}", Message("Step reassigned."))
    return await show_document(context, document_id)
