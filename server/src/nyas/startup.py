"""Reads and checks what the production entry point needs from its environment."""

import os
import pkgutil

from pydantic import ValidationError

from nyas.core.adapters import Adapters, PushSender, SystemClock
from nyas.core.errors import OperationError
from nyas.core.settings import Settings
from nyas.core.smtp import SmtpMailer


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise OperationError("\n".join(["Invalid settings:", *lines])) from error


def build_adapters(settings: Settings, push_sender: PushSender | None = None) -> Adapters:
    return Adapters(clock=SystemClock(), mailer=SmtpMailer(settings), push_sender=push_sender)


def load_push_sender(settings: Settings) -> PushSender | None:
    """Call the `module:factory` that `PUSH_SENDER` names, with no arguments."""
    if settings.push_sender is None:
        return None
    try:
        push_sender = pkgutil.resolve_name(settings.push_sender)()
    except Exception as error:
        raise OperationError(f"PUSH_SENDER {settings.push_sender} failed: {error!r}") from error
    if not isinstance(push_sender, PushSender):
        raise OperationError(f"PUSH_SENDER {settings.push_sender} returned no object with `send`")
    return push_sender


def prepare_media_directory(settings: Settings) -> None:
    directory = settings.media_directory
    try:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    except OSError as error:
        raise OperationError(f"MEDIA_DIRECTORY {directory}: {error.strerror}") from error
    if not os.access(directory, os.W_OK):
        raise OperationError(f"MEDIA_DIRECTORY {directory} is not writable")
