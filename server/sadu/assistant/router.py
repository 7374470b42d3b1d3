from fastapi import APIRouter

from sadu.assistant import history, service
from sadu.assistant.schemas import AssistantQuestion, AssistantTurn
from sadu.auth.dependencies import CurrentUser
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Cursor, Page

router = APIRouter(tags=["assistant"])


@router.post("/assistant")
async def ask_assistant(
    body: AssistantQuestion, transaction: CurrentTransaction, user: CurrentUser
) -> AssistantTurn:
    return await service.ask_question(transaction, user, body)


@router.get("/assistant/turns")
async def list_assistant_turns(
    transaction: CurrentTransaction, user: CurrentUser, cursor: Cursor = None
) -> Page[AssistantTurn]:
    """Newest first."""
    return await history.list_turns(transaction, user, cursor)


@router.delete("/assistant/turns", status_code=204)
async def delete_assistant_turns(transaction: CurrentTransaction, user: CurrentUser) -> None:
    await history.delete_turns(transaction, user)
