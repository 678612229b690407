from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rotalift.accounts.models import User
from rotalift.accounts.schemas import Account, Consent, ConsentUpdate
from rotalift.assistant.ledger import build_credits
from rotalift.entitlements.service import build_entitlement
from rotalift.settings import Settings


async def get_or_create_user(*, session: AsyncSession, email: str) -> User:
    await session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()


def build_account(*, settings: Settings, user: User) -> Account:
    now = datetime.now(UTC)
    return Account(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        entitlement=build_entitlement(user=user, now=now),
        consent=Consent(
            sync=user.sync_consent,
            ai_sharing=user.get_ai_consent(settings.ai_provider_name),
            score_sharing=user.score_sharing_consent,
            health=user.health_consent,
        ),
        credits=build_credits(user=user, now=now),
        ai_provider_name=settings.ai_provider_name,
        server_time=now,
    )


def apply_consent_update(*, user: User, update: ConsentUpdate) -> None:
    if update.sync is not None:
        user.sync_consent = update.sync
    if update.ai_sharing is not None:
        user.ai_sharing_consent = update.ai_sharing
        user.ai_consent_provider_name = update.ai_provider_name
    if update.score_sharing is not None:
        user.score_sharing_consent = update.score_sharing
    if update.health is not None:
        user.health_consent = update.health
