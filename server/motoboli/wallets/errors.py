from motoboli.core.errors import ConflictError, ErrorCode


class InsufficientBalanceError(ConflictError):
    code = ErrorCode.INSUFFICIENT_BALANCE
