from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sadu.auth.errors import InvalidTokenError
from sadu.auth.logins import Identity, authenticate_token
from sadu.core.dependencies import CurrentTransaction
from sadu.users.models import User

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_identity(transaction: CurrentTransaction, credentials: BearerCredentials) -> Identity:
    if credentials is None:
        raise InvalidTokenError("Authorization header has no bearer token")
    return await authenticate_token(transaction, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(get_current_identity)]


async def get_current_user(identity: CurrentIdentity) -> User:
    return identity.user


CurrentUser = Annotated[User, Depends(get_current_user)]
