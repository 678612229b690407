"""Records which boards a transaction changed, and announces them on Redis after the commit."""

import logging
from collections.abc import Iterable
from uuid import UUID

from redis.asyncio import Redis
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncSession

from rotalift.settings import WorkerSettings

logger = logging.getLogger(__name__)

SESSION_INFO_KEY = "changed_challenge_ids"


def get_channel_name(settings: WorkerSettings) -> str:
    return f"{settings.redis_key_prefix}:boards"


def mark_boards_changed(*, session: AsyncSession, challenge_ids: Iterable[UUID]) -> None:
    session.info.setdefault(SESSION_INFO_KEY, set()).update(challenge_ids)


async def publish_board_changes(
    *, session: AsyncSession, redis: Redis, settings: WorkerSettings
) -> None:
    """Publish the ids, separated by spaces. `session` must have committed."""
    challenge_ids = session.info.pop(SESSION_INFO_KEY, None)
    if not challenge_ids:
        return
    try:
        await redis.publish(get_channel_name(settings), " ".join(map(str, challenge_ids)))
    except RedisError as error:
        logger.warning("publishing board changes failed with %s", type(error).__name__)
