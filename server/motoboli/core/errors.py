from enum import StrEnum, auto
from http import HTTPStatus

from motoboli.core.schemas import ApiModel


class ErrorCode(StrEnum):
    ACCOUNT_SUSPENDED = auto()
    ALREADY_LEADING = auto()
    AMOUNT_MISMATCH = auto()
    CLOSED = auto()
    CONFLICT = auto()
    DELETION_PENDING = auto()
    EMAIL_TAKEN = auto()
    EMAIL_UNCONFIRMED = auto()
    FORBIDDEN = auto()
    IDEMPOTENCY_CONFLICT = auto()
    INSUFFICIENT_BALANCE = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    LEADING_AUCTION = auto()
    MEDIA_LIMIT_REACHED = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    NOT_VERIFIED = auto()
    OUTBID = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    TOO_LOW = auto()
    UNAUTHENTICATED = auto()
    UTR_USED = auto()
    VALIDATION_FAILED = auto()
    WALLET_NOT_EMPTY = auto()


class ErrorDetails(ApiModel):
    """Only the fields that apply to the error's code are present."""

    fields: dict[str, str] | None = None
    minimum_bid: int | None = None
    deposit: int | None = None
    available: int | None = None
    shortfall: int | None = None
    retry_after_seconds: int | None = None


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    details: ErrorDetails


class ApiError(Exception):
    """An error that becomes an HTTP response. Its message is shown to the app's user."""

    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = ErrorCode.INTERNAL_ERROR
    message = "Something went wrong on our side. Please try again."

    def __init__(self, message: str | None = None, details: ErrorDetails | None = None) -> None:
        self.message = message or self.message
        self.details = details or ErrorDetails()
        super().__init__(self.message)


class UnauthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.UNAUTHENTICATED
    message = "Please sign in again."


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = ErrorCode.FORBIDDEN
    message = "Your account cannot do this."


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND

    def __init__(self, resource_name: str) -> None:
        super().__init__(f"We could not find this {resource_name}.")


class MethodNotAllowedError(ApiError):
    status_code = HTTPStatus.METHOD_NOT_ALLOWED
    code = ErrorCode.METHOD_NOT_ALLOWED
    message = "This request is not supported."


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.CONFLICT
    message = "Someone else has changed this. Refresh and try again."


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.PAYLOAD_TOO_LARGE


class ValidationFailedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.VALIDATION_FAILED

    def __init__(self, field_messages: dict[str, str]) -> None:
        first_message = next(iter(field_messages.values()))
        super().__init__(first_message, ErrorDetails(fields=field_messages))


class DatabaseUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SERVICE_UNAVAILABLE
    message = "MotoBoli is unavailable for a moment. Please try again."
