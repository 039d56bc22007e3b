"""Interfaces to the outside world. An entry point hands the implementations to `create_app`."""

from dataclasses import dataclass
from datetime import UTC, datetime
from email.message import EmailMessage
from typing import Protocol, runtime_checkable


class Clock(Protocol):
    def now(self) -> datetime: ...


class Mailer(Protocol):
    async def send(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `MailUnavailableError`."""


@dataclass(frozen=True)
class PushResult:
    provider_message_id: str


@runtime_checkable
class PushSender(Protocol):
    async def send(self, topic: str, title: str, body: str, link: str | None) -> PushResult:
        """Hand one notification to the provider, or raise any exception."""


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    mailer: Mailer
    push_sender: PushSender | None


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)
