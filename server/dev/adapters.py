from dataclasses import dataclass, field

from dev.clock import FakeClock
from dev.mailer import ConsoleMailer
from dev.push_sender import FakePushSender
from nyas.core.adapters import Adapters


@dataclass(frozen=True)
class FakeAdapters(Adapters):
    clock: FakeClock = field(default_factory=FakeClock)
    mailer: ConsoleMailer = field(default_factory=ConsoleMailer)
    push_sender: FakePushSender = field(default_factory=FakePushSender)

    def reset(self) -> None:
        self.clock.set_time(None)
        self.mailer.reset()
        self.push_sender.reset()
