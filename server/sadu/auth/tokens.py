import hashlib
import secrets
import uuid
from datetime import timedelta

import jwt

from sadu.auth.errors import InvalidTokenError
from sadu.auth.models import Login, RefreshToken
from sadu.auth.schemas import Session
from sadu.core.runtime import Transaction

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


def load_key(transaction: Transaction) -> jwt.Key:
    return jwt.Key.load(transaction.runtime.settings.secret_key.get_secret_value(), ALGORITHM)


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def issue_session(transaction: Transaction, login: Login) -> Session:
    refresh_token = secrets.token_urlsafe(32)
    transaction.session.add(RefreshToken(token_hash=hash_refresh_token(refresh_token), login_id=login.id))
    expires_at = transaction.now + ACCESS_TOKEN_LIFETIME
    access_token = jwt.encode({"sid": str(login.id), "exp": expires_at}, load_key(transaction), ALGORITHM)
    return Session(access_token=access_token, refresh_token=refresh_token, expires_at=expires_at)


def decode_login_id(transaction: Transaction, access_token: str) -> uuid.UUID:
    try:
        # Expiry is compared with the injected clock below, not with PyJWT's system time.
        claims = jwt.decode(
            access_token,
            load_key(transaction),
            [ALGORITHM],
            options={"verify_exp": False, "require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("Access token is malformed or has an invalid signature") from error
    if claims["exp"] <= transaction.now.timestamp():
        raise InvalidTokenError("Access token has expired")
    return uuid.UUID(claims["sid"])
