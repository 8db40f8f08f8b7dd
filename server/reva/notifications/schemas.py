from datetime import datetime
from uuid import UUID

from pydantic import Field

from reva.core.pagination import Page
from reva.core.schemas import Schema
from reva.notifications.models import NotificationKind


class Notification(Schema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    route: str = Field(description="The app route that a tap opens.")
    is_read: bool
    created_at: datetime


class NotificationPage(Page[Notification]):
    unread_count: int = Field(description="Counts the whole inbox, not this page.")
