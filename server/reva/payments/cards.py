from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import NotFoundError
from reva.integrations.payment_processor import ChargedCard
from reva.payments import schemas
from reva.payments.models import SavedCard


async def save_card(session: AsyncSession, user_id: UUID, card: ChargedCard, now: datetime) -> None:
    await session.execute(
        insert(SavedCard)
        .values(user_id=user_id, created_at=now, **card.model_dump(by_alias=False))
        .on_conflict_do_update(
            constraint="uq_saved_cards_card", set_={"token": card.token, "created_at": now}
        )
    )


async def get_saved_card(session: AsyncSession, user_id: UUID, card_id: UUID) -> SavedCard:
    card = await session.get(SavedCard, card_id)
    if card is None or card.user_id != user_id:
        raise NotFoundError(f"Saved card {card_id} does not exist")
    return card


async def list_saved_cards(session: AsyncSession, user_id: UUID) -> list[schemas.SavedCard]:
    cards = await session.scalars(
        select(SavedCard).where(SavedCard.user_id == user_id).order_by(SavedCard.created_at.desc())
    )
    return [schemas.SavedCard.model_validate(card) for card in cards]
