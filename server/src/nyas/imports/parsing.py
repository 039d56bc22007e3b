"""Reads an uploaded ledger. It needs no database, and blocks, so it runs in a thread."""

from dataclasses import dataclass
from datetime import datetime
from itertools import islice

from nyas.core.errors import InvalidInputError
from nyas.imports.columns import find_header_index, recognize_columns
from nyas.imports.errors import LedgerTooLargeError
from nyas.imports.rows import MAX_QUOTED_LENGTH, LedgerRow, RowReader
from nyas.imports.schemas import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    ColumnMapping,
    ImportOptions,
    LedgerColumn,
    LedgerField,
    RowIssue,
)
from nyas.imports.sheets import Sheet, read_sheets

SAMPLE_COUNT = 3
SAMPLE_SEARCH_ROW_COUNT = 200
# Room for the total, heading and note rows of a ledger with `MAX_ROW_COUNT` donations.
MAX_OTHER_ROW_COUNT = 10_000


@dataclass(frozen=True)
class ParsedLedger:
    rows: list[LedgerRow]
    errors: list[RowIssue]
    warnings: list[RowIssue]
    columns: list[LedgerColumn]
    sheet_name: str | None
    sheet_names: list[str]


def parse_ledger(content: bytes, options: ImportOptions, now: datetime) -> ParsedLedger:
    sheets = read_sheets(content)
    sheet = _choose_sheet(sheets, options.sheet_name)
    header, body_index = _find_header(sheet)
    body = sheet.rows[body_index:]
    _check_row_count(sum(map(any, body)) - MAX_OTHER_ROW_COUNT)
    mapping = options.column_mapping
    if mapping is None:
        mapping = recognize_columns(header)
    columns = _describe_columns(header, body, mapping)
    if len({column.field for column in columns} - {None}) != len(mapping):
        message = "columnMapping must give each field its own column of the sheet"
        raise InvalidInputError(message, fields={"columnMapping": "invalid_column"})

    reader = RowReader(
        header=header, mapping=mapping, default_method=options.default_method, now=now
    )
    reader.read_rows(body, first_row_number=body_index + 1, is_workbook=sheet.name is not None)
    _check_row_count(len(reader.rows))
    return ParsedLedger(
        rows=reader.rows,
        errors=reader.errors,
        warnings=reader.warnings,
        columns=columns,
        sheet_name=sheet.name,
        sheet_names=[sheet.name for sheet in sheets if sheet.name],
    )


def _check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise LedgerTooLargeError(f"file has over {MAX_ROW_COUNT} rows")


def _choose_sheet(sheets: list[Sheet], sheet_name: str | None) -> Sheet:
    """Return the sheet `sheet_name`, else the first that looks like a ledger, else the first."""
    if sheet_name is None:
        return next(filter(_has_ledger_header, sheets), sheets[0])
    for sheet in sheets:
        if sheet.name == sheet_name:
            return sheet
    raise InvalidInputError(f"file has no sheet {sheet_name!r}", fields={"sheetName": "not_found"})


def _has_ledger_header(sheet: Sheet) -> bool:
    header, _ = _find_header(sheet)
    return {LedgerField.DATE, LedgerField.AMOUNT} <= recognize_columns(header).keys()


def _find_header(sheet: Sheet) -> tuple[list[str], int]:
    """Return the header, which may be empty, and the index of the first row under it."""
    index = find_header_index(sheet.rows)
    return ([], 0) if index is None else (sheet.rows[index], index + 1)


def _describe_columns(
    header: list[str], body: list[list[str]], mapping: ColumnMapping
) -> list[LedgerColumn]:
    fields_by_index = {index: field for field, index in mapping.items()}
    sample_rows = list(islice(filter(any, body), SAMPLE_SEARCH_ROW_COUNT))
    width = min(max(map(len, [header, *sample_rows])), MAX_COLUMN_COUNT)
    columns = []
    for index in range(width):
        heading, *texts = (
            row[index].strip()[:MAX_QUOTED_LENGTH] if index < len(row) else ""
            for row in [header, *sample_rows]
        )
        samples = list(dict.fromkeys(filter(None, texts)))[:SAMPLE_COUNT]
        if heading or samples:
            field = fields_by_index.get(index)
            columns.append(LedgerColumn(index=index, heading=heading, samples=samples, field=field))
    return columns
