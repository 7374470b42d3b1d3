from sadu.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    status_code = 401


class AccountDisabledError(ApiError):
    code = "account_disabled"
    status_code = 403


class InvalidTokenError(ApiError):
    """The access token is missing, malformed or expired. A refresh may succeed."""

    code = "invalid_token"
    status_code = 401


class SessionExpiredError(ApiError):
    """The refresh token is unknown or too old. The app keeps unsent work for the next sign-in."""

    code = "session_expired"
    status_code = 401


class LoginRevokedError(ApiError):
    """The login was ended deliberately. The app erases the account's data."""

    code = "login_revoked"
    status_code = 401


class InvalidCodeError(ApiError):
    code = "invalid_code"
    status_code = 401


class CodeExpiredError(ApiError):
    code = "code_expired"
    status_code = 401
