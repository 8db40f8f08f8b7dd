import logging
from traceback import format_tb

import structlog
from structlog.typing import ExcInfo, Processor

MAX_LOGGED_GROUP_MEMBERS = 10


def describe_error(error: BaseException) -> str:
    """Omit a library's message: those of PostgreSQL and pydantic quote the offending values."""
    error_type = type(error)
    if error_type.__module__.partition(".")[0] in ("builtins", "reva"):
        return f"{error_type.__name__}: {error}"
    constraint_name = getattr(error, "constraint_name", None) or ""
    return f"{error_type.__module__}.{error_type.__name__} {constraint_name}".rstrip()


def format_error_chain(exc_info: ExcInfo) -> str:
    """Return the traceback of the error, then those of its causes and group members."""
    errors = [exc_info[1]]
    for error in errors:
        context = None if error.__suppress_context__ else error.__context__
        members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
        for related_error in (error.__cause__ or context, *members[:MAX_LOGGED_GROUP_MEMBERS]):
            if related_error is not None and related_error not in errors:
                errors.append(related_error)
    return "\n".join(
        "".join([describe_error(error), "\n", *format_tb(error.__traceback__)]) for error in errors
    )


render_exception = structlog.processors.ExceptionRenderer(format_error_chain)


def configure_logging(level: int = logging.INFO) -> None:
    """Write one JSON object per line. Libraries log warnings and errors only."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        render_exception,
    ]
    renderer = structlog.processors.JSONRenderer(ensure_ascii=False)
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    # APScheduler warns at every interval while a job is still working through a backlog.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
