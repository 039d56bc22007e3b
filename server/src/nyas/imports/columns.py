"""Finds the header row of a sheet, and the field that each column holds."""

from functools import lru_cache

from nyas.imports.cells import fold_text
from nyas.imports.dates import has_date_format
from nyas.imports.schemas import MAX_COLUMN_COUNT, ColumnMapping, LedgerField

HEADER_SEARCH_ROW_COUNT = 50
FILLER_WORDS = {"of", "the", "in", "s", "no", "num", "number", "rs", "inr", "rupees", "रु", "संख्या"}

# Where two columns fit one field, the earlier heading wins.
HEADINGS_BY_FIELD = {
    LedgerField.DATE: "date, donation date, receipt date, rcpt date, date received, received on, "
    "payment date, transaction date, txn date, dt, dated, tarikh, दिनांक, तारीख, तिथि",
    LedgerField.DONOR_NAME: "donor name, donor, name, full name, donor full name, devotee name, "
    "devotee, received from, donated by, party name, party, contributor, particulars, naam, "
    "नाम, दानदाता, दानदाता का नाम, दाता का नाम, दाता, नाव",
    LedgerField.AMOUNT: "amount, amt, donation amount, donation amt, amount received, "
    "amt received, amount paid, donation, rs, rupees, inr, rashi, राशि, दान राशि, रकम, रक्कम",
    LedgerField.METHOD: "method, mode, payment method, payment mode, pay mode, payment type, "
    "receipt mode, paid by, paid via, payment, cash cheque, cash chq, माध्यम, भुगतान, भुगतान माध्यम",
    LedgerField.CAMPAIGN: "campaign, campaign name, purpose, donation purpose, fund, towards, "
    "seva, cause, scheme, project, head, उद्देश्य, प्रयोजन, मद",
    LedgerField.PAPER_RECEIPT_NO: "paper receipt, receipt, rcpt, rect, recpt, rec, r no, "
    "रसीद, रसीद क्रमांक, रसीद नं, पावती, पावती क्रमांक",
    LedgerField.DONOR_TAX_ID: "pan, donor pan, pan card, tax id, donor tax id, पैन",
    LedgerField.DONOR_ADDRESS: "address, donor address, full address, postal address, addr, "
    "पता, पत्ता",
    LedgerField.DONOR_PHONE: "phone, mobile, donor phone, donor mobile, mobile phone, mob, ph, "
    "contact, telephone, whatsapp, मोबाइल, फोन",
    LedgerField.DONOR_EMAIL: "email, e mail, donor email, donor e mail, email id, e mail id, "
    "email address, e mail address, ईमेल",
    LedgerField.PAYMENT_REFERENCE: "payment reference, reference, ref, utr, transaction id, "
    "txn id, upi ref, cheque no, chq no, cheque utr, chq ref",
    LedgerField.DONATION_TYPE: "donation type",
    LedgerField.CURRENCY: "currency",
    LedgerField.STATUS: "status",
}


@lru_cache(maxsize=1024)
def _split_heading(heading: str) -> frozenset[str]:
    """Return the significant words, so that "Name of the Donor" equals "donor_name"."""
    words = frozenset(fold_text(heading).split())
    return words - FILLER_WORDS or words


def _find_column(header: list[str], headings: str) -> int | None:
    """Return the index of the best heading. Two columns with that heading are ambiguous."""
    cells = [_split_heading(cell[:60]) for cell in header[:MAX_COLUMN_COUNT]]
    for heading in headings.split(", "):
        spellings = (_split_heading(heading), {heading.replace(" ", "")})
        if indexes := [index for index, words in enumerate(cells) if words in spellings]:
            return indexes[0] if len(indexes) == 1 else None
    return None


def recognize_columns(header: list[str]) -> ColumnMapping:
    indexes = {field: _find_column(header, text) for field, text in HEADINGS_BY_FIELD.items()}
    return {field: index for field, index in indexes.items() if index is not None}


def score_header(row: list[str]) -> tuple[int, int]:
    """Rank a header candidate by its recognised headings, then by its filled cells."""
    recognized_count = len(recognize_columns(row))
    # One recognised word is as likely to be a title, such as "Donation".
    return (recognized_count if recognized_count > 1 else 0, sum(map(bool, row)))


def find_header_index(rows: list[list[str]]) -> int | None:
    """Return the index of the header row, or None if the sheet starts with donations."""
    scores_by_index: dict[int, tuple[int, int]] = {}
    dated_row_count = 0
    for index, row in enumerate(rows[:HEADER_SEARCH_ROW_COUNT]):
        recognized_count, filled_count = score = score_header(row)
        if filled_count > 2 and any(map(has_date_format, row[:MAX_COLUMN_COUNT])):
            dated_row_count += 1
            # One dated row may be a title, such as "Printed on", but not below a known header.
            if dated_row_count > 1 or any(count for count, _ in scores_by_index.values()):
                break
        elif recognized_count or (filled_count > 1 and dated_row_count == 0):
            scores_by_index[index] = score
    return max(scores_by_index, key=lambda index: scores_by_index[index], default=None)
