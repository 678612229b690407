"""Validation and re-encoding of uploaded photos."""

from base64 import b64encode
from io import BytesIO
from typing import BinaryIO

from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from PIL import Image, ImageOps

from rotalift.assistant.errors import InvalidPhotoError
from rotalift.assistant.kinds import RULES_BY_KIND
from rotalift.assistant.schemas import RequestKind

MAX_UPLOAD_SIDE_PIXELS = 4096
MAX_SIDE_PIXELS = 2048
JPEG_QUALITY = 85


def encode_data_url(file: BinaryIO) -> str:
    """Return a JPEG of the pixels alone, without EXIF data or comments."""
    output = BytesIO()
    try:
        with Image.open(file, formats=["JPEG", "PNG"]) as upload:
            if max(upload.size) > MAX_UPLOAD_SIDE_PIXELS:
                raise InvalidPhotoError(
                    f"photo sides must be at most {MAX_UPLOAD_SIDE_PIXELS}, received {upload.size}"
                )
            image = ImageOps.exif_transpose(upload).convert("RGB")
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        raise InvalidPhotoError("photo is not a readable JPEG or PNG image") from error
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    image.info.clear()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return f"data:image/jpeg;base64,{b64encode(output.getvalue()).decode()}"


async def build_photo_url(*, kind: RequestKind, photo: UploadFile | None) -> str | None:
    photo_rule = RULES_BY_KIND[kind].photo
    if photo is None:
        if photo_rule == "required":
            raise InvalidPhotoError(f"kind {kind} requires a photo")
        return None
    if photo_rule == "forbidden":
        raise InvalidPhotoError(f"kind {kind} takes no photo")
    return await run_in_threadpool(encode_data_url, photo.file)
