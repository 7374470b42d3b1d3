from sadu.calls import rooms, service
from sadu.calls.frames import (
    CallAcceptFrame,
    CallDeclineFrame,
    CallEndFrame,
    CallInviteFrame,
    RoomSignalFrame,
)
from sadu.core.runtime import Runtime
from sadu.realtime.connection import Connection


async def handle_invite(runtime: Runtime, connection: Connection, frame: CallInviteFrame) -> None:
    async with runtime.begin() as transaction:
        await service.invite_to_call(
            transaction, connection.user, frame.call_id, frame.callee_id, frame.media
        )


async def handle_accept(runtime: Runtime, connection: Connection, frame: CallAcceptFrame) -> None:
    async with runtime.begin() as transaction:
        await service.accept_call(transaction, connection.user, frame.call_id)


async def handle_decline(runtime: Runtime, connection: Connection, frame: CallDeclineFrame) -> None:
    async with runtime.begin() as transaction:
        await service.decline_call(transaction, connection.user, frame.call_id)


async def handle_end(runtime: Runtime, connection: Connection, frame: CallEndFrame) -> None:
    async with runtime.begin() as transaction:
        await service.end_call(transaction, connection.user, frame.call_id)


async def handle_signal(runtime: Runtime, connection: Connection, frame: RoomSignalFrame) -> None:
    async with runtime.begin() as transaction:
        await rooms.relay_signal(transaction, connection.user, frame.envelope)
