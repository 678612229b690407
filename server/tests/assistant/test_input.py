from base64 import b64decode
from io import BytesIO

import pytest
from PIL import ExifTags, Image


def get_forwarded_photo(provider):
    image_part = provider.get_last_body()["messages"][1]["content"][1]
    return b64decode(image_part["image_url"]["url"].removeprefix("data:image/jpeg;base64,"))


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"kind": "meal", "photo": bytes(7 * 1024 * 1024)}, "request_too_large"),
        ({"kind": "meal", "photo": b"%PDF-1.7"}, "invalid_photo"),
        ({"kind": "meal", "photo": b""}, "invalid_photo"),
        ({"kind": "roster"}, "invalid_photo"),
        ({"message": "a" * 2001}, "invalid_request"),
        ({"message": "  "}, "invalid_request"),
        ({"message": "\ud83d"}, "invalid_request"),
        ({"locale": "en US\n"}, "invalid_request"),
        ({"shifts": []}, "invalid_request"),
    ],
)
async def test_refuses_invalid_input_at_no_cost(
    ask_assistant, get_used_credits, provider, fields, expected_code
):
    response = await ask_assistant(**fields)

    assert response.json()["code"] == expected_code
    assert provider.requests == []
    assert await get_used_credits() == 0


async def test_a_reply_takes_no_photo(ask_assistant, build_photo):
    response = await ask_assistant(kind="reply", photo=build_photo())

    assert response.json() == {"code": "invalid_photo", "message": "kind reply takes no photo"}


async def test_refuses_a_truncated_photo(ask_assistant, build_photo):
    response = await ask_assistant(kind="meal", photo=build_photo((800, 600))[:2000])

    assert response.json()["code"] == "invalid_photo"


async def test_refuses_a_small_file_with_too_many_pixels(ask_assistant, build_photo):
    response = await ask_assistant(kind="meal", photo=build_photo((5000, 100), "PNG"))

    assert response.json()["code"] == "invalid_photo"


async def test_forwards_a_photo_without_metadata(ask_assistant, build_photo, provider):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "MARKER"

    await ask_assistant(kind="meal", photo=build_photo(exif=exif, comment="MARKER"))

    assert b"MARKER" not in get_forwarded_photo(provider)


async def test_forwards_a_photo_upright_and_resized(ask_assistant, build_photo, provider):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    await ask_assistant(kind="meal", photo=build_photo((4096, 1024), exif=exif))

    assert Image.open(BytesIO(get_forwarded_photo(provider))).size == (512, 2048)
