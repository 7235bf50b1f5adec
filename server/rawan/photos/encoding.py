"""Decoding of uploads and re-encoding without metadata."""

import io
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from rawan.photos.errors import PhotoFormatError, PhotoResolutionError
from rawan.photos.schemas import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
MAX_SIDE_PIXELS = {PhotoSize.FULL: 1600, PhotoSize.THUMBNAIL: 480}
WEBP_QUALITY = {PhotoSize.FULL: 75, PhotoSize.THUMBNAIL: 60}

# Pillow's own limit only warns below twice its value; `_decode_image` enforces MAX_MEGAPIXELS.
Image.MAX_IMAGE_PIXELS = None


def encode_photo(file: BinaryIO) -> dict[PhotoSize, bytes]:
    """Return an upright WebP image of each size."""
    try:
        # Pillow calls fileno(), which writes a buffered upload to a disk that may be full.
        image = _decode_image(io.BytesIO(file.read()))
    except PhotoResolutionError:
        raise
    except Exception as error:
        # Pillow's parsers have no common exception type for a corrupt file.
        raise PhotoFormatError(f"image cannot be decoded: {type(error).__name__}") from error

    contents = {}
    for size in (PhotoSize.FULL, PhotoSize.THUMBNAIL):
        image.thumbnail((MAX_SIDE_PIXELS[size], MAX_SIDE_PIXELS[size]))
        output = io.BytesIO()
        image.save(output, "WEBP", quality=WEBP_QUALITY[size])
        contents[size] = output.getvalue()
    return contents


def _decode_image(file: BinaryIO) -> Image.Image:
    # Image.open reads only the header, so the size is checked before any pixel is allocated.
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise PhotoResolutionError(f"image size is {source.size}", megapixels=MAX_MEGAPIXELS)
        max_side = MAX_SIDE_PIXELS[PhotoSize.FULL]
        source.thumbnail((max_side, max_side))
        _apply_orientation(source)
        upright = source.convert("RGBA")

    # A new image carries no metadata, and gives transparent areas a white background.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def _apply_orientation(image: Image.Image) -> None:
    # exif_transpose serializes the remaining tags, and raises if one of them is malformed.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)
