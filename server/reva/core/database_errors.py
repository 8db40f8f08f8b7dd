import asyncpg
from sqlalchemy import exc

# asyncpg raises these unwrapped while it connects, and TimeoutError, an OSError, for a statement.
CONNECTION_ERRORS = (OSError, asyncpg.PostgresError, exc.TimeoutError)
DATABASE_ERRORS = (*CONNECTION_ERRORS, exc.DBAPIError)
# Connection failure, deadlock, exhausted resources, lock timeout, shutdown or statement timeout.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "55", "57")


def get_sqlstate(error: Exception) -> str:
    driver_error = error.orig if isinstance(error, exc.DBAPIError) else error
    return getattr(driver_error, "sqlstate", None) or ""


def is_connection_error(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        return error.connection_invalidated
    return isinstance(error, CONNECTION_ERRORS)


def is_transient_database_error(error: Exception) -> bool:
    return is_connection_error(error) or get_sqlstate(error).startswith(TRANSIENT_SQLSTATE_CLASSES)


def describe_database_error(error: Exception) -> str:
    """Return the type and the SQLSTATE. The message is left out, because it can quote a value."""
    return f"{type(error).__name__} {get_sqlstate(error)}".strip()
