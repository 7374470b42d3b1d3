"""The text of PDF, DOCX and plain files. It is CPU-bound, and runs in the worker."""

import codecs
import textwrap
import zipfile
from dataclasses import dataclass
from pathlib import Path

import docx
from docx.table import Table

from sadu.documents.extraction.pdf import read_pdf

MAX_TEXT_LENGTH = 1_000_000
MAX_PAGE_LENGTH = 20_000
SECTION_LENGTH = 4000
MAX_UNZIPPED_BYTES = 200 * 1024 * 1024
PLAIN_EXTENSIONS = (".txt", ".md", ".csv")


@dataclass(frozen=True)
class ExtractedText:
    # A format without pages is split into sections of about one page, and has no page count.
    pages: list[str]
    page_count: int | None = None


def read_docx(path: Path) -> str:
    with zipfile.ZipFile(path) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNZIPPED_BYTES:
            raise ValueError(f"Archive expands to more than {MAX_UNZIPPED_BYTES} bytes")
    lines: list[str] = []
    for block in docx.Document(str(path)).iter_inner_content():
        if isinstance(block, Table):
            lines.extend(" ".join(cell.text for cell in row.cells) for row in block.rows)
        else:
            lines.append(block.text)
    return "\n".join(lines)


def read_plain_text(path: Path) -> str:
    with path.open("rb") as file:
        content = file.read(MAX_TEXT_LENGTH)
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return content.decode("utf-16", "replace")
    try:
        # An incremental decoder accepts a last character that the limit cut in two.
        return codecs.getincrementaldecoder("utf-8-sig")().decode(content)
    except UnicodeDecodeError:
        # The code page in which Arabic Windows saves text and CSV files.
        return content.decode("cp1256")


def split_sections(text: str) -> list[str]:
    sections = [""]
    for paragraph in text[:MAX_TEXT_LENGTH].splitlines():
        for line in textwrap.wrap(paragraph, SECTION_LENGTH):
            if sections[-1] and len(sections[-1]) + len(line) > SECTION_LENGTH:
                sections.append("")
            sections[-1] += f"{line}\n"
    return sections


def clean_page(text: str) -> str:
    """PostgreSQL stores neither NUL nor lone surrogates."""
    return text[:MAX_PAGE_LENGTH].replace("\x00", "").encode(errors="ignore").decode().strip()


def extract_text(path: Path, name: str) -> ExtractedText:
    """Choose the format by the extension of `name`. Raises if the file is damaged or needs a password."""
    extension = Path(name).suffix.lower()
    pages: list[str] = []
    page_count = None
    if extension == ".pdf":
        pages, page_count = read_pdf(path, MAX_TEXT_LENGTH)
    elif extension == ".docx":
        pages = split_sections(read_docx(path))
    elif extension in PLAIN_EXTENSIONS:
        pages = split_sections(read_plain_text(path))
    return ExtractedText([clean_page(page) for page in pages], page_count)
