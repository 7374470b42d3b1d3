from typing import ClassVar


class ApiError(Exception):
    """A refusal with a stable `code`, which the app translates. Each subclass declares one code."""

    code: ClassVar[str]
    status_code: ClassVar[int] = 409


class InvalidRequestError(ApiError):
    code = "invalid_request"
    status_code = 422


class NotFoundError(ApiError):
    """The row does not exist, or the user may not see it."""

    code = "not_found"
    status_code = 404


class ForbiddenError(ApiError):
    """The user may see the row but not perform this operation on it."""

    code = "forbidden"
    status_code = 403


class MethodNotAllowedError(ApiError):
    code = "method_not_allowed"
    status_code = 405


class RequestTooLargeError(ApiError):
    code = "request_too_large"
    status_code = 413


class RateLimitedError(ApiError):
    code = "rate_limited"
    status_code = 429


class InternalError(ApiError):
    code = "internal_error"
    status_code = 500


class ServiceUnavailableError(ApiError):
    code = "service_unavailable"
    status_code = 503


class StorageFullError(ApiError):
    code = "storage_full"
    status_code = 507


def list_error_codes() -> list[str]:
    return sorted(error_class.code for error_class in ApiError.__subclasses__())
