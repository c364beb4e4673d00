import logging
from contextvars import ContextVar

current_request_id = ContextVar("current_request_id", default="-")


def configure_logging() -> None:
    """Send every log record to standard error, with the id of the request that caused it."""
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    logging.basicConfig(
        format="%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s",
        handlers=[handler],
    )
    logging.getLogger("motoboli").setLevel(logging.INFO)
    logging.getLogger("uvicorn").handlers = [handler]
    # Uvicorn's access log includes query strings; AccessLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").handlers = []


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True
