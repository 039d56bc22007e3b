from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.comments.models import CommentStatus
from nyas.core.fields import Name, Search, Text
from nyas.core.pagination import PageQuery
from nyas.core.schemas import ApiModel, CreateBody, RequestBody
from nyas.posts.models import PostKind

CommentText = Annotated[Text, Field(min_length=1, max_length=2000)]


class CommentCreate(CreateBody):
    post_id: UUID
    parent_id: UUID | None = None
    author_name: Name
    text: CommentText


class ReplyCreate(CreateBody):
    text: CommentText


class CommentModeration(RequestBody):
    ids: list[UUID] = Field(min_length=1, max_length=500)
    status: CommentStatus


class CommentQuery(PageQuery):
    status: CommentStatus | None = None
    post_id: UUID | None = None


class ThreadQuery(PageQuery):
    search: Search = ""


class PublicCommentRead(ApiModel):
    id: UUID
    parent_id: UUID | None
    author_name: str
    text: str
    is_official: bool
    created_at: datetime


class CommentRead(PublicCommentRead):
    post_id: UUID
    post_title: str
    parent_author_name: str | None
    status: CommentStatus


class ThreadRead(ApiModel):
    """All that a Moderator sees of a post."""

    post_id: UUID
    title: str
    kind: PostKind
    is_public: bool
    comment_count: int
    pending_count: int
