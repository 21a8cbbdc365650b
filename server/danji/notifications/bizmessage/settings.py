from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class BizMessageSettings(BaseSettings):
    """Values supplied with the BizMessage contract, read from BIZMESSAGE_* variables."""

    # Unlike env_prefix, an alias puts the variable's full name in a validation error.
    model_config = SettingsConfigDict(alias_generator=lambda name: f"BIZMESSAGE_{name.upper()}")

    base_url: str
    client_id: str
    client_secret: SecretStr
    sender_key: str
    sender_number: str
    template_category_code: str
    alimtalk_path: str = "/v2/request/{cid}/kakao"
    sms_path: str = "/v2/request/{cid}/xms"
    template_status_path: str = "/mng/v1/template/select/{sender_key}/{template_code}"
    timeout_seconds: float = 5
