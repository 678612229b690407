import pytest


async def test_limits_codes_per_email(client, request_code):
    for _ in range(5):
        await request_code("nurse@example.com")

    response = await client.post("/auth/code", json={"email": "NURSE@example.com"})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_limits_codes_per_client_address(client, request_code):
    for index in range(60):
        await request_code(f"nurse{index}@example.com")

    response = await client.post("/auth/code", json={"email": "other@example.com"})

    assert response.status_code == 429


async def test_limits_verification_per_client_address(verify_code):
    for index in range(180):
        await verify_code("000000", f"nurse{index}@example.com")

    assert (await verify_code("000000")).status_code == 429


class TestWithoutRedis:
    @pytest.fixture
    def settings(self, settings, unused_tcp_port):
        return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{unused_tcp_port}"})

    async def test_sends_no_code(self, client, mailer):
        response = await client.post("/auth/code", json={"email": "nurse@example.com"})

        assert (response.status_code, mailer.latest_codes) == (503, {})
