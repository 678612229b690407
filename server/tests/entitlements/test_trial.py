import asyncio
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

NOW = datetime(2027, 3, 1, 9, tzinfo=UTC)
TOMORROW = NOW + timedelta(days=1)


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(NOW, tick=False):
        yield


@pytest.fixture
def post_trial(client, build_auth_headers):
    return lambda user: client.post("/trial", headers=build_auth_headers(user))


async def test_trial_lasts_14_days(post_trial, create_user):
    response = await post_trial(await create_user())

    assert response.json()["entitlement"] == {
        "tier": "trial",
        "trialUsed": True,
        "trialEndsAt": "2027-03-15T09:00:00Z",
        "memberUntil": None,
    }


@pytest.mark.parametrize("trial_ends_at", [NOW, TOMORROW])
async def test_refuses_a_second_trial(post_trial, create_user, trial_ends_at):
    response = await post_trial(await create_user(trial_ends_at=trial_ends_at))

    assert (response.status_code, response.json()["code"]) == (409, "trial_used")


async def test_concurrent_requests_start_one_trial(post_trial, create_user):
    user = await create_user()

    responses = await asyncio.gather(*(post_trial(user) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19


async def test_refuses_a_member(post_trial, create_user):
    response = await post_trial(await create_user(member_until=TOMORROW))

    assert (response.status_code, response.json()["code"]) == (409, "already_member")


@pytest.mark.parametrize(
    ("trial_ends_at", "member_until", "expected_tier"),
    [(NOW, NOW, "free"), (TOMORROW, NOW, "trial"), (TOMORROW, TOMORROW, "member")],
)
async def test_derives_the_tier_from_the_dates(
    client, create_user, build_auth_headers, trial_ends_at, member_until, expected_tier
):
    user = await create_user(trial_ends_at=trial_ends_at, member_until=member_until)

    response = await client.get("/me", headers=build_auth_headers(user))

    assert response.json()["entitlement"]["tier"] == expected_tier
