import socket

import pytest
from pydantic import RedisDsn

from rotalift.deletion.tasks import sweep_accounts


@pytest.fixture
def settings(settings):
    """Redis is at a port that is bound but does not listen, so connections are refused."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = RedisDsn(f"redis://127.0.0.1:{closed_socket.getsockname()[1]}")
        yield settings.model_copy(update={"redis_url": redis_url})


async def test_deletion_succeeds_and_the_sweep_erases_later(
    user, settings, delete_account, find_tables_with_user
):
    response = await delete_account(user)
    await sweep_accounts(settings=settings)

    assert (response.status_code, await find_tables_with_user(user)) == (204, set())
