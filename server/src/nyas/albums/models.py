import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.ordering import OrderedRecord, build_order_constraint


class Album(OrderedRecord):
    __tablename__ = "albums"
    __table_args__ = (build_order_constraint(),)

    title: Mapped[str]
    date: Mapped[dt.date]
    # Null until one is chosen. The first photo is then the cover.
    cover_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL", use_alter=True), index=True
    )


class Photo(OrderedRecord):
    __tablename__ = "photos"
    __table_args__ = (build_order_constraint("album_id"),)

    album_id: Mapped[UUID] = mapped_column(ForeignKey("albums.id"))
    file_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
