"""The console's text is written in English and translated by locale/ar.po."""

import io
from dataclasses import dataclass, field
from gettext import GNUTranslations, NullTranslations
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po

from sadu.core.formatting import isolate_text, localize_digits
from sadu.core.schemas import Language

ARABIC_CATALOG_PATH = Path(__file__).parent / "locale" / "ar.po"


def load_catalog(path: Path) -> GNUTranslations:
    compiled_catalog = io.BytesIO()
    with path.open("rb") as file:
        write_mo(compiled_catalog, read_po(file))
    compiled_catalog.seek(0)
    return GNUTranslations(compiled_catalog)


TRANSLATIONS: dict[Language, NullTranslations] = {
    "en": NullTranslations(),
    "ar": load_catalog(ARABIC_CATALOG_PATH),
}


@dataclass(frozen=True)
class Message:
    """Text that is translated once the reader's language is known. `pybabel extract` finds each call."""

    text: str
    parameters: dict[str, str | int] = field(default_factory=dict)

    def translate(self, language: Language) -> str:
        return TRANSLATIONS[language].gettext(self.text) % {
            name: localize_digits(value, language) if isinstance(value, int) else isolate_text(value)
            for name, value in self.parameters.items()
        }
