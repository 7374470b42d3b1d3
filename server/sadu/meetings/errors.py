from sadu.core.errors import ApiError


class MeetingInPastError(ApiError):
    code = "meeting_in_past"
    status_code = 422


class MeetingNotOpenError(ApiError):
    code = "meeting_not_open"


class MeetingEndedError(ApiError):
    code = "meeting_ended"


class MeetingCancelledError(ApiError):
    code = "meeting_cancelled"
