from collections import defaultdict
from pathlib import Path

from sadu.core.search.normalization import normalize_text


def load_word_forms() -> dict[str, set[str]]:
    """Map each normalized form in word_forms.txt to every form of its noun."""
    forms_by_word: defaultdict[str, set[str]] = defaultdict(set)
    for line in Path(__file__).with_name("word_forms.txt").read_text(encoding="utf-8").splitlines():
        forms = normalize_text(line.partition("#")[0]).split()
        for form in forms:
            forms_by_word[form].update(forms)
    return dict(forms_by_word)


WORD_FORMS = load_word_forms()
