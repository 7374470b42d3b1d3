import uuid
from pathlib import PurePosixPath

from sadu.activity.content import ActivityContent
from sadu.core.formatting import isolate_text, localize_digits
from sadu.core.schemas import Language


class DocumentContent(ActivityContent):
    ref_type = "document"
    channel = "approvals"

    document_name: str

    def render_title(self, language: Language) -> str:
        return PurePosixPath(self.document_name).stem


class DocumentApprovalRequest(DocumentContent):
    """Names the version and its SHA-256, so that the inline Approve decides on exactly that file."""

    kind = "document_approval"
    type = "action"

    document_id: uuid.UUID
    version: int
    sha256: str
    step_order: int
    step_count: int
    submitter_name: str

    def render_body(self, language: Language) -> str:
        order, count = localize_digits(self.step_order, language), localize_digits(self.step_count, language)
        name = isolate_text(self.submitter_name)
        if language == "ar":
            return f"الخطوة {order} من {count}، أرسله {name}"
        return f"Step {order} of {count} · from {name}"


class DocumentApproved(DocumentContent):
    kind = "document_approved"

    def render_body(self, language: Language) -> str:
        return "اكتمل اعتماد المستند" if language == "ar" else "Approved by every approver"


class DocumentRejected(DocumentContent):
    kind = "document_rejected"

    approver_name: str
    comment: str

    def render_body(self, language: Language) -> str:
        name, comment = isolate_text(self.approver_name), isolate_text(self.comment)
        return f"رُفض من {name}: {comment}" if language == "ar" else f"Rejected by {name}: {comment}"
