from sadu.core.errors import ApiError


class AssigneeNotMemberError(ApiError):
    code = "assignee_not_member"
