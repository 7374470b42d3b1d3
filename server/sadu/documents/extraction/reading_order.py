"""Recovers reading order from printed order: the inverse of the Unicode bidirectional algorithm."""

import re
import unicodedata
from collections.abc import Sequence

# One letter per glyph: R right-to-left letter, L left-to-right letter, E European digit, A Arabic-Indic
# digit or separator, S separator inside a number, T sign after a number, N neutral.
CLASS_LETTERS = {"R": "R", "AL": "R", "L": "L", "EN": "E", "AN": "A", "CS": "S", "ET": "T"}
LEFT_TO_RIGHT_RUN = re.compile(r"E*L(?:[^RA]*[LE])?T?|[EA]+(?:S[EA]+)*")
RIGHT_TO_LEFT_RUN = re.compile(r"[RA](?:[^L]*[RA])?")
# In right-to-left text, "11 GB" and "GB 11" print alike. Only the meaning of the word tells them apart.
UNIT_BEFORE_NUMBER = re.compile(r"^([KMGT]B|[KMG]bps|[MG]Hz|kg|[kcm]m|kWh?) +([0-9.,]+)$")


def classify_glyphs(glyphs: Sequence[str]) -> str:
    return "".join(CLASS_LETTERS.get(unicodedata.bidirectional(glyph[0]), "N") for glyph in glyphs)


def is_mostly_right_to_left(glyphs: Sequence[str]) -> bool:
    classes = classify_glyphs(glyphs)
    return classes.count("R") > classes.count("L")


def read_right_to_left(glyphs: Sequence[str]) -> str:
    """Reverse the glyphs, except inside numbers and Latin phrases. A ligature is one glyph."""
    parts: list[str] = []
    previous_end = 0
    for run in LEFT_TO_RIGHT_RUN.finditer(classify_glyphs(glyphs)):
        phrase = "".join(glyphs[run.start() : run.end()])
        parts += [*glyphs[previous_end : run.start()], UNIT_BEFORE_NUMBER.sub(r"\2 \1", phrase)]
        previous_end = run.end()
    return "".join(reversed([*parts, *glyphs[previous_end:]]))


def read_left_to_right(glyphs: Sequence[str]) -> str:
    text = ""
    previous_end = 0
    for run in RIGHT_TO_LEFT_RUN.finditer(classify_glyphs(glyphs)):
        text += "".join(glyphs[previous_end : run.start()]) + read_right_to_left(
            glyphs[run.start() : run.end()]
        )
        previous_end = run.end()
    return text + "".join(glyphs[previous_end:])


def read_line(glyphs: Sequence[str], is_page_right_to_left: bool) -> str:
    """`glyphs` run from left to right. The page's direction decides unless both ends of the line agree."""
    letter_classes = re.sub("[^RL]", "", classify_glyphs(glyphs))
    is_right_to_left = is_page_right_to_left
    if letter_classes and letter_classes[0] == letter_classes[-1]:
        is_right_to_left = letter_classes[0] == "R"
    return read_right_to_left(glyphs) if is_right_to_left else read_left_to_right(glyphs)
