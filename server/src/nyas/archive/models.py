import datetime as dt

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from nyas.core.database import Record
from nyas.core.search import build_search_index


class ArchiveItem(Record):
    __tablename__ = "archive_items"
    __table_args__ = (
        Index(None, "date", "created_at", "id"),
        build_search_index("archive_items", "outlet", "caption"),
    )

    outlet: Mapped[str]
    date: Mapped[dt.date]
    caption: Mapped[str]
    file_key: Mapped[str]
    mime: Mapped[str]
