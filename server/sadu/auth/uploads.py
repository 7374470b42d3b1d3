"""FastAPI reads a form before it runs dependencies, so upload routes authenticate one step earlier."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import Depends, Request, Response, params
from fastapi.routing import APIRoute

from sadu.auth.dependencies import BearerCredentials, bearer_scheme, get_restricted_identity
from sadu.auth.logins import Identity, check_password_permanent
from sadu.core.body_limit import allow_file_upload
from sadu.core.dependencies import get_runtime
from sadu.users.models import User


class UploadRoute(APIRoute):
    """`APIRouter(route_class=UploadRoute)` lets a router's form routes take a file of full size."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        if self.body_field is None or not isinstance(self.body_field.field_info, params.Form):
            return handle_request

        async def handle_upload(request: Request) -> Response:
            runtime = await get_runtime(request)
            async with runtime.begin() as transaction:
                identity = await get_restricted_identity(request, transaction, await bearer_scheme(request))
            check_password_permanent(identity.user)
            request.state.upload_identity = identity
            allow_file_upload(request.scope)
            return await handle_request(request)

        return handle_upload


async def get_uploader(request: Request, _credentials: BearerCredentials) -> User:
    identity: Identity = request.state.upload_identity
    return identity.user


# Unlike CurrentUser, it holds no database connection while the route processes the file.
Uploader = Annotated[User, Depends(get_uploader)]
