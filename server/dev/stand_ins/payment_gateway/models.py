"""The gateway's own records. They have their own schema, outside the migrations."""

from uuid import UUID

from sqlalchemy import ForeignKey, MetaData
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class GatewayBase(DeclarativeBase):
    metadata = MetaData(schema="stand_in_gateway")


class GatewayCharge(GatewayBase):
    __tablename__ = "charges"

    reference: Mapped[UUID] = mapped_column(primary_key=True)
    amount_agorot: Mapped[int]
    currency: Mapped[str]
    description: Mapped[str]
    callback_url: Mapped[str]
    language: Mapped[str | None]
    return_url: Mapped[str | None]
    save_card: Mapped[bool] = mapped_column(default=False)
    status: Mapped[str] = mapped_column(default="pending")
    card_number: Mapped[str | None]
    card_expiry: Mapped[str | None]


class GatewayRefund(GatewayBase):
    """A refund that was paid out. A reference can repeat: the gateway does not deduplicate."""

    __tablename__ = "refunds"

    id: Mapped[int] = mapped_column(primary_key=True)
    reference: Mapped[UUID] = mapped_column(index=True)
    charge_reference: Mapped[UUID] = mapped_column(ForeignKey(GatewayCharge.reference), index=True)
    amount_agorot: Mapped[int]
