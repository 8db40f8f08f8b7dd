from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Base


class ClubApiKey(Base):
    __tablename__ = "club_api_keys"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), primary_key=True)
    key_hash: Mapped[str] = mapped_column(unique=True)
