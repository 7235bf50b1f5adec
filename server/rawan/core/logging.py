"""Structured logging: one JSON object per line, from this package and from libraries."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# At INFO these log every run of every periodic task, several lines a second.
TASK_LOGGER_NAMES = ("celery.app.trace", "celery.beat", "celery.worker.strategy")
PHONE_OR_CNIC_PATTERN = re.compile(r"\b(?:\d{5}-\d{7}-\d|\d{10,13})\b")


def configure_logging(level: str, renderer: Processor | None = None) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                _redact_exception,
                renderer or structlog.processors.JSONRenderer(),
            ],
        )
    )
    # At DEBUG, libraries log WebSocket frames, which hold tokens and messages.
    library_level = "INFO" if level == "DEBUG" else level
    logging.basicConfig(level=library_level, handlers=[handler], force=True)
    logging.getLogger("rawan").setLevel(level)
    for name in TASK_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


def _redact_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """PostgreSQL quotes a row's values in the message of a constraint violation."""
    if "exception" in event:
        event["exception"] = PHONE_OR_CNIC_PATTERN.sub("[redacted]", event["exception"])
    return event
