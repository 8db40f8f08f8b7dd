from uuid import UUID

from sqlalchemy import update

from reva.users.models import Block, User


async def create_open_game(factory, player_count=1, level_range=(3, 4), **options):
    """Create an open game of 4 seats. By default each of its players has paid."""
    level_min, level_max = level_range
    return await factory.create_game(
        player_count,
        **{"paid_count": player_count, **options},
        visibility="open",
        levelMin=level_min,
        levelMax=level_max,
    )


async def request_join(player, game):
    return await player.post(f"/games/{game.booking['id']}/join")


async def insert_block(factory, blocker, blocked):
    now = factory.runtime.get_time()
    await factory.insert_row(
        Block(blocker_id=UUID(blocker.id), blocked_id=UUID(blocked.id), created_at=now)
    )


async def update_user_columns(factory, player, **columns):
    async with factory.runtime.database.begin_transaction() as session:
        await session.execute(update(User).filter_by(id=UUID(player.id)).values(**columns))
