from motoboli.core.errors import ConflictError, ErrorCode, ErrorDetails, UnauthenticatedError
from motoboli.core.formatting import format_rupees


class InvalidCallbackError(UnauthenticatedError):
    message = "This payment callback could not be verified."


class AmountMismatchError(ConflictError):
    code = ErrorCode.AMOUNT_MISMATCH

    def __init__(self, expected_amount: int) -> None:
        message = f"This top-up is for {format_rupees(expected_amount)}"
        super().__init__(message, ErrorDetails(fields={"amount": message}))


class UtrUsedError(ConflictError):
    code = ErrorCode.UTR_USED
    message = "This UTR has already been used for another payment"

    def __init__(self) -> None:
        super().__init__(details=ErrorDetails(fields={"utr": self.message}))
