from typing import Annotated

from pydantic import Field

FileKey = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]
