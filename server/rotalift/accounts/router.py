from fastapi import APIRouter

from rotalift.accounts.schemas import Account, AccountUpdate, ConsentUpdate
from rotalift.accounts.service import apply_consent_update, build_account
from rotalift.auth.dependencies import CurrentUser
from rotalift.challenges.consent import withdraw_unconsented_scores
from rotalift.dependencies import AppResources, DatabaseSession

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_account(user: CurrentUser, resources: AppResources) -> Account:
    return build_account(settings=resources.settings, user=user)


@router.patch("/me")
async def update_account(
    body: AccountUpdate, user: CurrentUser, resources: AppResources
) -> Account:
    user.display_name = body.display_name
    return build_account(settings=resources.settings, user=user)


@router.patch("/me/consent")
async def update_consent(
    body: ConsentUpdate, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Account:
    apply_consent_update(user=user, update=body)
    await withdraw_unconsented_scores(session=session, user=user)
    return build_account(settings=resources.settings, user=user)
