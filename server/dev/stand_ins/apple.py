"""Apple's ID service (key set, token exchange, revocation) and the device's sign-in sheet."""

import secrets
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Annotated, Literal

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from fastapi import APIRouter, Depends, Form, Response
from fastapi.responses import JSONResponse
from jwt.algorithms import RSAAlgorithm
from pydantic import BaseModel

from reva.core.schemas import Schema
from reva.core.settings import Settings
from reva.integrations.apple import APPLE_ISSUER
from reva.runtime import AppRuntime

router = APIRouter(prefix="/apple")

KEY_ID = "stand-in"
IDENTITY_TOKEN_LIFETIME = timedelta(minutes=10)


@dataclass
class AppleService:
    signing_key: rsa.RSAPrivateKey
    subjects_by_code: dict[str, str] = field(default_factory=dict)
    subjects_by_refresh_token: dict[str, str] = field(default_factory=dict)
    authorized_subjects: set[str] = field(default_factory=set)
    is_revocation_available: bool = True
    is_client_key_revoked: bool = False

    def sign_identity_token(self, **claims: object) -> str:
        # Apple follows real time, whatever the dev clock shows.
        defaults = {"iss": APPLE_ISSUER, "exp": datetime.now(UTC) + IDENTITY_TOKEN_LIFETIME}
        key = jwt.Key.load(self.signing_key, "RS256")
        return jwt.encode({**defaults, **claims}, key, "RS256", {"kid": KEY_ID})


@cache
def get_apple_service() -> AppleService:
    return AppleService(rsa.generate_private_key(public_exponent=65537, key_size=2048))


async def provide_apple_service() -> AppleService:
    """FastAPI would run the synchronous function in threads, which could each generate a key."""
    return get_apple_service()


Apple = Annotated[AppleService, Depends(provide_apple_service)]


class AuthorizationRequest(Schema):
    subject: str
    nonce: str
    full_name: str | None = None


class Credential(Schema):
    identity_token: str
    authorization_code: str
    full_name: str | None


class ClientForm(BaseModel):
    client_id: str
    client_secret: str


class TokenForm(ClientForm):
    grant_type: Literal["authorization_code"]
    code: str


class RevocationForm(ClientForm):
    token: str
    token_type_hint: Literal["refresh_token"]


def is_client_valid(form: ClientForm, settings: Settings) -> bool:
    private_key = load_pem_private_key(settings.apple_private_key.get_secret_value().encode(), None)
    assert isinstance(private_key, ec.EllipticCurvePrivateKey)
    try:
        jwt.decode(
            form.client_secret,
            jwt.Key.load(private_key.public_key(), "ES256"),
            algorithms=["ES256"],
            audience=APPLE_ISSUER,
            issuer=settings.apple_team_id,
            subject=form.client_id,
        )
    except jwt.InvalidTokenError:
        return False
    return jwt.get_unverified_header(form.client_secret).get("kid") == settings.apple_key_id


@router.post("/authorize")
async def authorize_app(
    body: AuthorizationRequest, apple: Apple, runtime: AppRuntime
) -> Credential:
    """Return what the device's sheet gives the app. Only the first authorization has the name."""
    code = secrets.token_urlsafe()
    apple.subjects_by_code[code] = body.subject
    is_first_authorization = body.subject not in apple.authorized_subjects
    apple.authorized_subjects.add(body.subject)
    return Credential(
        identity_token=apple.sign_identity_token(
            aud=runtime.settings.app_bundle_id, sub=body.subject, nonce=body.nonce
        ),
        authorization_code=code,
        full_name=body.full_name if is_first_authorization else None,
    )


@router.get("/authorizations")
async def list_authorized_subjects(apple: Apple) -> dict[str, list[str]]:
    return {"items": sorted(apple.authorized_subjects)}


@router.get("/auth/keys")
async def get_key_set(apple: Apple) -> dict[str, object]:
    key = RSAAlgorithm.to_jwk(apple.signing_key.public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


@router.post("/auth/token")
async def exchange_code(
    form: Annotated[TokenForm, Form()], apple: Apple, runtime: AppRuntime
) -> Response:
    if apple.is_client_key_revoked or not is_client_valid(form, runtime.settings):
        return JSONResponse({"error": "invalid_client"}, 400)
    if form.code not in apple.subjects_by_code:
        return JSONResponse({"error": "invalid_grant"}, 400)
    refresh_token = secrets.token_urlsafe()
    apple.subjects_by_refresh_token[refresh_token] = apple.subjects_by_code.pop(form.code)
    return JSONResponse({"refresh_token": refresh_token})


@router.post("/auth/revoke")
async def revoke_token(
    form: Annotated[RevocationForm, Form()], apple: Apple, runtime: AppRuntime
) -> Response:
    if not apple.is_revocation_available:
        return Response(status_code=503)
    if apple.is_client_key_revoked or not is_client_valid(form, runtime.settings):
        return JSONResponse({"error": "invalid_client"}, 400)
    if subject := apple.subjects_by_refresh_token.pop(form.token, None):
        apple.authorized_subjects.discard(subject)
    return Response()
