class InvalidMediaError(Exception):
    """The file has an unsupported type, is corrupt or exceeds the duration limit."""


class MediaTooLargeError(Exception):
    """The file exceeds the byte limit or the pixel limit."""
