"""Request body size limits."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rotalift.error_handlers import build_error_response

DEFAULT_MAX_BODY_BYTES = 16 * 1024
UPLOAD_MAX_BODY_BYTES = 6 * 1024 * 1024


class BodyLimitErrorMiddleware:
    """Gives an ErrorResponse body to Starlette's plain-text 413, which skips error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == 413
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            response = build_error_response(413, "request_too_large", "request body is too large")
            await response(scope, receive, send)
