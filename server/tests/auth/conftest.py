import pytest

EMAIL = "nurse@example.com"


@pytest.fixture
def request_code(client, mailer):
    """Request a code and return it."""

    async def post_code_request(email=EMAIL):
        response = await client.post("/auth/code", json={"email": email})
        response.raise_for_status()
        return mailer.latest_codes.popitem()[1]

    return post_code_request


@pytest.fixture
def verify_code(client):
    async def post_code(code, email=EMAIL):
        return await client.post("/auth/verify", json={"email": email, "code": code})

    return post_code


@pytest.fixture
def sign_in(request_code, verify_code):
    async def complete_sign_in(email=EMAIL):
        response = await verify_code(await request_code(email), email)
        return response.raise_for_status().json()

    return complete_sign_in
