from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from nyas.auth.dependencies import DonationsActor
from nyas.core.context import Context, Now, Transaction
from nyas.donations import ledger, receipt_mail, receipts
from nyas.donations.schemas import DonationPage, DonationQuery, DonationRead, ReceiptEmail

router = APIRouter(prefix="/donations", tags=["receipts"])


@router.get("/missing-receipts")
async def list_missing_receipts(
    query: Annotated[DonationQuery, Query()], _: DonationsActor, session: Transaction
) -> DonationPage:
    return await receipts.list_missing_receipts(session, query)


@router.post("/{id}/receipt")
async def generate_receipt(
    id: UUID, actor: DonationsActor, session: Transaction, context: Context, now: Now
) -> DonationRead:
    await receipts.generate_receipt(
        session, storage=context.storage, donation_id=id, actor=actor, now=now
    )
    return await ledger.get_donation(session, id)


@router.post("/{id}/email-receipt")
async def email_receipt(
    id: UUID, body: ReceiptEmail, actor: DonationsActor, session: Transaction, context: Context
) -> DonationRead:
    message = await receipt_mail.build_message(
        session, storage=context.storage, donation_id=id, email=body.email
    )
    # A slow SMTP server must hold no lock and no database connection.
    await session.commit()
    await context.adapters.mailer.send(message)
    async with context.begin_transaction() as delivery_session:
        await receipt_mail.record_delivery(
            delivery_session,
            donation_id=id,
            recipient=str(message["To"]),
            actor=actor,
            now=context.get_now(),
        )
        return await ledger.get_donation(delivery_session, id)
