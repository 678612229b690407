"""Delivery of sign-in codes."""

from typing import Protocol


class Mailer(Protocol):
    async def send_sign_in_code(self, *, email: str, code: str) -> None: ...
