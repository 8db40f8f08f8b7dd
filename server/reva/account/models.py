from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Base, Entity


class VerificationCode(Base):
    """The latest code that was sent to a recipient."""

    __tablename__ = "verification_codes"

    recipient: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AppleNonce(Base):
    """A nonce that no sign-in has used yet."""

    __tablename__ = "apple_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AppleAccount(Base):
    __tablename__ = "apple_accounts"

    # The `sub` claim of the identity token.
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    refresh_token: Mapped[str]


class AppleTokenRevocation(Entity):
    """The refresh token of a deleted account, kept until Apple confirms its revocation."""

    __tablename__ = "apple_token_revocations"

    refresh_token: Mapped[str]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
