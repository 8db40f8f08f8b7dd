from datetime import UTC, datetime, timedelta
from typing import Protocol

import httpx
import jwt
import structlog
from cachetools import TTLCache
from pydantic import BaseModel, ValidationError

from reva.core.errors import BadRequestError, ServiceUnavailableError
from reva.core.settings import Settings
from reva.integrations.http import send_request

logger = structlog.get_logger()

APPLE_ISSUER = "https://appleid.apple.com"
SERVICE_NAME = "Apple ID service"
KEY_SET_TTL_SECONDS = 600
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class InvalidAppleCredentialError(BadRequestError):
    code = "invalid_apple_credential"
    message = "identityToken or authorizationCode is invalid or expired"


class AppleIdentity(BaseModel):
    sub: str
    nonce: str


class AppleIdentityProvider(Protocol):
    async def verify_identity_token(self, identity_token: str) -> AppleIdentity: ...

    async def exchange_authorization_code(self, authorization_code: str) -> str:
        """Return the refresh token, which account deletion revokes."""

    async def revoke_refresh_token(self, refresh_token: str) -> None: ...


class HttpAppleIdentityProvider:
    def __init__(self, client: httpx.AsyncClient, settings: Settings) -> None:
        self._client = client
        self._settings = settings
        self._key_sets_by_url: TTLCache[str, jwt.PyJWKSet] = TTLCache(1, KEY_SET_TTL_SECONDS)

    async def verify_identity_token(self, identity_token: str) -> AppleIdentity:
        try:
            key_id = jwt.get_unverified_header(identity_token)["kid"]
            claims = jwt.decode(
                identity_token,
                (await self._get_key_set())[key_id],
                algorithms=["RS256"],
                issuer=APPLE_ISSUER,
                audience=self._settings.app_bundle_id,
                options={"require": ["exp"]},
            )
            return AppleIdentity.model_validate(claims)
        except (jwt.InvalidTokenError, KeyError, ValidationError):
            raise InvalidAppleCredentialError from None

    async def exchange_authorization_code(self, authorization_code: str) -> str:
        request = self._build_form_request(
            "/auth/token", grant_type="authorization_code", code=authorization_code
        )
        response = await send_request(self._client, request, SERVICE_NAME, [400])
        body = response.json()
        if response.is_success:
            return str(body["refresh_token"])
        if body["error"] == "invalid_grant":
            raise InvalidAppleCredentialError
        # Any other error, such as invalid_client, means that the APPLE_* settings are wrong.
        logger.error("apple_client_refused", error=body["error"])
        raise ServiceUnavailableError(f"The {SERVICE_NAME} refused this server's credentials")

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        request = self._build_form_request(
            "/auth/revoke", token=refresh_token, token_type_hint="refresh_token"
        )
        await send_request(self._client, request, SERVICE_NAME)

    async def _get_key_set(self) -> jwt.PyJWKSet:
        url = f"{self._settings.apple_api_url}/auth/keys"
        key_set = self._key_sets_by_url.get(url)
        if key_set is None:
            request = self._client.build_request("GET", url)
            response = await send_request(self._client, request, SERVICE_NAME)
            key_set = self._key_sets_by_url[url] = jwt.PyJWKSet.from_json(response.text)
        return key_set

    def _build_form_request(self, path: str, **fields: str) -> httpx.Request:
        settings = self._settings
        now = datetime.now(UTC)
        client_secret = jwt.encode(
            {
                "iss": settings.apple_team_id,
                "sub": settings.app_bundle_id,
                "aud": APPLE_ISSUER,
                "iat": now,
                "exp": now + CLIENT_SECRET_LIFETIME,
            },
            jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256"),
            algorithm="ES256",
            headers={"kid": settings.apple_key_id},
        )
        form = {"client_id": settings.app_bundle_id, "client_secret": client_secret, **fields}
        return self._client.build_request("POST", settings.apple_api_url + path, data=form)
