"""One JSON object per line on standard output, for this package and its libraries alike."""

import logging
import sys
import traceback
from typing import Any

import orjson
import structlog
from redis.exceptions import RedisError
from structlog.typing import ExcInfo, Processor

from sadu.core.errors import ApiError

# The message of any other exception can quote its input, such as a chat message in a failing row.
EXCEPTIONS_WITH_SAFE_MESSAGE = (ApiError, OSError, RedisError)


def format_exception(exc_info: ExcInfo) -> str:
    lines = []
    exception: BaseException | None = exc_info[1]
    while exception is not None:
        message = f": {exception}" if isinstance(exception, EXCEPTIONS_WITH_SAFE_MESSAGE) else ""
        lines.append(f"{type(exception).__module__}.{type(exception).__qualname__}{message}\n")
        lines.extend(traceback.format_tb(exception.__traceback__))
        exception = exception.__cause__
    return "".join(lines)


def serialize_event(event: dict[str, Any], **options: Any) -> str:
    return orjson.dumps(event, **options).decode()


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
        structlog.processors.JSONRenderer(serialize_event),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors]
        )
    )
    # Libraries log URLs with their query strings, and task results, at the info level.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
