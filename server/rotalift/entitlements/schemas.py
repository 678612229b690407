from datetime import datetime
from enum import StrEnum

from rotalift.schemas import ResponseModel


class Tier(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    MEMBER = "member"


class Entitlement(ResponseModel):
    tier: Tier
    trial_used: bool
    trial_ends_at: datetime | None
    member_until: datetime | None
