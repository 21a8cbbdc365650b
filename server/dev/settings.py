from pathlib import Path

from pydantic import SecretStr

from danji.core.settings import Settings


class DevSettings(Settings):
    """Local defaults for the settings that production requires."""

    database_url: str = "postgresql:///danji"
    redis_url: str = "redis://localhost:6379"
    secret_key: SecretStr = SecretStr("development-secret-key-not-for-production")
    public_url: str = "http://localhost:8000"
    media_storage_url: str = str(Path(__file__).parent.parent / "var" / "media")
    support_email: str | None = "support@danji.example"
