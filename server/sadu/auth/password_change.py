import uuid
from datetime import timedelta

from sadu.audit.service import record_audit_entry
from sadu.auth.codes import delete_challenges
from sadu.auth.credentials import FAILURES_PER_LOGIN_NAME
from sadu.auth.errors import PasswordUnchangedError, WrongPasswordError
from sadu.auth.logins import Identity, revoke_logins
from sadu.auth.models import Login
from sadu.auth.password_policy import check_password_policy
from sadu.core.mail import Mail
from sadu.core.mail_queue import queue_mail
from sadu.core.rate_limit import RateLimit
from sadu.core.runtime import Transaction
from sadu.users.models import User
from sadu.users.passwords import hash_password, verify_password

CURRENT_PASSWORD_FAILURES = RateLimit("current_password", 10, timedelta(minutes=15))

NOTICE_SUBJECTS = {"ar": "تغيّرت كلمة مرورك في سدو", "en": "Your Sadu password was changed"}
NOTICE_BODIES = {
    "ar": "تغيّرت كلمة مرور حسابك، وسُجّل الخروج من أجهزتك الأخرى.\n\nإن لم تغيّرها أنت فأبلغ مسؤول النظام فورًا.",
    "en": "Your password was changed, and your other devices were signed out.\n\n"
    "If this wasn't you, tell your administrator now.",
}


async def set_password(
    transaction: Transaction,
    user: User,
    password: str,
    *,
    is_temporary: bool = False,
    kept_login_id: uuid.UUID | None = None,
) -> None:
    """Check the policy, store `password`, and end every pending code and every login but `kept_login_id`."""
    check_password_policy(password, user.username)
    user.password_hash = await hash_password(transaction.runtime, password)
    user.must_change_password = is_temporary
    await revoke_logins(transaction, user, Login.id.is_distinct_from(kept_login_id))
    await delete_challenges(transaction, [user.id])
    for login_name in (user.username, user.email):
        await FAILURES_PER_LOGIN_NAME.reset(transaction.runtime, login_name)


async def change_password(
    transaction: Transaction, identity: Identity, current_password: str | None, new_password: str
) -> None:
    user = identity.user
    if not user.must_change_password:
        await check_current_password(transaction, user, current_password)
    if await verify_password(transaction.runtime, new_password, user.password_hash):
        raise PasswordUnchangedError("newPassword equals the current password")
    await set_password(transaction, user, new_password, kept_login_id=identity.login.id)
    record_audit_entry(transaction, user, "password.change")
    queue_change_notice(transaction, user)


async def check_current_password(transaction: Transaction, user: User, password: str | None) -> None:
    runtime = transaction.runtime
    await CURRENT_PASSWORD_FAILURES.consume(runtime, user.id)
    if password is None or not await verify_password(runtime, password, user.password_hash):
        raise WrongPasswordError("currentPassword is missing or incorrect")
    await CURRENT_PASSWORD_FAILURES.reset(runtime, user.id)


def queue_change_notice(transaction: Transaction, user: User) -> None:
    queue_mail(transaction, Mail(user.email, NOTICE_SUBJECTS[user.locale], NOTICE_BODIES[user.locale]))
