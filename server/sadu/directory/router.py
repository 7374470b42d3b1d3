import uuid
from typing import Annotated

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse

from sadu.auth.dependencies import CurrentUser, RestrictedIdentity
from sadu.auth.uploads import Uploader, UploadRoute
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Cursor, Page
from sadu.core.schemas import Language, Schema, SearchQuery
from sadu.directory import avatars, service
from sadu.users import access
from sadu.users.schemas import Colleague, Profile

router = APIRouter(tags=["directory"], route_class=UploadRoute)


class ProfileUpdate(Schema):
    locale: Language | None = None
    receives_unseen_mail: bool | None = None


@router.get("/me")
async def get_profile(transaction: CurrentTransaction, identity: RestrictedIdentity) -> Profile:
    return await service.load_profile(transaction, identity.user)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, transaction: CurrentTransaction, user: CurrentUser) -> Profile:
    if body.locale is not None:
        user.locale = body.locale
    if body.receives_unseen_mail is not None:
        user.receives_unseen_mail = body.receives_unseen_mail
        transaction.publish_change([user.id], "account")
    return await service.load_profile(transaction, user)


@router.put("/me/avatar")
async def upload_avatar(file: UploadFile, transaction: CurrentTransaction, uploader: Uploader) -> Profile:
    user = await avatars.save_avatar(transaction, uploader.id, file.file)
    return await service.load_profile(transaction, user)


@router.delete("/me/avatar")
async def delete_avatar(transaction: CurrentTransaction, user: CurrentUser) -> Profile:
    return await service.load_profile(transaction, await avatars.replace_avatar(transaction, user.id, None))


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


@router.get("/users/{user_id}/avatar", response_class=FileResponse)
async def download_avatar(
    user_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> FileResponse:
    colleague = await access.get_colleague(transaction, user, user_id)
    return await avatars.build_avatar_response(transaction.runtime.storage, colleague)
