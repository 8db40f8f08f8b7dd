from uuid import UUID

from pydantic import Field

from reva.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from reva.core.schemas import LocalDate, Schema
from reva.users.levels import Level

# Keeps the request line below the 8 KB that proxies accept by default.
MAX_CLUB_IDS = 150


class GameQuery(Schema):
    level_min: Level = 1
    level_max: Level = 7
    date: LocalDate | None = None
    club_ids: list[UUID] = Field(default=[], alias="clubId", max_length=MAX_CLUB_IDS)
    is_joinable: bool = Field(default=False, description="Only games that the caller can join.")
    cursor: Cursor = None
    limit: PageSize = DEFAULT_PAGE_SIZE
