from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

APP_SCHEME = "reva"

HttpUrl = Annotated[str, Field(pattern=r"^https?://\S+$")]
BaseUrl = Annotated[HttpUrl, AfterValidator(lambda url: url.rstrip("/"))]


class DatabaseSettings(BaseSettings):
    """The settings of operator commands that only use the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable with the same name in upper case."""

    public_url: BaseUrl
    secret_key: SecretStr = Field(min_length=32)
    privacy_url: HttpUrl
    terms_url: HttpUrl

    payment_gateway_url: BaseUrl
    payment_gateway_token: SecretStr

    sms_gateway_url: HttpUrl
    sms_gateway_token: SecretStr

    push_relay_url: BaseUrl | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str

    s3_endpoint_url: BaseUrl
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    app_bundle_id: str = "il.reva.app"
    apple_api_url: BaseUrl = "https://appleid.apple.com"
    apple_team_id: str
    apple_key_id: str
    apple_private_key: SecretStr
    android_certificate_fingerprints: list[str] = []
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    sign_in_requests_per_address_per_hour: int = Field(default=30, ge=1)


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Missing or invalid settings:", *lines])) from None
