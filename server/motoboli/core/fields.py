"""Input types that several features share. Each one normalizes, then validates."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import (
    AwareDatetime,
    BeforeValidator,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic_core import PydanticCustomError

from motoboli.core.text import normalize_identifier, normalize_phone, normalize_whitespace

MAXIMUM_AMOUNT = 10_000_000
NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f-\x9f]*$"
# Unicode normalization and address parsing take quadratic time, so length is checked first.
MAXIMUM_RAW_TEXT_LENGTH = 2_000
MAXIMUM_EMAIL_LENGTH = 254


def use_error_message(message: str) -> WrapValidator:
    """Replace any error of the preceding annotations with message, which users see."""

    def validate_value(value: object, handler: ValidatorFunctionWrapHandler) -> object:
        try:
            return handler(value)
        except ValidationError:
            raise PydanticCustomError("invalid_value", message) from None

    return WrapValidator(validate_value)


def normalize_with(normalize_text: Callable[[str], object]) -> BeforeValidator:
    """Require a string, and pass it through normalize_text before the preceding constraints."""

    def normalize_value(value: object) -> object:
        if not isinstance(value, str) or len(value) > MAXIMUM_RAW_TEXT_LENGTH:
            raise ValueError(f"value must be a string of length {MAXIMUM_RAW_TEXT_LENGTH} or less")
        return normalize_text(value)

    return BeforeValidator(normalize_value)


def normalize_email(text: str) -> str:
    """Return the address in lower case, with an internationalised domain in its ASCII form."""
    address = normalize_whitespace(text).lower()
    if len(address) > MAXIMUM_EMAIL_LENGTH:
        raise ValueError(f"address is longer than {MAXIMUM_EMAIL_LENGTH} characters")
    email = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    return f"{email.local_part}@{email.ascii_domain}"


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not normalize_whitespace(value) else value


BlankAsNone = BeforeValidator(convert_blank_to_none)

Name = Annotated[
    str,
    Field(min_length=2, max_length=80, pattern=NO_CONTROL_CHARACTERS),
    normalize_with(normalize_whitespace),
    use_error_message("Enter 2 to 80 characters"),
]
ShortText = Annotated[
    str,
    Field(min_length=1, max_length=80, pattern=NO_CONTROL_CHARACTERS),
    normalize_with(normalize_whitespace),
    use_error_message("Enter 1 to 80 characters"),
]
LongText = Annotated[
    str,
    Field(min_length=1, max_length=300, pattern=NO_CONTROL_CHARACTERS),
    normalize_with(normalize_whitespace),
    use_error_message("Enter 1 to 300 characters"),
]
OptionalShortText = Annotated[ShortText | None, BlankAsNone]
OptionalLongText = Annotated[LongText | None, BlankAsNone]
Email = Annotated[
    str,
    Field(pattern=r"^[!-~]+$", json_schema_extra={"format": "email"}),
    normalize_with(normalize_email),
    use_error_message("Enter a valid e-mail address"),
]
Phone = Annotated[
    str,
    Field(pattern=r"^[0-9]{10}$"),
    normalize_with(normalize_phone),
    use_error_message("Enter a 10-digit phone number"),
]
Amount = Annotated[
    int,
    Field(strict=True, ge=1, le=MAXIMUM_AMOUNT),
    use_error_message("Enter whole rupees from ₹1 to ₹1,00,00,000"),
]
BoundedDatetime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
Timestamp = Annotated[
    BoundedDatetime,
    normalize_with(datetime.fromisoformat),
    use_error_message("Enter an ISO 8601 time with an offset, such as 2027-01-31T18:00:00+05:30"),
]
AccountNumber = Annotated[
    str,
    Field(pattern=r"^[0-9]{9,18}$"),
    normalize_with(normalize_identifier),
    use_error_message("Enter an account number of 9 to 18 digits"),
]
Ifsc = Annotated[
    str,
    Field(pattern=r"^[A-Z]{4}0[A-Z0-9]{6}$"),
    normalize_with(normalize_identifier),
    use_error_message("Enter an 11-character IFSC whose fifth character is zero"),
]
Utr = Annotated[
    str,
    Field(pattern=r"^[A-Z0-9]{12,22}$"),
    normalize_with(normalize_identifier),
    use_error_message("Enter the UTR: 12 to 22 letters or digits"),
]
