from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.core.fields import Date, Text
from nyas.core.pagination import PageQuery
from nyas.core.schemas import ApiModel


class AuditQuery(PageQuery):
    entity: Annotated[Text, Field(max_length=40)] | None = None
    entity_id: UUID | None = None
    actor_id: UUID | None = None
    date_from: Date | None = None
    date_to: Date | None = None


class AuditEntryRead(ApiModel):
    id: UUID
    at: datetime
    actor_id: UUID | None = Field(description="Null for a change that the server made.")
    actor_name: str | None
    entity: str
    entity_id: UUID
    entity_label: str
    donation_amount: int | None = Field(description="Of a donation's entry: its present amount.")
    donation_receipt_no: str | None
    action: str
    old_values: dict[str, object]
    new_values: dict[str, object]
    names_by_id: dict[str, str] = Field(
        description="The name of each record id and topic key in oldValues and newValues."
    )
