from datetime import tzinfo
from typing import Annotated

from fastapi import Depends, Path

from nyas.core.context import Context
from nyas.core.fields import Date


async def get_time_zone(context: Context) -> tzinfo:
    return context.settings.time_zone


TimeZone = Annotated[tzinfo, Depends(get_time_zone)]
OccurrenceDate = Annotated[Date, Path(alias="occurrenceDate")]
