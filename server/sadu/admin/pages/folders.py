import uuid
from typing import Literal

from fastapi import APIRouter, Response
from pydantic import BaseModel
from sqlalchemy import func, select

from sadu.admin.context import CurrentContext
from sadu.admin.forms import REQUIRED, FormError
from sadu.admin.listing import NAME_AND_ID_ADAPTER, AnySelect, ListQuery, SortOrder, load_listing
from sadu.admin.pages.people import load_people, load_picked_people
from sadu.admin.staff import list_departments
from sadu.admin.translation import Message
from sadu.core.schemas import Title
from sadu.core.search import build_search_condition
from sadu.documents import administration
from sadu.documents.access import IS_CURRENT_ROUTE
from sadu.documents.folders import get_inherited_approver_ids, list_lineage
from sadu.documents.models import ApprovalRoute, Document, Folder, FolderPermission
from sadu.documents.schemas import FolderGrant, LibraryItemName, RouteDefinition
from sadu.users.models import Department, User

DOCUMENT_NAME_ORDER = SortOrder([Document.name, Document.id], NAME_AND_ID_ADAPTER)

router = APIRouter(prefix="/folders")


class FolderForm(BaseModel):
    new_name: Title
    parent_id: uuid.UUID | None = None


class GrantForm(BaseModel):
    grantee: Literal["everyone", "department", "person"]
    department_id: uuid.UUID | None = None
    user_id: uuid.UUID | None = None
    can_write: bool = False

    def build_grant(self) -> FolderGrant:
        if self.grantee == "everyone":
            return FolderGrant(can_write=self.can_write)
        field_name = "department_id" if self.grantee == "department" else "user_id"
        if getattr(self, field_name) is None:
            raise FormError(REQUIRED, field_name)
        return FolderGrant.model_validate(self.model_dump(include={field_name, "can_write"}))


async def list_child_folders(
    context: CurrentContext, parent_id: uuid.UUID | None
) -> list[tuple[Folder, int, int]]:
    """Each folder with its number of documents and of permissions."""
    document_count = select(func.count()).where(
        Document.folder_id == Folder.id, Document.deleted_at.is_(None)
    )
    permission_count = select(func.count()).where(FolderPermission.folder_id == Folder.id)
    result = await context.transaction.session.execute(
        administration.select_all_folders(context.administrator)
        .add_columns(document_count.scalar_subquery(), permission_count.scalar_subquery())
        .where(Folder.parent_id == parent_id)
        .order_by(Folder.name_key)
    )
    return [(folder, documents, permissions) for folder, documents, permissions in result]


async def list_destinations(context: CurrentContext, moved_folder: Folder) -> list[tuple[uuid.UUID, str]]:
    """The path of every folder outside `moved_folder`."""
    query = administration.select_all_folders(context.administrator).order_by(Folder.name_key)
    children: dict[uuid.UUID | None, list[Folder]] = {}
    for folder in await context.transaction.session.scalars(query.where(Folder.id != moved_folder.id)):
        children.setdefault(folder.parent_id, []).append(folder)
    destinations = []
    stack = [(folder, folder.name) for folder in reversed(children.get(None, []))]
    while stack:
        folder, path = stack.pop()
        destinations.append((folder.id, path))
        stack.extend((child, f"{path} / {child.name}") for child in reversed(children.get(folder.id, [])))
    return destinations


def select_routed_rows(context: CurrentContext) -> AnySelect:
    documents = administration.select_all_documents(context.administrator)
    return documents.add_columns(ApprovalRoute).outerjoin(ApprovalRoute, IS_CURRENT_ROUTE)


@router.get("")
async def show_library(context: CurrentContext) -> Response:
    documents = None
    if search_query := context.parse_query(ListQuery).query:
        query = select_routed_rows(context).where(build_search_condition(Document.search_text, search_query))
        documents = await load_listing(context, query, DOCUMENT_NAME_ORDER)
    return context.render(
        "documents/library.html", children=await list_child_folders(context, None), documents=documents
    )


@router.post("")
async def create_top_folder(context: CurrentContext) -> Response:
    async with context.capture_refusal(context.transaction):
        return await create_folder(context, None)
    return await show_library(context)


