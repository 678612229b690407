"""Short-lived JWTs that identify a user."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rotalift.accounts.models import User
from rotalift.auth.signed_tokens import load_token_user, sign_token
from rotalift.settings import Settings

AUDIENCE = "access"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


def create_access_token(*, settings: Settings, user_id: UUID) -> str:
    expires_at = datetime.now(UTC) + ACCESS_TOKEN_LIFETIME
    return sign_token(settings=settings, user_id=user_id, audience=AUDIENCE, exp=expires_at)


async def authenticate_user(
    *, session: AsyncSession, settings: Settings, access_token: str
) -> User:
    return await load_token_user(
        session=session, settings=settings, token=access_token, audience=AUDIENCE
    )
