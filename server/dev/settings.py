from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from reva.core.settings import Settings


def generate_apple_private_key() -> str:
    key = ec.generate_private_key(ec.SECP256R1())
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def build_dev_settings(database_url: str, public_url: str, smtp_port: int) -> Settings:
    """Point every production adapter at a stand-in that the dev server itself serves."""
    return Settings(
        database_url=database_url,
        database_pool_size=4,
        public_url=public_url,
        secret_key="a secret key for development only",
        privacy_url=f"{public_url}/dev/legal/privacy",
        terms_url=f"{public_url}/dev/legal/terms",
        payment_gateway_url=f"{public_url}/dev/gateway",
        payment_gateway_token="dev",
        sms_gateway_url=f"{public_url}/dev/sms",
        sms_gateway_token="dev",
        push_relay_url=f"{public_url}/dev/push-relay",
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username="",
        mail_from="receipts@example.com",
        s3_endpoint_url=f"{public_url}/dev/storage",
        s3_bucket="clips",
        s3_access_key_id="dev",
        s3_secret_access_key="dev",
        apple_api_url=f"{public_url}/dev/apple",
        apple_team_id="DEVTEAM000",
        apple_key_id="DEVKEY0000",
        apple_private_key=generate_apple_private_key(),
        sign_in_requests_per_address_per_hour=100_000,
    )
