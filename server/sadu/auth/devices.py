"""A user's own view of their logins."""

import uuid

from sadu.audit.service import record_audit_entry
from sadu.auth.logins import Identity, list_active_logins, revoke_login, revoke_logins
from sadu.auth.models import Login
from sadu.auth.schemas import Device
from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.users.models import User


async def list_devices(transaction: Transaction, identity: Identity) -> list[Device]:
    return [
        Device(
            id=login.id,
            name=login.device_name,
            signed_in_at=login.created_at,
            last_active_at=login.refreshed_at,
            is_current=login.id == identity.login.id,
        )
        for login in await list_active_logins(transaction, identity.user)
    ]


async def revoke_device(transaction: Transaction, user: User, login_id: uuid.UUID) -> None:
    login = await transaction.session.get(Login, login_id)
    if login is None or login.user_id != user.id:
        raise NotFoundError(f"Login {login_id} not found")
    await revoke_login(transaction, user, login_id)
    record_audit_entry(transaction, user, "login.revoke", login.device_name)


async def revoke_other_devices(transaction: Transaction, identity: Identity) -> None:
    await revoke_logins(transaction, identity.user, Login.id != identity.login.id)
    record_audit_entry(transaction, identity.user, "login.revoke_others")
