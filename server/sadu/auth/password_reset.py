"""Choosing a password with an emailed code. No answer depends on whether the account exists.

An invited user, who has no password yet, chooses the first one in the same way.
"""

from contextlib import suppress
from datetime import timedelta

import structlog
from sqlalchemy import delete, select

from sadu.audit.service import record_audit_entry
from sadu.auth.codes import redeem_code, start_challenge
from sadu.auth.errors import CodeExpiredError, InvalidCodeError
from sadu.auth.models import CodeChallenge
from sadu.auth.password_change import queue_change_notice, set_password
from sadu.auth.schemas import PasswordReset
from sadu.core.errors import ApiError, RateLimitedError
from sadu.core.mail import Mail
from sadu.core.mail_queue import queue_mail
from sadu.core.rate_limit import RateLimit
from sadu.core.runtime import Runtime, Transaction
from sadu.users.models import User
from sadu.users.passwords import hash_password
from sadu.users.service import find_user_by_login_name

logger = structlog.get_logger()

RESET_PURPOSE = "password_reset"
# The limits count the typed name, so that an unknown name is throttled like a known one.
REQUESTS_PER_LOGIN_NAME = RateLimit("reset_request_name", 5, timedelta(hours=1))
ATTEMPTS_PER_LOGIN_NAME = RateLimit("reset_attempt_name", 10, timedelta(hours=1))
CALLS_PER_ADDRESS = RateLimit("reset_address", 1000, timedelta(hours=1))

INVITATION_SUBJECTS = {"ar": "حسابك في سدو جاهز", "en": "Your Sadu account is ready"}
INVITATION_BODIES = {
    "ar": "مرحبًا {name}،\n\nأُنشئ لك حساب في سدو. اسم المستخدم: {username}\n\n"
    "افتح التطبيق واضغط «نسيت كلمة المرور؟» وأدخل اسم المستخدم، فيصلك رمز تختار به كلمة مرورك.",
    "en": "Hello {name},\n\nAn account was created for you in Sadu. Your username: {username}\n\n"
    'Open the app, tap "Forgot password?" and enter your username. We will email you a code with which '
    "you choose your password.",
}


def queue_invitation_mail(transaction: Transaction, user: User) -> None:
    """The mail holds no secret, so it does not expire."""
    body = INVITATION_BODIES[user.locale].format(name=user.display_name, username=user.username)
    queue_mail(transaction, Mail(user.email, INVITATION_SUBJECTS[user.locale], body))


async def check_reset_request(runtime: Runtime, login_name: str, client_address: str) -> None:
    await CALLS_PER_ADDRESS.consume(runtime, client_address)
    # The code is sent after the response, so this is the only chance to report a stopped SMTP server.
    await runtime.mailer.check_connection()
    await REQUESTS_PER_LOGIN_NAME.consume(runtime, login_name.lower())


async def send_reset_code(runtime: Runtime, login_name: str) -> None:
    async with runtime.begin() as transaction:
        user = await find_user_by_login_name(transaction, login_name)
    if user is None or user.is_disabled:
        return
    try:
        challenge = await start_challenge(runtime, user, RESET_PURPOSE)
    except ApiError as error:
        logger.warning("reset_code_not_sent", reason=str(error))
        return
    async with runtime.begin() as transaction:
        await transaction.session.execute(
            delete(CodeChallenge).where(
                CodeChallenge.user_id == user.id,
                CodeChallenge.purpose == RESET_PURPOSE,
                CodeChallenge.id != challenge.challenge_id,
                # Of two concurrent requests, the later code stays.
                CodeChallenge.expires_at <= challenge.expires_at,
            )
        )


async def reset_password(transaction: Transaction, reset: PasswordReset, client_address: str) -> None:
    runtime = transaction.runtime
    await CALLS_PER_ADDRESS.consume(runtime, client_address)
    await ATTEMPTS_PER_LOGIN_NAME.consume(runtime, reset.username.lower())
    user = await redeem_reset_code(transaction, reset.username, reset.code)
    if user is None:
        # The time of a hash masks the extra queries that an existing account causes.
        await hash_password(runtime, reset.new_password)
        raise InvalidCodeError("Code is incorrect or has expired")
    had_password = user.password_hash is not None
    await set_password(transaction, user, reset.new_password)
    record_audit_entry(transaction, user, "password.reset")
    if had_password:
        queue_change_notice(transaction, user)


async def redeem_reset_code(transaction: Transaction, login_name: str, code: str) -> User | None:
    user = await find_user_by_login_name(transaction, login_name)
    if user is None or user.is_disabled:
        return None
    challenge_id = await transaction.session.scalar(
        select(CodeChallenge.id)
        .where(CodeChallenge.user_id == user.id, CodeChallenge.purpose == RESET_PURPOSE)
        .order_by(CodeChallenge.expires_at.desc())
    )
    if challenge_id is not None:
        with suppress(CodeExpiredError, InvalidCodeError, RateLimitedError):
            return await redeem_code(transaction, challenge_id, RESET_PURPOSE, code)
    return None
