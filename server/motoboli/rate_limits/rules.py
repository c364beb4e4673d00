from dataclasses import dataclass
from datetime import timedelta

from motoboli.rate_limits.models import LimitedAction

HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    action: LimitedAction
    maximum_count: int
    window: timedelta
    message: str


# An action's longer window comes first, so that an error states the whole wait.
RATE_LIMITS = (
    RateLimit(LimitedAction.CLIENT_REQUEST, 200, HOUR, "Too many requests from this network."),
    RateLimit(LimitedAction.CODE_REQUEST, 10, HOUR, "Too many codes were requested."),
    RateLimit(LimitedAction.CODE_REQUEST, 1, timedelta(seconds=30), "A code was just sent."),
    RateLimit(LimitedAction.WRONG_CODE, 20, timedelta(days=1), "Too many wrong codes."),
    RateLimit(LimitedAction.EMAIL_CHANGE, 5, HOUR, "Too many e-mail changes."),
    RateLimit(LimitedAction.STATEMENT_REQUEST, 24, HOUR, "Too many statements were requested."),
)
LONGEST_WINDOW = max(limit.window for limit in RATE_LIMITS)
