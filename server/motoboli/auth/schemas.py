from typing import Annotated

from pydantic import Field

from motoboli.core.fields import Email, normalize_with, use_error_message
from motoboli.core.schemas import ApiModel
from motoboli.core.text import compact_text
from motoboli.partners.schemas import PartnerProfile


class CodeRequest(ApiModel):
    email: Email


class SignInRequest(ApiModel):
    email: Email
    code: Annotated[
        str,
        Field(pattern=r"^[0-9]{6}$"),
        normalize_with(compact_text),
        use_error_message("Enter the 6-digit code"),
    ]


class SignInResult(ApiModel):
    token: str
    partner: PartnerProfile
