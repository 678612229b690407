import pytest

from dev.settings import load_dev_settings


async def test_reports_ok_when_postgresql_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


class TestWithoutPostgresql:
    @pytest.fixture
    def settings(self, unused_tcp_port):
        return load_dev_settings(database_url=f"postgresql://127.0.0.1:{unused_tcp_port}/absent")

    async def test_reports_service_unavailable(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
