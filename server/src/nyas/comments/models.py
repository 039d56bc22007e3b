from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Record


class CommentStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    HIDDEN = "hidden"


class Comment(Record):
    """A comment on a post, or a reply to one. Replies are one level deep."""

    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "status", "entry_number"),
        Index(None, "post_id", "root_entry_number", "entry_number"),
    )

    entry_number: Mapped[int] = mapped_column(Identity(), unique=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    parent_entry_number: Mapped[int | None]
    # Sorts each reply under its parent.
    root_entry_number: Mapped[int] = mapped_column(
        Computed("COALESCE(parent_entry_number, entry_number)", persisted=True)
    )
    author_name: Mapped[str]
    text: Mapped[str]
    status: Mapped[CommentStatus]
    is_official: Mapped[bool]
