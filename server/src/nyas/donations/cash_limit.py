from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas import tax
from nyas.donations.errors import CashLimitExceededError
from nyas.donations.models import Donation, PaymentMethod


@dataclass(frozen=True)
class NewDonation:
    """What the limit depends on, of a donation that has no row yet."""

    id: UUID
    donor_id: UUID | None
    date: date
    method: PaymentMethod
    amount: int


async def check_cash_limit(
    session: AsyncSession, donation: Donation | NewDonation, acknowledged: bool
) -> bool:
    """Return whether the donor's cash of the day reaches the limit; raise unless `acknowledged`.

    The caller holds the donor's row lock, so simultaneous donations are counted in turn.
    """
    if donation.method != PaymentMethod.CASH or donation.donor_id is None:
        return False
    other_cash = await session.scalar(
        select(func.sum(Donation.amount)).where(
            Donation.donor_id == donation.donor_id,
            Donation.date == donation.date,
            Donation.method == PaymentMethod.CASH,
            Donation.id != donation.id,
            ~Donation.voided,
        )
    )
    day_total = donation.amount + int(other_cash or 0)
    is_over_limit = day_total >= tax.CASH_PROHIBITION_PAISE
    if is_over_limit and not acknowledged:
        raise CashLimitExceededError(
            f"The donor's cash on {donation.date} totals {day_total} paise, at or over "
            f"{tax.CASH_PROHIBITION_PAISE}; send cashLimitAcknowledged to record it",
            day_total_amount=day_total,
            limit_amount=tax.CASH_PROHIBITION_PAISE,
        )
    return is_over_limit
