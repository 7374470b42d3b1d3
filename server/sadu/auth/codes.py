"""Emailed one-time codes: six digits, valid once, for a limited time and number of attempts."""

import base64
import hmac
import uuid
from collections.abc import Collection
from datetime import timedelta

import pyotp
from sqlalchemy import delete, select, update

from sadu.auth.errors import CodeExpiredError, InvalidCodeError
from sadu.auth.logins import lock_credentials
from sadu.auth.models import CodeChallenge
from sadu.auth.schemas import Challenge
from sadu.core.mail import Mail, MailUnavailableError
from sadu.core.rate_limit import RateLimit
from sadu.core.runtime import Runtime, Transaction
from sadu.core.search import normalize_text
from sadu.users.models import User

CODE_LIFETIME = timedelta(minutes=10)
CODE_ATTEMPTS = RateLimit("code_attempts", 5, CODE_LIFETIME)
CODE_MAILS = RateLimit("code_mails", 10, timedelta(hours=1))

CODE_SUBJECTS = {"ar": "رمز التحقق من سدو", "en": "Your Sadu code"}
CODE_BODIES = {
    "ar": "رمز التحقق: {code}\n\nينتهي بعد ١٠ دقائق. لا تشاركه مع أحد. إن لم تطلبه فأبلغ مسؤول النظام.",
    "en": "Your code: {code}\n\nIt expires in 10 minutes. Don't share it. "
    "If you didn't ask for it, tell your administrator.",
}


def build_generator(runtime: Runtime, challenge: CodeChallenge) -> pyotp.HOTP:
    """The secret derives from SECRET_KEY, so a copy of the database does not reveal the codes."""
    secret_key = runtime.settings.secret_key.get_secret_value().encode()
    return pyotp.HOTP(base64.b32encode(hmac.digest(secret_key, challenge.id.bytes, "sha256")).decode())


async def start_challenge(runtime: Runtime, user: User, purpose: str) -> Challenge:
    challenge = CodeChallenge(id=uuid.uuid4(), user_id=user.id, purpose=purpose, counter=0)
    await send_next_code(runtime, challenge, user)
    async with runtime.begin() as transaction:
        await lock_credentials(transaction, user)
        transaction.session.add(challenge)
    return describe_challenge(challenge, user)


async def resend_code(runtime: Runtime, challenge_id: uuid.UUID, purpose: str) -> Challenge:
    async with runtime.begin() as transaction:
        challenge, user = await lock_challenge(transaction, challenge_id, purpose)
    await send_next_code(runtime, challenge, user)
    async with runtime.begin() as transaction:
        await transaction.session.execute(
            update(CodeChallenge)
            .where(CodeChallenge.id == challenge_id)
            .values(counter=challenge.counter, expires_at=challenge.expires_at)
        )
    return describe_challenge(challenge, user)


async def send_next_code(runtime: Runtime, challenge: CodeChallenge, user: User) -> None:
    """Advance `challenge`, which the caller then saves.

    Call it outside a transaction, or an SMTP server that hangs would occupy every database connection.
    """
    await CODE_MAILS.consume(runtime, user.id)
    challenge.counter += 1
    challenge.expires_at = runtime.clock.now() + CODE_LIFETIME
    code = build_generator(runtime, challenge).at(challenge.counter)
    body = CODE_BODIES[user.locale].format(code=code)
    try:
        await runtime.mailer.send_mail(Mail(user.email, CODE_SUBJECTS[user.locale], body))
    except MailUnavailableError:
        await CODE_MAILS.refund(runtime, user.id)
        raise


def describe_challenge(challenge: CodeChallenge, user: User) -> Challenge:
    local_part, _, domain = user.email.partition("@")
    masked_email = f"{local_part[0]}•••@{domain}"
    return Challenge(challenge_id=challenge.id, masked_email=masked_email, expires_at=challenge.expires_at)


async def redeem_code(transaction: Transaction, challenge_id: uuid.UUID, purpose: str, code: str) -> User:
    challenge, user = await lock_challenge(transaction, challenge_id, purpose)
    await CODE_ATTEMPTS.consume(transaction.runtime, (challenge.id, challenge.counter))
    generator = build_generator(transaction.runtime, challenge)
    if not generator.verify(normalize_text(code), counter=challenge.counter):
        raise InvalidCodeError(f"Code does not match challenge {challenge_id}")
    await transaction.session.delete(challenge)
    return user


async def delete_challenges(transaction: Transaction, user_ids: Collection[uuid.UUID]) -> None:
    await transaction.session.execute(delete(CodeChallenge).where(CodeChallenge.user_id.in_(user_ids)))


async def lock_challenge(
    transaction: Transaction, challenge_id: uuid.UUID, purpose: str
) -> tuple[CodeChallenge, User]:
    result = await transaction.session.execute(
        select(CodeChallenge, User)
        .join(User)
        .where(
            CodeChallenge.id == challenge_id,
            CodeChallenge.purpose == purpose,
            CodeChallenge.expires_at > transaction.now,
        )
        .with_for_update(of=CodeChallenge)
    )
    row = result.one_or_none()
    if row is None:
        raise CodeExpiredError(f"Challenge {challenge_id} has expired or was already used")
    challenge, user = row
    return challenge, user
