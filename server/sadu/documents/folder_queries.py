import uuid

from pydantic import TypeAdapter
from sqlalchemy import ScalarSelect, func, or_, select, tuple_
from sqlalchemy.orm import aliased

from sadu.core.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.core.search import build_search_condition
from sadu.documents import access
from sadu.documents.folders import get_inherited_approver_ids, list_lineage
from sadu.documents.models import Document, Folder
from sadu.documents.schemas import FolderLink, LibraryFolder, LibraryFolderDetail, NameKey, WritableFolder
from sadu.users.models import User
from sadu.users.schemas import UserSummary

SORT_KEY_ADAPTER = TypeAdapter(tuple[NameKey, uuid.UUID])
Subfolder = aliased(Folder)


def count_documents() -> ScalarSelect[int]:
    query = select(func.count()).where(Document.folder_id == Folder.id, Document.deleted_at.is_(None))
    return query.scalar_subquery()


def count_subfolders() -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Subfolder.parent_id == Folder.id, Subfolder.deleted_at.is_(None))
        .scalar_subquery()
    )


async def list_folders(
    transaction: Transaction,
    user: User,
    parent_id: uuid.UUID | None,
    search_query: str | None,
    cursor: str | None,
) -> Page[LibraryFolder]:
    """The matches of `search_query`, the children of `parent_id`, or else the user's top level."""
    query = (
        access.select_folders(user)
        .add_columns(
            Folder.id.in_(access.select_folder_ids(user, is_writable=True)),
            count_documents(),
            count_subfolders(),
        )
        .order_by(Folder.name_key, Folder.id)
        .limit(PAGE_SIZE + 1)
    )
    if search_query:
        query = query.where(build_search_condition(Folder.search_text, search_query))
    elif parent_id:
        await access.get_folder(transaction, user, parent_id)
        query = query.where(Folder.parent_id == parent_id)
    else:
        query = query.where(
            or_(Folder.parent_id.is_(None), Folder.parent_id.not_in(access.select_folder_ids(user)))
        )
    if cursor:
        query = query.where(tuple_(Folder.name_key, Folder.id) > decode_cursor(cursor, SORT_KEY_ADAPTER))
    result = await transaction.session.execute(query)
    rows, next_cursor = split_page(result.all(), lambda row: (row.Folder.name_key, row.Folder.id))
    items = [
        LibraryFolder(
            id=folder.id,
            name=folder.name,
            parent_id=folder.parent_id,
            can_write=can_write,
            document_count=document_count,
            folder_count=folder_count,
        )
        for folder, can_write, document_count, folder_count in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def load_readable_folders(transaction: Transaction, user: User) -> dict[uuid.UUID | None, Folder]:
    return {folder.id: folder for folder in await transaction.session.scalars(access.select_folders(user))}


def build_ancestors(folder: Folder, readable_folders: dict[uuid.UUID | None, Folder]) -> list[FolderLink]:
    ancestors: list[FolderLink] = []
    while folder.parent_id in readable_folders:
        folder = readable_folders[folder.parent_id]
        ancestors.insert(0, FolderLink.model_validate(folder))
    return ancestors


async def list_writable_folders(transaction: Transaction, user: User) -> list[WritableFolder]:
    """Every destination in one list, in tree order, so that the app can offer them offline."""
    readable_folders = await load_readable_folders(transaction, user)
    writable_ids = set(await transaction.session.scalars(access.select_folder_ids(user, is_writable=True)))
    destinations = [
        WritableFolder(id=folder.id, name=folder.name, ancestors=build_ancestors(folder, readable_folders))
        for folder in readable_folders.values()
        if folder.id in writable_ids
    ]
    return sorted(
        destinations, key=lambda folder: [link.name.casefold() for link in (*folder.ancestors, folder)]
    )


async def list_readable_links(
    transaction: Transaction, user: User, lineage: list[Folder]
) -> list[FolderLink]:
    query = access.select_folders(user).where(Folder.id.in_([folder.id for folder in lineage]))
    readable_folders = set(await transaction.session.scalars(query))
    return [FolderLink.model_validate(folder) for folder in lineage if folder in readable_folders]


async def load_folder_detail(
    transaction: Transaction, user: User, folder_id: uuid.UUID
) -> LibraryFolderDetail:
    folder = await access.get_folder(transaction, user, folder_id)
    lineage = await list_lineage(transaction, folder.id)
    approver_ids = [user_id for user_id in get_inherited_approver_ids(lineage) if user_id != user.id]
    approvers = await transaction.session.scalars(select(User).where(User.id.in_(approver_ids)))
    return LibraryFolderDetail(
        id=folder.id,
        name=folder.name,
        can_write=await access.has_folder_access(transaction, user, folder.id, is_writable=True),
        can_manage=await access.has_folder_access(transaction, user, folder.parent_id, is_writable=True),
        ancestors=await list_readable_links(transaction, user, lineage[:-1]),
        approvers=[
            UserSummary.model_validate(approver)
            for approver in sorted(approvers, key=lambda approver: approver_ids.index(approver.id))
        ],
    )