@router.post("/{folder_id:uuid}/folders")
async def create_subfolder(context: CurrentContext, folder_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        return await create_folder(context, folder_id)
    return await show_folder(context, folder_id)


async def create_folder(context: CurrentContext, parent_id: uuid.UUID | None) -> Response:
    name = context.parse_form(LibraryItemName).name
    folder = await administration.create_folder(context.transaction, context.administrator, parent_id, name)
    return context.redirect(f"/folders/{folder.id}", Message("Folder created."))


@router.get("/{folder_id:uuid}")
async def show_folder(context: CurrentContext, folder_id: uuid.UUID) -> Response:
    transaction = context.transaction
    folder = await administration.get_folder(transaction, context.administrator, folder_id)
    lineage = await list_lineage(transaction, folder.id)
    permissions = await transaction.session.execute(
        select(FolderPermission, Folder, Department.name, User)
        .join(Folder, Folder.id == FolderPermission.folder_id)
        .outerjoin(Department, Department.id == FolderPermission.department_id)
        .outerjoin(User, User.id == FolderPermission.user_id)
        .where(Folder.id.in_([ancestor.id for ancestor in lineage]))
        .order_by(Folder.id != folder.id, User.display_name.nulls_first(), Department.name.nulls_first())
    )
    documents = select_routed_rows(context).where(Document.folder_id == folder.id)
    return context.render(
        "documents/folder.html",
        folder=folder,
        ancestors=lineage[:-1],
        children=await list_child_folders(context, folder.id),
        documents=await load_listing(context, documents, DOCUMENT_NAME_ORDER),
        permissions=permissions.all(),
        departments=await list_departments(transaction, context.administrator),
        grantees=await load_picked_people(context, "user_id"),
        approvers=await load_picked_people(context, "approver_ids", folder.approver_ids),
        inherited_approvers=await load_people(context, get_inherited_approver_ids(lineage[:-1])),
        destinations=await list_destinations(context, folder),
    )


@router.post("/{folder_id:uuid}")
async def update_folder(context: CurrentContext, folder_id: uuid.UUID) -> Response:
    transaction, administrator = context.transaction, context.administrator
    async with context.capture_refusal(transaction):
        form = context.parse_form(FolderForm)
        folder = await administration.get_folder(transaction, administrator, folder_id)
        if form.new_name != folder.name:
            await administration.rename_folder(transaction, administrator, folder_id, form.new_name)
        if form.parent_id != folder.parent_id:
            await administration.move_folder(transaction, administrator, folder_id, form.parent_id)
        return context.redirect(f"/folders/{folder_id}", Message("Changes saved."))
    return await show_folder(context, folder_id)


@router.post("/{folder_id:uuid}/delete")
async def delete_folder(context: CurrentContext, folder_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        await administration.delete_folder(context.transaction, context.administrator, folder_id)
        return context.redirect("/folders", Message("Folder deleted."))
    return await show_folder(context, folder_id)


@router.post("/{folder_id:uuid}/permissions")
async def grant_permission(context: CurrentContext, folder_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        grant = context.parse_form(GrantForm).build_grant()
        await administration.grant_permission(context.transaction, context.administrator, folder_id, grant)
        return context.redirect(f"/folders/{folder_id}", Message("Access granted."))
    return await show_folder(context, folder_id)


@router.post("/{folder_id:uuid}/permissions/{permission_id:uuid}/delete")
async def revoke_permission(
    context: CurrentContext, folder_id: uuid.UUID, permission_id: uuid.UUID
) -> Response:
    await administration.revoke_permission(context.transaction, context.administrator, permission_id)
    return context.redirect(f"/folders/{folder_id}", Message("Access removed."))


@router.post("/{folder_id:uuid}/route")
async def save_folder_route(context: CurrentContext, folder_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        approver_ids = context.parse_form(RouteDefinition).approver_ids
        await administration.set_folder_route(
            context.transaction, context.administrator, folder_id, approver_ids
        )
        return context.redirect(f"/folders/{folder_id}", Message("Route saved."))
    return await show_folder(context, folder_id)
