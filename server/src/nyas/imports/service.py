from collections.abc import Mapping
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.models import USER_DISPLAY_NAME, User
from nyas.campaigns.service import TITLE_LOCK
from nyas.core.audit import add_audit_entry
from nyas.core.database import acquire_lock, fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, PageQuery, fetch_page
from nyas.core.permissions import Actor, Permission
from nyas.core.storage import FileStorage
from nyas.donations.models import Donation
from nyas.imports.errors import ImportVoidedError
from nyas.imports.models import LedgerImport
from nyas.imports.parsing import ParsedLedger
from nyas.imports.planning import ImportPlan, plan_import
from nyas.imports.schemas import (
    MAX_LISTED_ISSUES,
    ImportRead,
    ImportResult,
    RowIssue,
    RowIssueCode,
    SampleRow,
)
from nyas.imports.writing import write_plan
from nyas.receipts.issuing import stamp_receipt_void

# Imports and their voids run one at a time, so that each sees the donations of the one before.
IMPORT_LOCK = "ledger-imports"
SAMPLE_ROW_COUNT = 3

SELECT_IMPORTS = select_fields(LedgerImport, ImportRead, created_by_name=USER_DISPLAY_NAME).join(
    User
)


async def list_imports(session: AsyncSession, query: PageQuery) -> Page[ImportRead]:
    sort_key = [LedgerImport.created_at, LedgerImport.id]
    return await fetch_page(
        session, SELECT_IMPORTS, ImportRead, query=query, sort_key=sort_key, descending=True
    )


async def get_import(session: AsyncSession, import_id: UUID) -> ImportRead:
    return await fetch_one(session, SELECT_IMPORTS.where(LedgerImport.id == import_id), ImportRead)


async def preview_import(session: AsyncSession, ledger: ParsedLedger) -> ImportResult:
    return _build_result(ledger, await plan_import(session, ledger))


async def import_ledger(
    session: AsyncSession, *, ledger: ParsedLedger, file_name: str, actor: Actor, now: datetime
) -> ImportResult:
    await acquire_lock(session, IMPORT_LOCK)
    await acquire_lock(session, TITLE_LOCK)
    plan = await plan_import(session, ledger)
    result = _build_result(ledger, plan)
    if not plan.donations:
        return result

    result.import_id = uuid4()
    figures = result.model_dump(include={"imported_count", "total_amount", "date_from", "date_to"})
    ledger_import = LedgerImport(
        id=result.import_id,
        created_at=now,
        created_by=actor.user_id,
        file_name=file_name,
        **figures,
    )
    session.add(ledger_import)
    cash_limit_code = RowIssueCode.CASH_LIMIT_EXCEEDED
    new_values = figures | {
        "new_donor_count": result.new_donor_count,
        "new_campaign_titles": result.new_campaign_titles,
        "over_cash_limit_count": sum(issue.code == cash_limit_code for issue in plan.warnings),
    }
    await _record_change(session, ledger_import, "created", new_values, actor, now)
    await write_plan(session, plan, ledger_import)
    return result


async def void_import(
    session: AsyncSession,
    *,
    import_id: UUID,
    reason: str,
    storage: FileStorage,
    actor: Actor,
    now: datetime,
) -> None:
    await acquire_lock(session, IMPORT_LOCK)
    ledger_import = await get_record(session, LedgerImport, import_id)
    if ledger_import.voided_at is not None:
        raise ImportVoidedError(f"Import {import_id} is voided")
    ledger_import.void_reason = reason
    ledger_import.voided_at = now

    is_unvoided = (Donation.import_id == import_id) & ~Donation.voided
    # The locks stop a receipt from being issued between the stamping and the update.
    result = await session.execute(
        select(Donation.id, Donation.receipt_file_key)
        .where(is_unvoided)
        .order_by(Donation.id)
        .with_for_update(key_share=True)
    )
    donations = result.all()
    for donation_id, file_key in donations:
        if file_key is not None:
            await stamp_receipt_void(
                session,
                storage=storage,
                donation_id=donation_id,
                file_key=file_key,
                reason=reason,
                now=now,
            )
    new_values = {"void_reason": reason, "voided_count": len(donations)}
    await _record_change(session, ledger_import, "voided", new_values, actor, now)
    await session.execute(
        update(Donation)
        .where(is_unvoided)
        .values(voided=True, void_reason=reason, voided_at=now, voided_by=actor.user_id)
        .execution_options(synchronize_session=False)
    )


async def _record_change(
    session: AsyncSession,
    ledger_import: LedgerImport,
    action: str,
    new_values: Mapping[str, object],
    actor: Actor,
    now: datetime,
) -> None:
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity="import",
        entity_id=ledger_import.id,
        entity_label=ledger_import.file_name,
        action=action,
        new_values=new_values,
    )
    # A "donation" event, so that clients refetch everything that follows the ledger.
    await publish_event(
        session, f"donation.import_{action}", ledger_import.id, Permission.DONATIONS
    )


def _build_result(ledger: ParsedLedger, plan: ImportPlan) -> ImportResult:
    rows = [donation.row for donation in plan.donations]
    dates = {row.date for row in rows}
    return ImportResult(
        import_id=None,
        imported_count=len(rows),
        total_amount=sum(row.amount for row in rows),
        date_from=min(dates, default=None),
        date_to=max(dates, default=None),
        duplicate_count=plan.duplicate_count,
        new_donor_count=len(plan.new_donors),
        new_campaign_titles=list(plan.new_campaign_titles.values()),
        sample_rows=[
            SampleRow(
                row_number=row.row_number,
                date=row.date,
                donor_name=row.donor.name if row.donor else None,
                amount=row.amount,
                method=row.method,
            )
            for row in rows[:SAMPLE_ROW_COUNT]
        ],
        errors=_list_first_issues(plan.errors),
        error_count=len(plan.errors),
        warnings=_list_first_issues(plan.warnings),
        warning_count=len(plan.warnings),
        columns=ledger.columns,
        sheet_name=ledger.sheet_name,
        sheet_names=ledger.sheet_names,
    )


def _list_first_issues(issues: list[RowIssue]) -> list[RowIssue]:
    return sorted(issues, key=lambda issue: issue.row_number)[:MAX_LISTED_ISSUES]
