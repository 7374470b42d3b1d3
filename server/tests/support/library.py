import pytest

from sadu.documents import administration
from sadu.documents.schemas import FolderGrant


class Library:
    """Sets up the library as an administrator does."""

    def __init__(self, runtime, administrator):
        self.runtime = runtime
        self.administrator = administrator

    async def run(self, service_function, *arguments):
        async with self.runtime.begin() as transaction:
            return await service_function(transaction, self.administrator.user, *arguments)

    async def create_folder(self, name="Contracts", *, parent_id=None, writers=(), readers=(), approvers=()):
        folder_id = str((await self.run(administration.create_folder, parent_id, name)).id)
        for client in (*writers, *readers):
            await self.grant(folder_id, user_id=client.id, can_write=client in writers)
        if approvers:
            await self.set_route(f"/folders/{folder_id}", approvers)
        return folder_id

    async def grant(self, folder_id, **fields):
        return await self.run(administration.grant_permission, folder_id, FolderGrant(**fields))

    async def set_route(self, path, approvers):
        body = {"approverIds": [approver.id for approver in approvers]}
        (await self.administrator.put(f"{path}/route", json=body)).raise_for_status()


@pytest.fixture
def library(runtime, administrator):
    return Library(runtime, administrator)
