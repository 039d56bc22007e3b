"""Makes a create with a client-generated id safe to repeat."""

import hashlib
from typing import Any
from uuid import UUID

from fastapi import Response
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base, execute_statement
from nyas.core.errors import IdConflictError
from nyas.core.schemas import CreateBody


class CreateRequest(Base):
    __tablename__ = "create_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    content_hash: Mapped[bytes]


# A concurrent insert of the same id waits here until the first transaction ends.
INSERT_CLAIM = (
    insert(CreateRequest)
    .values(id=bindparam("claim_id"), content_hash=bindparam("claim_hash"))
    .on_conflict_do_nothing()
    .returning(CreateRequest.id)
)
# Makes the claim as a column of another statement, with the parameters of `build_claim`.
IS_CLAIMED = select(INSERT_CLAIM.cte("claim")).exists()


def describe_create(schema: type) -> dict[str, Any]:
    """Return the route options of a create, which answers 201, or 200 to a replay."""
    return {"status_code": 201, "responses": {200: {"model": schema, "description": "Replayed"}}}


async def claim_create(session: AsyncSession, body: CreateBody, response: Response) -> bool:
    """Return True if `body` is new. For a replay, set the status to 200 and return False."""
    if "id" not in body.model_fields_set:
        return True
    if (await execute_statement(session, INSERT_CLAIM, build_claim(body))).scalar():
        return True
    await accept_replay(session, body, response)
    return False


def build_claim(body: CreateBody) -> dict[str, object]:
    return {"claim_id": body.id, "claim_hash": _hash_content(body)}


async def accept_replay(session: AsyncSession, body: CreateBody, response: Response) -> None:
    """Set the status to 200 if `body` repeats the request that claimed its id, else raise."""
    stored_hash = await session.scalar(
        select(CreateRequest.content_hash).where(CreateRequest.id == body.id)
    )
    if stored_hash != _hash_content(body):
        raise IdConflictError(f"id {body.id} was already created with other content")
    response.status_code = 200


def _hash_content(body: CreateBody) -> bytes:
    content = type(body).__name__ + body.model_dump_json(exclude_defaults=True)
    return hashlib.sha256(content.encode()).digest()
