"""Names of folders and documents. Callers hold the library lock, which keeps a free name free."""

import uuid
from pathlib import PurePosixPath

from sqlalchemy import Select, select

from sadu.core.runtime import Transaction
from sadu.core.search import normalize_text
from sadu.documents.errors import NameTakenError
from sadu.documents.models import Document, DocumentVersion, Folder


def set_name(item: Folder | Document, name: str) -> None:
    item.name = name
    item.name_key = name.casefold()
    item.search_text = normalize_text(name)


def build_version_name(document: Document, version: DocumentVersion) -> str:
    """An earlier version keeps its own extension, by which other apps choose how to open it."""
    if version.number == document.version_number:
        return document.name
    return PurePosixPath(document.name).stem + version.extension


def select_sibling_keys(item: Folder | Document, folder_id: uuid.UUID | None) -> Select[str]:
    if isinstance(item, Document):
        return select(Document.name_key).where(
            Document.folder_id == folder_id, Document.deleted_at.is_(None), Document.id != item.id
        )
    return select(Folder.name_key).where(
        Folder.organization_id == item.organization_id,
        Folder.parent_id == folder_id,
        Folder.deleted_at.is_(None),
        Folder.id != item.id,
    )


async def require_free_name(
    transaction: Transaction, item: Folder | Document, folder_id: uuid.UUID | None, name: str
) -> None:
    keys = select_sibling_keys(item, folder_id)
    if await transaction.session.scalar(keys.where(keys.selected_columns.name_key == name.casefold())):
        raise NameTakenError("name: the folder already has an item with this name")


async def find_free_name(
    transaction: Transaction, item: Folder | Document, folder_id: uuid.UUID | None, name: str
) -> str:
    """Return `name`, or the first of `stem (2).ext`, `stem (3).ext`, ... that no sibling has."""
    path = PurePosixPath(name)
    keys = select_sibling_keys(item, folder_id)
    has_same_stem = keys.selected_columns.name_key.startswith(path.stem.casefold(), autoescape=True)
    taken_keys = set(await transaction.session.scalars(keys.where(has_same_stem)))
    free_name, copy_number = name, 1
    while free_name.casefold() in taken_keys:
        copy_number += 1
        free_name = f"{path.stem} ({copy_number}){path.suffix}"
    return free_name
