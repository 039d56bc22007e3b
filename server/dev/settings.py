import os
from pathlib import Path

from nyas.core.settings import Settings

DEV_MEDIA_DIRECTORY = Path(__file__).parents[1] / ".media"


def build_dev_settings(database_url: str, media_directory: Path | None = None) -> Settings:
    """Supply the required settings, which have no default in production."""
    return Settings(
        database_url=database_url,
        secret_key="development-only-secret-key-0123456789",
        media_directory=media_directory or os.environ.get("MEDIA_DIRECTORY") or DEV_MEDIA_DIRECTORY,
        smtp_host="127.0.0.1",
        smtp_sender="nyas@example.org",
    )
