"""The administration console: a server-rendered application that `create_app` mounts at /admin."""

from collections.abc import Awaitable, Callable
from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from pydantic import ValidationError
from starlette.exceptions import HTTPException

from sadu.admin.context import CONSOLE_PATH, PageContext, SignInRequiredError
from sadu.admin.forms import FormError, describe_api_error
from sadu.admin.pages import (
    announcements,
    audit,
    departments,
    documents,
    folders,
    hours,
    organization,
    overview,
    people,
    preferences,
    projects,
    sign_in,
    staff,
    staff_import,
)
from sadu.core.error_handlers import convert_exception
from sadu.core.errors import ApiError
from sadu.core.runtime import Runtime

PAGE_MODULES = [
    announcements,
    audit,
    departments,
    documents,
    folders,
    hours,
    organization,
    overview,
    people,
    preferences,
    projects,
    sign_in,
    staff,
    staff_import,
]
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


async def add_security_headers(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    is_static = request.url.path.startswith(f"{CONSOLE_PATH}/static/")
    response.headers["Cache-Control"] = "no-cache" if is_static else "no-store"
    return response


async def redirect_to_sign_in(request: Request, _exception: Exception) -> Response:
    path = request.url.path.removeprefix(CONSOLE_PATH)
    query = f"?{urlencode({'destination': path})}" if request.method == "GET" and path != "/" else ""
    return PageContext(request).redirect(f"/sign-in{query}")


async def show_error(request: Request, exception: Exception) -> Response:
    if isinstance(exception, FormError):
        message, status_code = exception.message, 400
    else:
        error = convert_exception(exception)
        message, status_code = describe_api_error(error), error.status_code
    response = PageContext(request).render("error.html", message=message, status_code=status_code)
    response.status_code = status_code
    return response


def create_console(runtime: Runtime) -> FastAPI:
    console = FastAPI(openapi_url=None)
    console.state.runtime = runtime
    for module in PAGE_MODULES:
        console.include_router(module.router)
    console.mount("/static", StaticFiles(packages=[("sadu.admin", "static")]))
    console.middleware("http")(add_security_headers)
    console.add_exception_handler(SignInRequiredError, redirect_to_sign_in)
    for error_class in (
        FormError,
        ApiError,
        ValidationError,
        RequestValidationError,
        HTTPException,
        Exception,
    ):
        console.add_exception_handler(error_class, show_error)
    return console
