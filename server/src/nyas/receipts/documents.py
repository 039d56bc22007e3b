"""Renders the trust's PDFs from the Typst templates beside this module."""

import asyncio
import re
from datetime import datetime
from functools import cache
from importlib import resources
from pathlib import Path

import typst
from pydantic import BaseModel

from nyas.receipts.errors import ReceiptSettingsMissingError, UnprintableCharacterError
from nyas.receipts.formatting import format_address
from nyas.receipts.models import ReceiptSettings

TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")
FONT_PACKAGES = (
    "fontpkg_noto_sans",
    "fontpkg_noto_sans_devanagari",
    "fontpkg_noto_sans_tamil",
    "fontpkg_noto_sans_telugu",
)
MISSING_GLYPH_PATTERN = re.compile(r'the text `?"(.+?)"`? could not be displayed')
# How Typst's messages write a character that has no visible form.
CODE_POINT_PATTERN = re.compile(r"\\u\{([0-9a-f]+)\}")


class Letterhead(BaseModel):
    trust_name: str
    reg_number: str
    address: str | None
    pan: str | None


def build_letterhead(settings: ReceiptSettings) -> Letterhead:
    if settings.trust_name is None or settings.reg_number is None:
        raise ReceiptSettingsMissingError("The receipt settings lack trustName or regNumber")
    return Letterhead(
        trust_name=settings.trust_name,
        reg_number=settings.reg_number,
        address=format_address(settings.address),
        pan=settings.pan,
    )


async def render_pdf(template_name: str, content: BaseModel, now: datetime) -> bytes:
    """Render `content`, or raise `UnprintableCharacterError` if no font covers some of it."""
    try:
        return await asyncio.to_thread(_compile_template, template_name, content, now)
    except typst.TypstError as error:
        match = MISSING_GLYPH_PATTERN.search(error.message)
        if match is None:
            raise
        character = CODE_POINT_PATTERN.sub(lambda escape: chr(int(escape[1], 16)), match[1])
        message = f"No installed font covers {character!r}"
        raise UnprintableCharacterError(message, character=character) from error


def _compile_template(template_name: str, content: BaseModel, now: datetime) -> bytes:
    return typst.compile(
        TEMPLATE_DIRECTORY / f"{template_name}.typ",
        font_paths=_load_fonts(),
        # As JSON, users' text is never read as Typst markup.
        sys_inputs={"content": content.model_dump_json()},
        # PDF/A makes a missing glyph an error instead of an empty box.
        pdf_standards="a-2b",
        timestamp=int(now.timestamp()),
    )


@cache
def _load_fonts() -> typst.Fonts:
    directories = [str(resources.files(package)) for package in FONT_PACKAGES]
    return typst.Fonts(include_system_fonts=True, font_paths=directories)
