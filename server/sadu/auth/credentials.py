import asyncio
import uuid
from datetime import timedelta

from sqlalchemy import select

from sadu.audit.service import record_audit_entry
from sadu.auth.codes import redeem_code
from sadu.auth.errors import InvalidCodeError, InvalidCredentialsError
from sadu.auth.logins import check_user_enabled
from sadu.auth.models import CodeChallenge
from sadu.core.rate_limit import RateLimit
from sadu.core.runtime import Runtime
from sadu.users.models import User
from sadu.users.passwords import verify_password
from sadu.users.service import find_user_by_login_name

FAILURES_PER_LOGIN_NAME = RateLimit("sign_in_name", 10, timedelta(minutes=15))
# A whole office can share one address.
FAILURES_PER_ADDRESS = RateLimit("sign_in_address", 500, timedelta(minutes=15))
# Masks the time of the audit entry, which only an existing account causes.
MIN_REFUSAL_SECONDS = 0.05


async def verify_credentials(runtime: Runtime, login_name: str, password: str, client_address: str) -> User:
    """An unknown name and a wrong password give the same answer, timing and throttling.

    The limit counts the typed name, not the account: a shared counter would reveal which username
    belongs to which email address. No database connection is held while the password is hashed.
    """
    await FAILURES_PER_ADDRESS.consume(runtime, client_address)
    await FAILURES_PER_LOGIN_NAME.consume(runtime, login_name.lower())
    async with runtime.begin() as transaction:
        user = await find_user_by_login_name(transaction, login_name)
    is_verified = await verify_password(runtime, password, user.password_hash if user else None)
    if user is None or not is_verified:
        await asyncio.gather(
            record_failed_sign_in(runtime, user, "login.wrong_password", client_address),
            asyncio.sleep(MIN_REFUSAL_SECONDS),
        )
        raise InvalidCredentialsError("Username or password is incorrect")
    await FAILURES_PER_ADDRESS.refund(runtime, client_address)
    await FAILURES_PER_LOGIN_NAME.reset(runtime, login_name.lower())
    if user.is_disabled:
        await record_failed_sign_in(runtime, user, "login.disabled_account", client_address)
    check_user_enabled(user)
    return user


async def verify_sign_in_code(
    runtime: Runtime, challenge_id: uuid.UUID, purpose: str, code: str, client_address: str
) -> User:
    await FAILURES_PER_ADDRESS.consume(runtime, client_address)
    try:
        async with runtime.begin() as transaction:
            verified_user = await redeem_code(transaction, challenge_id, purpose, code)
    except InvalidCodeError:
        async with runtime.begin() as transaction:
            query = select(User).join(CodeChallenge).where(CodeChallenge.id == challenge_id)
            user = await transaction.session.scalar(query)
        await record_failed_sign_in(runtime, user, "login.wrong_code", client_address)
        raise
    await FAILURES_PER_ADDRESS.refund(runtime, client_address)
    return verified_user


async def record_failed_sign_in(
    runtime: Runtime, user: User | None, action: str, client_address: str
) -> None:
    """Commits separately, because the refusal rolls back the request's transaction.

    Nothing is recorded for an unknown name, which belongs to no organization.
    """
    if user is not None:
        async with runtime.begin() as transaction:
            record_audit_entry(transaction, user, action, address=client_address)
