"""One call of the `PushSender`, with every way that it can end reduced to an `Outcome`."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from nyas.broadcasts.models import Broadcast, DeliveryErrorCode, DeliveryResult
from nyas.core.adapters import PushSender
from nyas.core.middleware import log_exception

SEND_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Outcome:
    result: DeliveryResult
    provider_message_id: str | None = None
    error_code: DeliveryErrorCode | None = None
    error: str | None = None
    # The id of its log row.
    id: UUID = field(default_factory=uuid4)


async def send_push(push_sender: PushSender | None, broadcast: Broadcast) -> Outcome:
    if push_sender is None:
        return _build_failure(DeliveryErrorCode.NOT_CONNECTED, "PUSH_SENDER is not set")
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            result = await push_sender.send(
                broadcast.topic, broadcast.title, broadcast.body, broadcast.link
            )
        return Outcome(DeliveryResult.OK, provider_message_id=str(result.provider_message_id))
    except TimeoutError:
        message = f"PushSender.send did not return within {SEND_TIMEOUT_SECONDS} seconds"
        return _build_failure(DeliveryErrorCode.TIMEOUT, message)
    except ConnectionError as error:
        return _build_failure(DeliveryErrorCode.UNREACHABLE, _describe_exception(error))
    except Exception as error:
        log_exception("push_failed", error)
        return _build_failure(DeliveryErrorCode.REFUSED, _describe_exception(error))


def _describe_exception(error: Exception) -> str:
    # An exception's message can hold the provider's API key, so only its type is kept.
    return f"PushSender.send raised {type(error).__name__}"


def _build_failure(error_code: DeliveryErrorCode, error: str) -> Outcome:
    return Outcome(DeliveryResult.ERROR, error_code=error_code, error=error)
