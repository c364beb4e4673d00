from dataclasses import dataclass
from datetime import timedelta

from motoboli.rate_limits.models import LimitedAction

HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    maximum_count: int
    window: timedelta
    message: str


RATE_LIMITS = {
    LimitedAction.CLIENT_REQUEST: [RateLimit(200, HOUR, "Too many requests from this network.")],
    # The longer window comes first, so that an error states the whole wait.
    LimitedAction.CODE_REQUEST: [
        RateLimit(10, HOUR, "Too many codes were requested."),
        RateLimit(1, timedelta(seconds=30), "A code was just sent."),
    ],
    LimitedAction.WRONG_CODE: [RateLimit(20, timedelta(days=1), "Too many wrong codes.")],
    LimitedAction.EMAIL_CHANGE: [RateLimit(5, HOUR, "Too many e-mail changes.")],
    LimitedAction.STATEMENT_REQUEST: [RateLimit(24, HOUR, "Too many statements were requested.")],
}
LONGEST_WINDOW = max(limit.window for limits in RATE_LIMITS.values() for limit in limits)
