from sadu.core.errors import ApiError


class NameTakenError(ApiError):
    code = "name_taken"


class FolderCycleError(ApiError):
    code = "folder_cycle"


class FolderNotEmptyError(ApiError):
    code = "folder_not_empty"


class DocumentChangedError(ApiError):
    """The decision names a version or SHA-256 that is not the document's current one."""

    code = "document_changed"


class StepNotActiveError(ApiError):
    """The step is already decided, or an earlier step is still pending."""

    code = "step_not_active"


class DuplicateApproverError(ApiError):
    code = "duplicate_approver"
    status_code = 422


class SelfApprovalError(ApiError):
    """The step, or the whole route, would be decided by the document's uploader or submitter."""

    code = "self_approval"
