import asyncio
from dataclasses import dataclass
from typing import Literal

from nyas.core.adapters import PushResult

PushMode = Literal["deliver", "fail", "refuse"]


@dataclass(frozen=True)
class SentPush:
    topic: str
    title: str
    body: str
    link: str | None


class FakePushSender:
    """Records sends in memory. `mode` and `delay_seconds` simulate a provider's faults."""

    def __init__(self) -> None:
        self.sent: list[SentPush] = []
        self.mode: PushMode = "deliver"
        self.delay_seconds = 0.0

    async def send(self, topic: str, title: str, body: str, link: str | None) -> PushResult:
        await asyncio.sleep(self.delay_seconds)
        if self.mode == "fail":
            raise ConnectionError("The provider did not answer")
        if self.mode == "refuse":
            raise PermissionError("The provider refused the message")
        self.sent.append(SentPush(topic, title, body, link))
        return PushResult(provider_message_id=f"fake-{len(self.sent)}")

    def reset(self) -> None:
        self.sent.clear()
        self.mode = "deliver"
        self.delay_seconds = 0.0
