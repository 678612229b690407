import pytest

OWNER_ROUTES = [
    ("DELETE", "", None),
    ("POST", "/invite-code", None),
    ("DELETE", "/scores/{owner_id}", None),
    ("DELETE", "/members/{owner_id}", None),
]
MEMBER_ROUTES = [
    ("GET", "/board", None),
    ("POST", "/score", {"metric": "steps", "total": 1}),
    ("POST", "/leave", None),
    ("POST", "/report", {"userId": "00000000-0000-4000-8000-000000000000", "reason": "other"}),
    ("POST", "/block", {"userId": "00000000-0000-4000-8000-000000000000"}),
]


def build_path(challenge, suffix):
    return f"/challenges/{challenge['id']}{suffix.format(owner_id=challenge['ownerId'])}"


@pytest.mark.parametrize(("method", "suffix", "body"), OWNER_ROUTES + MEMBER_ROUTES)
async def test_refuses_an_anonymous_caller(client, challenge, method, suffix, body):
    response = await client.request(method, build_path(challenge, suffix), json=body)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "suffix", "body"), OWNER_ROUTES + MEMBER_ROUTES)
async def test_hides_the_challenge_from_a_non_member(non_member, challenge, method, suffix, body):
    response = await non_member.send_request(method, build_path(challenge, suffix), body)

    assert (response.status_code, response.json()["code"]) == (404, "challenge_not_found")


@pytest.mark.parametrize(("method", "suffix", "body"), OWNER_ROUTES)
async def test_only_the_owner_removes_anything(member, challenge, method, suffix, body):
    response = await member.send_request(method, build_path(challenge, suffix), body)

    assert (response.status_code, response.json()["code"]) == (403, "owner_required")


async def test_only_the_owner_gets_the_invite_code(member, challenge):
    assert (await member.get_details(challenge))["inviteCode"] is None


async def test_no_reply_holds_an_email_address(owner, member, challenge):
    await owner.post_action(challenge, "block", {"userId": member.id})

    responses = [
        await member.get_board(challenge),
        await member.send_request("GET", "/challenges"),
        await owner.send_request("GET", "/blocks"),
    ]

    assert [(reply.status_code, "@" in reply.text) for reply in responses] == [(200, False)] * 3
