from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import DonationsActor
from nyas.core.context import Context, Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.row_response import RowResponse
from nyas.donations import ledger, service
from nyas.donations.references import claim_and_load_references
from nyas.donations.schemas import (
    DonationCreate,
    DonationMove,
    DonationPage,
    DonationQuery,
    DonationRead,
    DonationReenter,
    DonationUpdate,
    DonationVoid,
)

router = APIRouter(prefix="/donations", tags=["donations"])


@router.get("", response_model=DonationPage)
async def list_donations(
    query: Annotated[DonationQuery, Query()], _: DonationsActor, session: Transaction
) -> RowResponse:
    return RowResponse(await ledger.list_donations(session, query))


@router.post("", **describe_create(DonationRead))
async def create_donation(
    body: DonationCreate, response: Response, actor: DonationsActor, session: Transaction, now: Now
) -> DonationRead:
    references = await claim_and_load_references(session, body, response)
    if references is None:
        return await ledger.get_donation(session, body.id)
    return await service.create_donation(
        session, body=body, references=references, actor=actor, now=now
    )


@router.get("/{id}")
async def get_donation(id: UUID, _: DonationsActor, session: Transaction) -> DonationRead:
    return await ledger.get_donation(session, id)


@router.patch("/{id}")
async def update_donation(
    id: UUID, body: DonationUpdate, actor: DonationsActor, session: Transaction, now: Now
) -> DonationRead:
    await service.update_donation(session, donation_id=id, body=body, actor=actor, now=now)
    return await ledger.get_donation(session, id)


@router.post("/{id}/void")
async def void_donation(
    id: UUID,
    body: DonationVoid,
    actor: DonationsActor,
    session: Transaction,
    context: Context,
    now: Now,
) -> DonationRead:
    await service.void_donation(
        session, storage=context.storage, donation_id=id, reason=body.reason, actor=actor, now=now
    )
    return await ledger.get_donation(session, id)


@router.post("/{id}/reenter", **describe_create(DonationRead))
async def reenter_donation(
    id: UUID,
    body: DonationReenter,
    response: Response,
    actor: DonationsActor,
    session: Transaction,
    context: Context,
    now: Now,
) -> DonationRead:
    """Void the donation and create its replacement in one transaction; return the replacement."""
    if await claim_create(session, body, response):
        await service.reenter_donation(
            session, storage=context.storage, donation_id=id, body=body, actor=actor, now=now
        )
    return await ledger.get_donation(session, body.id)


@router.get("/{id}/replacement")
async def get_donation_replacement(
    id: UUID, _: DonationsActor, session: Transaction
) -> DonationRead | None:
    replacement_id = await service.find_replacement_id(session, id)
    return await ledger.get_donation(session, replacement_id) if replacement_id else None


@router.post("/{id}/move")
async def move_donation(
    id: UUID, body: DonationMove, actor: DonationsActor, session: Transaction, now: Now
) -> DonationRead:
    await service.move_donation(session, donation_id=id, body=body, actor=actor, now=now)
    return await ledger.get_donation(session, id)
