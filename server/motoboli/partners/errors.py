from motoboli.core.errors import ConflictError, ErrorCode, ErrorDetails


class EmailTakenError(ConflictError):
    code = ErrorCode.EMAIL_TAKEN
    message = "This e-mail address is already registered"

    def __init__(self) -> None:
        super().__init__(details=ErrorDetails(fields={"email": self.message}))


class EmailUnconfirmedError(ConflictError):
    code = ErrorCode.EMAIL_UNCONFIRMED
    message = "Confirm your e-mail address first."
