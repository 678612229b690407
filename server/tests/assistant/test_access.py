from datetime import UTC, datetime

import pytest
from limits import parse

from dev.ai_provider import build_completion
from rotalift.assistant import service


async def test_refuses_an_anonymous_caller(client):
    response = await client.post("/assistant", files={"request": (None, "{}")})

    assert response.status_code == 401


@pytest.mark.parametrize(
    "columns",
    [
        {"member_until": None},
        {"member_until": None, "trial_ends_at": datetime(2099, 1, 1, tzinfo=UTC)},
        {"member_until": datetime(2020, 1, 1, tzinfo=UTC)},
    ],
    ids=["free", "trial", "lapsed"],
)
async def test_provider_receives_nothing_for_a_non_member(
    ask_assistant, create_member, provider, columns
):
    response = await ask_assistant(user=await create_member(**columns))

    assert response.json()["code"] == "membership_required"
    assert provider.requests == []


@pytest.mark.parametrize(
    "columns",
    [
        {"ai_sharing_consent": None},
        {"ai_sharing_consent": False},
        {"ai_consent_provider_name": "Other AI"},
    ],
)
async def test_provider_receives_nothing_without_stored_consent(
    ask_assistant, create_member, provider, columns
):
    response = await ask_assistant(user=await create_member(**columns), aiSharing=True)

    assert response.json()["code"] == "ai_consent_required"
    assert provider.requests == []


async def test_provider_receives_nothing_without_the_request_flag(ask_assistant, provider):
    response = await ask_assistant(aiSharing=False)

    assert response.json()["code"] == "ai_consent_required"
    assert provider.requests == []


async def test_is_unavailable_without_a_provider(ask_assistant, settings):
    settings.ai_provider_name = None

    assert (await ask_assistant()).json()["code"] == "ai_unavailable"


async def test_refunded_requests_count_toward_the_rate_limit(ask_assistant, provider, monkeypatch):
    monkeypatch.setattr(service, "REQUEST_LIMIT_PER_USER", parse("1/day"))
    provider.response = build_completion(None, refusal="No.")
    await ask_assistant()

    assert (await ask_assistant()).json()["code"] == "rate_limited"
