from collections.abc import Mapping, Sequence

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.database import Entity

Rows = Sequence[Mapping[str, object]]


def build_bulk_insert(model: type[Entity], rows: Rows) -> Insert:
    """Return one INSERT with an array parameter per column, for one or more `rows`."""
    column_names = list(rows[0])
    columns = [
        func.unnest(literal([row[name] for row in rows], ARRAY(model.__table__.c[name].type)))
        for name in column_names
    ]
    return insert(model).from_select(column_names, select(*columns))


async def upsert_rows(session: AsyncSession, model: type[Entity], rows: Rows) -> None:
    """Insert or overwrite `rows` by id. Of several rows with one id, the last is stored."""
    if not rows:
        return
    statement = insert(model)
    new_values = {name: statement.excluded[name] for name in rows[0] if name != "id"}
    await session.execute(
        statement.on_conflict_do_update(index_elements=[model.id], set_=new_values),
        list({row["id"]: row for row in rows}.values()),
        execution_options={"render_nulls": True},
    )
