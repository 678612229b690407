"""The typed error that services raise, and the response body that it becomes."""

from typing import ClassVar

from rotalift.schemas import ResponseModel


class ErrorResponse(ResponseModel):
    """`code` is stable and meant for programs. `message` is meant for developers."""

    code: str
    message: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
