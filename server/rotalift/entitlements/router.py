from fastapi import APIRouter

from rotalift.accounts.schemas import Account
from rotalift.accounts.service import build_account
from rotalift.auth.dependencies import CurrentUser
from rotalift.dependencies import AppResources, DatabaseSession
from rotalift.entitlements.service import grant_trial

router = APIRouter(tags=["entitlements"])


@router.post("/trial")
async def start_trial(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Account:
    """Start the one-time trial. Refused with `trial_used` or `already_member`."""
    await grant_trial(session=session, user=user)
    return build_account(settings=resources.settings, user=user)
