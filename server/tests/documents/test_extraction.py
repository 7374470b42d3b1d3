import io
from pathlib import Path
from unittest.mock import Mock

import docx
import pytest
from pypdf import PdfWriter

from dev.sample.documents import DATA_DIRECTORY
from sadu.documents import search, tasks
from sadu.documents.extraction import extract_text
from sadu.documents.extraction.reading_order import read_line
from sadu.documents.tasks import extract_document_text
from tests.support.documents import get_document, list_items, search_names, upload_document, upload_version

# Printed by Chromium. The last line uses another font, whose lam-alef is a different ligature.
MIXED_DIRECTION_PDF = Path(__file__).parent / "data" / "mixed-direction.pdf"
ARABIC_POLICY_PDF = DATA_DIRECTORY / "leave-policy-ar.pdf"


def extract_lines(path):
    return extract_text(path, path.name).pages[0].splitlines()


def build_encrypted_pdf():
    writer = PdfWriter(clone_from=ARABIC_POLICY_PDF)
    writer.encrypt("secret", algorithm="AES-256")
    output = io.BytesIO()
    writer.write(output)
    return output.getvalue()


@pytest.fixture
def add_document(runtime, sara, folder_id):
    async def upload_and_extract(name, content):
        document = await upload_document(sara, folder_id, name, content)
        await extract_document_text(runtime)
        return document

    return upload_and_extract


@pytest.mark.parametrize(
    "expected_line",
    [
        "صدر القرار رقم 4821 بتاريخ 2027/03/15 وقيمته 1,250.75 ريال.",
        "نسبة الخصم 15% والضريبة ١٥٪ لعام ٢٠٢٧.",
        "الهاتف 011-456-7890 والفترة ١٠-٢٥ يومًا.",
        "لا إله إلا الله، الإجازات والأسئلة والآلات.",
        "The form نموذج الإجازة is due in 14 days.",
        "استخدم Windows 11 Pro (النسخة المعتمدة) فقط.",
        "الإجازة السنوية ٢١ يومًا لا أكثر.",
    ],
)
def test_pdf_line_is_extracted_as_it_was_typed(expected_line):
    assert expected_line in extract_lines(MIXED_DIRECTION_PDF)


@pytest.mark.parametrize(("printed_phrase", "expected_phrase"), [("GB 11", "11 GB"), ("iOS 18", "iOS 18")])
def test_only_a_unit_follows_its_number_in_an_arabic_line(printed_phrase, expected_phrase):
    glyphs = [*reversed(" فقط"), *printed_phrase, *reversed("يتطلب ")]

    assert read_line(glyphs, True) == f"يتطلب {expected_phrase} فقط"


def test_wrapped_lines_are_joined_into_their_paragraph():
    assert (
        "يستحق الموظف إجازة سنوية مدفوعة الأجر مدتها ٢١ يومًا، وتزاد إلى ٣٠ يومًا "
        "إذا أمضى ٥ سنوات متصلة في خدمة الشركة."
    ) in extract_lines(ARABIC_POLICY_PDF)


def test_numbers_in_neighbouring_table_cells_stay_apart():
    assert "أنظمة التبريد ١٢ ٩٦٬٠٠٠" in extract_lines(DATA_DIRECTORY / "maintenance-contract-ar.pdf")


async def test_search_returns_the_matching_page_and_its_excerpt(add_document, sara):
    await add_document("Policy.pdf", ARABIC_POLICY_PDF.read_bytes())

    [result] = await list_items(sara, "/documents/search", query="التذكره")

    [match] = result["excerptMatches"]
    assert (result["pageNumber"], result["document"]["pageCount"]) == (2, 2)
    assert result["excerpt"][match["start"] : match["end"]] == "تذكرة"


async def test_docx_table_is_searchable(add_document, sara):
    word_document, output = docx.Document(), io.BytesIO()
    word_document.add_table(1, 1).cell(0, 0).text = "Quarterly forecast"
    word_document.save(output)

    await add_document("Plan.docx", output.getvalue())

    assert await search_names(sara, "forecast") == ["Plan.docx"]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1256"])
async def test_plain_text_is_searchable(add_document, sara, encoding):
    await add_document("Notes.txt", "محضر الاجتماع\x00".encode(encoding))

    assert await search_names(sara, "اجتماع") == ["Notes.txt"]


@pytest.mark.parametrize("build_content", [lambda: b"%PDF-1.7 damaged", build_encrypted_pdf])
async def test_unreadable_pdf_is_kept_and_found_by_name(add_document, sara, build_content):
    document = await add_document("Secret.pdf", build_content())

    assert await search_names(sara, "secret") == ["Secret.pdf"]
    assert (await get_document(sara, document))["pageCount"] is None


async def test_extraction_that_a_worker_abandoned_is_retried(runtime, clock, sara, folder_id):
    await upload_document(sara, folder_id, "Notes.txt", b"apples")
    await tasks.claim_next_version(runtime)

    clock.advance(seconds=tasks.RETRY_DELAY.total_seconds())
    await extract_document_text(runtime)

    assert await search_names(sara, "apples") == ["Notes.txt"]


async def test_failing_extraction_stops_after_three_attempts(runtime, clock, sara, folder_id, monkeypatch):
    monkeypatch.setattr(tasks, "extract_text", Mock(side_effect=OSError))
    await upload_document(sara, folder_id)

    for _ in range(5):
        await extract_document_text(runtime)
        clock.advance(days=1)

    assert tasks.extract_text.call_count == 3


async def test_text_of_a_replaced_version_is_not_found(add_document, runtime, sara):
    document = await add_document("Notes.txt", b"apples")
    await upload_version(sara, document, content=b"bananas")
    await upload_version(sara, document, content=b"cherries")

    await extract_document_text(runtime)

    assert [await search_names(sara, word) for word in ("apples", "bananas", "cherries")] == [
        [],
        [],
        ["Notes.txt"],
    ]


async def test_text_is_not_found_without_access(add_document, omar):
    await add_document("Notes.txt", b"salaries")

    assert await search_names(omar, "salaries") == []


async def test_match_by_name_precedes_a_newer_match_by_text(add_document, clock, sara):
    await add_document("Budget.txt", b"figures")
    clock.advance(minutes=1)
    await add_document("Notes.txt", b"about the budget")

    assert await search_names(sara, "budget") == ["Budget.txt", "Notes.txt"]


async def test_common_word_is_found_without_the_index(add_document, sara, monkeypatch):
    monkeypatch.setattr(search, "COMMON_WORD_PAGE_COUNT", 1)
    await add_document("Notes.txt", b"The budget is approved")
    await add_document("Budget.txt", b"The budget is final")
    await add_document("Menu.txt", b"Lunch")

    assert await search_names(sara, "budget") == ["Budget.txt", "Notes.txt"]
