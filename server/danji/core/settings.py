from typing import Literal, cast

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Server configuration. Each field is read from the environment variable of its name."""

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    # Earlier values of secret_key, as a JSON list. They still decrypt channel credentials.
    previous_secret_keys: list[SecretStr] = []
    # Origin at which customers reach this server, without a trailing slash.
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    # A directory or any fsspec URL.
    media_storage_url: str = "var/media"
    redis_key_prefix: str = "danji"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    ratelimit_enabled: bool = True
    # Number of reverse proxies whose X-Forwarded-For and X-Forwarded-Proto values are trusted.
    trusted_proxy_count: int = 0

    mail_server: str = "localhost"
    mail_port: int = 25
    mail_use_tls: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str = "Danji <no-reply@localhost>"
    # The operator's address, which the app offers wherever an owner must ask for something.
    support_email: str | None = Field(default=None, pattern=r"^[^@\s]+@[^@\s]+$")


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
