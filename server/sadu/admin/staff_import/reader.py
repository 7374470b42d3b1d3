"""Reads a CSV or XLSX staff file into records, whatever its delimiter, title rows and column order."""

import csv
import io
import re
import zipfile
from collections.abc import Iterable, Iterator
from contextlib import closing
from functools import partial
from itertools import islice

from openpyxl import load_workbook
from pydantic import BaseModel

from sadu.admin.forms import FormError
from sadu.admin.staff_import.columns import FIELD_BY_HEADER, REQUIRED_FIELDS, build_lookup_key
from sadu.admin.translation import Message

MAX_FILE_MEBIBYTES = 5
MAX_FILE_BYTES = MAX_FILE_MEBIBYTES * 1024 * 1024
MAX_UNPACKED_BYTES = 50 * 1024 * 1024
MAX_RECORD_COUNT = 10_000
MAX_TITLE_ROW_COUNT = 30
MAX_COLUMN_COUNT = 100
CSV_DELIMITERS = ",;\t|"
# Zero-width characters and direction marks come along when text is copied from an Arabic page.
INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1b\x7f\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)

FILE_TOO_LARGE = Message("The file is larger than %(limit)s MB.", {"limit": MAX_FILE_MEBIBYTES})
NOT_UTF8 = Message("The file isn't in the UTF-8 encoding. In Excel, save it as “CSV UTF-8” or as XLSX.")
NOT_A_WORKBOOK = Message("The file isn't a readable XLSX workbook. Remove its password or save it again.")

Rows = Iterable[Iterable[object]]
NumberedRows = Iterator[tuple[int, list[str]]]


class StaffRecord(BaseModel):
    """`values` holds the filled cells by field name."""

    row_number: int
    values: dict[str, str]
    has_extra_cells: bool


class StaffFile(BaseModel):
    records: list[StaffRecord]
    ignored_headers: list[str]


def clean_cell(value: object) -> str:
    return "" if value is None else " ".join(INVISIBLE_CHARACTERS.sub("", str(value)).split())


def list_csv_tables(content: bytes) -> Iterator[Rows]:
    """The file's delimiter is the one with which it has a header."""
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise FormError(NOT_UTF8) from error
    lines = io.StringIO(text, newline="").readlines()
    for delimiter in CSV_DELIMITERS:
        read_rows = partial(csv.reader, lines, delimiter=delimiter, skipinitialspace=True)
        if find_header(number_rows(read_rows())):
            # Without `strict`, an unclosed quotation mark would swallow the following rows.
            yield read_rows(strict=True)


def list_xlsx_tables(content: bytes) -> Iterator[Rows]:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise FormError(FILE_TOO_LARGE)
    with closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
        for sheet in workbook.worksheets:
            # Some programs store wrong dimensions, which would cut rows off.
            sheet.reset_dimensions()
            yield sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)


def map_header(cells: list[str]) -> list[str | None]:
    return [FIELD_BY_HEADER.get(build_lookup_key(cell)) for cell in cells]


def number_rows(rows: Rows) -> NumberedRows:
    return enumerate(([clean_cell(cell) for cell in row] for row in rows), start=1)


def find_header(numbered_rows: NumberedRows) -> list[str] | None:
    """Consumes the rows up to and including the header."""
    candidates = (cells for _, cells in islice(numbered_rows, MAX_TITLE_ROW_COUNT))
    return next((cells for cells in candidates if REQUIRED_FIELDS.issubset(map_header(cells))), None)


def read_records(header: list[str], numbered_rows: NumberedRows) -> StaffFile:
    field_names = map_header(header)
    for title, name in zip(header, field_names, strict=True):
        if name and field_names.count(name) > 1:
            raise FormError(
                Message("Two columns mean “%(header)s”. Remove or rename one.", {"header": title})
            )

    records: list[StaffRecord] = []
    for row_number, cells in numbered_rows:
        values = {name: cell for name, cell in zip(field_names, cells, strict=False) if name and cell}
        if not values or cells == header:
            continue
        if len(records) == MAX_RECORD_COUNT:
            raise FormError(Message("A file holds at most %(limit)s people.", {"limit": MAX_RECORD_COUNT}))
        records.append(
            StaffRecord(row_number=row_number, values=values, has_extra_cells=any(cells[len(header) :]))
        )
    if not records:
        raise FormError(Message("The file has a header row but no people."))
    ignored_headers = [title for title, name in zip(header, field_names, strict=True) if title and not name]
    return StaffFile(records=records, ignored_headers=ignored_headers)


def read_first_table(tables: Iterable[Rows]) -> StaffFile:
    for rows in tables:
        numbered_rows = number_rows(rows)
        if header := find_header(numbered_rows):
            return read_records(header, numbered_rows)
    raise FormError(Message("No header row has both a name and an email column. Start from the template."))


def read_staff_file(file_name: str, content: bytes) -> StaffFile:
    if len(content) > MAX_FILE_BYTES:
        raise FormError(FILE_TOO_LARGE)
    if file_name.lower().endswith(".xlsx"):
        try:
            return read_first_table(list_xlsx_tables(content))
        except FormError:
            raise
        except Exception as error:  # zipfile, the XML parser and openpyxl share no base class.
            raise FormError(NOT_A_WORKBOOK) from error
    if not file_name.lower().endswith((".csv", ".tsv", ".txt")):
        raise FormError(Message("Choose a CSV or XLSX file."))
    try:
        return read_first_table(list_csv_tables(content))
    except csv.Error as error:
        raise FormError(
            Message("The file isn't valid CSV. Look for a quotation mark that isn't closed.")
        ) from error
