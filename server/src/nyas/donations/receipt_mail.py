"""E-mails a receipt to its donor."""

import asyncio
from datetime import datetime
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import get_record
from nyas.core.errors import InvalidInputError, StorageUnavailableError
from nyas.core.permissions import Actor
from nyas.core.storage import FileStorage
from nyas.donations.errors import DonationHasNoReceiptError
from nyas.donations.models import Donation
from nyas.donations.service import lock_unvoided_donation, record_change
from nyas.donors.models import Donor
from nyas.media.models import MediaFile
from nyas.receipts.issuing import get_receipt_content

BODY_TEMPLATE = """\
Dear {donor_name},

Thank you for your donation of {amount}. Your receipt, number {receipt_no}, is attached.

With gratitude,
{trust_name}
"""


async def build_message(
    session: AsyncSession, *, storage: FileStorage, donation_id: UUID, email: str | None
) -> EmailMessage:
    """Address the donation's receipt to `email`, or else to the donor's address."""
    donation = await lock_unvoided_donation(session, donation_id)
    if donation.receipt_file_key is None:
        raise DonationHasNoReceiptError(f"Donation {donation_id} has no receipt")
    recipient = email or (await session.get_one(Donor, donation.donor_id)).email
    if recipient is None:
        error_message = "email is required, because the donor has none"
        raise InvalidInputError(error_message, fields={"email": "missing"})
    content = await get_receipt_content(session, donation_id)
    trust_name = content.letterhead.trust_name

    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = f"Donation receipt {content.receipt_no} from {trust_name}"
    message.set_content(BODY_TEMPLATE.format(trust_name=trust_name, **content.model_dump()))
    message.add_attachment(
        await _read_pdf(session, storage, donation.receipt_file_key),
        maintype="application",
        subtype="pdf",
        filename=f"{content.receipt_no}.pdf",
    )
    return message


async def record_delivery(
    session: AsyncSession, *, donation_id: UUID, recipient: str, actor: Actor, now: datetime
) -> None:
    donation = await get_record(session, Donation, donation_id, for_update=True)
    donation.receipt_emailed_to = recipient
    donation.receipt_emailed_at = now
    await record_change(
        session, donation, "receipt_emailed", actor=actor, now=now, new_values={"email": recipient}
    )


async def _read_pdf(session: AsyncSession, storage: FileStorage, file_key: str) -> bytes:
    media_file = await session.get_one(MediaFile, file_key)
    try:
        return await asyncio.to_thread(storage.get_path(media_file.storage_name).read_bytes)
    except OSError as error:
        message = f"Cannot read fileKey {file_key} from MEDIA_DIRECTORY: {error.strerror}"
        raise StorageUnavailableError(message) from error
