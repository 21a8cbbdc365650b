from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class InstagramSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="INSTAGRAM_", hide_input_in_errors=True)

    app_id: str = Field(min_length=1)
    app_secret: SecretStr = Field(min_length=1)
    config_id: str = Field(min_length=1)
    verify_token: SecretStr = Field(min_length=1)
    authorization_url: str = "https://www.facebook.com/dialog/oauth"
    graph_url: str = "https://graph.facebook.com/v26.0"
    timeout_seconds: float = 15


class NaverSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="NAVER_")

    send_url: str = "https://gw.talk.naver.com/chatbot/v1/event"
    media_origins: list[str] = ["https://shop-phinf.pstatic.net"]
    timeout_seconds: float = 15


class KakaoSettings(BaseSettings):
    """ConsultTalk is reached through a dealer, whose contract gives the URLs and headers."""

    model_config = SettingsConfigDict(env_prefix="KAKAO_", hide_input_in_errors=True)

    send_url: str = Field(min_length=1)
    upload_url: str = Field(min_length=1)
    headers: dict[str, str] = Field(default={}, repr=False)
    media_origins: list[str] = []
    timeout_seconds: float = 15
