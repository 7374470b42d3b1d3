from sqlalchemy import delete

from sadu.auth.logins import LOGIN_IDLE_LIFETIME
from sadu.auth.models import CodeChallenge, Login, RefreshToken
from sadu.core.runtime import Runtime


async def delete_expired_credentials(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        idle_since = transaction.now - LOGIN_IDLE_LIFETIME
        await transaction.session.execute(
            delete(CodeChallenge).where(CodeChallenge.expires_at < transaction.now)
        )
        await transaction.session.execute(delete(RefreshToken).where(RefreshToken.rotated_at < idle_since))
        # A revoked login stays, so that its device is told to erase its data whenever it next connects.
        await transaction.session.execute(
            delete(Login).where(Login.refreshed_at < idle_since, Login.revoked_at.is_(None))
        )
