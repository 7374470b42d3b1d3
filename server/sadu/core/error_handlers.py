import errno

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from redis.exceptions import RedisError
from sqlalchemy.exc import DBAPIError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from sadu.core.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    ServiceUnavailableError,
    StorageFullError,
)

logger = structlog.get_logger()

CONNECTION_ERRORS = (
    ConnectionError,
    TimeoutError,
    RedisError,
    InterfaceError,
    OperationalError,
    PoolTimeoutError,
    asyncpg.InterfaceError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    asyncpg.TooManyConnectionsError,
)
ERROR_CLASS_BY_STATUS_CODE: dict[int, type[ApiError]] = {404: NotFoundError, 405: MethodNotAllowedError}
# EFBIG is a quota per file, such as RLIMIT_FSIZE.
DISK_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)


def is_disk_full(exception: BaseException) -> bool:
    if isinstance(exception, OSError):
        return exception.errno in DISK_FULL_ERRNOS
    driver_error = exception.orig if isinstance(exception, DBAPIError) else exception
    return bool(getattr(driver_error, "sqlstate", None) == asyncpg.DiskFullError.sqlstate)


def convert_exception(exception: BaseException) -> ApiError:
    """Map any exception of a request or a socket frame to the error that the client receives."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError | ValidationError):
        first_error = exception.errors()[0]
        location = ".".join(ascii(part).strip("'") for part in first_error["loc"])
        return InvalidRequestError(f"{location}: {first_error['msg']}")
    if isinstance(exception, HTTPException):
        # FastAPI wraps errors that are raised while it reads the body: the size limit, or a full TMPDIR.
        if isinstance(exception.__cause__, ApiError | OSError):
            return convert_exception(exception.__cause__)
        return ERROR_CLASS_BY_STATUS_CODE.get(exception.status_code, InvalidRequestError)(exception.detail)
    logger.error("unhandled_exception", exc_info=exception)
    if is_disk_full(exception):
        return StorageFullError("STORAGE_DIRECTORY, TMPDIR or the database has no free space")
    is_disconnected = isinstance(exception, DBAPIError) and exception.connection_invalidated
    if is_disconnected or isinstance(exception, CONNECTION_ERRORS):
        return ServiceUnavailableError("PostgreSQL or Redis is unavailable")
    return InternalError("Unhandled server exception")


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse({"code": error.code, "message": str(error)}, error.status_code)


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    response = build_error_response(convert_exception(exception))
    if isinstance(exception, HTTPException):
        response.headers.update(exception.headers or {})
    return response


def add_error_handlers(app: FastAPI) -> None:
    handled_classes = (
        ApiError,
        RequestValidationError,
        HTTPException,
        DBAPIError,
        asyncpg.PostgresError,
        OSError,
        Exception,
    )
    for exception_class in (*handled_classes, *CONNECTION_ERRORS):
        app.add_exception_handler(exception_class, handle_exception)
