"""Turns the bytes of a CSV file or a workbook into sheets of text cells."""

import csv
import io
import json
import subprocess
import sys
from dataclasses import dataclass
from itertools import islice

import charset_normalizer

from nyas.imports import workbook_reader
from nyas.imports.columns import HEADER_SEARCH_ROW_COUNT, score_header
from nyas.imports.errors import LedgerTooLargeError, UnreadableLedgerError

# The first bytes of a ZIP archive (XLSX, ODS) and of a compound file (XLS, encrypted XLSX).
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
WORKBOOK_TIMEOUT_SECONDS = 120
# In order of preference: bytes that are valid UTF-8 are often valid Windows-1252 too.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
# The height of an Excel sheet. Empty rows count here, and not in `MAX_ROW_COUNT`.
MAX_LINE_COUNT = 2**20


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    rows: list[list[str]]


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the sheets that are not empty. The type follows from the bytes, not from a name."""
    is_workbook = content.startswith(WORKBOOK_SIGNATURES)
    sheets = _read_workbook(content) if is_workbook else [_read_csv(content)]
    sheets = [sheet for sheet in sheets if any(map(any, sheet.rows))]
    if not sheets:
        raise UnreadableLedgerError("file has no cells")
    return sheets


def _read_workbook(content: bytes) -> list[Sheet]:
    try:
        process = subprocess.run(
            [sys.executable, "-m", workbook_reader.__name__],
            input=content,
            capture_output=True,
            timeout=WORKBOOK_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        message = f"file was not read within {WORKBOOK_TIMEOUT_SECONDS} seconds"
        raise LedgerTooLargeError(message) from error
    if process.returncode == workbook_reader.UNREADABLE_EXIT_CODE:
        raise UnreadableLedgerError("file is not a workbook, is damaged, or has a password")
    if process.returncode != 0:
        raise LedgerTooLargeError("file expands beyond the memory limit for a workbook")
    return [Sheet(name, rows) for name, rows in json.loads(process.stdout).items()]


def _read_csv(content: bytes) -> Sheet:
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1)
    decoded = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if decoded is None or "\0" in (text := str(decoded)):
        raise UnreadableLedgerError("file is neither a workbook nor text in UTF-8 or UTF-16")
    rows: list[list[str]] = []
    try:
        delimiter = max(DELIMITERS, key=lambda delimiter: _score_delimiter(text, delimiter))
        lines = io.StringIO(text, newline=None)
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            rows.append(row)
            if len(rows) > MAX_LINE_COUNT:
                raise LedgerTooLargeError(f"file has over {MAX_LINE_COUNT} lines")
    except csv.Error as error:
        row_number = len(rows) + 1
        message = f"Row {row_number} has an unbalanced quotation mark or an oversized cell: {error}"
        raise UnreadableLedgerError(message, row_number=row_number) from error
    return Sheet(None, rows)


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    lines = io.StringIO(text[: csv.field_size_limit()], newline=None)
    rows = islice(csv.reader(lines, delimiter=delimiter), HEADER_SEARCH_ROW_COUNT)
    return max(map(score_header, rows), default=(0, 0))
