"""The life cycle of a login: start, authenticate, refresh and revoke."""

import uuid
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, bindparam, select, update

from sadu.audit.service import record_audit_entry
from sadu.auth.errors import (
    AccountDisabledError,
    InvalidCredentialsError,
    InvalidTokenError,
    LoginRevokedError,
    PasswordChangeRequiredError,
    SessionExpiredError,
)
from sadu.auth.models import Login, RefreshToken
from sadu.auth.schemas import LoginEndedEvent, Session
from sadu.auth.tokens import decode_login_id, hash_refresh_token, issue_session
from sadu.core.compiled_statements import CompiledStatement
from sadu.core.runtime import Runtime, Transaction
from sadu.users.models import User

LOGIN_IDLE_LIFETIME = timedelta(days=30)
ROTATION_GRACE_PERIOD = timedelta(minutes=2)
# Built once, because every request runs it.
SELECT_IDENTITY = select(Login, User).join(User).where(Login.id == bindparam("login_id"))
SELECT_ACTIVE_USER_ID = CompiledStatement(
    SELECT_IDENTITY.with_only_columns(Login.user_id).where(
        Login.revoked_at.is_(None), ~User.is_disabled, ~User.must_change_password
    )
)


@dataclass(frozen=True)
class Identity:
    user: User
    login: Login


async def start_login(transaction: Transaction, user: User, device_name: str) -> Session:
    now = transaction.now
    login = Login(user_id=user.id, device_name=device_name, created_at=now, refreshed_at=now)
    transaction.session.add(login)
    await transaction.session.flush()
    record_audit_entry(transaction, user, "login.start", device_name)
    return issue_session(transaction, login)


async def lock_credentials(transaction: Transaction, user: User) -> None:
    """Refuse if the password or email changed after `user` was read, and make a later change wait.

    A change ends logins and codes, so it must not miss one that is about to be created.
    """
    query = select(User.password_hash, User.email).where(User.id == user.id).with_for_update(read=True)
    if (await transaction.session.execute(query)).one() != (user.password_hash, user.email):
        raise InvalidCredentialsError(f"The credentials of user {user.id} changed during the request")


def check_user_enabled(user: User) -> None:
    if user.is_disabled:
        raise AccountDisabledError(f"User {user.id} is disabled")


def check_login_active(login: Login, user: User) -> None:
    check_user_enabled(user)
    if login.revoked_at is not None:
        raise LoginRevokedError(f"Login {login.id} is revoked")


def check_password_permanent(user: User) -> None:
    if user.must_change_password:
        raise PasswordChangeRequiredError(f"User {user.id} must change the temporary password first")


async def authenticate_token(transaction: Transaction, access_token: str) -> Identity:
    identity = await load_identity(transaction, decode_login_id(transaction, access_token))
    check_password_permanent(identity.user)
    return identity


async def authenticate_user_id(transaction: Transaction, access_token: str) -> uuid.UUID:
    """Like `authenticate_token`, which it calls only to raise the error, but without loading any model."""
    login_id = decode_login_id(transaction, access_token)
    rows = await transaction.fetch_values(SELECT_ACTIVE_USER_ID, login_id=login_id)
    user_id: uuid.UUID = rows[0][0] if rows else (await authenticate_token(transaction, access_token)).user.id
    return user_id


async def load_identity(transaction: Transaction, login_id: uuid.UUID) -> Identity:
    result = await transaction.session.execute(SELECT_IDENTITY, {"login_id": login_id})
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError(f"Login {login_id} not found")
    login, user = row
    check_login_active(login, user)
    return Identity(user, login)


async def refresh_login(runtime: Runtime, refresh_token: str) -> Session:
    """Owns its transaction, because the revocation after a reuse must commit although the call fails."""
    async with runtime.begin() as transaction:
        token, login, user = await lock_refresh_token(transaction, refresh_token)
        check_login_active(login, user)
        if transaction.now - login.refreshed_at > LOGIN_IDLE_LIFETIME:
            raise SessionExpiredError(f"Login {login.id} was idle for more than {LOGIN_IDLE_LIFETIME}")
        if token.rotated_at is None or transaction.now - token.rotated_at <= ROTATION_GRACE_PERIOD:
            return await rotate_tokens(transaction, login)
        await revoke_login(transaction, user, login.id)
        record_audit_entry(transaction, user, "login.token_reuse", login.device_name)
    # The caller may be a phone that lost a refresh response and then its network. This code makes it keep its
    # unsent work. Whoever holds the newer token gets `login_revoked`.
    raise SessionExpiredError(f"Login {login.id} is revoked: a rotated refresh token was reused")


async def lock_refresh_token(
    transaction: Transaction, refresh_token: str
) -> tuple[RefreshToken, Login, User]:
    result = await transaction.session.execute(
        select(RefreshToken, Login, User)
        .join(Login, Login.id == RefreshToken.login_id)
        .join(User)
        .where(RefreshToken.token_hash == hash_refresh_token(refresh_token))
        .with_for_update(of=Login)
    )
    row = result.one_or_none()
    if row is None:
        raise SessionExpiredError("Refresh token not found")
    token, login, user = row
    return token, login, user


async def rotate_tokens(transaction: Transaction, login: Login) -> Session:
    await transaction.session.execute(
        update(RefreshToken)
        .where(RefreshToken.login_id == login.id, RefreshToken.rotated_at.is_(None))
        .values(rotated_at=transaction.now)
    )
    login.refreshed_at = transaction.now
    return issue_session(transaction, login)


async def list_active_logins(transaction: Transaction, user: User) -> list[Login]:
    query = select(Login).where(
        Login.user_id == user.id,
        Login.revoked_at.is_(None),
        Login.refreshed_at >= transaction.now - LOGIN_IDLE_LIFETIME,
    )
    return list(await transaction.session.scalars(query.order_by(Login.refreshed_at.desc(), Login.id)))


async def revoke_login(transaction: Transaction, user: User, login_id: uuid.UUID) -> None:
    await revoke_logins(transaction, user, Login.id == login_id)


async def revoke_logins(transaction: Transaction, user: User, *conditions: ColumnElement[bool]) -> None:
    """Revoke the logins of `user` that match `conditions`, or all of them, and close their sockets."""
    login_ids = await transaction.session.scalars(
        update(Login)
        .where(Login.user_id == user.id, Login.revoked_at.is_(None), *conditions)
        .values(revoked_at=transaction.now)
        .returning(Login.id)
    )
    event = LoginEndedEvent(code="account_disabled" if user.is_disabled else "login_revoked")
    transaction.publish_event(login_ids, event)


async def disable_user(transaction: Transaction, user: User) -> None:
    user.is_disabled = True
    await revoke_logins(transaction, user)
