import math
from datetime import timedelta
from http import HTTPStatus

from motoboli.core.errors import ApiError, ErrorCode, ErrorDetails


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED

    def __init__(self, cause: str, retry_after: timedelta) -> None:
        seconds = math.ceil(retry_after.total_seconds())
        super().__init__(
            f"{cause} Try again in {_format_duration(seconds)}.",
            ErrorDetails(retry_after_seconds=seconds),
        )


def _format_duration(seconds: int) -> str:
    if seconds > 3600:
        return f"{math.ceil(seconds / 3600)} hours"
    if seconds > 60:
        return f"{math.ceil(seconds / 60)} minutes"
    return "1 second" if seconds == 1 else f"{seconds} seconds"
