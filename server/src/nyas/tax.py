"""Indian income-tax rules for donations. docs/tax.md lists the points that are unconfirmed."""

from dataclasses import dataclass
from datetime import date

# Cash of this many paise or more from one donor in one day is prohibited.
CASH_PROHIBITION_PAISE = 2_00_000_00
# Cash of more than this many paise earns the donor no deduction.
MAX_DEDUCTIBLE_CASH_PAISE = 2_000_00


@dataclass(frozen=True)
class Act:
    year: int
    approval_section: str
    statement_form: str
    certificate_form: str


ACT_OF_1961 = Act(1961, approval_section="80G", statement_form="10BD", certificate_form="10BE")
ACT_OF_2025 = Act(2025, approval_section="354", statement_form="113", certificate_form="114")
ACT_OF_2025_START = date(2026, 4, 1)


def get_act(donation_date: date) -> Act:
    return ACT_OF_2025 if donation_date >= ACT_OF_2025_START else ACT_OF_1961


def get_tax_year(day: date) -> int:
    """Return the calendar year in which the tax year of `day` starts."""
    return day.year if day.month >= 4 else day.year - 1


def get_tax_year_range(tax_year: int) -> tuple[date, date]:
    """Return the first and the last day of `tax_year`."""
    return date(tax_year, 4, 1), date(tax_year + 1, 3, 31)


def format_tax_year(tax_year: int) -> str:
    return f"{tax_year}-{(tax_year + 1) % 100:02}"


def is_deductible(*, amount: int, is_cash: bool) -> bool:
    return not is_cash or amount <= MAX_DEDUCTIBLE_CASH_PAISE
