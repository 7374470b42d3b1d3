import uuid

from sadu.activity.content import ActivityContent
from sadu.core.schemas import Language


class MentionContent(ActivityContent):
    kind = "chat.mention"
    ref_type = "conversation"
    is_pushed = False

    message_id: uuid.UUID
    sequence: int
    sender_name: str
    group_title: str
    excerpt: str

    def render_title(self, language: Language) -> str:
        if language == "ar":
            return f"إشارة إليك من {self.sender_name} في {self.group_title}"
        return f"{self.sender_name} mentioned you in {self.group_title}"

    def render_body(self, language: Language) -> str:
        return self.excerpt
