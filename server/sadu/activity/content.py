import uuid
from abc import abstractmethod
from typing import Any, ClassVar, Literal

from sadu.core.schemas import Language, Schema

Channel = Literal["meetings", "calls", "approvals", "general"]
ActivityType = Literal["notification", "action", "announcement"]

CONTENT_CLASSES: dict[str, "type[ActivityContent]"] = {}


class ActivityContent(Schema):
    """One kind of Activity item. A domain subclasses it; the fields are the item's parameters.

    The server renders the text, so that the app, pushes, mail and the assistant share one wording.
    """

    kind: ClassVar[str]
    ref_type: ClassVar[str]
    type: ClassVar[ActivityType] = "notification"
    channel: ClassVar[Channel] = "general"
    # False for an item that is obsolete before the mail about unseen items is due.
    is_mailed: ClassVar[bool] = True
    # False for an item whose notification the app derives from another event.
    is_pushed: ClassVar[bool] = True

    @classmethod
    def __pydantic_init_subclass__(cls, **kwargs: Any) -> None:
        if "kind" in vars(cls):
            CONTENT_CLASSES[cls.kind] = cls

    def build_notification_id(self, ref_id: uuid.UUID) -> str:
        """A phone shows one notification per id, also when it has scheduled that id locally."""
        return f"{self.kind}:{ref_id}"

    @abstractmethod
    def render_title(self, language: Language) -> str: ...

    @abstractmethod
    def render_body(self, language: Language) -> str: ...
