import datetime as dt
from uuid import UUID

from pydantic import Field

from nyas.core.fields import Date, Name
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody
from nyas.media.schemas import FileKey


class AlbumCreate(CreateBody):
    title: Name
    date: Date


class AlbumUpdate(PatchBody):
    title: Name = UNSET
    date: Date = UNSET
    cover_photo_id: UUID | None = None


class AlbumRead(ApiModel):
    id: UUID
    title: str
    date: dt.date
    order: int
    cover_photo_id: UUID | None
    cover_file_key: str | None = Field(description="The chosen cover, else the first photo.")
    photo_count: int


class PhotoCreate(CreateBody):
    file_key: FileKey


class PhotoRead(ApiModel):
    id: UUID
    album_id: UUID
    file_key: str
    width: int
    height: int
    order: int
