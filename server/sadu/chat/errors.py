from sadu.core.errors import ApiError


class EditWindowExpiredError(ApiError):
    code = "edit_window_expired"


class MessageDeletedError(ApiError):
    code = "message_deleted"


class GroupTooLargeError(ApiError):
    code = "group_too_large"
    status_code = 422
