import hashlib
import secrets
import uuid
from datetime import timedelta
from functools import lru_cache

import jwt

from sadu.auth.errors import InvalidTokenError
from sadu.auth.models import Login, RefreshToken
from sadu.auth.schemas import Session
from sadu.core.runtime import Transaction

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


def get_secret(transaction: Transaction) -> str:
    return transaction.runtime.settings.secret_key.get_secret_value()


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def issue_session(transaction: Transaction, login: Login) -> Session:
    refresh_token = secrets.token_urlsafe(32)
    transaction.session.add(RefreshToken(token_hash=hash_refresh_token(refresh_token), login_id=login.id))
    expires_at = transaction.now + ACCESS_TOKEN_LIFETIME
    key = jwt.Key.load(get_secret(transaction), ALGORITHM)
    access_token = jwt.encode({"sid": str(login.id), "exp": expires_at}, key, ALGORITHM)
    return Session(access_token=access_token, refresh_token=refresh_token, expires_at=expires_at)


@lru_cache(maxsize=10_000)
def verify_token(access_token: str, secret: str) -> tuple[uuid.UUID, float]:
    """Return the login id and the expiry timestamp. A client repeats one token for its whole lifetime."""
    try:
        # The caller compares the expiry with the injected clock, not with PyJWT's system time.
        claims = jwt.decode(
            access_token,
            jwt.Key.load(secret, ALGORITHM),
            [ALGORITHM],
            options={"verify_exp": False, "require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("Access token is malformed or has an invalid signature") from error
    return uuid.UUID(claims["sid"]), claims["exp"]


def decode_login_id(transaction: Transaction, access_token: str) -> uuid.UUID:
    login_id, expires_at = verify_token(access_token, get_secret(transaction))
    if expires_at <= transaction.now.timestamp():
        raise InvalidTokenError("Access token has expired")
    return login_id
