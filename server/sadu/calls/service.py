import uuid

from sadu.calls import access
from sadu.calls.errors import CallNotRingingError
from sadu.calls.frames import CallAcceptedEvent, CallRingingEvent
from sadu.calls.lifecycle import finish_call, hang_up, lock_and_expire, release_user
from sadu.calls.models import Call, CallMedia
from sadu.calls.queries import load_call_details
from sadu.core.errors import ForbiddenError, InvalidRequestError
from sadu.core.runtime import Transaction
from sadu.users.access import get_active_colleagues
from sadu.users.models import User


async def invite_to_call(
    transaction: Transaction, user: User, call_id: uuid.UUID, callee_id: uuid.UUID, media: CallMedia
) -> Call:
    if callee_id == user.id:
        raise InvalidRequestError("calleeId: must differ from the caller")
    [callee] = await get_active_colleagues(transaction, user, [callee_id])
    await lock_and_expire(transaction, user.organization_id)
    if await transaction.session.get(Call, call_id):
        return await access.get_call(transaction, user, call_id)

    open_call = await access.find_open_call(transaction, user)
    if open_call and open_call.state == "ringing" and open_call.caller_id == callee_id:
        # Both users called at once, so the second invitation answers the first.
        await activate_call(transaction, open_call)
        return open_call

    await release_user(transaction, user)
    is_callee_busy = await is_user_busy(transaction, callee)
    call = Call(
        id=call_id,
        organization_id=user.organization_id,
        caller_id=user.id,
        callee_id=callee_id,
        media=media,
        state="ringing",
        end_reason=None,
        created_at=transaction.now,
        started_at=None,
        ended_at=None,
    )
    transaction.session.add(call)
    if is_callee_busy:
        await finish_call(transaction, call, "busy")
    else:
        details = await load_call_details(transaction, call)
        transaction.publish_event(call.user_ids, CallRingingEvent(call=details))
    return call


async def is_user_busy(transaction: Transaction, user: User) -> bool:
    return bool(
        await access.find_open_call(transaction, user) or await access.find_participant(transaction, user)
    )


async def activate_call(transaction: Transaction, call: Call) -> None:
    call.state = "active"
    call.started_at = transaction.now
    details = await load_call_details(transaction, call)
    transaction.publish_event(call.user_ids, CallAcceptedEvent(call=details))


async def lock_call(transaction: Transaction, user: User, call_id: uuid.UUID) -> Call:
    await lock_and_expire(transaction, user.organization_id)
    return await access.get_call(transaction, user, call_id)


async def lock_incoming_call(transaction: Transaction, user: User, call_id: uuid.UUID) -> Call:
    call = await lock_call(transaction, user, call_id)
    if call.callee_id != user.id:
        raise ForbiddenError(f"Only the callee can answer call {call_id}")
    if call.state != "ringing":
        raise CallNotRingingError(f"Call {call_id} is {call.state}")
    return call


async def accept_call(transaction: Transaction, user: User, call_id: uuid.UUID) -> None:
    await activate_call(transaction, await lock_incoming_call(transaction, user, call_id))


async def decline_call(transaction: Transaction, user: User, call_id: uuid.UUID) -> None:
    await finish_call(transaction, await lock_incoming_call(transaction, user, call_id), "declined")


async def end_call(transaction: Transaction, user: User, call_id: uuid.UUID) -> None:
    await hang_up(transaction, user, await lock_call(transaction, user, call_id))
