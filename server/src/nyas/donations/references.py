"""Reads the campaign and locks the chosen donor that a write names, in one round trip."""

from dataclasses import dataclass, fields
from typing import Any
from uuid import UUID

from fastapi import Response
from sqlalchemy import Row, bindparam, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.campaigns.models import Campaign
from nyas.core.database import execute_statement
from nyas.core.errors import InvalidInputError
from nyas.core.idempotency import IS_CLAIMED, accept_replay, build_claim
from nyas.donations.errors import CampaignClosedError
from nyas.donations.schemas import DonationCreate
from nyas.donors.matching import DonorRow
from nyas.donors.models import Donor

DONOR_COLUMNS = [field.name for field in fields(DonorRow)]
LOCKED_DONOR = (
    select(*(getattr(Donor, name) for name in DONOR_COLUMNS))
    .where(Donor.id == bindparam("donor_id"))
    .with_for_update(key_share=True)
    .subquery()
)
# Always one row, with nulls for a record that does not exist.
SELECT_REFERENCES = (
    select(LOCKED_DONOR, Campaign.title, Campaign.active)
    .select_from(select(literal_column("1")).subquery())
    .outerjoin(LOCKED_DONOR, true())
    .outerjoin(Campaign, Campaign.id == bindparam("campaign_id"))
)
CLAIM_AND_SELECT_REFERENCES = SELECT_REFERENCES.add_columns(IS_CLAIMED.label("is_claimed"))


@dataclass(frozen=True)
class References:
    donor_id: UUID | None
    campaign_id: UUID | None
    row: Row[*tuple[Any, ...]]

    def get_chosen_donor(self) -> DonorRow | None:
        """Refuse a `donor_id` that names no donor."""
        if self.donor_id is None:
            return None
        if self.row.id is None:
            message = f"No donor has id {self.donor_id}"
            raise InvalidInputError(message, fields={"donorId": "not_found"})
        return DonorRow(**{name: getattr(self.row, name) for name in DONOR_COLUMNS})

    def check_campaign(self) -> str | None:
        """Refuse a missing or closed campaign, and return the title of an open one."""
        title: str | None = self.row.title
        if self.campaign_id is None:
            return None
        if title is None:
            message = f"No campaign has id {self.campaign_id}"
            raise InvalidInputError(message, fields={"campaignId": "not_found"})
        if not self.row.active:
            raise CampaignClosedError(f"Campaign {self.campaign_id} is closed", title=title)
        return title


async def load_references(
    session: AsyncSession, *, donor_id: UUID | None, campaign_id: UUID | None
) -> References:
    ids = {"donor_id": donor_id, "campaign_id": campaign_id}
    row = (await execute_statement(session, SELECT_REFERENCES, ids)).one()
    return References(donor_id, campaign_id, row)


async def claim_and_load_references(
    session: AsyncSession, body: DonationCreate, response: Response
) -> References | None:
    """Do `claim_create` in the same round trip, and return None for a replay."""
    parameters = {"donor_id": body.donor_id, "campaign_id": body.campaign_id, **build_claim(body)}
    row = (await execute_statement(session, CLAIM_AND_SELECT_REFERENCES, parameters)).one()
    if not row.is_claimed:
        await accept_replay(session, body, response)
        return None
    return References(body.donor_id, body.campaign_id, row)
