import asyncio
from datetime import timedelta

from celery import shared_task

from rotalift.assistant.ledger import refund_expired_reservations
from rotalift.database import open_transaction
from rotalift.settings import DatabaseSettings


@shared_task
def refund_abandoned_requests() -> None:
    """Refund the reservations of API processes that stopped before settling them."""

    async def run_transaction() -> None:
        async with open_transaction(DatabaseSettings()) as session:
            await refund_expired_reservations(session=session)

    asyncio.run(run_transaction())


BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "refund-abandoned-requests": {
        "task": f"{__name__}.refund_abandoned_requests",
        "schedule": timedelta(minutes=1),
    }
}
