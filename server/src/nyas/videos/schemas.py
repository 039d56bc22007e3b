from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from nyas.core.fields import Text, Title
from nyas.core.pagination import PageQuery
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody
from nyas.videos.links import parse_video_id
from nyas.videos.models import VideoCategory

# Accepts a link or a bare id. The validated value is the id.
VideoLink = Annotated[Text, Field(min_length=1, max_length=500), AfterValidator(parse_video_id)]


class VideoCreate(CreateBody):
    link: VideoLink
    title: Title
    category: VideoCategory = VideoCategory.OTHER


class VideoUpdate(PatchBody):
    link: VideoLink = UNSET
    title: Title = UNSET
    category: VideoCategory = UNSET


class VideoQuery(PageQuery):
    category: VideoCategory | None = None


class VideoRead(ApiModel):
    id: UUID
    video_id: str
    title: str
    category: VideoCategory
    order: int


class VideoLinkQuery(ApiModel):
    link: VideoLink


class VideoLinkRead(ApiModel):
    video_id: str
    existing_video: VideoRead | None = Field(description="A listed video with the same videoId.")
