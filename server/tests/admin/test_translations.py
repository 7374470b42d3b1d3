import re

from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.pofile import read_po

from sadu.admin.audit_labels import ACTION_LABELS
from sadu.admin.translation import ARABIC_CATALOG_PATH

CONSOLE_DIRECTORY = ARABIC_CATALOG_PATH.parents[1]
AUDIT_CALL = re.compile(r'record_(?:audit_entry|change)\(\s*\w[\w.]*,\s*\w[\w.]*,\s*"([\w.]+)"')


def read_catalog():
    with ARABIC_CATALOG_PATH.open("rb") as file:
        return read_po(file)


def test_catalog_has_exactly_the_messages_of_the_source():
    extracted_messages = extract_from_dir(
        CONSOLE_DIRECTORY,
        [("**.py", "python"), ("**.html", "jinja2")],
        keywords=DEFAULT_KEYWORDS | {"Message": None},
    )
    translated_ids = {message.id for message in read_catalog() if message.id and message.string}
    assert {message_id for _, _, message_id, _, _ in extracted_messages} == translated_ids


def test_translations_keep_their_placeholders():
    for message in read_catalog():
        if not message.pluralizable:
            assert set(re.findall(r"%\(\w+\)s", message.string)) == set(re.findall(r"%\(\w+\)s", message.id))


def test_every_audited_action_has_a_label():
    sources = [path.read_text() for path in CONSOLE_DIRECTORY.parent.rglob("*.py")]
    assert {action for source in sources for action in AUDIT_CALL.findall(source)} - set(
        ACTION_LABELS
    ) == set()
