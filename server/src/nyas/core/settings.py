import ipaddress
from pathlib import Path
from typing import Literal
from zoneinfo import ZoneInfo

import holidays
from pydantic import EmailStr, Field, NameEmail, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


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
    push_sender: str | None = Field(default=None, pattern=r"^[\w.]+:[\w.]+$")
    bootstrap_admin_email: EmailStr | None = None

    @field_validator("smtp_password")
    @classmethod
    def check_smtp_login(cls, value: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
        if (value is None) != (info.data.get("smtp_username") is None):
            raise ValueError("set both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        is_clear_text = info.data.get("smtp_security") == "none"
        if value and is_clear_text and info.data.get("smtp_host") not in LOOPBACK_HOSTS:
            raise ValueError("SMTP_SECURITY=none would send it over the network in clear text")
        return value

    @field_validator("holiday_subdivision")
    @classmethod
    def check_subdivision(cls, value: str | None) -> str | None:
        if value is not None and value not in (
            codes := holidays.country_holidays("IN").subdivisions
        ):
            raise ValueError(f"must be one of {', '.join(codes)}")
        return value

    @field_validator("trusted_proxy_addresses")
    @classmethod
    def check_proxy_addresses(cls, value: str) -> str:
        for address in value.split(","):
            ipaddress.ip_network(address.strip())
        return value
