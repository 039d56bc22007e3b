from dataclasses import replace
from datetime import date, datetime

import pytest
from openpyxl import Workbook

from nyas.imports.errors import LedgerTooLargeError, UnreadableLedgerError
from nyas.imports.parsing import parse_ledger
from nyas.imports.schemas import MAX_ROW_COUNT, ImportOptions
from tests.support.treasury import (
    HEADER,
    LEDGER_ROWS,
    build_csv,
    build_row,
    build_workbook,
    save_workbook,
)

NOW = datetime.fromisoformat("2027-01-10T09:30:00+05:30")
TREASURERS_LEDGER = """\
Shri Datta Mandir Trust - Donations 2026-27,,,,,,,,
,,,,,,,,
S.No.,DATE,Name of the Donor ,Amt (Rs.),Mode of payment,Purpose,PAN No.,Address,Rcpt No
1,07/04/2026,Gauri Kamath,"2,501/-",GPay,Gaushala,bbbpk2345c,"4 Temple Street, Udupi 576101",R-11
2,19-06-26,महेश जोशी,₹ 750.25,CASH,-,N/A,,R-12
,,,,,,,,
3,3 Sept 2026, José  D’Souza ,"Rs. 1,25,000",Chq,New hall,,,R-13
4,2.11.2026,Gauri Kamath,9000,NEFT,Gaushala,BBBPK2345C,"4 Temple Street, Udupi 576101",
5,,,,,,,,
,,Total,"1,37,251.25",,,,,
"""


def parse(content, **options):
    return parse_ledger(content, ImportOptions(**options), NOW)


def read_donations(content, **options):
    ledger = parse(content, **options)
    assert (ledger.errors, ledger.warnings) == ([], [])
    return [replace(row, row_number=0) for row in ledger.rows]


def get_issues(issues):
    return [(issue.row_number, issue.code) for issue in issues]


@pytest.fixture(scope="module")
def expected_donations():
    donations = read_donations(build_csv(LEDGER_ROWS))
    assert [donation.amount for donation in donations] == [2501_00, 750_25, 125000_00, 9000_00]
    return donations


def test_ledger_as_a_treasurer_keeps_it_gives_the_same_donations(expected_donations):
    assert read_donations(TREASURERS_LEDGER.encode("utf-8-sig")) == expected_donations


@pytest.mark.parametrize(
    "options",
    [
        {"delimiter": ";"},
        {"delimiter": "|"},
        {"delimiter": "\t", "encoding": "utf-16"},
        {"encoding": "utf-8-sig"},
        {"lineterminator": "\n"},
        {"lineterminator": "\r"},
        {"header": [heading.upper() for heading in HEADER]},
        {"header": [heading.lower().replace(" ", "_") for heading in HEADER]},
    ],
)
def test_csv_dialect_gives_the_same_donations(options, expected_donations):
    assert read_donations(build_csv(LEDGER_ROWS, **options)) == expected_donations


def test_windows_encoding_keeps_accents():
    [donation] = read_donations(build_csv([LEDGER_ROWS[2]], encoding="cp1252"))

    assert donation.donor.name == "José D’Souza"


def test_utf8_that_also_decodes_as_windows_1252_is_read_as_utf8():
    names = ["₹", "É", "₹", "Ā", "Ram"]
    content = "\n".join(["Date;Name;Amount", *(f"5/4/26;{name};1" for name in names)]).encode()

    assert [row.donor.name for row in read_donations(content, default_method="cash")] == names


def test_fuller_header_further_down_hides_no_rows_above_it():
    content = build_csv([build_row()[:4], HEADER, build_row()[:4]], header=HEADER[:4])

    assert [row.row_number for row in parse(content).rows] == [2, 4]


def test_dated_title_row_above_the_header_is_skipped():
    content = build_csv([HEADER, build_row()], header=["Printed on", "10/01/2027", "Page 1"])

    assert len(read_donations(content)) == 1


def test_workbook_with_date_and_number_cells_gives_the_same_donations(expected_donations):
    rows = [[date.fromisoformat(row[0]), row[1], float(row[2]), *row[3:]] for row in LEDGER_ROWS]

    assert read_donations(build_workbook(Ledger=[[], HEADER, *rows])) == expected_donations


def test_rounding_error_of_a_number_cell_is_ignored():
    content = build_workbook(Ledger=[HEADER, build_row(amount=1100.1000000000001)])

    assert read_donations(content)[0].amount == 1100_10


def test_dates_that_a_spreadsheet_swapped_are_refused():
    rows = [HEADER, build_row(date(2026, 5, 4)), build_row("13/04/2026")]

    assert get_issues(parse(build_workbook(Ledger=rows)).errors) == [(2, "date_swapped")]


