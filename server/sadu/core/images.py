"""Re-encoding of uploaded images: upright, bounded in size, and without EXIF, GPS or other metadata."""

import asyncio
import io
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from sadu.core.error_handlers import is_disk_full
from sadu.core.errors import ApiError

MAX_IMAGE_PIXELS = 100_000_000
JPEG_QUALITY = 85
# Pillow's other decoders are rarely used, and EPS would start Ghostscript.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF", "AVIF", "BMP")

register_heif_opener()
# Pillow only warns at this limit and raises at twice as much, so `decode_image` checks it too.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS

# A decoded image takes up to 400 MB, so the worker count bounds the memory of a process.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="images")


class ImageInvalidError(ApiError):
    code = "image_invalid"
    status_code = 422


class ImageTooLargeError(ApiError):
    code = "image_too_large"
    status_code = 422


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    mime: str
    extension: str
    width: int
    height: int


async def resize_image(source: BinaryIO, max_edges: Sequence[int]) -> list[EncodedImage]:
    """Return one version of `source` per longest edge in `max_edges`, which must be in descending order."""
    return await asyncio.get_running_loop().run_in_executor(executor, encode_versions, source, max_edges)


def encode_versions(source: BinaryIO, max_edges: Sequence[int]) -> list[EncodedImage]:
    try:
        image, is_lossless = decode_image(source, max_edges[0])
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"Image exceeds {MAX_IMAGE_PIXELS} pixels") from error
    except Exception as error:  # Decoders raise OSError, ValueError, SyntaxError, EOFError and others.
        # Pillow makes an upload that is held in memory move to TMPDIR.
        if isinstance(error, MemoryError) or is_disk_full(error):
            raise
        raise ImageInvalidError(f"File is not an intact {', '.join(ACCEPTED_FORMATS)} image") from error
    versions = []
    for max_edge in max_edges:
        image.thumbnail((max_edge, max_edge), Image.Resampling.LANCZOS)
        versions.append(encode_image(image, is_lossless))
    return versions


def decode_image(source: BinaryIO, max_edge: int) -> tuple[Image.Image, bool]:
    """Return the upright pixels, and whether they need PNG for transparency or sharp text."""
    image: Image.Image = Image.open(source, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise Image.DecompressionBombError
    is_lossless = image.format == "PNG" or image.has_transparency_data
    # A profile describes the source's colour space, so it does not apply after conversion from CMYK or grey.
    color_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    scale = min(max_edge / max(image.size), 1)
    image.draft(None, (max(int(image.width * scale), 1), max(int(image.height * scale), 1)))
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.info = {"icc_profile": color_profile}
    return image, is_lossless


def encode_image(image: Image.Image, is_lossless: bool) -> EncodedImage:
    output = io.BytesIO()
    color_profile = image.info["icc_profile"]
    if is_lossless:
        image.save(output, "PNG", icc_profile=color_profile)
        return EncodedImage(output.getvalue(), "image/png", ".png", *image.size)
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=color_profile)
    return EncodedImage(output.getvalue(), "image/jpeg", ".jpg", *image.size)
