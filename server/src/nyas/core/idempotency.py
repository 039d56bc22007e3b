"""Makes a create with a client-generated id safe to repeat."""

import hashlib
from typing import Any
from uuid import UUID

from fastapi import Response
from sqlalchemy import select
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


INSERT_CLAIM = insert(CreateRequest).on_conflict_do_nothing().returning(CreateRequest.id)


def describe_create(schema: type) -> dict[str, Any]:
    """Return the route options of a create, which answers 201, or 200 to a replay."""
    return {"status_code": 201, "responses": {200: {"model": schema, "description": "Replayed"}}}


async def claim_create(session: AsyncSession, body: CreateBody, response: Response) -> bool:
    """Return True if `body` is new. For a replay, set the status to 200 and return False."""
    if "id" not in body.model_fields_set:
        return True
    content = type(body).__name__ + body.model_dump_json(exclude_defaults=True)
    content_hash = hashlib.sha256(content.encode()).digest()
    # A concurrent insert of the same id waits here until the first transaction ends.
    claim = {"id": body.id, "content_hash": content_hash}
    if (await execute_statement(session, INSERT_CLAIM, claim)).scalar():
        return True
    stored_hash = await session.scalar(
        select(CreateRequest.content_hash).where(CreateRequest.id == body.id)
    )
    if stored_hash != content_hash:
        raise IdConflictError(f"id {body.id} was already created with other content")
    response.status_code = 200
    return False
