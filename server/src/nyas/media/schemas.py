from typing import Annotated

from pydantic import Field

from nyas.core.schemas import ApiModel

FileKey = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]


class UploadRead(ApiModel):
    file_key: str
    mime: str
    width: int | None
    height: int | None
