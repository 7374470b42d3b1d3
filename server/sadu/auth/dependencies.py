import uuid
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sadu.auth.errors import InvalidTokenError
from sadu.auth.logins import Identity, authenticate_user_id, check_password_permanent, load_identity
from sadu.auth.tokens import decode_login_id
from sadu.core.dependencies import AutocommitTransaction, CurrentTransaction
from sadu.core.schemas import Language
from sadu.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def get_access_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    return credentials.credentials


async def get_restricted_identity(
    request: Request, transaction: CurrentTransaction, credentials: BearerCredentials
) -> Identity:
    if upload_identity := getattr(request.state, "upload_identity", None):
        # The token was valid when the upload began, and a slow upload can outlast it.
        return await load_identity(transaction, upload_identity.login.id)
    return await load_identity(transaction, decode_login_id(transaction, get_access_token(credentials)))


# Only for the routes that stay open while a temporary password is in force.
RestrictedIdentity = Annotated[Identity, Depends(get_restricted_identity)]


async def get_current_identity(identity: RestrictedIdentity) -> Identity:
    check_password_permanent(identity.user)
    return identity


CurrentIdentity = Annotated[Identity, Depends(get_current_identity)]


async def get_current_user(identity: CurrentIdentity) -> User:
    return identity.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_user_id(
    transaction: AutocommitTransaction, credentials: BearerCredentials
) -> uuid.UUID:
    return await authenticate_user_id(transaction, get_access_token(credentials))


CurrentUserId = Annotated[uuid.UUID, Depends(get_current_user_id)]


async def get_reader_language(request: Request, user: CurrentUser) -> Language:
    """The first language of Accept-Language, or the account's language if that one is unsupported."""
    languages: dict[str, Language] = {"ar": "ar", "en": "en"}
    return languages.get(request.headers.get("accept-language", "")[:2].lower(), user.locale)


ReaderLanguage = Annotated[Language, Depends(get_reader_language)]
