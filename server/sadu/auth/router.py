from fastapi import APIRouter

from sadu.auth import codes, logins
from sadu.auth.credentials import verify_credentials
from sadu.auth.dependencies import CurrentIdentity
from sadu.auth.schemas import Challenge, CodeRequest, LoginRequest, RefreshRequest, ResendCodeRequest, Session
from sadu.core.dependencies import ClientAddress, CurrentRuntime, CurrentTransaction
from sadu.users.access import get_organization

SIGN_IN_PURPOSE = "sign_in"

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    body: LoginRequest, transaction: CurrentTransaction, client_address: ClientAddress
) -> Session | Challenge:
    user = await verify_credentials(transaction.runtime, body.username, body.password, client_address)
    organization = await get_organization(transaction, user)
    if user.requires_one_time_code or organization.requires_one_time_code:
        return await codes.start_challenge(transaction, user, SIGN_IN_PURPOSE)
    return await logins.start_login(transaction, user, body.device_name)


@router.post("/otp")
async def verify_code(body: CodeRequest, transaction: CurrentTransaction) -> Session:
    user = await codes.redeem_code(transaction, body.challenge_id, SIGN_IN_PURPOSE, body.code)
    logins.check_user_enabled(user)
    return await logins.start_login(transaction, user, body.device_name)


@router.post("/otp/resend")
async def resend_code(body: ResendCodeRequest, transaction: CurrentTransaction) -> Challenge:
    return await codes.resend_code(transaction, body.challenge_id, SIGN_IN_PURPOSE)


@router.post("/refresh")
async def refresh_session(body: RefreshRequest, runtime: CurrentRuntime) -> Session:
    return await logins.refresh_login(runtime, body.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(identity: CurrentIdentity, transaction: CurrentTransaction) -> None:
    await logins.revoke_login(transaction, identity.user, identity.login.id)
