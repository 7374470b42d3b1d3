import asyncio
import io
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from fastapi import Response
from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet._write_only import WriteOnlyWorksheet

from sadu.admin.forms import FormError
from sadu.admin.listing import AnySelect, count_rows
from sadu.admin.translation import Message
from sadu.core.runtime import Transaction
from sadu.core.schemas import Language

XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
MAX_EXPORT_ROWS = 100_000

CellValue = str | int | float | date | datetime | None


@dataclass(frozen=True)
class Column:
    title: Message
    width: int = 24


async def load_export_rows(transaction: Transaction, query: AnySelect) -> Sequence[Any]:
    if await count_rows(transaction, query.order_by(None)) > MAX_EXPORT_ROWS:
        raise FormError(
            Message(
                "An export holds at most %(limit)s rows. Choose a shorter period.", {"limit": MAX_EXPORT_ROWS}
            )
        )
    return (await transaction.session.execute(query)).all()


def build_cell(sheet: WriteOnlyWorksheet, value: CellValue) -> Cell:
    cell = WriteOnlyCell(sheet)
    if isinstance(value, str):
        cell.value = ILLEGAL_CHARACTERS_RE.sub("", value)
        # openpyxl would store text that starts with "=" as a formula.
        cell.data_type = "s"
    else:
        cell.value = value
    return cell


def write_workbook(
    language: Language, columns: Sequence[Column], rows: Iterable[Sequence[CellValue]]
) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Sadu")
    sheet.sheet_view.rightToLeft = language == "ar"
    sheet.freeze_panes = "A2"
    header_cells = [build_cell(sheet, column.title.translate(language)) for column in columns]
    for number, (column, cell) in enumerate(zip(columns, header_cells, strict=True), start=1):
        sheet.column_dimensions[get_column_letter(number)].width = column.width
        cell.font = Font(bold=True)
    sheet.append(header_cells)
    for row in rows:
        sheet.append([build_cell(sheet, value) for value in row])
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


async def build_spreadsheet_response(
    file_stem: str, language: Language, columns: Sequence[Column], rows: Iterable[Sequence[CellValue]]
) -> Response:
    content = await asyncio.to_thread(write_workbook, language, columns, rows)
    headers = {"Content-Disposition": f'attachment; filename="{file_stem}.xlsx"'}
    return Response(content, media_type=XLSX_MIME_TYPE, headers=headers)
