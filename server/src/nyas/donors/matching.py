"""Decides which donor a donation's donor details describe."""

from dataclasses import asdict, dataclass, fields
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.audit import apply_audited_changes
from nyas.core.database import acquire_lock, get_record
from nyas.donors.errors import DonorTaxIdConflictError
from nyas.donors.models import Donor, TaxIdType


@dataclass(frozen=True)
class DonorDetails:
    name: str
    email: str | None = None
    phone: str | None = None
    address: str | None = None
    tax_id: str | None = None
    tax_id_type: TaxIdType | None = None
    is_foreign_source: bool = False


@dataclass(frozen=True, kw_only=True)
class DonorRow(DonorDetails):
    """A stored donor, read as plain columns."""

    id: UUID


def get_details(donor: Donor) -> DonorDetails:
    return DonorDetails(
        **{field.name: getattr(donor, field.name) for field in fields(DonorDetails)}
    )


def is_same_donor(donor: Donor | DonorDetails, details: DonorDetails) -> bool:
    """Match on the tax id, else on the name with an e-mail, phone or address. Never on a name."""
    if donor.tax_id and details.tax_id:
        return donor.tax_id == details.tax_id
    if donor.name.lower() != details.name.lower():
        return False
    contacts = [
        (donor.email, details.email),
        (donor.phone, details.phone),
        (_fold_address(donor.address), _fold_address(details.address)),
    ]
    return any(known and known == given for known, given in contacts)


def get_missing_details(donor: Donor | DonorDetails, details: DonorDetails) -> dict[str, object]:
    """Return the values of `details` that `donor` lacks. Matching overwrites nothing."""
    return {
        name: value for name, value in vars(details).items() if value and not getattr(donor, name)
    }


def fill_missing_details(
    session: AsyncSession, donor: Donor, details: DonorDetails, *, actor_id: UUID, now: datetime
) -> None:
    missing_details = get_missing_details(donor, details)
    apply_audited_changes(session, donor, missing_details, actor_id=actor_id, now=now)


async def resolve_donor(
    session: AsyncSession,
    *,
    chosen_donor: DonorRow | None,
    details: DonorDetails,
    actor_id: UUID,
    now: datetime,
) -> Donor | DonorRow:
    """Return `chosen_donor`, which is locked, else lock a match of `details`, else create one."""
    if chosen_donor is None:
        donor = await _lock_matching_donor(session, details)
    else:
        await _check_tax_id(session, chosen_donor, details)
        if not get_missing_details(chosen_donor, details):
            return chosen_donor
        donor = await get_record(session, Donor, chosen_donor.id)
    if donor is None:
        donor = Donor(created_at=now, **asdict(details))
        session.add(donor)
        await session.flush()
    else:
        fill_missing_details(session, donor, details, actor_id=actor_id, now=now)
    return donor


async def _check_tax_id(session: AsyncSession, donor: DonorRow, details: DonorDetails) -> None:
    if details.tax_id in (None, donor.tax_id):
        return
    if donor.tax_id or await session.scalar(select(Donor.id).where(Donor.tax_id == details.tax_id)):
        raise DonorTaxIdConflictError(f"donorTaxId does not belong to donorId {donor.id}")


async def _lock_matching_donor(session: AsyncSession, details: DonorDetails) -> Donor | None:
    if not (details.tax_id or details.email or details.phone or details.address):
        return None
    # The advisory locks stop two simultaneous first donations from creating the donor twice.
    await acquire_lock(session, f"donor-name:{details.name.lower()}")
    select_locked = select(Donor).with_for_update(key_share=True)
    if details.tax_id:
        await acquire_lock(session, f"donor-tax-id:{details.tax_id}")
        if donor := await session.scalar(select_locked.where(Donor.tax_id == details.tax_id)):
            return donor
    same_name_donors = await session.scalars(
        select_locked.where(func.lower(Donor.name) == func.lower(details.name)).order_by(
            Donor.created_at, Donor.id
        )
    )
    return next((donor for donor in same_name_donors if is_same_donor(donor, details)), None)


def _fold_address(address: str | None) -> str | None:
    return address and " ".join(address.lower().replace(",", " ").split())
