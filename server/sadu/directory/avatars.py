import uuid
from functools import partial
from typing import BinaryIO

import aiofiles
from fastapi.responses import FileResponse

from sadu.core.errors import NotFoundError
from sadu.core.images import resize_image
from sadu.core.runtime import Transaction
from sadu.core.storage import FileStorage
from sadu.users.models import User

AVATAR_MAX_EDGE = 384
PNG_SIGNATURE = b"\x89PNG"


async def save_avatar(transaction: Transaction, user_id: uuid.UUID, source: BinaryIO) -> User:
    [image] = await resize_image(source, [AVATAR_MAX_EDGE])
    stored_file = await transaction.runtime.storage.save_bytes(image.content)
    return await replace_avatar(transaction, user_id, stored_file.key)


async def replace_avatar(transaction: Transaction, user_id: uuid.UUID, key: str | None) -> User:
    user = await transaction.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user.avatar_key is not None:
        transaction.run_after_commit(partial(transaction.runtime.storage.delete_file, user.avatar_key))
    user.avatar_key = key
    transaction.publish_change([user.id], "account")
    return user


async def build_avatar_response(storage: FileStorage, user: User) -> FileResponse:
    if user.avatar_key is None:
        raise NotFoundError(f"User {user.id} has no avatar")
    async with aiofiles.open(storage.get_path(user.avatar_key), "rb") as file:
        subtype = "png" if await file.read(len(PNG_SIGNATURE)) == PNG_SIGNATURE else "jpeg"
    response = storage.build_response(user.avatar_key, f"avatar.{subtype}", f"image/{subtype}")
    # The key is in the URL, so a new photo has a new URL.
    response.headers["Cache-Control"] = "private, max-age=604800"
    return response
