import socket

import pytest
from aiosmtpd.controller import Controller

from nyas.auth.challenges import build_code_message
from nyas.core import smtp
from nyas.core.errors import MailUnavailableError
from nyas.core.smtp import SmtpMailer


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (named by aiosmtpd)
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def smtp_handler(unused_port):
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=unused_port, ready_timeout=30)
    controller.start()
    yield handler
    controller.stop()


async def send_code(settings, port, security):
    mailer = SmtpMailer(settings.model_copy(update={"smtp_port": port, "smtp_security": security}))
    await mailer.send(build_code_message("meera@example.org", "123456"))


async def test_message_is_delivered_with_date_and_message_id(settings, unused_port, smtp_handler):
    await send_code(settings, unused_port, "none")

    [envelope] = smtp_handler.envelopes
    assert envelope.rcpt_tos == ["meera@example.org"]
    assert all(part in envelope.content for part in (b"123456", b"Date: ", b"Message-ID: "))


async def test_server_without_starttls_receives_nothing(settings, unused_port, smtp_handler):
    with pytest.raises(MailUnavailableError):
        await send_code(settings, unused_port, "starttls")

    assert smtp_handler.envelopes == []


async def test_refused_connection_raises_mail_unavailable(settings, unused_port):
    with pytest.raises(MailUnavailableError):
        await send_code(settings, unused_port, "none")


async def test_server_that_never_answers_raises_mail_unavailable(settings, monkeypatch):
    monkeypatch.setattr(smtp, "SMTP_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailUnavailableError):
        await smtp.SmtpMailer(
            settings.model_copy(update={"smtp_port": listener.getsockname()[1]})
        ).send(build_code_message("owner@example.org", "123456"))
