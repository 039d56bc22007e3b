"""Validates an upload by its bytes, and re-encodes images upright and without metadata."""

from dataclasses import dataclass
from tempfile import TemporaryFile
from typing import BinaryIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile

from nyas.media.errors import CorruptFileError, TooManyPixelsError, UnsupportedFileTypeError

JPEG_MIME, PNG_MIME, PDF_MIME = "image/jpeg", "image/png", "application/pdf"
MIME_BY_SIGNATURE = {b"\xff\xd8\xff": JPEG_MIME, b"\x89PNG\r\n\x1a\n": PNG_MIME, b"%PDF-": PDF_MIME}
SIGNATURE_BYTES = 8
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 90
THUMBNAIL_QUALITY = 80
# A grid crops to the short side, so that side decides the sharpness.
THUMBNAIL_SHORT_SIDE = 400
THUMBNAIL_MAX_LONG_SIDE = 1000


@dataclass(frozen=True)
class ProcessedFile:
    mime: str
    content: bytes
    thumbnail: bytes | None = None
    width: int | None = None
    height: int | None = None


def process_upload(file: BinaryIO) -> ProcessedFile:
    mime = _detect_mime(file)
    if mime == PDF_MIME:
        content = file.read()
        if b"%%EOF" not in content:
            raise CorruptFileError("file is a PDF without an end-of-file marker")
        return ProcessedFile(mime, content)

    image = _decode_image(file, mime)
    # The colour profile is the only metadata that is kept. It describes no person or location.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA", "P") else None
    image = _convert_to_rgb(image)
    image.info = {}
    if mime == JPEG_MIME:
        content = _encode_image(image, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    else:
        content = _encode_image(image, "PNG", icc_profile=icc_profile)
    thumbnail = _encode_image(
        _create_thumbnail(image), "JPEG", quality=THUMBNAIL_QUALITY, icc_profile=icc_profile
    )
    return ProcessedFile(mime, content, thumbnail, image.width, image.height)


def _detect_mime(file: BinaryIO) -> str:
    header = file.read(SIGNATURE_BYTES)
    file.seek(0)
    for signature, mime in MIME_BY_SIGNATURE.items():
        if header.startswith(signature):
            return mime
    raise UnsupportedFileTypeError("The content of file is not JPEG, PNG or PDF")


def _decode_image(file: BinaryIO, mime: str) -> Image.Image:
    try:
        # The constructor reads only the header, so the size is checked before any allocation.
        image = JpegImageFile(file) if mime == JPEG_MIME else PngImageFile(file)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise TooManyPixelsError(
                f"file is {image.width} x {image.height} pixels; the limit is {MAX_PIXEL_COUNT}"
            )
        ImageOps.exif_transpose(image, in_place=True)
    except (OSError, SyntaxError, ValueError) as error:
        raise CorruptFileError(f"file cannot be decoded as {mime}: {error}") from error
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Conversion clips 16-bit samples to 255 unless they are scaled first.
        image = image.point(lambda sample: sample / 256).convert("L")
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def _create_thumbnail(image: Image.Image) -> Image.Image:
    scale = min(
        1, THUMBNAIL_SHORT_SIDE / min(image.size), THUMBNAIL_MAX_LONG_SIDE / max(image.size)
    )
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    resized = image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)
    thumbnail = Image.new("RGB", size, "white")
    thumbnail.paste(resized, mask=resized if resized.mode == "RGBA" else None)
    return thumbnail


def _encode_image(image: Image.Image, image_format: str, **options: object) -> bytes:
    # Pillow holds the GIL while it encodes a JPEG to memory, which stalls the event loop.
    with TemporaryFile() as file:
        image.save(file, image_format, **options)
        file.seek(0)
        return file.read()
