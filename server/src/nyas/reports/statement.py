"""The rows of the yearly statement, in the values of the tax portal's Form 10BD template."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas import tax
from nyas.core.database import select_fields
from nyas.core.pagination import Page, fetch_page
from nyas.core.schemas import ApiModel
from nyas.donations.models import Donation, DonationType, PaymentMethod
from nyas.donors.models import Donor, TaxIdType
from nyas.receipts.models import TaxApproval
from nyas.reports.readiness import IS_COVERED_BY_APPROVAL, IS_DONOR_READY, is_counted_in_year
from nyas.reports.schemas import StatementQuery, StatementRow

ID_CODES = {
    TaxIdType.PAN: "Permanent Account Number",
    TaxIdType.PASSPORT: "Passport number",
    TaxIdType.VOTER_ID: "Elector's photo identity number",
    TaxIdType.DRIVING_LICENCE: "Driving License number",
    TaxIdType.FOREIGN_TAX_NUMBER: "Tax Identification Number",
}
DONATION_TYPES = {
    DonationType.CORPUS: "Corpus",
    DonationType.SPECIFIC_GRANT: "Specific grant",
    DonationType.GENERAL: "Others",
}
CASH_MODE = "Cash"
ELECTRONIC_MODE = "Electronic modes including account payee cheque/draft"
OLD_ACT_SECTION_CODE = f"Section {tax.ACT_OF_1961.approval_section}"
DATE_FORMAT = "%d-%m-%Y"


class ReadyDonor(ApiModel):
    id: UUID
    name: str
    address: str
    tax_id: str
    tax_id_type: TaxIdType


async def list_statement_rows(session: AsyncSession, query: StatementQuery) -> Page[StatementRow]:
    """List one row for each donor, donation type, mode and approval, ordered by donor name."""
    is_counted = is_counted_in_year(query.tax_year)
    # As an array, so that the planner reads the year once and not each donor's whole history.
    donor_ids = func.array(select(Donation.donor_id).where(is_counted).distinct().scalar_subquery())
    donors = await fetch_page(
        session,
        select_fields(Donor, ReadyDonor).where(IS_DONOR_READY, Donor.id == any_(donor_ids)),
        ReadyDonor,
        query=query,
        sort_key=[Donor.lower_name, Donor.id],
        descending=False,
    )
    is_cash = (Donation.method == PaymentMethod.CASH).label("is_cash")
    grouping = (Donation.donor_id, Donation.donation_type, is_cash)
    result = await session.execute(
        select(*grouping, TaxApproval, func.sum(Donation.amount), func.count())
        .select_from(Donation)
        .outerjoin(TaxApproval, IS_COVERED_BY_APPROVAL)
        .where(is_counted, Donation.donor_id.in_(donor.id for donor in donors.items))
        .group_by(*grouping, TaxApproval.valid_from)
        .order_by(*grouping, TaxApproval.valid_from)
    )
    sums_by_donor = defaultdict(list)
    for sums in result:
        sums_by_donor[sums.donor_id].append(sums)

    items = [
        StatementRow(
            id_code=ID_CODES[donor.tax_id_type],
            tax_id=donor.tax_id,
            section_code=approval and _get_section_code(approval, query.tax_year),
            approval_number=approval and approval.number,
            approval_issue_date=approval and approval.issue_date.strftime(DATE_FORMAT),
            donor_name=donor.name,
            donor_address=" ".join(donor.address.split()),
            donation_type=DONATION_TYPES[donation_type],
            mode=CASH_MODE if is_cash_mode else ELECTRONIC_MODE,
            amount=amount,
            donation_count=count,
        )
        for donor in donors.items
        for _, donation_type, is_cash_mode, approval, amount, count in sums_by_donor[donor.id]
    ]
    return Page(items=items, next_cursor=donors.next_cursor)


def _get_section_code(approval: TaxApproval, tax_year: int) -> str:
    first_date, _ = tax.get_tax_year_range(tax_year)
    is_old_act = tax.get_act(first_date) == tax.ACT_OF_1961
    return OLD_ACT_SECTION_CODE if is_old_act else approval.section_code
