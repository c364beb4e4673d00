"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from pydantic import DirectoryPath, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from motoboli.core.fields import AccountNumber, Email, Ifsc, Phone

MINIMUM_SECRET_LENGTH = 32
MINIMUM_SECRET_ALPHABET_SIZE = 10


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    """The settings that create_app needs, whichever adapters it is given."""

    secret_key: SecretStr
    support_phone: Phone

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MINIMUM_SECRET_LENGTH or len(set(value)) < MINIMUM_SECRET_ALPHABET_SIZE:
            raise ValueError("the key is too weak; generate one with `openssl rand -hex 32`")
        return secret_key


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: Email


class BankTransferSettings(EnvironmentSettings):
    """The platform's own bank account, and the origin that serves its checkout page."""

    public_url: str
    bank_account_holder: str
    bank_account_number: AccountNumber
    bank_ifsc: Ifsc
    bank_upi_id: Annotated[str, Field(pattern=r"^[\w.-]+@\w+$")]


class ReleaseSettings(Settings, SmtpSettings, BankTransferSettings):
    public_url: Annotated[str, Field(pattern=r"^https://[^/]+/?$")]
    media_directory: DirectoryPath
