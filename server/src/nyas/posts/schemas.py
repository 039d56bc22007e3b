from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from nyas.core.fields import Instant, Search, SingleLine, Text
from nyas.core.pagination import PageQuery
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody, RequestBody
from nyas.media.markdown import Markdown
from nyas.media.schemas import FileKey
from nyas.posts.models import NewsCategory, PostKind, PostStatus


def remove_duplicate_tags(tags: list[str]) -> list[str]:
    """Keep the first spelling of tags that differ only in case."""
    tags_by_key: dict[str, str] = {}
    for tag in tags:
        tags_by_key.setdefault(tag.casefold(), tag)
    return list(tags_by_key.values())


DraftTitle = Annotated[Text, Field(max_length=200), SingleLine]
Tag = Annotated[Text, Field(min_length=1, max_length=40), SingleLine]
Tags = Annotated[list[Tag], Field(max_length=10), AfterValidator(remove_duplicate_tags)]
Version = Annotated[
    int, Field(strict=True, ge=1, le=10**9, description="The version that the caller read.")
]


class PostCreate(CreateBody):
    kind: PostKind = PostKind.ARTICLE
    category: NewsCategory | None = None
    title: DraftTitle = ""
    body: Markdown = ""
    cover_key: FileKey | None = None
    tags: Tags = Field(default_factory=list)
    published_at: Instant | None = Field(None, description="Null means the moment of publishing.")


class PostUpdate(PatchBody):
    version: Version
    kind: PostKind = UNSET
    category: NewsCategory | None = None
    title: DraftTitle = UNSET
    body: Markdown = UNSET
    cover_key: FileKey | None = None
    tags: Tags = UNSET
    published_at: Instant | None = None


class PostPublish(RequestBody):
    version: Version


class PublicPostQuery(PageQuery):
    kind: PostKind | None = None
    is_news: bool | None = None
    category: NewsCategory | None = None
    search: Search = ""


class PostQuery(PublicPostQuery):
    status: PostStatus | None = None


class PublicPostSummary(ApiModel):
    id: UUID
    kind: PostKind
    category: NewsCategory | None
    title: str
    excerpt: str
    cover_key: str | None
    tags: list[str]
    published_at: datetime | None


class PublicPostRead(PublicPostSummary):
    body: str


class PostSummary(PublicPostSummary):
    status: PostStatus
    version: int
    author_id: UUID
    author_name: str
    created_at: datetime
    updated_at: datetime
    updated_by_name: str


class PostRead(PostSummary):
    body: str
