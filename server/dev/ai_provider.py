"""A scripted Chat Completions provider."""

import httpx


def create_scripted_ai_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(transport=httpx.MockTransport(lambda _request: httpx.Response(503)))
