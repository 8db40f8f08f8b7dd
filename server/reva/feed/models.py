from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from reva.core.database import Entity


class Feed(Entity):
    """One RPDE feed. The feeds of one source can refer to each other's items."""

    __tablename__ = "feeds"

    source_name: Mapped[str]
    first_url: Mapped[str] = mapped_column(unique=True)
    next_url: Mapped[str]
    # None while the feed is stopped.
    next_poll_at: Mapped[datetime | None]
    polled_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]


class FeedItemVersion(Entity):
    """The newest `modified` value of an item, under the item's row id."""

    __tablename__ = "feed_item_versions"

    modified: Mapped[str]
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
