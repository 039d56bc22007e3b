"""Numbers, renders and stores receipts."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas import tax
from nyas.core.permissions import Permission
from nyas.core.storage import FileStorage
from nyas.media.service import replace_document, store_document
from nyas.receipts.documents import Letterhead, build_letterhead, render_pdf
from nyas.receipts.errors import ReceiptSequenceUnconfirmedError
from nyas.receipts.formatting import format_amount, format_amount_in_words, format_date
from nyas.receipts.models import Receipt, TaxApproval
from nyas.receipts.service import find_approval, format_next_receipt_no, lock_settings


@dataclass(frozen=True)
class ReceiptSubject:
    """The donation that a receipt acknowledges."""

    donation_id: UUID
    date: date
    amount: int
    is_cash: bool
    donor_name: str
    # The labels and values of the rows below the donor's name.
    details: list[tuple[str, str]]


@dataclass(frozen=True)
class IssuedReceipt:
    receipt_no: str
    file_key: str


class ReceiptContent(BaseModel):
    """Every text of a receipt, as printed."""

    letterhead: Letterhead
    receipt_no: str
    issue_date: str
    amount: str
    amount_in_words: str
    donor_name: str
    details: list[tuple[str, str]]
    tax_paragraph: str | None
    void_date: str | None = None
    void_reason: str | None = None


async def issue_receipt(
    session: AsyncSession, *, storage: FileStorage, subject: ReceiptSubject, now: datetime
) -> IssuedReceipt:
    """Take the next number. It is used only if `session` commits, so the sequence has no gaps."""
    settings = await lock_settings(session)
    if settings.needs_sequence_confirmation:
        raise ReceiptSequenceUnconfirmedError("nextSeq is unconfirmed since a backup was restored")
    approval = await find_approval(session, subject.date)
    content = ReceiptContent(
        letterhead=build_letterhead(settings),
        receipt_no=format_next_receipt_no(settings, now.date()),
        issue_date=format_date(now.date()),
        amount=format_amount(subject.amount),
        amount_in_words=format_amount_in_words(subject.amount),
        donor_name=subject.donor_name,
        details=subject.details,
        tax_paragraph=_build_tax_paragraph(subject, approval),
    )
    file_key = await store_document(
        session,
        storage=storage,
        content=await render_pdf("receipt", content, now),
        owner_id=subject.donation_id,
        permission=Permission.DONATIONS,
        now=now,
    )
    session.add(
        Receipt(
            sequence_number=settings.next_seq,
            donation_id=subject.donation_id,
            content=content.model_dump(),
        )
    )
    settings.next_seq += 1
    return IssuedReceipt(content.receipt_no, file_key)


async def stamp_receipt_void(
    session: AsyncSession,
    *,
    storage: FileStorage,
    donation_id: UUID,
    file_key: str,
    reason: str,
    now: datetime,
) -> None:
    """Replace the PDF under `file_key` with its frozen content stamped VOID."""
    content = await get_receipt_content(session, donation_id)
    content.void_date = format_date(now.date())
    content.void_reason = " ".join(reason.split())
    pdf = await render_pdf("receipt", content, now)
    await replace_document(session, storage=storage, file_key=file_key, content=pdf)


async def get_receipt_content(session: AsyncSession, donation_id: UUID) -> ReceiptContent:
    statement = select(Receipt.content).where(Receipt.donation_id == donation_id)
    return ReceiptContent.model_validate(await session.scalar(statement))


def _build_tax_paragraph(subject: ReceiptSubject, approval: TaxApproval | None) -> str | None:
    if approval is None or not tax.is_deductible(amount=subject.amount, is_cash=subject.is_cash):
        return None
    act = tax.get_act(subject.date)
    former_section = (
        "" if act == tax.ACT_OF_1961 else f" (formerly {tax.ACT_OF_1961.approval_section})"
    )
    return (
        f"The trust is approved under section {act.approval_section} of the Income-tax Act, "
        f"{act.year}{former_section}, number {approval.number}, valid to "
        f"{format_date(approval.valid_to)}. To claim a deduction, use the Form "
        f"{act.certificate_form} certificate issued after the year ends."
    )
