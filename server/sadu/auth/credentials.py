from datetime import timedelta

from sadu.auth.errors import InvalidCredentialsError
from sadu.auth.logins import check_user_enabled
from sadu.core.rate_limit import RateLimit
from sadu.core.runtime import Runtime
from sadu.users.models import User
from sadu.users.passwords import verify_password
from sadu.users.service import find_user_by_login_name

FAILURES_PER_LOGIN_NAME = RateLimit("sign_in_name", 10, timedelta(minutes=15))
# A whole office can share one address.
FAILURES_PER_ADDRESS = RateLimit("sign_in_address", 500, timedelta(minutes=15))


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
        raise InvalidCredentialsError("Username or password is incorrect")
    await FAILURES_PER_ADDRESS.refund(runtime, client_address)
    await FAILURES_PER_LOGIN_NAME.reset(runtime, login_name.lower())
    check_user_enabled(user)
    return user
