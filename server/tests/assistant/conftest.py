import asyncio
import json
from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

import httpx
import pytest
from PIL import Image

from dev.ai_provider import answer_request


class RecordingProvider:
    """The scripted provider. A test can replace its `response` or pause it."""

    def __init__(self):
        self.requests = []
        self.response = None
        self.called = asyncio.Event()
        self.released = asyncio.Event()
        self.released.set()

    async def handle_request(self, request):
        self.requests.append(request)
        self.called.set()
        await self.released.wait()
        if isinstance(self.response, Exception):
            raise self.response
        return self.response or answer_request(request)

    async def start_paused(self, coroutine):
        """Return the task of `coroutine` once its request is waiting for `released`."""
        self.called.clear()
        self.released.clear()
        task = asyncio.create_task(coroutine)
        await asyncio.wait_for(self.called.wait(), timeout=30)
        return task

    def get_last_body(self):
        return json.loads(self.requests[-1].content)


@pytest.fixture
def provider():
    return RecordingProvider()


@pytest.fixture
def ai_client(provider):
    return httpx.AsyncClient(transport=httpx.MockTransport(provider.handle_request))


@pytest.fixture
def create_member(create_user):
    member_columns = {
        "member_until": datetime(2099, 1, 1, tzinfo=UTC),
        "ai_sharing_consent": True,
        "ai_consent_provider_name": "Scripted AI",
    }
    return lambda **columns: create_user(**(member_columns | columns))


@pytest.fixture
async def member(create_member):
    return await create_member()


@pytest.fixture
def ask_assistant(client, member, build_auth_headers):
    """Post a multipart request; keyword arguments replace fields of its JSON part."""

    async def post_request(*, user=member, photo=None, **fields):
        today = str(datetime.now(UTC).date())
        request = {
            "requestId": str(uuid4()),
            "kind": "reply",
            "aiSharing": True,
            "message": "How do I warm up?",
            "today": today,
            "locale": "en-US",
            "exercises": [
                {"id": "squat", "name": "Squat", "measure": "reps"},
                {"id": "lunge", "name": "Lunge", "measure": "reps"},
            ],
            "sessions": [{"id": "legs", "title": "Legs", "date": today, "exerciseIds": ["squat"]}],
        }
        parts = {"request": (None, json.dumps(request | fields))}
        if photo is not None:
            parts["photo"] = ("photo.jpg", photo, "image/jpeg")
        return await client.post("/assistant", files=parts, headers=build_auth_headers(user))

    return post_request


@pytest.fixture
def get_used_credits(client, member, build_auth_headers):
    async def read_account(user=member):
        response = await client.get("/me", headers=build_auth_headers(user))
        return response.json()["credits"]["used"]

    return read_account


@pytest.fixture
def build_photo():
    def encode_image(size=(64, 48), image_format="JPEG", **options):
        output = BytesIO()
        Image.new("RGB", size, "white").save(output, image_format, **options)
        return output.getvalue()

    return encode_image
