import asyncio
import io
import struct
import subprocess
import sys
import zlib

import pytest
from PIL import ExifTags, Image, PngImagePlugin
from sqlalchemy import func, select

from nyas.core.errors import StorageUnavailableError
from nyas.core.middleware import MAX_FILE_BYTES
from nyas.media.models import MediaFile
from tests.support.api import get_error, get_field_errors, get_json
from tests.support.media import PDF_CONTENT, encode_image, post_file

HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(100)
NOISE_IMAGE = Image.effect_noise((400, 300), 60)
MEMORY_CAP_BYTES = 150 * 1024 * 1024


def build_png_declaring(width, height):
    content = encode_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def build_jpeg_declaring(width, height):
    content = encode_image()
    size_offset = content.index(b"\xff\xc0") + 5
    return content[:size_offset] + struct.pack(">HH", height, width) + content[size_offset + 4 :]


REFUSED_FILES = {
    "heic": (HEIC_CONTENT, (422, "unsupported_file_type")),
    "gif": (encode_image(image_format="GIF"), (422, "unsupported_file_type")),
    "empty": (b"", (422, "unsupported_file_type")),
    "truncated_jpeg": (encode_image(NOISE_IMAGE)[:5000], (422, "corrupt_file")),
    "truncated_png": (encode_image(NOISE_IMAGE, "PNG")[:5000], (422, "corrupt_file")),
    "truncated_header": (encode_image()[:30], (422, "corrupt_file")),
    "truncated_pdf": (PDF_CONTENT[:30], (422, "corrupt_file")),
    "huge_png": (build_png_declaring(100_000, 100_000), (422, "too_many_pixels")),
    "huge_jpeg": (build_jpeg_declaring(7072, 7072), (422, "too_many_pixels")),
    "one_byte_too_large": (PDF_CONTENT.ljust(MAX_FILE_BYTES + 1), (413, "too_large")),
    "far_too_large": (PDF_CONTENT.ljust(2 * MAX_FILE_BYTES), (413, "too_large")),
}


async def upload_and_download(client, content, size="full"):
    file_key = get_json(await post_file(client, content))["fileKey"]
    return (await client.get(f"/media/{file_key}", params={"size": size})).content


def open_image(content):
    return Image.open(io.BytesIO(content))


async def count_stored_files(context):
    """Return the number of rows and the number of files on disk."""
    async with context.begin_transaction() as session:
        row_count = await session.scalar(select(func.count()).select_from(MediaFile))
    return row_count, sum(path.is_file() for path in context.settings.media_directory.rglob("*"))


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (encode_image(), ("image/jpeg", 60, 40)),
        (encode_image(image_format="PNG"), ("image/png", 60, 40)),
        (PDF_CONTENT, ("application/pdf", None, None)),
    ],
    ids=["jpeg", "png", "pdf"],
)
async def test_upload_is_typed_by_its_bytes(editor, content, expected):
    upload = get_json(await post_file(editor, content, "a.jpg", "image/jpg"))

    assert (upload["mime"], upload["width"], upload["height"]) == expected


@pytest.mark.parametrize("content", [encode_image(), PDF_CONTENT], ids=["jpeg", "pdf"])
async def test_file_of_exactly_15_mb_is_accepted(editor, content):
    response = await post_file(editor, content.ljust(MAX_FILE_BYTES))

    assert response.status_code == 201


@pytest.mark.parametrize("name", REFUSED_FILES)
async def test_bad_file_is_refused_with_the_reason_and_not_stored(editor, context, name):
    content, expected_error = REFUSED_FILES[name]
    counts_before = await count_stored_files(context)

    response = await post_file(editor, content, "a.jpg")

    assert get_error(response) == expected_error
    assert await count_stored_files(context) == counts_before


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_AS")
@pytest.mark.parametrize(
    ("name", "expected_error"),
    [
        ("huge_png", "TooManyPixelsError"),
        ("huge_jpeg", "TooManyPixelsError"),
        ("truncated_jpeg", "CorruptFileError"),
    ],
)
def test_bad_image_is_refused_under_a_memory_cap(name, expected_error):
    program = f"""
import io, resource, sys
from nyas.media.processing import process_upload
resource.setrlimit(resource.RLIMIT_AS, ({MEMORY_CAP_BYTES}, {MEMORY_CAP_BYTES}))
process_upload(io.BytesIO(sys.stdin.buffer.read()))
"""

    result = subprocess.run(
        [sys.executable, "-c", program], input=REFUSED_FILES[name][0], capture_output=True
    )

    assert expected_error in result.stderr.decode().splitlines()[-1]


