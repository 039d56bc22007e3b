from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.core.fields import Name
from nyas.core.pagination import PageQuery
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody

Target = Annotated[int, Field(strict=True, gt=0, le=10**13, description="In paise.")]


class CampaignCreate(CreateBody):
    title: Name
    target: Target | None = None
    active: bool = True


class CampaignUpdate(PatchBody):
    title: Name = UNSET
    target: Target | None = None
    active: bool = UNSET


class CampaignQuery(PageQuery):
    active: bool | None = None


class CampaignRead(ApiModel):
    id: UUID
    title: str
    target: int | None
    active: bool
    raised_amount: int
    donation_count: int
    created_at: datetime
