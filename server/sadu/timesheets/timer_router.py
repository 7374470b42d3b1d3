from fastapi import APIRouter

from sadu.auth.dependencies import CurrentUser
from sadu.core.dependencies import CurrentTransaction
from sadu.timesheets import timer_service
from sadu.timesheets.schemas import TimerStartInput, TimerState, TimerStopInput, TimerStopResult

router = APIRouter(prefix="/timer", tags=["timer"])


@router.get("")
async def get_timer(transaction: CurrentTransaction, user: CurrentUser) -> TimerState:
    return await timer_service.load_timer_state(transaction, user)


@router.post("/start")
async def start_timer(
    body: TimerStartInput, transaction: CurrentTransaction, user: CurrentUser
) -> TimerState:
    await timer_service.start_timer(transaction, user, body)
    return await timer_service.load_timer_state(transaction, user)


@router.post("/stop")
async def stop_timer(
    body: TimerStopInput, transaction: CurrentTransaction, user: CurrentUser
) -> TimerStopResult:
    return await timer_service.stop_timer(transaction, user, body)
