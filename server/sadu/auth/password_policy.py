"""Length and guessability, with no rule about character classes, which Arabic has no equivalent of."""

import secrets

from sadu.auth.errors import WeakPasswordError
from sadu.core.search import normalize_text
from sadu.users.passwords import MIN_PASSWORD_LENGTH

MIN_DISTINCT_CHARACTERS = 5
KEY_SEQUENCES = (
    "01234567890123456789",
    "abcdefghijklmnopqrstuvwxyz",
    "qwertyuiopasdfghjklzxcvbnm",
    "1q2w3e4r5t6y7u8i9o0p",
    "1qaz2wsx3edc4rfv5tgb",
    "ضصثقفغعهخحجدشسيبلاتنمكط",
)
COMMON_WORDS = frozenset(
    ("aa", "abc", "abcd", "admin", "administrator", "changeme", "iloveyou", "jeddah", "letmein", "password",
     "psswrd", "pssword", "passwrd", "qwerty", "riyadh", "sadu", "saudi", "saudiarabia", "welcome",
     "الرياض", "السعوديه", "سدو", "كلمهالسر", "كلمهالمرور")
)  # fmt: skip
# Without the look-alikes 0, 1, i, l and o, because an administrator may read the password aloud.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


def check_password_policy(password: str, username: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise WeakPasswordError(f"Password has fewer than {MIN_PASSWORD_LENGTH} characters")
    text = normalize_text(password)
    if len(set(text)) < MIN_DISTINCT_CHARACTERS:
        raise WeakPasswordError(f"Password has fewer than {MIN_DISTINCT_CHARACTERS} distinct characters")
    if any(text in sequence or text[::-1] in sequence for sequence in KEY_SEQUENCES):
        raise WeakPasswordError("Password is a sequence of adjacent keys")
    letters = extract_letters(text)
    if letters in COMMON_WORDS or letters in ("", extract_letters(username)):
        raise WeakPasswordError("Password has no letters other than a common word or the username")


def extract_letters(text: str) -> str:
    return "".join(filter(str.isalpha, text))


def generate_temporary_password() -> str:
    groups = ("".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(4)) for _ in range(4))
    return "-".join(groups)
