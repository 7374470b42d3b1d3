"""The state of one console request, and the dependencies that authenticate it."""

import hmac
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from urllib.parse import quote, unquote

from babel import negotiate_locale
from fastapi import Depends, Request
from fastapi.responses import HTMLResponse, RedirectResponse, Response
from pydantic import ValidationError
from starlette.datastructures import FormData

from sadu.admin.forms import Form, FormError, describe_refusal, parse_fields
from sadu.admin.sessions import build_csrf_token, generate_session_token, resume_session
from sadu.admin.templating import ENVIRONMENTS
from sadu.admin.translation import Message
from sadu.auth.logins import Identity
from sadu.core.body_limit import allow_file_upload
from sadu.core.dependencies import CurrentTransaction
from sadu.core.errors import ApiError
from sadu.core.runtime import Runtime, Transaction
from sadu.core.schemas import Language
from sadu.users.access import get_organization
from sadu.users.errors import LoginNameTakenError
from sadu.users.models import Organization

CONSOLE_PATH = "/admin"
SESSION_COOKIE = "sadu_console"
LANGUAGE_COOKIE = "sadu_language"
THEME_COOKIE = "sadu_theme"
NOTICE_COOKIE = "sadu_notice"
# A project's form has one field for each member.
MAX_FORM_FIELDS = 2000


class SignInRequiredError(Exception):
    pass


def select_language(request: Request) -> Language:
    accepted_tags = [tag.strip()[:2] for tag in request.headers.get("accept-language", "").split(",")]
    preferences = [request.cookies.get(LANGUAGE_COOKIE, ""), *accepted_tags]
    return "en" if negotiate_locale(preferences, ["ar", "en"], aliases={}) == "en" else "ar"


class PageContext:
    """A request by anyone. Templates see it as `context`."""

    def __init__(self, request: Request) -> None:
        self.request = request
        self.runtime: Runtime = request.app.state.runtime
        self.language = select_language(request)
        self.theme = request.cookies.get(THEME_COOKIE, "system")
        self.notice = unquote(request.cookies.get(NOTICE_COOKIE, ""))
        # Before sign-in the token has no session and only anchors the CSRF token.
        self.session_token = request.cookies.get(SESSION_COOKIE) or generate_session_token()
        self.csrf_token = build_csrf_token(self.runtime, self.session_token)
        self.form = FormData()
        self.errors: dict[str, Message] = {}

    async def read_form(self, max_files: int) -> None:
        if self.request.method != "POST":
            return
        self.form = await self.request.form(max_files=max_files, max_fields=MAX_FORM_FIELDS)
        if not hmac.compare_digest(str(self.form.get("csrf_token")).encode(), self.csrf_token.encode()):
            raise FormError(Message("This form has expired. Go back, reload the page and try again."))

    def parse_form(self, form_class: type[Form]) -> Form:
        return parse_fields(form_class, self.form)

    def parse_query(self, form_class: type[Form]) -> Form:
        return parse_fields(form_class, self.request.query_params)

    def set_cookie(self, response: Response, name: str, value: str, max_age: int | None = None) -> None:
        is_secure = self.runtime.settings.public_url.startswith("https://")
        response.set_cookie(name, value, max_age, path=CONSOLE_PATH, secure=is_secure, httponly=True)

    def render(self, template_name: str, **variables: object) -> Response:
        html = ENVIRONMENTS[self.language].get_template(template_name).render(context=self, **variables)
        response = HTMLResponse(html, 422 if self.errors else 200)
        if SESSION_COOKIE not in self.request.cookies:
            self.set_cookie(response, SESSION_COOKIE, self.session_token)
        if self.notice:
            self.set_cookie(response, NOTICE_COOKIE, "", max_age=0)
        return response

    def redirect(self, path: str, notice: Message | None = None) -> Response:
        """`path` is relative to the console. The next page shows `notice` once."""
        response = RedirectResponse(CONSOLE_PATH + path, 303)
        if notice:
            self.set_cookie(response, NOTICE_COOKIE, quote(notice.translate(self.language)), max_age=60)
        return response

    @asynccontextmanager
    async def capture_refusal(self, transaction: Transaction) -> AsyncIterator[None]:
        """Undo the block if it is refused and continue after it, where the form is shown with `errors`."""
        try:
            async with transaction.session.begin_nested():
                yield
        except (FormError, ValidationError, LoginNameTakenError, ApiError) as refusal:
            transaction.deliveries.clear()
            transaction.commit_callbacks.clear()
            self.errors = describe_refusal(refusal)
            # The rollback expired the rows that the block changed, and templates cannot load them.
            for row in list(transaction.session):
                await transaction.session.refresh(row)


class AdministratorContext(PageContext):
    def __init__(
        self, request: Request, transaction: Transaction, identity: Identity, organization: Organization
    ) -> None:
        super().__init__(request)
        self.transaction = transaction
        self.administrator = identity.user
        self.login = identity.login
        self.organization = organization


async def load_anonymous_context(request: Request) -> PageContext:
    context = PageContext(request)
    await context.read_form(max_files=0)
    return context


async def load_administrator_context(
    request: Request, transaction: CurrentTransaction
) -> AsyncIterator[AdministratorContext]:
    identity = await resume_session(transaction, request.cookies.get(SESSION_COOKIE, ""))
    if identity is None:
        raise SignInRequiredError
    context = AdministratorContext(
        request, transaction, identity, await get_organization(transaction, identity.user)
    )
    allow_file_upload(request.scope)
    try:
        await context.read_form(max_files=1)
        yield context
    finally:
        await context.form.close()


AnonymousContext = Annotated[PageContext, Depends(load_anonymous_context)]
CurrentContext = Annotated[AdministratorContext, Depends(load_administrator_context, scope="function")]
