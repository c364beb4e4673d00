from motoboli.core.errors import ConflictError, ErrorCode, ErrorDetails
from motoboli.core.formatting import format_rupees
from motoboli.wallets.errors import InsufficientBalanceError


class AuctionClosedError(ConflictError):
    code = ErrorCode.CLOSED
    message = "This auction has closed."


class AlreadyLeadingError(ConflictError):
    code = ErrorCode.ALREADY_LEADING
    message = "You are already leading"


class BidTooLowError(ConflictError):
    code = ErrorCode.TOO_LOW

    def __init__(self, minimum_bid: int) -> None:
        message = f"Minimum bid {format_rupees(minimum_bid)}"
        super().__init__(message, ErrorDetails(minimum_bid=minimum_bid))


class OutbidError(ConflictError):
    code = ErrorCode.OUTBID

    def __init__(self, minimum_bid: int) -> None:
        message = f"Another dealer bid first. Minimum bid {format_rupees(minimum_bid)}"
        super().__init__(message, ErrorDetails(minimum_bid=minimum_bid))


class InsufficientDepositError(InsufficientBalanceError):
    def __init__(self, amount: int, deposit: int, available: int) -> None:
        shortfall = deposit - available
        super().__init__(
            f"Add {format_rupees(shortfall)} to bid {format_rupees(amount)}.",
            ErrorDetails(deposit=deposit, available=available, shortfall=shortfall),
        )
