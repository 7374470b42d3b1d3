import asyncio
import uuid

from fastapi import APIRouter, Response
from pydantic import BaseModel
from starlette.datastructures import UploadFile

from sadu.admin.context import CurrentContext
from sadu.admin.forms import REQUIRED, FormError
from sadu.admin.spreadsheets import build_spreadsheet_response
from sadu.admin.staff_import import reader, service
from sadu.admin.staff_import.columns import COLUMNS
from sadu.admin.staff_import.plan import plan_import
from sadu.admin.translation import Message

router = APIRouter(prefix="/staff/import")


class ConfirmationForm(BaseModel):
    sends_invitations: bool = False


@router.get("")
async def show_upload(context: CurrentContext) -> Response:
    return context.render(
        "staff/import.html", max_mebibytes=reader.MAX_FILE_MEBIBYTES, max_record_count=reader.MAX_RECORD_COUNT
    )


@router.get("/template")
async def download_template(context: CurrentContext) -> Response:
    return await build_spreadsheet_response("staff-template", context.language, list(COLUMNS.values()), [])


@router.post("")
async def upload_staff_file(context: CurrentContext) -> Response:
    async with context.capture_refusal(context.transaction):
        upload = context.form.get("file")
        if not isinstance(upload, UploadFile) or not upload.filename:
            raise FormError(REQUIRED, "file")
        content = await upload.read(reader.MAX_FILE_BYTES + 1)
        staff_file = await asyncio.to_thread(reader.read_staff_file, upload.filename, content)
        upload_id = await service.store_staff_file(context.runtime, context.administrator, staff_file)
        return context.redirect(f"/staff/import/{upload_id}")
    return await show_upload(context)


@router.get("/{upload_id:uuid}")
async def show_preview(context: CurrentContext, upload_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        staff_file = await service.load_staff_file(context.runtime, context.administrator, upload_id)
        plan = await plan_import(context.transaction, context.administrator, staff_file)
        return context.render(
            "staff/import_preview.html", upload_id=upload_id, plan=plan, staff_file=staff_file
        )
    return await show_upload(context)


@router.post("/{upload_id:uuid}")
async def confirm_import(context: CurrentContext, upload_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        plan = await service.import_staff(
            context.transaction,
            context.administrator,
            await service.load_staff_file(context.runtime, context.administrator, upload_id),
            sends_invitations=context.parse_form(ConfirmationForm).sends_invitations,
        )
        counts = plan.count_outcomes()
        parameters: dict[str, str | int] = {"created": counts["create"], "updated": counts["update"]}
        return context.redirect(
            "/staff", Message("Import complete. New: %(created)s. Updated: %(updated)s.", parameters)
        )
    return await show_preview(context, upload_id)
