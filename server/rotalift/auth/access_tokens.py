"""Short-lived JWTs that identify a user."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from rotalift.accounts.models import User
from rotalift.auth.errors import AccountDeletedError, InvalidTokenError
from rotalift.settings import Settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


def create_access_token(*, settings: Settings, user_id: UUID) -> str:
    claims = {"sub": str(user_id), "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


async def authenticate_user(
    *, session: AsyncSession, settings: Settings, access_token: str
) -> User:
    """Return the token's user. The row is read on every call, so deletion revokes at once."""
    try:
        claims = jwt.decode(
            access_token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("access token is invalid or expired") from error
    user = await session.get(User, UUID(claims["sub"]))
    if user is None or user.deleted_at is not None:
        raise AccountDeletedError("the account of this access token was deleted")
    return user