async def test_request_without_a_file_part_is_refused(editor):
    response = await editor.post("/media", data={"file": "text"})

    assert get_field_errors(response) == {"file": "missing"}


async def test_malformed_multipart_body_is_refused(editor):
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    response = await editor.post("/media", content=b"not multipart", headers=headers)

    assert get_error(response) == (422, "invalid_input")


async def test_rotated_photo_is_stored_upright(editor):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = await upload_and_download(editor, encode_image(exif=exif))

    assert open_image(content).size == (40, 60)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_stored_image_has_no_metadata(editor, image_format, size):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    text = PngImagePlugin.PngInfo()
    text.add_text("Author", "private")
    original = encode_image(
        image_format=image_format, exif=exif, comment="private", xmp=b"private", pnginfo=text
    )

    content = await upload_and_download(editor, original, size)

    assert b"private" in original
    assert b"private" not in content


@pytest.mark.parametrize(
    ("original_size", "expected_size"),
    [((1600, 1200), (533, 400)), ((5000, 2), (1000, 1)), ((60, 40), (60, 40))],
)
async def test_thumbnail_is_scaled_down_but_never_up(editor, original_size, expected_size):
    original = encode_image(Image.new("RGB", original_size))

    content = await upload_and_download(editor, original, "thumbnail")

    assert open_image(content).size == expected_size


@pytest.mark.parametrize(
    ("size", "expected_pixel"), [("full", (0, 0, 0, 0)), ("thumbnail", (255, 255, 255))]
)
async def test_transparency_is_kept_and_is_white_in_the_thumbnail(editor, size, expected_pixel):
    original = encode_image(Image.new("RGBA", (8, 8)), "PNG")

    content = await upload_and_download(editor, original, size)

    assert open_image(content).getpixel((0, 0)) == expected_pixel


async def test_16_bit_scan_keeps_its_brightness(editor):
    original = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    content = await upload_and_download(editor, original)

    assert open_image(content).getpixel((0, 0)) == (128, 128, 128)


async def test_failed_thumbnail_write_leaves_nothing_stored(editor, context, monkeypatch):
    write_file = context.storage.write_file

    async def fail_on_thumbnail(name, content):
        if name.endswith("thumbnail"):
            raise StorageUnavailableError("No space left on device")
        await write_file(name, content)

    monkeypatch.setattr(context.storage, "write_file", fail_on_thumbnail)
    counts_before = await count_stored_files(context)

    response = await post_file(editor, encode_image())

    assert get_error(response) == (503, "storage_unavailable")
    assert await count_stored_files(context) == counts_before


def post_streamed_pdf(client, on_body_requested):
    async def generate_body():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
        await asyncio.sleep(0)
        on_body_requested()
        yield PDF_CONTENT + b"\r\n--b--\r\n"

    headers = {"Content-Type": "multipart/form-data; boundary=b"}
    return client.post("/media", content=generate_body(), headers=headers)


async def test_upload_holds_no_database_connection_while_its_body_arrives(editor, context):
    connection_counts = []

    response = await post_streamed_pdf(
        editor, lambda: connection_counts.append(context.engine.pool.checkedout())
    )

    assert (response.status_code, connection_counts) == (201, [0])


async def test_anonymous_upload_is_refused_before_its_body_is_read(anonymous):
    body_requests = []

    response = await post_streamed_pdf(anonymous, lambda: body_requests.append(True))

    assert (response.status_code, body_requests) == (401, [])
