import asyncio
import unicodedata
from typing import Annotated

from passlib.context import CryptContext
from passlib.hash import bcrypt_sha256
from pydantic import StringConstraints

from sadu.core.runtime import Runtime
from sadu.core.schemas import NO_NUL_PATTERN

Password = Annotated[str, StringConstraints(min_length=1, max_length=256, pattern=NO_NUL_PATTERN)]
MIN_PASSWORD_LENGTH = 10
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=256, pattern=NO_NUL_PATTERN)
]


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they type أ as one code point or two."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(runtime: Runtime, password: str) -> str:
    # Plain bcrypt ignores everything after 72 bytes, which is 36 Arabic letters.
    context = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=runtime.settings.password_hash_rounds)
    return await asyncio.to_thread(context.hash, normalize_password(password))


async def verify_password(runtime: Runtime, password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a verification, so that timing does not reveal which accounts exist.
        await hash_password(runtime, password)
        return False
    return await asyncio.to_thread(bcrypt_sha256.verify, normalize_password(password), password_hash)
