"""The columns of a staff file, and the spellings of their headers."""

import re

from sadu.admin.spreadsheets import Column
from sadu.admin.translation import Message
from sadu.core.search import normalize_text

COLUMNS = {
    "display_name": Column(Message("Full name"), 30),
    "email": Column(Message("Email"), 34),
    "username": Column(Message("Username")),
    "title": Column(Message("Job title"), 30),
    "department": Column(Message("Department")),
    "locale": Column(Message("Language"), 12),
}
REQUIRED_FIELDS = {"display_name", "email"}
HEADER_SYNONYMS = {
    "display_name": ["name", "display name", "employee name", "الاسم", "اسم الموظف", "الاسم بالكامل"],
    "email": ["email address", "mail", "work email", "البريد", "الإيميل", "بريد إلكتروني"],
    "username": ["user", "login", "المستخدم", "اسم الدخول"],
    "title": ["title", "position", "المسمى", "الوظيفة", "المنصب"],
    "department": ["dept", "division", "القسم", "الإدارة"],
    "locale": ["locale", "lang"],
}
LANGUAGE_NAMES = {
    "ar": ["ar", "ar-SA", "Arabic", "العربية", "عربي", "عربية"],
    "en": ["en", "en-US", "en-GB", "English", "الإنجليزية", "إنجليزي", "إنجليزية", "الإنكليزية"],
}


def build_lookup_key(text: str) -> str:
    """Ignore case, Arabic letter forms, spaces and punctuation: `E-mail *` equals `email`."""
    return re.sub(r"[\W_]", "", normalize_text(text))


FIELD_BY_HEADER = {
    build_lookup_key(header): field_name
    for field_name, column in COLUMNS.items()
    for header in (column.title.translate("ar"), column.title.translate("en"), *HEADER_SYNONYMS[field_name])
}
LANGUAGE_BY_NAME = {
    build_lookup_key(name): language for language, names in LANGUAGE_NAMES.items() for name in names
}
