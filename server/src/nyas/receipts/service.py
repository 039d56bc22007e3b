"""The receipt settings: the trust's details, its tax approvals and the number sequence."""

from datetime import date, datetime

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.audit import add_audit_entry
from nyas.core.database import apply_changes, get_record
from nyas.core.live_events import publish_event
from nyas.core.permissions import Actor, Permission
from nyas.receipts.errors import ReceiptNumberUsedError
from nyas.receipts.models import (
    DEFAULT_PREFIX,
    RECEIPT_SETTINGS_ID,
    Receipt,
    ReceiptSettings,
    TaxApproval,
)
from nyas.receipts.schemas import (
    ReceiptSettingsRead,
    ReceiptSettingsUpdate,
    TaxApprovalInput,
    TaxApprovalRead,
)


async def load_settings(session: AsyncSession) -> ReceiptSettings:
    """Return the stored settings, or unsaved defaults."""
    return await session.get(ReceiptSettings, RECEIPT_SETTINGS_ID) or ReceiptSettings(
        prefix=DEFAULT_PREFIX, next_seq=1, needs_sequence_confirmation=False
    )


async def lock_settings(session: AsyncSession) -> ReceiptSettings:
    await session.execute(insert(ReceiptSettings).on_conflict_do_nothing())
    return await get_record(session, ReceiptSettings, RECEIPT_SETTINGS_ID, for_update=True)


async def get_settings(session: AsyncSession, today: date) -> ReceiptSettingsRead:
    settings = await load_settings(session)
    return ReceiptSettingsRead(
        trust_name=settings.trust_name,
        reg_number=settings.reg_number,
        address=settings.address,
        pan=settings.pan,
        prefix=settings.prefix,
        next_seq=settings.next_seq,
        next_receipt_no=format_next_receipt_no(settings, today),
        highest_issued_seq=await _get_highest_issued_seq(session),
        needs_sequence_confirmation=settings.needs_sequence_confirmation,
        approvals=await list_approvals(session),
    )


def format_next_receipt_no(settings: ReceiptSettings, issue_date: date) -> str:
    return f"{settings.prefix}-{issue_date.year}-{settings.next_seq:05}"


async def list_approvals(session: AsyncSession) -> list[TaxApprovalRead]:
    approvals = await session.scalars(select(TaxApproval).order_by(TaxApproval.valid_from))
    return [TaxApprovalRead.model_validate(approval) for approval in approvals]


async def find_approval(session: AsyncSession, day: date) -> TaxApproval | None:
    return await session.scalar(
        select(TaxApproval).where(TaxApproval.valid_from <= day, TaxApproval.valid_to >= day)
    )


async def update_settings(
    session: AsyncSession, *, body: ReceiptSettingsUpdate, actor: Actor, now: datetime
) -> None:
    settings = await lock_settings(session)
    changes = body.get_changes()
    if "next_seq" in changes:
        await _check_next_seq(session, body.next_seq)
    has_approvals = changes.pop("approvals", None) is not None
    old_values = apply_changes(settings, changes)
    if has_approvals:
        old_approvals = [approval.model_dump() for approval in await list_approvals(session)]
        changes["approvals"] = [approval.model_dump() for approval in body.approvals]
        if changes["approvals"] != old_approvals:
            old_values["approvals"] = old_approvals
            await _replace_approvals(session, body.approvals)
    await _record_change(session, old_values, changes, actor=actor, now=now)


async def require_sequence_confirmation(session: AsyncSession) -> None:
    """Stop issuing receipts until `confirm_sequence`. Call it after a backup is restored."""
    (await lock_settings(session)).needs_sequence_confirmation = True


async def confirm_sequence(
    session: AsyncSession, *, next_seq: int, actor: Actor, now: datetime
) -> None:
    settings = await lock_settings(session)
    await _check_next_seq(session, next_seq)
    changes: dict[str, object] = {"next_seq": next_seq, "needs_sequence_confirmation": False}
    await _record_change(session, apply_changes(settings, changes), changes, actor=actor, now=now)


async def _get_highest_issued_seq(session: AsyncSession) -> int:
    return await session.scalar(select(func.max(Receipt.sequence_number))) or 0


async def _check_next_seq(session: AsyncSession, next_seq: int) -> None:
    highest_issued_seq = await _get_highest_issued_seq(session)
    if next_seq <= highest_issued_seq:
        raise ReceiptNumberUsedError(
            f"nextSeq {next_seq} is not above the highest issued number, {highest_issued_seq}",
            highest_issued_seq=highest_issued_seq,
        )


async def _replace_approvals(session: AsyncSession, approvals: list[TaxApprovalInput]) -> None:
    await session.execute(delete(TaxApproval))
    session.add_all(TaxApproval(**approval.model_dump()) for approval in approvals)


async def _record_change(
    session: AsyncSession,
    old_values: dict[str, object],
    changes: dict[str, object],
    *,
    actor: Actor,
    now: datetime,
) -> None:
    if not old_values:
        return
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity="receipt_settings",
        entity_id=RECEIPT_SETTINGS_ID,
        entity_label="",
        action="updated",
        old_values=old_values,
        new_values={name: changes[name] for name in old_values},
    )
    await publish_event(
        session, "receipt_settings.updated", RECEIPT_SETTINGS_ID, Permission.DONATIONS
    )
