from abc import abstractmethod
from typing import ClassVar, Literal

from sadu.core.schemas import Language, Schema

Channel = Literal["meetings", "calls", "approvals", "general"]


class ActivityContent(Schema):
    """One kind of Activity item. A domain subclasses it; the fields are the item's parameters.

    The server renders the text, so that the app, pushes, mail and the assistant share one wording.
    """

    kind: ClassVar[str]
    ref_type: ClassVar[str]
    type: ClassVar[Literal["notification", "action"]] = "notification"
    channel: ClassVar[Channel] = "general"

    @abstractmethod
    def render_title(self, language: Language) -> str: ...

    @abstractmethod
    def render_body(self, language: Language) -> str: ...
