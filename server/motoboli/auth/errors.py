from motoboli.core.errors import ErrorCode, ForbiddenError, UnauthenticatedError


class InvalidCodeError(UnauthenticatedError):
    code = ErrorCode.INVALID_CODE
    message = "That code is not right. Check the newest e-mail and try again."


class AccountSuspendedError(UnauthenticatedError):
    code = ErrorCode.ACCOUNT_SUSPENDED

    def __init__(self, reason: str | None) -> None:
        super().__init__(f"Your account is suspended. Reason: {reason}")


class NotVerifiedError(ForbiddenError):
    code = ErrorCode.NOT_VERIFIED
    message = "Only verified trade partners can do this."
