from motoboli.core.errors import (
    ConflictError,
    ErrorCode,
    PayloadTooLargeError,
    ValidationFailedError,
)


class InvalidMediaError(ValidationFailedError):
    """The file has an unsupported type, is corrupt or exceeds the duration limit."""

    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


class MediaTooLargeError(PayloadTooLargeError):
    """The file exceeds the byte limit or the pixel limit."""


class MediaLimitError(ConflictError):
    code = ErrorCode.MEDIA_LIMIT_REACHED
