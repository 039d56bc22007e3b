"""Markdown bodies, which show an upload as `![description](media:<fileKey>)`."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from nyas.core.fields import Text

MAX_MARKDOWN_LENGTH = 100_000
MAX_FILE_KEYS = 50

FILE_REFERENCE = re.compile(r"media:([0-9a-f]{32})")


def find_file_keys(markdown: str) -> set[str]:
    """Return every fileKey that `markdown` mentions, in any syntax, so that none looks unused."""
    return set(FILE_REFERENCE.findall(markdown))


def check_file_key_count(markdown: str) -> str:
    if len(find_file_keys(markdown)) > MAX_FILE_KEYS:
        message = f"The text refers to more than {MAX_FILE_KEYS} files"
        raise PydanticCustomError("too_many_files", message)
    return markdown


# Not trimmed: leading spaces are syntax, and an autosave must return what the editor holds.
Markdown = Annotated[
    Text,
    StringConstraints(strip_whitespace=False),
    Field(max_length=MAX_MARKDOWN_LENGTH),
    AfterValidator(check_file_key_count),
]
