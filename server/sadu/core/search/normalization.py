import re
import unicodedata

LETTER_FORMS = str.maketrans("أإآٱؤئةى٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "ااااويهي01234567890123456789")
DIACRITICS_AND_TATWEEL = re.compile("[\u064b-\u065f\u0670\u0640]")


def normalize_text(text: str) -> str:
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    plain_text = DIACRITICS_AND_TATWEEL.sub("", folded_text).translate(LETTER_FORMS)
    return " ".join(plain_text.split()).replace("عبد ال", "عبدال")
