import re
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from rawan.core.fields import MAX_NAME_LENGTH, Phone
from rawan.core.schemas import Schema
from rawan.core.text import remove_separators

CODE_LENGTH = 6


def parse_code(text: str) -> str:
    code = remove_separators(text)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise PydanticCustomError("code_format", "expected 6 digits")
    return code


class CodeRequest(Schema):
    phone: Phone


class CodeRequestResult(Schema):
    phone: str
    resend_after_seconds: int


class CodeVerification(Schema):
    phone: Phone
    code: Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(parse_code)]


class SignInResult(Schema):
    token: str
    is_new: bool = Field(description="True until the user has set a name")
