import uuid

from fastapi import APIRouter, BackgroundTasks

from sadu.auth import codes, devices, logins, password_change, password_reset
from sadu.auth.credentials import verify_credentials, verify_sign_in_code
from sadu.auth.dependencies import CurrentIdentity, RestrictedIdentity
from sadu.auth.schemas import (
    Challenge,
    CodeRequest,
    Device,
    LoginRequest,
    PasswordChange,
    PasswordReset,
    PasswordResetRequest,
    RefreshRequest,
    ResendCodeRequest,
    Session,
)
from sadu.core.dependencies import ClientAddress, CurrentRuntime, CurrentTransaction
from sadu.core.pagination import Page
from sadu.users.access import get_organization

SIGN_IN_PURPOSE = "sign_in"

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    body: LoginRequest, runtime: CurrentRuntime, client_address: ClientAddress
) -> Session | Challenge:
    user = await verify_credentials(runtime, body.username, body.password, client_address)
    async with runtime.begin() as transaction:
        organization = await get_organization(transaction, user)
        if not (user.requires_one_time_code or organization.requires_one_time_code):
            await logins.lock_credentials(transaction, user)
            return await logins.start_login(transaction, user, body.device_name)
    return await codes.start_challenge(runtime, user, SIGN_IN_PURPOSE)


@router.post("/otp")
async def verify_code(
    body: CodeRequest, transaction: CurrentTransaction, client_address: ClientAddress
) -> Session:
    user = await verify_sign_in_code(
        transaction.runtime, body.challenge_id, SIGN_IN_PURPOSE, body.code, client_address
    )
    logins.check_user_enabled(user)
    await logins.lock_credentials(transaction, user)
    return await logins.start_login(transaction, user, body.device_name)


@router.post("/otp/resend")
async def resend_code(body: ResendCodeRequest, runtime: CurrentRuntime) -> Challenge:
    return await codes.resend_code(runtime, body.challenge_id, SIGN_IN_PURPOSE)


@router.post("/refresh")
async def refresh_session(body: RefreshRequest, runtime: CurrentRuntime) -> Session:
    return await logins.refresh_login(runtime, body.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(identity: RestrictedIdentity, transaction: CurrentTransaction) -> None:
    await logins.revoke_login(transaction, identity.user, identity.login.id)


@router.post("/password", status_code=204)
async def change_password(
    body: PasswordChange, identity: RestrictedIdentity, transaction: CurrentTransaction
) -> None:
    await password_change.change_password(transaction, identity, body.current_password, body.new_password)


@router.post("/password/forgot", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> None:
    await password_reset.check_reset_request(runtime, body.username, client_address)
    # The account is looked up after the response, so that timing does not reveal whether it exists.
    background_tasks.add_task(password_reset.send_reset_code, runtime, body.username)


@router.post("/password/reset", status_code=204)
async def reset_password(
    body: PasswordReset, transaction: CurrentTransaction, client_address: ClientAddress
) -> None:
    await password_reset.reset_password(transaction, body, client_address)


@router.get("/devices")
async def list_devices(identity: CurrentIdentity, transaction: CurrentTransaction) -> Page[Device]:
    return Page(items=await devices.list_devices(transaction, identity))


@router.delete("/devices", status_code=204)
async def sign_out_other_devices(identity: CurrentIdentity, transaction: CurrentTransaction) -> None:
    await devices.revoke_other_devices(transaction, identity)


@router.delete("/devices/{device_id}", status_code=204)
async def sign_out_device(
    device_id: uuid.UUID, identity: CurrentIdentity, transaction: CurrentTransaction
) -> None:
    await devices.revoke_device(transaction, identity.user, device_id)
