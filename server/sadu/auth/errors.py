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


class PasswordChangeRequiredError(ApiError):
    code = "password_change_required"
    status_code = 403


class WrongPasswordError(ApiError):
    """The current password of a signed-in user is wrong. Not 401, because the session is valid."""

    code = "wrong_password"
    status_code = 403


class WeakPasswordError(ApiError):
    code = "weak_password"
    status_code = 422


class PasswordUnchangedError(ApiError):
    code = "password_unchanged"
    status_code = 422
