from motoboli.core.errors import ConflictError, ErrorCode


class DeletionPendingError(ConflictError):
    code = ErrorCode.DELETION_PENDING
    message = "You have asked us to delete your data. Cancel that request in Profile to continue."


class LeadingAuctionError(ConflictError):
    code = ErrorCode.LEADING_AUCTION
    message = "This account is leading an auction. Ask again once it is outbid or the auction ends."


class WalletNotEmptyError(ConflictError):
    code = ErrorCode.WALLET_NOT_EMPTY
    message = "This wallet still holds funds. Withdraw them first, then ask again."


class LastOperatorError(ConflictError):
    message = "You are the only operator. Ask again once another operator has been added."
