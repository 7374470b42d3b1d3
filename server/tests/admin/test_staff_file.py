import io
import zipfile

import pytest
from openpyxl import Workbook

from sadu.admin.forms import FormError
from sadu.admin.staff_import.reader import (
    MAX_FILE_BYTES,
    MAX_RECORD_COUNT,
    MAX_UNPACKED_BYTES,
    read_staff_file,
)

EXPECTED_VALUES = {"display_name": "نورة القحطاني", "email": "noura@example.com"}


def build_workbook(*sheets):
    workbook, content = Workbook(write_only=True), io.BytesIO()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    workbook.save(content)
    return content.getvalue()


@pytest.mark.parametrize(
    "text",
    [
        "Name,Email\nنورة القحطاني,noura@example.com",
        "\ufeffName,Email\r\nنورة القحطاني,noura@example.com\r\n",
        "sep=;\nNAME;E-MAIL *\nنورة القحطاني;noura@example.com",
        "البريد الالكتروني\tالإسم\nnoura@example.com\tنورة القحطاني",
        "Staff list, 2027\n\nfull_name,Email address\n,\nنورة القحطاني,noura@example.com\n\n,\n",
        ' Name , Email \n "نورة\u00a0 القحطاني ", \u200fnoura@example.com ',
        "Name,Email\nنورة القحطاني,noura@example.com\nName,Email",
    ],
)
def test_csv_is_read_as_people_save_it(text):
    assert [record.values for record in read_staff_file("staff.CSV", text.encode()).records] == [
        EXPECTED_VALUES
    ]


def test_xlsx_keeps_row_numbers_and_numeric_usernames():
    rows = [
        ["الموظفون"],
        [],
        [None, "الاسم", "البريد", "اسم المستخدم"],
        [],
        [None, *EXPECTED_VALUES.values(), 1042],
    ]
    (record,) = read_staff_file("staff.xlsx", build_workbook([["Instructions"]], rows)).records
    assert (record.row_number, record.values) == (5, EXPECTED_VALUES | {"username": "1042"})


def test_unknown_columns_are_reported():
    assert read_staff_file("staff.csv", b"Name,Email,Phone\nA,a@example.com,1").ignored_headers == ["Phone"]


@pytest.mark.parametrize(
    ("file_name", "content", "expected_text"),
    [
        ("staff.csv", "الاسم,البريد\nنورة,n@example.com".encode("cp1256"), "UTF-8"),
        ("staff.csv", "Name,Email\nA,a@example.com".encode("utf-16"), "UTF-8"),
        ("staff.csv", b"", "No header row"),
        ("staff.csv", b"Name,Email\n", "no people"),
        ("staff.csv", b"Name,Email,Mail\nA,a@example.com,b@example.com", "Two columns"),
        ("staff.csv", b'Email,Name\na@example.com,"A\nb@example.com,B\n', "quotation mark"),
        ("staff.csv", b"Name,Email\n" + b"A,a\n" * (MAX_RECORD_COUNT + 1), "at most"),
        ("staff.csv", bytes(MAX_FILE_BYTES + 1), "larger than"),
        ("staff.xlsx", b"Name,Email", "XLSX workbook"),
        ("staff.xls", b"", "CSV or XLSX"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_refusal_names_its_cause(file_name, content, expected_text):
    with pytest.raises(FormError, match=expected_text):
        read_staff_file(file_name, content)


def test_workbook_that_unpacks_beyond_the_limit_is_refused():
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_UNPACKED_BYTES + 1))
    with pytest.raises(FormError, match="larger than"):
        read_staff_file("staff.xlsx", content.getvalue())
