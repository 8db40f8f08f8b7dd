from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Base


class SavedPartner(Base):
    __tablename__ = "saved_partners"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]
