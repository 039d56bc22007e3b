from typing import ClassVar
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base, Record


class Campaign(Record):
    __tablename__ = "campaigns"
    audit_entity: ClassVar[str] = "campaign"
    __table_args__ = (CheckConstraint("target > 0", name="target_positive"),)

    title: Mapped[str]
    # In paise. Null for a standing purpose without a target.
    target: Mapped[int | None]
    active: Mapped[bool] = mapped_column(default=True)

    def get_audit_label(self) -> str:
        return self.title


class CampaignTotal(Base):
    """Written only by the `update_donation_totals` trigger."""

    __tablename__ = "campaign_totals"

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"), primary_key=True)
    donation_count: Mapped[int]
    total_amount: Mapped[int]
