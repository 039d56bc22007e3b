from email.message import EmailMessage

from nyas.core.errors import MailUnavailableError


class ConsoleMailer:
    """Prints each message and keeps it in `messages`."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_available = True

    async def send(self, message: EmailMessage) -> None:
        if not self.is_available:
            raise MailUnavailableError("ConsoleMailer.is_available is False")
        self.messages.append(message)
        print(f"Mail to {message['To']}: {get_text(message).splitlines()[0]}", flush=True)

    def reset(self) -> None:
        self.messages.clear()
        self.is_available = True


def get_text(message: EmailMessage) -> str:
    body = message.get_body(["plain"])
    return str(body.get_content()) if body else ""
