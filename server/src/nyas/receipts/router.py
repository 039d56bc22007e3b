from fastapi import APIRouter

from nyas.auth.dependencies import DonationsActor
from nyas.core.context import Now, Transaction
from nyas.receipts import service
from nyas.receipts.schemas import (
    ReceiptSequenceConfirm,
    ReceiptSettingsRead,
    ReceiptSettingsUpdate,
)

router = APIRouter(prefix="/settings/receipt", tags=["receipts"])


@router.get("")
async def get_receipt_settings(
    _: DonationsActor, session: Transaction, now: Now
) -> ReceiptSettingsRead:
    return await service.get_settings(session, now.date())


@router.patch("")
async def update_receipt_settings(
    body: ReceiptSettingsUpdate, actor: DonationsActor, session: Transaction, now: Now
) -> ReceiptSettingsRead:
    await service.update_settings(session, body=body, actor=actor, now=now)
    return await service.get_settings(session, now.date())


@router.post("/confirm-sequence")
async def confirm_receipt_sequence(
    body: ReceiptSequenceConfirm, actor: DonationsActor, session: Transaction, now: Now
) -> ReceiptSettingsRead:
    await service.confirm_sequence(session, next_seq=body.next_seq, actor=actor, now=now)
    return await service.get_settings(session, now.date())
