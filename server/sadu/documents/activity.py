import uuid

from sadu.activity.content import ActivityContent
from sadu.core.formatting import isolate_text, localize_digits
from sadu.core.schemas import Language


class DocumentApprovalRequest(ActivityContent):
    """Names the version and its SHA-256, so that the inline Approve decides on exactly that file."""

    kind = "document_approval"
    ref_type = "document"
    type = "action"
    channel = "approvals"

    document_id: uuid.UUID
    document_name: str
    version: int
    sha256: str
    step_order: int
    step_count: int
    submitter_name: str

    def render_title(self, language: Language) -> str:
        return self.document_name

    def render_body(self, language: Language) -> str:
        order, count = localize_digits(self.step_order, language), localize_digits(self.step_count, language)
        name = isolate_text(self.submitter_name)
        if language == "ar":
            return f"الخطوة {order} من {count}، أرسله {name}"
        return f"Step {order} of {count} · from {name}"


class DocumentApproved(ActivityContent):
    kind = "document_approved"
    ref_type = "document"
    channel = "approvals"

    document_name: str

    def render_title(self, language: Language) -> str:
        return self.document_name

    def render_body(self, language: Language) -> str:
        return "اكتمل اعتماد المستند" if language == "ar" else "Approved by every approver"


class DocumentRejected(ActivityContent):
    kind = "document_rejected"
    ref_type = "document"
    channel = "approvals"

    document_name: str
    approver_name: str
    comment: str

    def render_title(self, language: Language) -> str:
        return self.document_name

    def render_body(self, language: Language) -> str:
        name, comment = isolate_text(self.approver_name), isolate_text(self.comment)
        return f"رُفض من {name}: {comment}" if language == "ar" else f"Rejected by {name}: {comment}"
