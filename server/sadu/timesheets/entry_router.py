import uuid

from fastapi import APIRouter

from sadu.auth.dependencies import CurrentUser
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import PAGE_SIZE, Page
from sadu.timesheets import access, entry_service, queries
from sadu.timesheets.models import TimeConflict
from sadu.timesheets.schemas import (
    TaskTime,
    TimeConflictDetail,
    TimeEntryCreationInput,
    TimeEntryInput,
    TimeEntrySummary,
)

router = APIRouter(tags=["timesheets"])


@router.post("/time-entries", status_code=201)
async def create_time_entry(
    body: TimeEntryCreationInput, transaction: CurrentTransaction, user: CurrentUser
) -> TimeEntrySummary:
    entry = await entry_service.create_entry(transaction, user, body.client_id, body, "manual")
    return TimeEntrySummary.model_validate(entry)


@router.put("/time-entries/{entry_id}")
async def update_time_entry(
    entry_id: uuid.UUID, body: TimeEntryInput, transaction: CurrentTransaction, user: CurrentUser
) -> TimeEntrySummary:
    entry = await entry_service.update_entry(transaction, user, entry_id, body)
    return TimeEntrySummary.model_validate(entry)


@router.delete("/time-entries/{entry_id}", status_code=204)
async def delete_time_entry(entry_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> None:
    await entry_service.delete_entry(transaction, user, entry_id)


@router.get("/time-conflicts")
async def list_time_conflicts(transaction: CurrentTransaction, user: CurrentUser) -> Page[TimeConflictDetail]:
    """The oldest conflicts, one page at most. The app corrects them in that order."""
    query = access.select_time_conflicts(user).order_by(TimeConflict.date, TimeConflict.id)
    conflicts = await transaction.session.scalars(query.limit(PAGE_SIZE))
    return Page(items=[TimeConflictDetail.model_validate(conflict) for conflict in conflicts])


@router.post("/time-conflicts/{conflict_id}/resolve", status_code=201)
async def resolve_time_conflict(
    conflict_id: uuid.UUID, body: TimeEntryInput, transaction: CurrentTransaction, user: CurrentUser
) -> TimeEntrySummary:
    entry = await entry_service.resolve_conflict(transaction, user, conflict_id, body)
    return TimeEntrySummary.model_validate(entry)


@router.delete("/time-conflicts/{conflict_id}", status_code=204)
async def delete_time_conflict(
    conflict_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await entry_service.delete_conflict(transaction, user, conflict_id)


@router.get("/tasks/{task_id}/time")
async def get_task_time(task_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> TaskTime:
    return await queries.load_task_time(transaction, user, task_id)
