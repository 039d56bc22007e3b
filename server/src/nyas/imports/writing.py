"""Writes an import plan to the database."""

from collections.abc import Iterable, Iterator
from datetime import datetime
from itertools import chain
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.campaigns.models import Campaign
from nyas.core.database import Base
from nyas.donations.models import Donation
from nyas.donors.matching import fill_missing_details
from nyas.donors.models import Donor
from nyas.imports.donor_index import IndexedDonor
from nyas.imports.duplicates import build_row_key
from nyas.imports.models import ImportedRow, LedgerImport
from nyas.imports.planning import ImportPlan, PlannedDonation

UPDATE_BATCH_SIZE = 500

RowValues = dict[str, object]


async def write_plan(session: AsyncSession, plan: ImportPlan, ledger_import: LedgerImport) -> None:
    now = ledger_import.created_at
    campaigns: Iterator[RowValues] = (
        {"id": campaign_id, "created_at": now, "title": title, "active": True}
        for campaign_id, title in plan.new_campaign_titles.items()
    )
    donors = (
        {"id": donor.id, "created_at": now, **vars(donor.details)} for donor in plan.new_donors
    )
    await _insert_rows(session, ImportedRow, map(_build_imported_row, plan.donations))
    await _insert_rows(session, Campaign, campaigns)
    await _insert_rows(session, Donor, donors)
    for start in range(0, len(plan.changed_donors), UPDATE_BATCH_SIZE):
        batch = plan.changed_donors[start : start + UPDATE_BATCH_SIZE]
        await _fill_donor_details(session, batch, ledger_import.created_by, now)
    # Last, because the totals trigger holds its row locks from here until the commit.
    donations = (_build_donation(donation, ledger_import) for donation in plan.donations)
    await _insert_rows(session, Donation, donations)


def _build_imported_row(donation: PlannedDonation) -> RowValues:
    row = donation.row
    return {"donation_id": donation.id, "date": row.date, "match_key": build_row_key(row)}


def _build_donation(donation: PlannedDonation, ledger_import: LedgerImport) -> RowValues:
    return {
        "id": donation.id,
        "created_at": ledger_import.created_at,
        "created_by": ledger_import.created_by,
        "import_id": ledger_import.id,
        "date": donation.row.date,
        "amount": donation.row.amount,
        "method": donation.row.method,
        "donation_type": donation.row.donation_type,
        "payment_reference": donation.row.payment_reference,
        "paper_receipt_no": donation.row.paper_receipt_no,
        "donor_id": donation.donor_id,
        "is_donation_box": donation.donor_id is None,
        "campaign_id": donation.campaign_id,
        "voided": False,
    }


async def _fill_donor_details(
    session: AsyncSession, changed_donors: list[IndexedDonor], actor_id: UUID, now: datetime
) -> None:
    details_by_id = {donor.id: donor.details for donor in changed_donors}
    statement = select(Donor).where(Donor.id.in_(details_by_id)).with_for_update(key_share=True)
    for donor in await session.scalars(statement):
        fill_missing_details(session, donor, details_by_id[donor.id], actor_id=actor_id, now=now)
    await session.flush()


async def _insert_rows(session: AsyncSession, model: type[Base], rows: Iterable[RowValues]) -> None:
    """COPY `rows` to a temporary table, then insert them, in their order, with one statement."""
    rows = iter(rows)
    first_row = next(rows, None)
    if first_row is None:
        return
    table_name, columns = model.__tablename__, ", ".join(first_row)
    staging_name = f"staged_{table_name}"
    await session.execute(
        text(
            f"CREATE TEMPORARY TABLE {staging_name} ON COMMIT DROP AS "
            f"SELECT {columns} FROM {table_name} WITH NO DATA"
        )
    )
    connection = await (await session.connection()).get_raw_connection()
    assert connection.driver_connection is not None
    await connection.driver_connection.copy_records_to_table(
        staging_name, records=(tuple(row.values()) for row in chain([first_row], rows))
    )
    await session.execute(
        text(f"INSERT INTO {table_name} ({columns}) SELECT * FROM {staging_name}")
    )