def test_first_sheet_with_a_ledger_header_is_read():
    ledger = parse(build_workbook(Notes=[["Ask Gauri"]], April=[HEADER, build_row()], Empty=[]))

    assert (ledger.sheet_name, ledger.sheet_names) == ("April", ["Notes", "April"])


def test_sheet_name_chooses_the_sheet():
    content = build_workbook(April=[HEADER, build_row()], May=[HEADER, build_row("2026-05-01")])

    assert read_donations(content, sheet_name="May")[0].date == date(2026, 5, 1)


@pytest.mark.parametrize("last_cell", ["XFD1048576", "CV900000"])
def test_small_workbook_that_expands_hugely_is_refused(last_cell):
    workbook = Workbook()
    workbook.active["A1"] = workbook.active[last_cell] = "x"

    with pytest.raises(LedgerTooLargeError):
        parse(save_workbook(workbook))


def test_ledger_over_the_row_limit_is_refused():
    with pytest.raises(LedgerTooLargeError):
        parse(build_csv([build_row()] * (MAX_ROW_COUNT + 1)))


@pytest.mark.parametrize("content", [b"", b"\n\n", b"PK\x03\x04broken", b"\x89PNG\r\n\0\0\0\r\x81"])
def test_file_that_is_no_ledger_is_refused(content):
    with pytest.raises(UnreadableLedgerError):
        parse(content)


def test_unclosed_quote_is_refused_with_its_row_number():
    content = build_csv([build_row()]) + b'2026-04-08,"Hema,101,upi\n2026-04-09,Uma,101,upi\n'

    with pytest.raises(UnreadableLedgerError, match="Row 3"):
        parse(content)


def test_unquoted_lakh_comma_is_refused():
    content = b"Date,Name,Mode,Amount\n2026-04-07,Hema,upi,1,100\n"

    assert get_issues(parse(content).errors) == [(2, "too_many_cells")]


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [
        ({"name": "???? ????"}, "unreadable_text"),
        ({"name": "à¤®à¤¹"}, "unreadable_text"),
        ({"name": "#REF!"}, "unreadable_text"),
        ({"name": "-do-"}, "ditto_mark"),
        ({"name": "x" * 121}, "too_long"),
        ({"name": ""}, "missing_value"),
        ({"method": ""}, "missing_value"),
        ({"pan": "ABCDE1234F"}, "invalid_value"),
        ({"pan": "2341 2341 2346"}, "aadhaar_not_stored"),
    ],
)
def test_faulty_cell_is_reported_with_its_cause(cells, expected_code):
    assert get_issues(parse(build_csv([build_row(**cells)])).errors) == [(2, expected_code)]


def test_two_amount_columns_leave_the_choice_to_the_user():
    content = build_csv([[*build_row(), "5000"]], header=[*HEADER, "Amount"])

    assert get_issues(parse(content).errors) == [(1, "missing_column")]


def test_ledger_without_a_header_keeps_its_first_row():
    mapping = '{"date": 0, "donorName": 1, "amount": 2, "method": 3}'

    assert len(read_donations(build_csv(LEDGER_ROWS, header=None), column_mapping=mapping)) == 4


def test_monthly_sections_with_subtotals_are_read_whole():
    subtotal = ["April total", "", "2501"]
    rows = [build_row(), subtotal, HEADER, build_row(), subtotal, ["", "", "5002"]]

    assert len(read_donations(build_csv(rows))) == 2


def test_donor_whose_name_contains_total_is_kept():
    assert len(read_donations(build_csv([build_row(name="Total Gas Agency")]))) == 1


def test_total_that_differs_from_the_rows_is_flagged():
    [warning] = parse(build_csv([build_row(), ["", "Total", "3000"]])).warnings

    assert (warning.code, warning.other_amount) == ("total_mismatch", 2501_00)


def test_note_row_is_left_out_with_a_warning():
    ledger = parse(build_csv([["April 2026"], build_row()]))

    assert (len(ledger.rows), get_issues(ledger.warnings)) == (1, [(2, "not_a_donation")])


def test_row_marked_cancelled_is_left_out_with_a_warning():
    ledger = parse(build_csv([[*build_row(), "Cancelled"]], header=[*HEADER, "Status"]))

    assert (ledger.rows, get_issues(ledger.warnings)) == ([], [(2, "marked_void")])


def test_other_currency_is_refused():
    ledger = parse(build_csv([[*build_row(), "USD"]], header=[*HEADER, "Currency"]))

    assert get_issues(ledger.errors) == [(2, "invalid_value")]
