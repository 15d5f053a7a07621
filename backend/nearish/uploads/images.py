"""Decode an untrusted JPEG or PNG and re-encode it as an upright sRGB JPEG without metadata."""

import math
import struct
from io import BytesIO
from typing import IO, NamedTuple

from PIL import ExifTags, Image, ImageCms, ImageOps

from nearish.core.errors import ApiError, ErrorCode

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
# JPEG's own limit. It also bounds the row buffers of a PNG that is one pixel high.
MAX_INPUT_SIDE = 65_535
THUMBNAIL_SIDE = 384
_BAND_PIXEL_COUNT = 1_000_000

_SRGB_PROFILE = ImageCms.createProfile("sRGB")
_DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, struct.error)
_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


# Width and height in pixels.
Size = tuple[int, int]


class EncodedImage(NamedTuple):
    image: bytes
    thumbnail: bytes


def reencode_image(file: IO[bytes], *, max_size: Size) -> EncodedImage:
    """Fit to `max_size`. Raises `image_too_large` before decoding, or `image_unsupported`."""
    try:
        image = _decode_image(file, max_size)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE) from error
    except _DECODING_ERRORS as error:
        raise ApiError(ErrorCode.IMAGE_UNSUPPORTED) from error

    thumbnail_side = min(THUMBNAIL_SIDE, *image.size)
    # Faces are usually above the center of a portrait.
    thumbnail = ImageOps.fit(image, (thumbnail_side, thumbnail_side), centering=(0.5, 0.35))
    return EncodedImage(_encode_jpeg(image), _encode_jpeg(thumbnail))


def _decode_image(file: IO[bytes], max_size: Size) -> Image.Image:
    # The JPEG plugin also opens MPO, the multi-picture JPEG that phones write, at its first frame.
    with Image.open(file, formats=("JPEG", "PNG")) as source:
        if source.width * source.height > MAX_PIXEL_COUNT or max(source.size) > MAX_INPUT_SIDE:
            raise ApiError(ErrorCode.IMAGE_TOO_LARGE)
        scale = _calculate_scale(source, max_size)
        source.draft(None, (math.ceil(source.width * scale), math.ceil(source.height * scale)))
        source.load()
        transposition = _read_transposition(source)
        icc_profile = source.info.get("icc_profile")
        image = _reduce_image(source, factor=int(1 / _calculate_scale(source, max_size)))
        source.close()

    image.thumbnail(max_size, Image.Resampling.LANCZOS)
    image = _convert_to_srgb(image, icc_profile)
    return image if transposition is None else image.transpose(transposition)


def _calculate_scale(image: Image.Image, max_size: Size) -> float:
    max_width, max_height = max_size
    return min(max_width / image.width, max_height / image.height, 1)


def _read_transposition(image: Image.Image) -> Image.Transpose | None:
    try:
        return _TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except _DECODING_ERRORS:
        # Ordinary PNGs carry EXIF that Pillow cannot parse; their pixels are still valid.
        return None


def _reduce_image(source: Image.Image, factor: int) -> Image.Image:
    """Flatten `source` and shrink it by `factor`, in bands so that no full-size copy exists."""
    band_height = max(_BAND_PIXEL_COUNT // source.width // factor, 1) * factor
    size = (math.ceil(source.width / factor), math.ceil(source.height / factor))
    reduced = Image.new(_flatten_image(source.crop((0, 0, 1, 1))).mode, size)
    for top in range(0, source.height, band_height):
        band = source.crop((0, top, source.width, min(top + band_height, source.height)))
        reduced.paste(_flatten_image(band).reduce(factor), (0, top // factor))
    return reduced


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return `image` with 8 bits per channel and no palette or transparency."""
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        return image.point(lambda level: level / 257).convert("L")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(BytesIO(icc_profile), _SRGB_PROFILE, image.mode, "RGB")
    except ImageCms.PyCMSError:
        # Like a browser, treat an image with a corrupt or mismatched profile as untagged.
        return image.convert("RGB")
    return transform.apply(image)


def _encode_jpeg(image: Image.Image) -> bytes:
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=85, optimize=True)
    return output.getvalue()
