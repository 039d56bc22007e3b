"""The donor routes that read or write the ledger, which the donors package cannot import."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import DonationsActor
from nyas.core.context import Now, Transaction
from nyas.core.fields import MAX_YEAR, MIN_YEAR
from nyas.donations import donor_history, donor_merge
from nyas.donations.schemas import DonorTaxYear
from nyas.donors.schemas import DonorPair, DonorRead
from nyas.donors.service import get_donor

router = APIRouter(prefix="/donors", tags=["donors"])


class PdfResponse(Response):
    media_type = "application/pdf"


@router.get("/{id}/tax-years")
async def list_donor_tax_years(
    id: UUID, _: DonationsActor, session: Transaction
) -> list[DonorTaxYear]:
    return await donor_history.list_tax_years(session, id)


@router.get("/{id}/statement", response_class=PdfResponse)
async def download_donor_statement(
    id: UUID,
    tax_year: Annotated[int, Query(alias="taxYear", ge=MIN_YEAR - 1, le=MAX_YEAR)],
    _: DonationsActor,
    session: Transaction,
    now: Now,
) -> PdfResponse:
    return PdfResponse(
        await donor_history.render_statement(session, donor_id=id, tax_year=tax_year, now=now)
    )


@router.post("/{id}/merge")
async def merge_donors(
    id: UUID, body: DonorPair, actor: DonationsActor, session: Transaction, now: Now
) -> DonorRead:
    await donor_merge.merge_donors(
        session, donor_id=id, duplicate_id=body.duplicate_id, actor=actor, now=now
    )
    return await get_donor(session, id)
