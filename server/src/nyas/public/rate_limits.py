"""Dependencies that limit the devotee app's routes per client address."""

from datetime import timedelta
from typing import Any

from fastapi import Depends, Request

from nyas.core.context import Context
from nyas.core.rate_limits import enforce_rate_limit, get_client_address

WINDOW = timedelta(minutes=1)
MAX_SUBMISSIONS_PER_MINUTE = 10


def limit_requests(kind: str, *, is_crowd_sized: bool = False) -> Any:
    """Limit `kind`. A crowd behind one Wi-Fi address gets `PUBLIC_REQUESTS_PER_MINUTE`."""

    async def count_request(request: Request, context: Context) -> None:
        crowd_limit = context.settings.public_requests_per_minute
        await enforce_rate_limit(
            context,
            key=f"public:{kind}:{get_client_address(request)}",
            limit=crowd_limit if is_crowd_sized else MAX_SUBMISSIONS_PER_MINUTE,
            window=WINDOW,
        )

    return Depends(count_request)
