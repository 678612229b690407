import asyncio

import pytest


@pytest.mark.parametrize("consent_column", ["score_sharing_consent", "health_consent"])
async def test_refuses_a_health_score_without_consent(add_member, challenge, consent_column):
    member = await add_member("Member", **{consent_column: False})

    response = await member.post_score(challenge, 100)

    assert (response.status_code, response.json()["code"]) == (403, "score_consent_required")


async def test_accepts_a_workout_count_without_health_consent(add_member, challenge):
    member = await add_member("Member", health_consent=False)

    assert (await member.post_score(challenge, 3, "workouts")).status_code == 204


@pytest.mark.parametrize("metric", ["steps", "workouts"])
async def test_turning_score_sharing_off_withdraws_scores(owner, challenge, metric):
    await owner.post_score(challenge, 3, metric)

    await owner.send_request("PATCH", "/me/consent", {"scoreSharing": False})

    assert await owner.list_entries(challenge) == [("Owner", "unscored", None, None)]


@pytest.mark.parametrize(
    ("metric", "expected_entry"),
    [("steps", ("Owner", "unscored", None, None)), ("workouts", ("Owner", "ranked", 3, 1))],
)
async def test_turning_health_off_withdraws_only_health_totals(owner, metric, expected_entry):
    challenge = await owner.create_challenge(metric=metric)
    await owner.post_score(challenge, 3)

    await owner.send_request("PATCH", "/me/consent", {"health": False})

    assert await owner.list_entries(challenge) == [expected_entry]


async def test_a_concurrent_post_does_not_outlive_the_withdrawal(owner, challenge):
    await asyncio.gather(
        *(owner.post_score(challenge, total) for total in range(8)),
        owner.send_request("PATCH", "/me/consent", {"scoreSharing": False}),
    )

    assert await owner.list_entries(challenge) == [("Owner", "unscored", None, None)]
