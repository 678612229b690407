"""JWT signing and verification. `audience` keeps access and refresh tokens apart."""

from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from rotalift.accounts.models import User
from rotalift.auth.errors import AccountDeletedError, InvalidTokenError
from rotalift.settings import Settings

ALGORITHM = "HS256"


def load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def sign_token(*, settings: Settings, user_id: UUID, audience: str, **claims: object) -> str:
    payload = {"sub": str(user_id), "aud": audience, **claims}
    return jwt.encode(payload, load_key(settings), ALGORITHM)


async def load_token_user(
    *, session: AsyncSession, settings: Settings, token: str, audience: str
) -> User:
    """Return the token's user. The row is read on every call, so deletion revokes at once."""
    try:
        claims = jwt.decode(token, load_key(settings), algorithms=[ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError(f"{audience} token is invalid or expired") from error
    user = await session.get(User, UUID(claims["sub"]))
    if user is None or user.deleted_at is not None:
        raise AccountDeletedError(f"the account of this {audience} token was deleted")
    return user
