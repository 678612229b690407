import asyncio
import re
from collections import Counter

import pytest
import time_machine


async def test_the_creator_is_the_first_member(owner, challenge):
    assert await owner.list_entries(challenge) == [("Owner", "unscored", None, None)]


async def test_invite_codes_are_eight_characters_without_look_alikes(owner):
    codes = {(await owner.create_challenge())["inviteCode"] for _ in range(20)}

    assert len([code for code in codes if re.fullmatch("[^0O1IL2Z5S8BUV]{8}", code)]) == 20


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_status"),
    [
        ("2027-03-10", "2027-03-10", 201),
        ("2027-03-10", "2027-03-09", 422),
        ("2027-03-10", "2028-03-09", 201),
        ("2027-03-10", "2028-03-10", 422),
        ("2027-03-01", "2027-03-09", 422),
        ("2027-02-08", "2027-03-10", 201),
        ("2027-02-07", "2027-03-10", 422),
    ],
)
async def test_validates_the_dates(owner, start_date, end_date, expected_status):
    with time_machine.travel("2027-03-10T12:00Z"):
        response = await owner.post_challenge(startDate=start_date, endDate=end_date)

    assert response.status_code == expected_status


async def test_creating_and_joining_need_a_display_name(create_user_client, challenge):
    user = await create_user_client(None)

    responses = [await user.post_challenge(), await user.join_challenge(challenge["inviteCode"])]

    assert [response.json()["code"] for response in responses] == ["display_name_required"] * 2


async def test_the_invite_code_ignores_case_and_spaces(non_member, challenge):
    code = challenge["inviteCode"].lower()

    response = await non_member.join_challenge(f" {code[:4]} {code[4:]} ")

    assert response.json()["challenge"]["memberCount"] == 2


async def test_joining_again_keeps_the_score(member, challenge):
    await member.post_score(challenge, 500)

    await member.join_challenge(challenge["inviteCode"])

    assert (await member.list_entries(challenge))[0] == ("Member", "ranked", 500, 1)


async def test_sixty_concurrent_joins_leave_fifty_members(create_user_client, owner, challenge):
    users = [await create_user_client(f"User {index}") for index in range(60)]

    responses = await asyncio.gather(
        *(user.join_challenge(challenge["inviteCode"]) for user in users)
    )

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 49, "challenge_full": 11}
    assert len(await owner.list_entries(challenge)) == 50


async def test_limits_a_user_to_twenty_join_attempts_an_hour(non_member):
    responses = [await non_member.join_challenge("00000000") for _ in range(21)]

    codes = [response.json()["code"] for response in responses]
    assert codes == ["invite_not_found"] * 20 + ["rate_limited"]


async def test_refuses_joining_after_the_last_date_has_ended_everywhere(owner, non_member):
    with time_machine.travel("2027-03-10T12:00Z"):
        challenge = await owner.create_challenge(endDate="2027-03-10")

    with time_machine.travel("2027-03-11T12:00Z"):
        response = await non_member.join_challenge(challenge["inviteCode"])

    assert response.json()["code"] == "challenge_ended"


async def test_a_new_invite_code_replaces_the_old_one(owner, non_member, challenge):
    await owner.post_action(challenge, "invite-code")

    response = await non_member.join_challenge(challenge["inviteCode"])

    assert response.json()["code"] == "invite_not_found"


async def test_a_member_who_leaves_is_not_listed(owner, member, challenge):
    await member.post_action(challenge, "leave")

    assert await owner.list_entries(challenge) == [("Owner", "unscored", None, None)]
    assert (await member.send_request("GET", "/challenges")).json() == []


async def test_ownership_passes_to_the_earliest_member(owner, member, add_member, challenge):
    await add_member("Later member")

    await owner.post_action(challenge, "leave")

    assert (await member.get_details(challenge))["ownerId"] == member.id


async def test_the_last_member_to_leave_deletes_the_challenge(owner, challenge):
    await owner.post_action(challenge, "leave")

    assert (await owner.join_challenge(challenge["inviteCode"])).status_code == 404


async def test_the_owner_deletes_the_challenge_for_everyone(owner, member, challenge):
    await owner.delete_resource(challenge)

    assert (await member.get_board(challenge)).status_code == 404


async def test_lists_only_joined_challenges_with_the_own_rank(owner, member, challenge):
    await owner.create_challenge(name="Not joined")
    await owner.post_score(challenge, 900)
    await member.post_score(challenge, 500)

    [summary] = (await member.send_request("GET", "/challenges")).json()

    assert (summary["challenge"]["name"], summary["challenge"]["memberCount"]) == ("Ward steps", 2)
    assert (summary["ownEntry"]["rank"], summary["ownEntry"]["score"]) == (2, 500)
