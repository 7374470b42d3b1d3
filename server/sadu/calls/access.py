import uuid

from sqlalchemy import Select, or_, select

from sadu.calls.errors import NotInRoomError
from sadu.calls.models import Call, RoomParticipant
from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.users.models import User


def select_calls(user: User) -> Select[Call]:
    return select(Call).where(or_(Call.caller_id == user.id, Call.callee_id == user.id))


def select_missed_calls(user: User) -> Select[Call]:
    return select(Call).where(Call.callee_id == user.id, Call.state == "missed")


async def get_call(transaction: Transaction, user: User, call_id: uuid.UUID) -> Call:
    call = await transaction.session.scalar(select_calls(user).where(Call.id == call_id))
    if call is None:
        raise NotFoundError(f"Call {call_id} not found")
    return call


async def find_open_call(transaction: Transaction, user: User) -> Call | None:
    """A user has at most one ringing or active call."""
    return await transaction.session.scalar(
        select_calls(user).where(Call.organization_id == user.organization_id, Call.ended_at.is_(None))
    )


async def find_participant(transaction: Transaction, user: User) -> RoomParticipant | None:
    return await transaction.session.scalar(select(RoomParticipant).where(RoomParticipant.user_id == user.id))


async def get_participant(transaction: Transaction, user: User, participant_id: uuid.UUID) -> RoomParticipant:
    participant = await find_participant(transaction, user)
    if participant is None or participant.id != participant_id:
        raise NotInRoomError(f"Participant {participant_id} is not in a room")
    return participant
