"""One spelling for the variants that writers use interchangeably. Changing it invalidates stored text."""

import re
import unicodedata

# Decomposition already separates hamza and madda from their carriers, as marks.
LETTER_FORMS = str.maketrans("ٱةىیک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫٬٪’‘“”", "اهييك01234567890123456789.,%''\"\"", "ـ")
REDUNDANT_CHARACTERS = re.compile(
    r"""
    ^\ + | \ +$ | (?<=\ )\ +
    | (?<=عبد)\ +(?=ال)
    | (?<=[0-9]),(?=[0-9]{3}(?![0-9]))  # thousands separator
    """,
    re.VERBOSE,
)


class FoldingTable(dict[int, str]):
    """A `str.translate` table that computes each character's folded form on first use."""

    def __missing__(self, code_point: int) -> str:
        parts = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", chr(code_point)).casefold())
        base_parts = (part for part in parts if unicodedata.category(part) not in ("Mn", "Cf"))
        self[code_point] = re.sub(r"\s", " ", "".join(base_parts).translate(LETTER_FORMS))
        return self[code_point]


FOLDING_TABLE = FoldingTable()


def unify_hamza_carriers(text: str) -> str:
    """مسئول and مسؤول are the same word. The result has the length of `text`."""
    return text.replace("ئو", "ؤو")


def normalize_text(text: str) -> str:
    return REDUNDANT_CHARACTERS.sub("", unify_hamza_carriers(text).translate(FOLDING_TABLE))


def list_source_indexes(text: str) -> list[int]:
    """For each character of `normalize_text(text)`, the index in `text` of the one that it came from."""
    folded_parts = [FOLDING_TABLE[ord(character)] for character in unify_hamza_carriers(text)]
    source_indexes = [index for index, part in enumerate(folded_parts) for _ in part]
    for match in reversed(list(REDUNDANT_CHARACTERS.finditer("".join(folded_parts)))):
        del source_indexes[match.start() : match.end()]
    return source_indexes
