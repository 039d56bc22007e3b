from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ColumnElement, ForeignKey, Index, Text, and_
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Record
from nyas.core.search import build_search_index


class PostKind(StrEnum):
    ARTICLE = "article"
    DISCOURSE = "discourse"
    TEACHING = "teaching"
    NEWS = "news"


class NewsCategory(StrEnum):
    ANNOUNCEMENT = "announcement"
    FESTIVAL_SCHEDULE = "festival_schedule"
    PRESS_RELEASE = "press_release"


class PostStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class Post(Record):
    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint("(kind = 'news') = (category IS NOT NULL)", name="category_of_news"),
        CheckConstraint(
            "status = 'draft' OR (title <> '' AND body <> '' AND published_at IS NOT NULL)",
            name="published_is_complete",
        ),
        Index(None, "created_at", "id"),
        Index(None, "updated_at", "id"),
        Index(None, "kind", "updated_at", "id"),
        Index(None, "status", "updated_at", "id"),
        Index(None, "published_at", "id", postgresql_where="status = 'published'"),
        build_search_index("posts", "title", "tag_text", "body"),
    )

    kind: Mapped[PostKind]
    category: Mapped[NewsCategory | None]
    title: Mapped[str]
    body: Mapped[str]
    cover_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    status: Mapped[PostStatus] = mapped_column(default=PostStatus.DRAFT)
    # When a published post becomes public. A draft may hold the date that it will get.
    published_at: Mapped[datetime | None]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    # Increases with each change of content or status.
    version: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime]
    updated_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Derived from `body` and `tags`, so that a list reads no body and a search uses one index.
    excerpt: Mapped[str]
    tag_text: Mapped[str]


def match_public_posts(now: datetime) -> ColumnElement[bool]:
    """Match the posts that devotees may read at `now`."""
    return and_(Post.status == PostStatus.PUBLISHED, Post.published_at <= now)
