from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sadu.auth.errors import InvalidTokenError
from sadu.auth.logins import Identity, authenticate_token, load_identity
from sadu.core.dependencies import CurrentTransaction
from sadu.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_current_identity(
    request: Request, transaction: CurrentTransaction, credentials: BearerCredentials
) -> Identity:
    if upload_identity := getattr(request.state, "upload_identity", None):
        # The token was valid when the upload began, and a slow upload can outlast it.
        return await load_identity(transaction, upload_identity.login.id)
    if credentials is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    return await authenticate_token(transaction, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(get_current_identity)]


async def get_current_user(identity: CurrentIdentity) -> User:
    return identity.user


CurrentUser = Annotated[User, Depends(get_current_user)]
