"""PDF text from glyph positions.

A PDF stores Arabic in printed order. Extractors that reverse whole strings also reverse the numbers in
them (٢٠٢٧ becomes ٧٢٠٢), or the two letters of lam-alef, so the order is restored here glyph by glyph.
"""

import unicodedata
from dataclasses import dataclass
from pathlib import Path

from pdfminer.layout import LTChar
from pdfminer.pdfcolor import PDFColorSpace
from pdfminer.pdfdevice import PDFTextDevice
from pdfminer.pdffont import PDFFont, PDFUnicodeNotDefined
from pdfminer.pdfinterp import PDFGraphicState, PDFPageInterpreter, PDFResourceManager
from pdfminer.pdfpage import PDFPage
from pdfminer.psparser import PSLiteral
from pdfminer.utils import Matrix, decode_text

from sadu.documents.extraction.reading_order import is_mostly_right_to_left, read_line

# Distances in multiples of the font size.
MAX_BASELINE_SHIFT = 0.6
MIN_WORD_GAP = 0.18
MAX_LINE_SPACING = 2
SENTENCE_ENDINGS = (".", ":", "!", "?", "؟")


@dataclass
class Glyph:
    text: str
    left: float
    right: float
    baseline: float
    size: float


def expand_presentation_forms(text: str) -> str:
    """Turn ligatures and contextual Arabic forms into letters. NFKC on all text would turn m² into m2."""
    return "".join(unicodedata.normalize("NFKC", char) if char >= "\ufb00" else char for char in text)


class GlyphCollector(PDFTextDevice):
    """Collects glyphs in drawing order. A span with ActualText becomes one glyph with that text."""

    def __init__(self, resource_manager: PDFResourceManager) -> None:
        super().__init__(resource_manager)
        self.glyphs: list[Glyph] = []
        self.open_spans: list[tuple[int, object]] = []

    def begin_tag(self, tag: PSLiteral, props: object = None) -> None:
        self.open_spans.append(
            (len(self.glyphs), props.get("ActualText") if isinstance(props, dict) else None)
        )

    def end_tag(self) -> None:
        start_index, actual_text = self.open_spans.pop() if self.open_spans else (0, None)
        if isinstance(actual_text, bytes) and (span := self.glyphs[start_index:]):
            base = max(span, key=lambda glyph: glyph.right - glyph.left)
            left, right = min(glyph.left for glyph in span), max(glyph.right for glyph in span)
            self.glyphs[start_index:] = [
                Glyph(decode_text(actual_text), left, right, base.baseline, base.size)
            ]

    def render_char(
        self,
        matrix: Matrix,
        font: PDFFont,
        fontsize: float,
        scaling: float,
        rise: float,
        cid: int,
        ncs: PDFColorSpace,
        graphicstate: PDFGraphicState,
    ) -> float:
        try:
            text = expand_presentation_forms(font.to_unichr(cid))
        except PDFUnicodeNotDefined:
            text = ""
        width, displacement = font.char_width(cid), font.char_disp(cid)
        char = LTChar(matrix, font, fontsize, scaling, rise, text, width, displacement, ncs, graphicstate)
        self.glyphs.append(Glyph(text, char.x0, char.x1, matrix[5], char.size))
        return char.adv


def group_lines(glyphs: list[Glyph]) -> list[list[Glyph]]:
    """Group in drawing order, which keeps the columns of a page apart."""
    lines: list[list[Glyph]] = []
    for glyph in glyphs:
        if not lines or abs(glyph.baseline - lines[-1][0].baseline) > MAX_BASELINE_SHIFT * glyph.size:
            lines.append([])
        lines[-1].append(glyph)
    return lines


def list_printed_texts(line: list[Glyph]) -> list[str]:
    """The texts from left to right, with a space in each gap and each diacritic joined to its letter."""
    texts: list[str] = []
    previous_right = float("inf")
    for glyph in sorted(line, key=lambda glyph: glyph.left + glyph.right):
        if texts and unicodedata.combining(glyph.text[0]):
            texts[-1] += glyph.text
            continue
        if glyph.left - previous_right > MIN_WORD_GAP * glyph.size:
            texts.append(" ")
        texts.append(glyph.text)
        previous_right = glyph.right
    return texts


def is_next_line(previous_glyph: Glyph, glyph: Glyph) -> bool:
    spacing = previous_glyph.baseline - glyph.baseline
    return round(previous_glyph.size) == round(glyph.size) and 0 < spacing < MAX_LINE_SPACING * glyph.size


def build_page_text(glyphs: list[Glyph]) -> str:
    is_right_to_left = is_mostly_right_to_left([glyph.text for glyph in glyphs])
    lines = group_lines(glyphs)
    text = ""
    for index, line in enumerate(lines):
        is_wrapped = (
            index > 0 and is_next_line(lines[index - 1][0], line[0]) and not text.endswith(SENTENCE_ENDINGS)
        )
        words = read_line(list_printed_texts(line), is_right_to_left).split()
        text += (" " if is_wrapped else "\n") + " ".join(words)
    return text


def read_pdf(path: Path, max_text_length: int) -> tuple[list[str], int]:
    """Return the text of the pages up to `max_text_length` characters, and the count of all pages."""
    resource_manager = PDFResourceManager()
    page_texts: list[str] = []
    with path.open("rb") as file:
        pages = list(PDFPage.get_pages(file))
        for page in pages:
            collector = GlyphCollector(resource_manager)
            PDFPageInterpreter(resource_manager, collector).process_page(page)
            page_texts.append(build_page_text([glyph for glyph in collector.glyphs if glyph.text]))
            if sum(map(len, page_texts)) >= max_text_length:
                break
    return page_texts, len(pages)
