import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from sadu.auth.dependencies import CurrentIdentity, CurrentUser
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Cursor, Page
from sadu.core.schemas import Language, Schema, SearchQuery
from sadu.directory import service
from sadu.users import access
from sadu.users.schemas import Colleague, Profile

router = APIRouter(tags=["directory"])


class ProfileUpdate(Schema):
    locale: Language


@router.get("/me")
async def get_profile(transaction: CurrentTransaction, identity: CurrentIdentity) -> Profile:
    return await service.load_profile(transaction, identity.user)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, transaction: CurrentTransaction, user: CurrentUser) -> Profile:
    user.locale = body.locale
    return await service.load_profile(transaction, user)


@router.get("/users")
async def list_colleagues(
    transaction: CurrentTransaction,
    user: CurrentUser,
    query: Annotated[SearchQuery | None, Query()] = None,
    cursor: Cursor = None,
) -> Page[Colleague]:
    return await service.search_colleagues(transaction, user, query, cursor)


@router.get("/users/{user_id}")
async def get_colleague(user_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> Colleague:
    return await service.load_colleague(transaction, await access.get_colleague(transaction, user, user_id))
