from typing import Annotated

from pydantic import Field

from rotalift.accounts.schemas import Account, Email
from rotalift.schemas import RequestModel, ResponseModel


class CodeRequest(RequestModel):
    email: Email


class VerifyRequest(RequestModel):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class RefreshTokenRequest(RequestModel):
    refresh_token: Annotated[str, Field(max_length=1000)]


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str


class SignInResponse(ResponseModel):
    tokens: TokenPair
    account: Account
