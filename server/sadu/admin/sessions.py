import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from sadu.admin.models import ConsoleSession
from sadu.audit.service import record_audit_entry
from sadu.auth.logins import Identity
from sadu.auth.models import Login
from sadu.auth.tokens import hash_refresh_token
from sadu.core.runtime import Runtime, Transaction
from sadu.users.models import User

IDLE_TIMEOUT = timedelta(hours=1)
MAX_LIFETIME = timedelta(hours=12)
DEVICE_NAMES = {"ar": "لوحة الإدارة", "en": "Administration console"}


def generate_session_token() -> str:
    return secrets.token_urlsafe(32)


def build_csrf_token(runtime: Runtime, session_token: str) -> str:
    secret_key = runtime.settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, f"csrf:{session_token}".encode(), "sha256").hex()


async def start_session(transaction: Transaction, administrator: User, client_address: str) -> str:
    now, session_token = transaction.now, generate_session_token()
    device_name = DEVICE_NAMES[administrator.locale]
    login = Login(user_id=administrator.id, device_name=device_name, created_at=now, refreshed_at=now)
    transaction.session.add(login)
    await transaction.session.flush()
    token_hash = hash_refresh_token(session_token)
    transaction.session.add(
        ConsoleSession(token_hash=token_hash, login_id=login.id, expires_at=now + IDLE_TIMEOUT)
    )
    record_audit_entry(transaction, administrator, "console.sign_in", address=client_address)
    return session_token


async def resume_session(transaction: Transaction, session_token: str) -> Identity | None:
    result = await transaction.session.execute(
        select(ConsoleSession, Login, User)
        .join(Login, Login.id == ConsoleSession.login_id)
        .join(User)
        .where(ConsoleSession.token_hash == hash_refresh_token(session_token))
        .where(ConsoleSession.expires_at > transaction.now, Login.revoked_at.is_(None))
        .where(User.is_administrator, ~User.is_disabled)
    )
    row = result.one_or_none()
    if row is None:
        return None
    console_session, login, user = row
    console_session.expires_at = min(transaction.now + IDLE_TIMEOUT, login.created_at + MAX_LIFETIME)
    return Identity(user, login)


async def delete_expired_sessions(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        login_ids = select(ConsoleSession.login_id).where(ConsoleSession.expires_at < transaction.now)
        await transaction.session.execute(delete(Login).where(Login.id.in_(login_ids)))
