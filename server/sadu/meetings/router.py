import uuid

from fastapi import APIRouter

from sadu.auth.dependencies import CurrentUser
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Cursor, Page
from sadu.core.runtime import Transaction
from sadu.meetings import access, queries, service
from sadu.meetings.models import Meeting
from sadu.meetings.schemas import (
    Availability,
    AvailabilityQuery,
    MeetingCreationInput,
    MeetingDetails,
    MeetingInput,
    MeetingResponseInput,
)

router = APIRouter(tags=["meetings"])


async def load_details(transaction: Transaction, meeting: Meeting) -> MeetingDetails:
    [details] = await queries.load_meeting_details(transaction, [meeting])
    return details


@router.get("/meetings")
async def list_meetings(
    transaction: CurrentTransaction, user: CurrentUser, cursor: Cursor = None
) -> Page[MeetingDetails]:
    return await queries.list_upcoming_meetings(transaction, user, cursor)


@router.post("/meetings", status_code=201)
async def create_meeting(
    body: MeetingCreationInput, transaction: CurrentTransaction, user: CurrentUser
) -> MeetingDetails:
    return await load_details(transaction, await service.create_meeting(transaction, user, body))


@router.post("/availability")
async def check_availability(
    body: AvailabilityQuery, transaction: CurrentTransaction, user: CurrentUser
) -> Availability:
    """Tell who is busy in a time slot, and nothing about their meetings."""
    return Availability(busy_user_ids=await queries.list_busy_user_ids(transaction, user, body))


@router.get("/meetings/{meeting_id}")
async def get_meeting(
    meeting_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> MeetingDetails:
    return await load_details(transaction, await access.get_meeting(transaction, user, meeting_id))


@router.put("/meetings/{meeting_id}")
async def update_meeting(
    meeting_id: uuid.UUID, body: MeetingInput, transaction: CurrentTransaction, user: CurrentUser
) -> MeetingDetails:
    return await load_details(transaction, await service.update_meeting(transaction, user, meeting_id, body))


@router.post("/meetings/{meeting_id}/cancel")
async def cancel_meeting(
    meeting_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> MeetingDetails:
    return await load_details(transaction, await service.cancel_meeting(transaction, user, meeting_id))


@router.put("/meetings/{meeting_id}/response")
async def respond_to_meeting(
    meeting_id: uuid.UUID, body: MeetingResponseInput, transaction: CurrentTransaction, user: CurrentUser
) -> MeetingDetails:
    meeting = await service.respond_to_meeting(transaction, user, meeting_id, body.response)
    return await load_details(transaction, meeting)
