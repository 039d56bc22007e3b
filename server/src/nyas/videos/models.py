from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.ordering import OrderedRecord, build_order_constraint


class VideoCategory(StrEnum):
    BHAJAN = "bhajan"
    SATSANG = "satsang"
    OTHER = "other"


class Video(OrderedRecord):
    __tablename__ = "videos"
    __table_args__ = (build_order_constraint(),)

    # YouTube's 11-character id.
    video_id: Mapped[str] = mapped_column(index=True)
    title: Mapped[str]
    category: Mapped[VideoCategory]
