from motoboli.core.errors import ConflictError, ErrorCode


class IdempotencyConflictError(ConflictError):
    code = ErrorCode.IDEMPOTENCY_CONFLICT
    message = "This request was already sent with different details."
