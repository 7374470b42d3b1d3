"""Routing for integrations that act as an administrator. The console calls the same services."""

import uuid

from fastapi import APIRouter

from sadu.auth.dependencies import CurrentUser
from sadu.core.dependencies import CurrentTransaction
from sadu.documents import administration
from sadu.documents.schemas import RouteDefinition, StepReassignment

router = APIRouter(tags=["documents"])


@router.put("/folders/{folder_id}/route", status_code=204)
async def set_folder_route(
    folder_id: uuid.UUID, body: RouteDefinition, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await administration.set_folder_route(transaction, user, folder_id, body.approver_ids)


@router.put("/documents/{document_id}/route", status_code=204)
async def set_document_route(
    document_id: uuid.UUID, body: RouteDefinition, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await administration.set_document_route(transaction, user, document_id, body.approver_ids)


@router.put("/routing-steps/{step_id}/approver", status_code=204)
async def reassign_routing_step(
    step_id: uuid.UUID, body: StepReassignment, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await administration.reassign_step(transaction, user, step_id, body.approver_id)
