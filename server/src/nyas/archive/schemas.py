import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.core.fields import Date, Name, Search, Text
from nyas.core.pagination import PageQuery
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody
from nyas.media.schemas import FileKey

Caption = Annotated[Text, Field(max_length=500)]


class ArchiveItemCreate(CreateBody):
    outlet: Name
    date: Date
    caption: Caption = ""
    file_key: FileKey


class ArchiveItemUpdate(PatchBody):
    outlet: Name = UNSET
    date: Date = UNSET
    caption: Caption = UNSET
    file_key: FileKey = UNSET


class ArchiveQuery(PageQuery):
    search: Search | None = None


class ArchiveItemRead(ApiModel):
    id: UUID
    outlet: str
    date: dt.date
    caption: str
    file_key: str
    mime: str
