"""A child process that converts the workbook on stdin to JSON `{sheet name: rows}` on stdout.

A workbook of a few kilobytes can expand to gigabytes, and the parser aborts its process when an
allocation fails. In a child process with a memory limit, that costs only the one request.
"""

import datetime as dt
import io
import json
import resource
import sys

from python_calamine import (
    CalamineError,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

MAX_MEMORY_BYTES = 1024**3
MAX_OUTPUT_BYTES = 64 * 1024**2
# Any other failure means that the workbook is too large.
UNREADABLE_EXIT_CODE = 3


def format_cell(cell: object) -> str:
    if isinstance(cell, float):
        # Spreadsheets keep 15 significant digits. The rest is binary rounding error.
        return f"{cell:.15g}"
    if isinstance(cell, dt.date):
        return f"{cell:%Y-%m-%d}"
    return cell.value if isinstance(cell, CellError) else str(cell)


def read_visible_sheets(content: bytes) -> dict[str, list[list[str]]]:
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    rows_by_sheet = {}
    for metadata in workbook.sheets_metadata:
        if metadata.typ == SheetTypeEnum.WorkSheet and metadata.visible == SheetVisibleEnum.Visible:
            sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            rows = sheet.to_python(skip_empty_area=False, preserve_errors=True)
            rows_by_sheet[metadata.name] = [list(map(format_cell, row)) for row in rows]
    return rows_by_sheet


def main() -> None:
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        rows_by_sheet = read_visible_sheets(sys.stdin.buffer.read())
    except CalamineError as error:
        sys.exit(str(error) if "limit exceeded" in str(error) else UNREADABLE_EXIT_CODE)
    output = json.dumps(rows_by_sheet, ensure_ascii=False, separators=(",", ":")).encode()
    if len(output) > MAX_OUTPUT_BYTES:
        sys.exit(f"The cells take {len(output)} bytes, over {MAX_OUTPUT_BYTES}")
    sys.stdout.buffer.write(output)


if __name__ == "__main__":
    main()
