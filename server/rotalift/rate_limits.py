"""Rate limits, counted in Redis so that they hold across API instances."""

import hashlib

from limits import RateLimitItem

from rotalift.errors import ApiError
from rotalift.resources import Resources


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


async def enforce_rate_limit(
    *, resources: Resources, limit: RateLimitItem, action: str, subject: str
) -> None:
    """Count one `action` by `subject` and raise RateLimitedError above `limit`."""
    # The subject can be an email or client address, so Redis receives only its hash.
    subject_hash = hashlib.sha256(subject.encode()).hexdigest()
    if not await resources.rate_limiter.hit(limit, action, subject_hash):
        raise RateLimitedError(f"action {action} is limited to {limit}")
