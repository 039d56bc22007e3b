import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from nyas.core.errors import MailUnavailableError
from nyas.core.settings import Settings

# Below the app's 15 s request timeout, so that the app receives the 503.
SMTP_TIMEOUT_SECONDS = 10


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, message: EmailMessage) -> None:
        settings = self._settings
        password = settings.smtp_password
        message["From"] = str(settings.smtp_sender)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.smtp_sender.email.partition("@")[2])
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    # True requires STARTTLS. The default, None, falls back to clear text.
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError(f"SMTP delivery failed: {type(error).__name__}") from error
