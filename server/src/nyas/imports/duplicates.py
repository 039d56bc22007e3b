"""Separates the new rows of a file from those that the ledger already holds."""

import datetime as dt
import re
from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from nyas import tax
from nyas.donations.models import PaymentMethod
from nyas.imports.cells import fold_text
from nyas.imports.rows import LedgerRow
from nyas.imports.schemas import LedgerField, RowIssue, RowIssueCode

LEADING_ZEROS = re.compile(r"(?<!\d)0+(?=\d)")


@dataclass(slots=True)
class KnownDonation:
    date: dt.date
    amount: int
    method: PaymentMethod
    donor_id: UUID | None
    donor_name: str | None
    paper_receipt_no: str | None
    receipt_no: str | None
    voided: bool
    # The match key of the row that it was imported from.
    imported_key: str | None
    is_matched: bool = False


@dataclass
class Comparison:
    new_rows: list[LedgerRow] = field(default_factory=list)
    duplicate_count: int = 0
    errors: list[RowIssue] = field(default_factory=list)
    warnings: list[RowIssue] = field(default_factory=list)


def build_row_key(row: LedgerRow) -> str:
    return _build_match_key(row, _get_donor_name(row), row.paper_receipt_no)


def compare_rows(rows: list[LedgerRow], known_donations: list[KnownDonation]) -> Comparison:
    """Match each known donation with at most one row, so that repeated gifts are counted."""
    donations_by_key = defaultdict(list)
    # Candidates are popped from the end, so voided donations are matched last.
    for donation in sorted(known_donations, key=lambda donation: not donation.voided):
        for key in _build_donation_keys(donation):
            donations_by_key[key].append(donation)

    comparison = Comparison()
    for row in rows:
        match = _claim_donation(donations_by_key.get(build_row_key(row), []))
        if match is None:
            comparison.new_rows.append(row)
            continue
        comparison.duplicate_count += 1
        if match.voided:
            message = "The row is left out: it matches a voided donation"
            comparison.warnings.append(_build_issue(row, RowIssueCode.MATCHES_VOIDED, message))

    unvoided_donations = [donation for donation in known_donations if not donation.voided]
    _check_paper_numbers(comparison, unvoided_donations)
    _check_similar_donations(comparison, unvoided_donations)
    return comparison


def _build_donation_keys(donation: KnownDonation) -> set[str | None]:
    numbers = {donation.paper_receipt_no, donation.receipt_no or donation.paper_receipt_no}
    keys = {_build_match_key(donation, donation.donor_name, number) for number in numbers}
    return {*keys, donation.imported_key} - {None}


def _claim_donation(candidates: list[KnownDonation]) -> KnownDonation | None:
    while candidates:
        donation = candidates.pop()
        if not donation.is_matched:
            donation.is_matched = True
            return donation
    return None


def _check_paper_numbers(comparison: Comparison, donations: list[KnownDonation]) -> None:
    """Compare numbers within a tax year, because receipt books often restart each April."""
    donations_by_number = defaultdict(list)
    for donation in donations:
        if number := donation.paper_receipt_no or donation.receipt_no:
            donations_by_number[tax.get_tax_year(donation.date), _fold_number(number)].append(
                donation
            )
    new_numbers = set()
    for row in comparison.new_rows:
        if row.paper_receipt_no is None:
            continue
        key = (tax.get_tax_year(row.date), _fold_number(row.paper_receipt_no))
        holders = donations_by_number.get(key, [])
        conflicts = (
            other for other in holders if other.amount != row.amount or not other.is_matched
        )
        if conflict := next(conflicts, None):
            comparison.errors.append(_build_conflict(row, conflict))
        elif holders or key in new_numbers:
            message = f"paperReceiptNo {row.paper_receipt_no!r} is on another row too"
            issue = _build_issue(row, RowIssueCode.PAPER_NUMBER_REPEATED, message)
            issue.value = row.paper_receipt_no
            comparison.warnings.append(issue)
        new_numbers.add(key)


def _check_similar_donations(comparison: Comparison, donations: list[KnownDonation]) -> None:
    unmatched_gifts = {
        (donation.date, donation.amount, fold_text(donation.donor_name or ""))
        for donation in donations
        if not donation.is_matched
    }
    message = "A donation has this date, amount and name, but another method or paper number"
    comparison.warnings += [
        _build_issue(row, RowIssueCode.POSSIBLE_DUPLICATE, message)
        for row in comparison.new_rows
        if (row.date, row.amount, fold_text(_get_donor_name(row) or "")) in unmatched_gifts
    ]


def _build_match_key(gift: LedgerRow | KnownDonation, name: str | None, number: str | None) -> str:
    folded_name, folded_number = fold_text(name or ""), _fold_number(number or "")
    return f"{gift.date}|{gift.amount}|{gift.method}|{folded_name}|{folded_number}"


def _fold_number(number: str) -> str:
    """Ignore leading zeros too, which a spreadsheet drops from a numeric cell."""
    return LEADING_ZEROS.sub("", fold_text(number))


def _get_donor_name(row: LedgerRow) -> str | None:
    return row.donor.name if row.donor else None


def _build_issue(row: LedgerRow, code: RowIssueCode, message: str) -> RowIssue:
    return RowIssue(row_number=row.row_number, code=code, message=message)


def _build_conflict(row: LedgerRow, donation: KnownDonation) -> RowIssue:
    return RowIssue(
        row_number=row.row_number,
        code=RowIssueCode.PAPER_NUMBER_CONFLICT,
        message=f"paperReceiptNo {row.paper_receipt_no!r} belongs to a different donation, "
        f"of {donation.amount} paise on {donation.date}",
        field=LedgerField.PAPER_RECEIPT_NO,
        value=row.paper_receipt_no,
        other_amount=donation.amount,
        other_date=donation.date,
    )
