import struct
from io import BytesIO
from unittest.mock import patch

import pytest
from PIL import ExifTags, Image, ImageCms, ImageFile, ImageOps, PngImagePlugin

from nearish.core.errors import ApiError
from nearish.uploads.images import reencode_image
from nearish.uploads.tests.factories import encode_image

RED = (255, 0, 0)
BLUE = (0, 0, 255)
WHITE = (255, 255, 255)


def reencode_file(file, max_size=(1600, 1600)):
    return Image.open(BytesIO(reencode_image(file, max_size=max_size).image))


def get_error_code(file):
    with pytest.raises(ApiError) as raised:
        reencode_file(file)
    return raised.value.code


def assert_color(image, expected, position=(5, 5)):
    assert image.getpixel(position) == pytest.approx(expected, abs=6)


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (48.0, 49.0, 19.0)
    return exif


def build_marked_image(size=(60, 40)):
    """Blue, with a red top left quarter."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1] // 2))
    return image


@pytest.mark.parametrize("orientation", range(1, 9))
def test_applies_the_exif_orientation(orientation):
    file = encode_image(build_marked_image(), exif=build_exif(orientation))
    expected = ImageOps.exif_transpose(Image.open(BytesIO(file.getvalue())))

    image = reencode_file(file)

    assert image.size == expected.size
    for x in (5, image.width - 5):
        for y in (5, image.height - 5):
            assert_color(image, expected.getpixel((x, y)), (x, y))


@pytest.mark.parametrize(
    ("image_format", "options"),
    [
        ("JPEG", {"xmp": b"<secret/>", "comment": "secret"}),
        ("JPEG", {"progressive": True}),
        ("PNG", {}),
    ],
)
def test_removes_all_metadata(image_format, options):
    file = encode_image(None, image_format, exif=build_exif(), **options)

    for content in reencode_image(file, max_size=(1600, 1600)):
        assert [marker for marker, _ in Image.open(BytesIO(content)).applist] == ["APP0"]


def test_keeps_only_the_first_frame_of_an_mpo():
    frames = [Image.new("RGB", (40, 30), color) for color in (RED, BLUE)]

    image = reencode_file(encode_image(frames[0], "MPO", save_all=True, append_images=frames[1:]))

    assert image.format == "JPEG"
    assert_color(image, RED)


def test_accepts_a_png_with_unparsable_exif():
    info = PngImagePlugin.PngInfo()
    info.add_text("Raw profile type exif", "\nexif\n4\nnot hexadecimal", zip=True)

    assert reencode_file(encode_image(None, "PNG", pnginfo=info)).size == (40, 30)


@pytest.mark.parametrize(
    ("source", "image_format", "options", "expected"),
    [
        (Image.new("I;16", (16, 16), 32896), "PNG", {}, (128, 128, 128)),
        (Image.new("1", (16, 16), 1), "PNG", {}, WHITE),
        (Image.new("RGB", (16, 16), RED).convert("P"), "PNG", {}, RED),
        (Image.new("P", (16, 16), 0), "PNG", {"transparency": 0}, WHITE),
        (Image.new("RGB", (16, 16), RED), "PNG", {"transparency": RED}, WHITE),
        (Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG", {}, WHITE),
        (Image.new("LA", (16, 16), (0, 128)), "PNG", {}, (127, 127, 127)),
        (Image.new("CMYK", (16, 16), (0, 255, 255, 0)), "JPEG", {}, RED),
    ],
)
def test_converts_every_pixel_format(source, image_format, options, expected):
    assert_color(reencode_file(encode_image(source, image_format, **options)), expected)


def test_converts_an_embedded_profile_to_srgb():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    # Exchanging two colorant tags gives a profile in which the red channel means blue.
    swapped = srgb.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")

    image = reencode_file(encode_image(Image.new("RGB", (16, 16), RED), icc_profile=swapped))

    assert_color(image, BLUE)


def test_ignores_a_corrupt_profile():
    assert_color(reencode_file(encode_image(build_marked_image(), icc_profile=b"corrupt")), RED)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_shrinks_a_large_image_whole(image_format):
    file = encode_image(build_marked_image((3001, 2001)), image_format)

    image = reencode_file(file, max_size=(600, 600))

    assert image.size == (600, 400)
    assert_color(image, RED, (290, 190))
    assert_color(image, BLUE, (599, 399))


def test_accepts_a_single_pixel():
    assert reencode_file(encode_image(Image.new("RGB", (1, 1)), "PNG")).size == (1, 1)


@pytest.mark.parametrize("side", [8001, 12_000, 65_000])
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_refuses_too_many_pixels_before_decoding(side):
    size_field = struct.pack(">HH", 30, 40)
    content = encode_image().getvalue().replace(size_field, struct.pack(">HH", side, side), 1)

    with patch.object(ImageFile.ImageFile, "load") as load:
        assert get_error_code(BytesIO(content)) == "image_too_large"
    load.assert_not_called()


@pytest.mark.parametrize(
    "content",
    [
        b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
        encode_image(None, "GIF").getvalue(),
        encode_image(None, "WEBP").getvalue(),
        encode_image(Image.effect_noise((200, 200), 50)).getvalue()[:3000],
        b"<svg/>",
    ],
    ids=["heic", "gif", "webp", "truncated", "svg"],
)
def test_refuses_anything_but_a_whole_jpeg_or_png(content):
    assert get_error_code(BytesIO(content)) == "image_unsupported"
