import io

import pytest

from sadu.core.mail_queue import QueuedMail
from sadu.users.models import Department, User
from tests.support.console import get_path, get_text, read_sheet

HEADER = "Name,Email,Username,Title,Department,Language"
ROWS = [
    "هند الزهراني,hind@example.com,,محللة,المالية,العربية",
    "Ziad Nasser,z@example.com,Ziad,,الماليه,English",
]


async def upload_rows(console, *rows):
    return await console.submit(
        "/staff/import", files={"file": ("staff.csv", "\n".join([HEADER, *rows]).encode())}
    )


async def import_rows(console, *rows, sends_invitations="true"):
    return await console.submit(
        get_path(await upload_rows(console, *rows)), sends_invitations=sends_invitations
    )


async def test_preview_changes_nothing(console, list_rows):
    preview = await upload_rows(console, *ROWS)
    assert "Ziad Nasser" in get_text(preview)
    assert (len(await list_rows(User)), await list_rows(Department)) == (1, [])


async def test_import_creates_accounts_and_their_department(console, get_user, list_rows):
    await import_rows(console, *ROWS)
    (department,) = await list_rows(Department)
    users = [await get_user("hind"), await get_user("ziad")]
    assert [(user.locale, user.department_id) for user in users] == [
        ("ar", department.id),
        ("en", department.id),
    ]


async def test_repeated_import_changes_nothing_and_invites_once(console, list_rows):
    await import_rows(console, *ROWS)
    assert "New: 0. Updated: 0." in get_text(await import_rows(console, *ROWS))
    assert len(await list_rows(QueuedMail)) == len(ROWS)


async def test_invitations_can_be_left_out(console, list_rows):
    await import_rows(console, *ROWS, sends_invitations="false")
    assert await list_rows(QueuedMail) == []


async def test_empty_cell_keeps_the_current_value(console, get_user):
    await import_rows(console, *ROWS)
    await import_rows(console, "Ziad Nasser,z@example.com,,Auditor,,")
    ziad = await get_user("ziad")
    assert (ziad.title, ziad.locale, bool(ziad.department_id)) == ("Auditor", "en", True)


async def test_one_bad_row_imports_nothing(console, list_rows):
    response = await import_rows(console, *ROWS, "Salman,salman@,,,,")
    assert "Nothing was imported" in get_text(response)
    assert len(await list_rows(User)) == 1


@pytest.mark.parametrize(
    ("row", "expected_text"),
    [
        ("Salman,salman@,salman,,,", "5 Email salman@ Enter an address"),
        (",salman@example.com,,,,", "5 Full name This field is required"),
        ("Salman,s@example.com,salman,,,French", "5 Language French Write Arabic or English"),
        ("Hind,HIND@example.com,,,,", "5 Email HIND@example.com Row 2 also has"),
        ("Salman,s@example.com,outsider,,,", "5 Username outsider Another account"),
        ("Nasser, Salman,s@example.com,salman,,,en", "5 The row has more cells"),
    ],
)
async def test_error_names_the_row_column_and_value(console, outsider, row, expected_text):
    assert expected_text in get_text(await upload_rows(console, *ROWS, "", row))


async def test_statement_count_does_not_grow_with_the_rows(console, record_statements):
    preview = await upload_rows(
        console, *(f"Person,p{index}@example.com,,,D{index % 9}," for index in range(300))
    )
    with record_statements() as statements:
        await console.submit(get_path(preview), sends_invitations="true")
    assert len(statements) < 30


@pytest.mark.parametrize("language", ["ar", "en"])
async def test_filled_template_is_accepted(console, get_user, language):
    sheet = read_sheet(await console.get("/staff/import/template", headers={"Accept-Language": language}))
    sheet.append(["Hind", "h@example.com", "hind", "Analyst", "Finance", "en"])
    content = io.BytesIO()
    sheet.parent.save(content)
    await console.submit(get_path(await console.submit("/staff/import", files={"file": ("a.xlsx", content)})))
    assert (await get_user("hind")).title == "Analyst"
