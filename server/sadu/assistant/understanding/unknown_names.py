"""Notices a name that the directory lacks, so that the answer is not about someone or something else."""

import re

from sadu.assistant.understanding.interpretation import Intent
from sadu.assistant.understanding.lexicon import GIVEN_NAMES
from sadu.assistant.understanding.transliteration import find_transliterations
from sadu.assistant.understanding.vocabulary import is_known_word
from sadu.assistant.understanding.words import is_arabic, list_word_forms

# "on project Zeta", "في مشروع زيتا" or "the Zeta project", but not "which project took longest".
NAMED_PROJECT = re.compile(
    r"(?:^|\b(?:on|in|for|of|is|في|علي|عن|وصل|وضع|حاله|تقدم|انجاز|اعضاء|فريق) )"
    r"(?:project|مشروع) (?P<name>\S+)"
    r"|\bthe (?P<attribute>\S+) project\b"
)

# A name in a question of these intents is something to search for.
SEARCH_INTENTS: frozenset[Intent] = frozenset(
    {"announcements_recent", "document_search", "document_status", "passage_search", "person_lookup"}
)
CAPITALIZED_NAME = re.compile(r"\b(?:[Ii]s|did|for|from|with) ([A-Z][a-z]+)|\b([A-Z][a-z]+)['’]s\b")
# In these patterns, @ stands for a possible name.
OWNER_OR_COUNTERPART = re.compile(
    r"\b(?:hours|tasks|timesheet) (?:\w+ )?(?:of|for|by|to) @|(?:^|hours |tasks )(?:did|does|has) @"
    r"|^@ (?:hours|tasks|timesheet)\b|\b(?:meet|calls? from) @"
    r"|\b(?:ساعات|مهام|تاسكات|لدي|ساعه (?:سجل|سجلت|عمل|عملت)) @(?: @| <period>)*$"
)
# The endings of adjectives and abstract nouns: "urgent tasks", "tasks for onboarding", "مهام عاجلة".
ORDINARY_ENDING = re.compile(r"\w{2}(?:able|[cn]al|ed|[gm]ent|ing|ity|[st]ion)$|ه$")
SENDER = re.compile(r"\b(?:from|did) @|\b(?:قال|قالت|كتب|كتبت|ارسل|رسايل|من) @")


def has_unknown_project_name(words: list[str]) -> bool:
    match = NAMED_PROJECT.search(" ".join(words))
    return match is not None and not is_known_word(match["name"] or match["attribute"])


def is_ordinary_word(word: str) -> bool:
    return is_known_word(word) or word.startswith("ال")


def is_given_name(word: str) -> bool:
    if is_ordinary_word(word):
        return False
    if is_arabic(word):
        return any(form in GIVEN_NAMES for form in list_word_forms(word))
    return word in GIVEN_NAMES or bool(find_transliterations(word, GIVEN_NAMES))


def can_be_name(word: str) -> bool:
    return not ORDINARY_ENDING.search(word) and not any(map(is_ordinary_word, list_word_forms(word)))


def has_unknown_person_name(question: str, words: list[str], intent: Intent) -> bool:
    """Whether `words` have a common given name, or an unknown word where a colleague's name would be."""
    if intent in SEARCH_INTENTS or intent == "out_of_scope":
        return False
    capitalized_words = {(first or second).lower() for first, second in CAPITALIZED_NAME.findall(question)}
    names = {
        word for word in words if is_given_name(word) or (word in capitalized_words and can_be_name(word))
    }
    if intent == "message_search":
        # Only the sender must be a colleague: "messages about Zaid" may be about a client.
        return SENDER.search(" ".join("@" if word in names else word for word in words)) is not None
    text = " ".join("@" if can_be_name(word) else word for word in words)
    return bool(names) or OWNER_OR_COUNTERPART.search(text) is not None
