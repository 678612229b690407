"""A mailer that prints sign-in codes instead of sending them."""


class ConsoleMailer:
    def __init__(self) -> None:
        self.latest_codes: dict[str, str] = {}

    async def send_sign_in_code(self, *, email: str, code: str) -> None:
        self.latest_codes[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)
