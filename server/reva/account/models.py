from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Base


class VerificationCode(Base):
    """The latest code that was sent to a recipient."""

    __tablename__ = "verification_codes"

    recipient: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
