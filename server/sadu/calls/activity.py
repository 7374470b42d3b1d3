from typing import ClassVar

from sadu.activity.content import ActivityContent, Channel
from sadu.calls.models import CallMedia
from sadu.core.formatting import isolate_text
from sadu.core.schemas import Language

BODY_TEMPLATES = {
    "audio": {"en": "Voice call from {name}", "ar": "مكالمة صوتية من {name}"},
    "video": {"en": "Video call from {name}", "ar": "مكالمة مرئية من {name}"},
}


class MissedCall(ActivityContent):
    kind = "missed_call"
    ref_type = "conversation"
    channel: ClassVar[Channel] = "calls"

    caller_name: str
    media: CallMedia

    def render_title(self, language: Language) -> str:
        return "مكالمة فائتة" if language == "ar" else "Missed call"

    def render_body(self, language: Language) -> str:
        return BODY_TEMPLATES[self.media][language].format(name=isolate_text(self.caller_name))
