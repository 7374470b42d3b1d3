import uuid
from typing import Annotated

from fastapi import APIRouter, Response
from pydantic import BaseModel, StringConstraints

from sadu.admin.context import SESSION_COOKIE, AnonymousContext, CurrentContext
from sadu.admin.forms import FormError
from sadu.admin.sessions import start_session
from sadu.admin.translation import Message
from sadu.auth import codes, logins
from sadu.auth.credentials import verify_credentials, verify_sign_in_code
from sadu.auth.schemas import LoginName, OneTimeCode
from sadu.core.dependencies import ClientAddress, CurrentTransaction
from sadu.users.models import User
from sadu.users.passwords import Password

CONSOLE_PURPOSE = "console"

router = APIRouter()


class DestinationForm(BaseModel):
    destination: Annotated[str, StringConstraints(pattern=r"^/[a-z0-9/-]{0,100}$")] = "/"


class CredentialsForm(BaseModel):
    login_name: LoginName
    password: Password


class ChallengeForm(DestinationForm):
    challenge_id: uuid.UUID


class CodeForm(ChallengeForm):
    code: OneTimeCode


def check_console_access(user: User) -> None:
    logins.check_user_enabled(user)
    if not user.is_administrator:
        raise FormError(Message("This account isn't an administrator. Use the Sadu app to sign in."))
    logins.check_password_permanent(user)


@router.get("/sign-in")
async def show_sign_in(context: AnonymousContext) -> Response:
    return context.render("sign_in/credentials.html")


@router.post("/sign-in")
async def submit_credentials(
    context: AnonymousContext, transaction: CurrentTransaction, client_address: ClientAddress
) -> Response:
    async with context.capture_refusal(transaction):
        form = context.parse_form(CredentialsForm)
        user = await verify_credentials(context.runtime, form.login_name, form.password, client_address)
        check_console_access(user)
        challenge = await codes.start_challenge(transaction.runtime, user, CONSOLE_PURPOSE)
        return context.render(
            "sign_in/code.html", challenge_id=challenge.challenge_id, masked_email=challenge.masked_email
        )
    return await show_sign_in(context)


def render_code_form(context: AnonymousContext) -> Response:
    return context.render(
        "sign_in/code.html",
        challenge_id=context.form.get("challenge_id", ""),
        masked_email=context.form.get("masked_email", ""),
    )


@router.post("/sign-in/code")
async def submit_code(
    context: AnonymousContext, transaction: CurrentTransaction, client_address: ClientAddress
) -> Response:
    async with context.capture_refusal(transaction):
        form = context.parse_form(CodeForm)
        user = await verify_sign_in_code(
            context.runtime, form.challenge_id, CONSOLE_PURPOSE, form.code, client_address
        )
        check_console_access(user)
        await logins.lock_credentials(transaction, user)
        response = context.redirect(form.destination)
        context.set_cookie(response, SESSION_COOKIE, await start_session(transaction, user, client_address))
        return response
    return render_code_form(context)


@router.post("/sign-in/resend")
async def resend_code(context: AnonymousContext, transaction: CurrentTransaction) -> Response:
    async with context.capture_refusal(transaction):
        await codes.resend_code(
            transaction.runtime, context.parse_form(ChallengeForm).challenge_id, CONSOLE_PURPOSE
        )
        context.notice = Message("A new code is on its way.").translate(context.language)
    return render_code_form(context)


@router.post("/sign-out")
async def sign_out(context: CurrentContext) -> Response:
    await context.transaction.session.delete(context.login)
    response = context.redirect("/sign-in")
    context.set_cookie(response, SESSION_COOKIE, "", max_age=0)
    return response
