from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base
from nyas.core.permissions import Permission


class MediaFile(Base):
    __tablename__ = "media_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    # The name in `FileStorage`. Replacing a file's content stores a new one and changes this name.
    storage_name: Mapped[str]
    thumbnail_storage_name: Mapped[str | None]
    mime: Mapped[str]
    width: Mapped[int | None]
    height: Mapped[int | None]
    # Null for a document that the server generated, which is never cached or attached elsewhere.
    uploaded_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Null while a record uses the file. The cleanup job sets it once none does.
    unused_since: Mapped[datetime | None]


class MediaReference(Base):
    """A record's use of a file. Holders of `permission` may download the file."""

    __tablename__ = "media_references"

    file_key: Mapped[str] = mapped_column(ForeignKey("media_files.key"), primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    permission: Mapped[Permission]
    # From this instant anyone may download the file. Null while the record is not published.
    public_from: Mapped[datetime | None]
