import pytest
from pydantic import RedisDsn

from rotalift.challenges.dates import get_latest_local_date
from rotalift.challenges.memberships import create_challenge
from rotalift.challenges.schemas import ChallengeRequest


@pytest.fixture
def settings(settings, unused_tcp_port):
    redis_url = RedisDsn(f"redis://127.0.0.1:{unused_tcp_port}")
    return settings.model_copy(update={"redis_url": redis_url})


@pytest.fixture
async def challenge(owner, session_factory):
    """Bypasses the route, whose rate limit needs Redis."""
    today = get_latest_local_date()
    request = ChallengeRequest(name="Ward steps", metric="steps", startDate=today, endDate=today)
    async with session_factory.begin() as session:
        user = await session.merge(owner.user)
        challenge = await create_challenge(session=session, user=user, request=request)
    return {"id": challenge.id, "metric": challenge.metric}


async def test_a_score_saves_and_the_board_loads(owner, challenge):
    response = await owner.post_score(challenge, 900)

    assert response.status_code == 204
    assert await owner.list_entries(challenge) == [("Owner", "ranked", 900, 1)]


async def test_a_score_reaches_the_socket_by_polling(owner, challenge, server_url):
    async with owner.open_socket(server_url, challenge) as socket:
        await socket.receive_board()

        await owner.post_score(challenge, 900)

        assert await socket.receive_scores() == {"Owner": 900}
