import pytest
from sqlalchemy import select

from rotalift.auth.refresh_tokens import issue_tokens
from rotalift.challenges.models import Challenge


async def test_refuses_an_anonymous_caller(client):
    assert (await client.delete("/account")).status_code == 401


@pytest.mark.parametrize(("method", "path"), [("GET", "/me"), ("DELETE", "/account")])
async def test_revokes_the_access_token_at_once(
    client, user, delete_account, build_auth_headers, method, path
):
    await delete_account(user)

    response = await client.request(method, path, headers=build_auth_headers(user))

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_revokes_the_refresh_token_at_once(
    client, user, delete_account, session_factory, settings
):
    async with session_factory.begin() as session:
        tokens = issue_tokens(session=session, settings=settings, user_id=user.id)
    await delete_account(user)

    response = await client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})

    assert response.json()["code"] == "account_deleted"


async def test_passes_owned_challenges_on_at_once(user, coworker, delete_account, session_factory):
    await delete_account(user)

    async with session_factory() as session:
        assert list(await session.scalars(select(Challenge.owner_id))) == [coworker.id] * 2


async def test_the_email_starts_a_new_account_before_the_erasure(
    client, mailer, user, delete_account
):
    await delete_account(user)

    await client.post("/auth/code", json={"email": user.email})
    body = {"email": user.email, "code": mailer.latest_codes[user.email]}
    response = await client.post("/auth/verify", json=body)

    assert response.json()["account"]["id"] != str(user.id)
