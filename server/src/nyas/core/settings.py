from pathlib import Path
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import EmailStr, Field, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Read from the environment variables of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path

    smtp_host: str
    smtp_sender: NameEmail
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    time_zone: ZoneInfo = ZoneInfo("Asia/Kolkata")
    holiday_subdivision: str | None = None
    trusted_proxy_addresses: str = "127.0.0.1,::1"
    public_requests_per_minute: int = Field(default=300, ge=1)
    push_sender: str | None = None
    bootstrap_admin_email: EmailStr | None = None
