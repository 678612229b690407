import httpx
import pytest
from sqlalchemy import text

from rotalift.dependencies import DatabaseSession


async def generate_chunks():
    for _ in range(17):
        yield b" " * 1024


async def test_unknown_route_uses_the_error_shape(client):
    response = await client.get("/absent")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize("content", [b" " * 16_385, generate_chunks()], ids=["sized", "chunked"])
async def test_refuses_a_body_above_16_kib(client, content):
    response = await client.post("/auth/code", content=content)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


@pytest.mark.parametrize(
    ("statement", "expected_error"),
    [
        ("SELECT pg_terminate_backend(pg_backend_pid())", (503, "service_unavailable")),
        ("SELECT 1 / 0", (500, "internal_error")),
    ],
)
async def test_tells_a_dropped_connection_from_a_failed_query(app, statement, expected_error):
    @app.get("/query")
    async def run_query(session: DatabaseSession):
        await session.execute(text(statement))

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://test/query")

    assert (response.status_code, response.json()["code"]) == expected_error
