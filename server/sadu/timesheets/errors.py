from sadu.core.errors import ApiError


class DayLimitExceededError(ApiError):
    code = "day_limit_exceeded"


class WeekSubmittedError(ApiError):
    code = "week_submitted"


class TimesheetEmptyError(ApiError):
    code = "timesheet_empty"


class NoTimesheetReviewerError(ApiError):
    code = "no_timesheet_reviewer"


class TimesheetAlreadyDecidedError(ApiError):
    code = "timesheet_already_decided"
