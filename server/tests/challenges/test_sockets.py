from datetime import timedelta

import httpx
import pytest
from websockets import ConnectionClosedOK, InvalidStatus

from dev.serving import serve_app


@pytest.fixture
async def member_socket(member, challenge, server_url):
    async with member.open_socket(server_url, challenge) as socket:
        await socket.receive_board()
        yield socket


async def test_the_first_message_equals_the_board_reply(member, challenge, server_url):
    async with member.open_socket(server_url, challenge) as socket:
        assert await socket.receive_board() == (await member.get_board(challenge)).json()


async def test_a_non_member_cannot_open_the_socket(non_member, challenge, server_url):
    with pytest.raises(InvalidStatus, match="HTTP 404"):
        await non_member.open_socket(server_url, challenge)


@pytest.mark.parametrize("subprotocols", [["bearer"], ["bearer", "invalid"]])
async def test_the_socket_needs_a_valid_token(member, challenge, server_url, subprotocols):
    with pytest.raises(InvalidStatus, match="HTTP 401"):
        await member.open_socket(server_url, challenge, subprotocols)


async def test_a_score_reaches_the_socket(owner, challenge, member_socket):
    await owner.post_score(challenge, 900)

    assert await member_socket.receive_scores() == {"Owner": 900, "Member": None}


async def test_a_join_reaches_the_socket(add_member, member_socket):
    await add_member("Third")

    assert list(await member_socket.receive_scores()) == ["Owner", "Member", "Third"]


async def test_a_withdrawal_reaches_the_socket(owner, challenge, member_socket):
    await owner.post_score(challenge, 900)
    await member_socket.receive_board()

    await owner.send_request("PATCH", "/me/consent", {"scoreSharing": False})

    assert await member_socket.receive_scores() == {"Owner": None, "Member": None}


async def test_each_viewer_gets_a_filtered_board(
    owner, member, challenge, member_socket, server_url
):
    await member.post_action(challenge, "block", {"userId": owner.id})
    await member_socket.receive_board()
    async with owner.open_socket(server_url, challenge) as owner_socket:
        await owner_socket.receive_board()

        await owner.post_score(challenge, 900)
        assert await owner_socket.receive_scores() == {"Owner": 900, "Member": None}

        await member.post_score(challenge, 100)
        assert await member_socket.receive_scores() == {"Member": 100}


async def test_the_socket_of_a_removed_member_closes(owner, member, challenge, member_socket):
    await owner.delete_resource(challenge, f"/members/{member.id}")

    with pytest.raises(ConnectionClosedOK):
        await member_socket.receive_board()


async def test_the_socket_of_a_deleted_challenge_closes(owner, challenge, member_socket):
    await owner.delete_resource(challenge)

    with pytest.raises(ConnectionClosedOK):
        await member_socket.receive_board()


async def test_the_socket_of_a_deleted_account_closes(member, member_socket):
    await member.send_request("DELETE", "/account")

    with pytest.raises(ConnectionClosedOK):
        await member_socket.receive_board()


async def test_the_socket_closes_after_a_token_lifetime(member, challenge, server_url, monkeypatch):
    monkeypatch.setattr("rotalift.challenges.sockets.ACCESS_TOKEN_LIFETIME", timedelta())

    async with member.open_socket(server_url, challenge) as socket:
        with pytest.raises(ConnectionClosedOK):
            await socket.receive_board()


async def test_a_score_posted_to_one_process_reaches_a_socket_on_another(
    owner, member, challenge, settings, build_auth_headers
):
    with (
        serve_app(factory_path="dev.main:create_dev_app", settings=settings) as first_url,
        serve_app(factory_path="dev.main:create_dev_app", settings=settings) as second_url,
    ):
        async with (
            httpx.AsyncClient(headers=build_auth_headers(owner.user), trust_env=False) as client,
            member.open_socket(second_url, challenge) as socket,
        ):
            await socket.receive_board()

            score_url = f"{first_url}/challenges/{challenge['id']}/score"
            await client.post(score_url, json={"metric": "steps", "total": 900})

            assert await socket.receive_scores() == {"Owner": 900, "Member": None}
