"""Routes and deleted documents. The console shows names and decisions, never a document's content."""

import uuid

from fastapi import APIRouter, Response
from sqlalchemy import select

from sadu.admin.context import CurrentVisit
from sadu.admin.listing import TIME_AND_ID_ADAPTER, AnySelect, ListQuery, SortOrder, load_listing
from sadu.admin.pages.people import load_picked_people
from sadu.admin.staff import build_staff_search_condition
from sadu.admin.translation import Message
from sadu.core.search import build_search_condition
from sadu.documents import administration
from sadu.documents.folders import list_lineage
from sadu.documents.models import ApprovalRoute, Document, Folder, RoutingStep
from sadu.documents.routing import find_current_route
from sadu.documents.schemas import RouteDefinition, StepReassignment
from sadu.users.models import User

OLDEST_ROUTE_FIRST = SortOrder([ApprovalRoute.created_at, ApprovalRoute.id], TIME_AND_ID_ADAPTER)
LAST_DELETED_FIRST = SortOrder([Document.deleted_at, Document.id], TIME_AND_ID_ADAPTER, is_descending=True)

router = APIRouter()


class ReassignmentForm(StepReassignment):
    step_id: uuid.UUID


def select_active_steps(administrator: User) -> AnySelect:
    return administration.select_pending_steps(administrator).where(
        RoutingStep.order == ApprovalRoute.active_order
    )


@router.get("/routes")
async def list_routes_in_progress(visit: CurrentVisit) -> Response:
    query = select_active_steps(visit.administrator)
    if search_query := visit.parse_query(ListQuery).query:
        has_name = build_search_condition(Document.search_text, search_query)
        query = query.where(has_name | build_staff_search_condition(search_query))
    return visit.render("documents/routes.html", listing=await load_listing(visit, query, OLDEST_ROUTE_FIRST))


@router.get("/documents/deleted")
async def list_deleted_documents(visit: CurrentVisit) -> Response:
    query = (
        administration.select_all_documents(visit.administrator, is_deleted=True)
        .add_columns(Folder.name, User)
        .join(Folder, Folder.id == Document.folder_id)
        .join(User, User.id == Document.deleted_by_id)
    )
    if search_query := visit.parse_query(ListQuery).query:
        query = query.where(build_search_condition(Document.search_text, search_query))
    return visit.render(
        "documents/deleted.html", listing=await load_listing(visit, query, LAST_DELETED_FIRST)
    )


@router.post("/documents/{document_id:uuid}/restore")
async def restore_document(visit: CurrentVisit, document_id: uuid.UUID) -> Response:
    document = await administration.restore_document(visit.transaction, visit.administrator, document_id)
    return visit.redirect("/documents/deleted", Message("%(name)s was restored.", {"name": document.name}))


@router.get("/documents/{document_id:uuid}")
async def show_document(visit: CurrentVisit, document_id: uuid.UUID) -> Response:
    transaction = visit.transaction
    document = await administration.get_document(transaction, visit.administrator, document_id)
    route = await find_current_route(transaction, document)
    result = await transaction.session.execute(
        select(RoutingStep, User)
        .join(User, User.id == RoutingStep.approver_id)
        .where(RoutingStep.route_id == (route.id if route else None))
        .order_by(RoutingStep.order, RoutingStep.acted_at.nulls_last())
    )
    steps = result.all()
    return visit.render(
        "documents/document.html",
        document=document,
        ancestors=await list_lineage(transaction, document.folder_id),
        route=route,
        steps=steps,
        pending_steps=[
            (step.id, approver.display_name) for step, approver in steps if step.state == "pending"
        ],
        approvers=await load_picked_people(visit, "approver_ids", document.approver_ids),
    )


@router.post("/documents/{document_id:uuid}/route")
async def save_document_route(visit: CurrentVisit, document_id: uuid.UUID) -> Response:
    async with visit.capture_refusal(visit.transaction):
        approver_ids = visit.parse_form(RouteDefinition).approver_ids
        await administration.set_document_route(
            visit.transaction, visit.administrator, document_id, approver_ids
        )
        return visit.redirect(f"/documents/{document_id}", Message("Route saved."))
    return await show_document(visit, document_id)


@router.post("/documents/{document_id:uuid}/reassignment")
async def reassign_step(visit: CurrentVisit, document_id: uuid.UUID) -> Response:
    async with visit.capture_refusal(visit.transaction):
        form = visit.parse_form(ReassignmentForm)
        await administration.reassign_step(
            visit.transaction, visit.administrator, form.step_id, form.approver_id
        )
        return visit.redirect(f"/documents/{document_id}", Message("Step reassigned."))
    return await show_document(visit, document_id)
