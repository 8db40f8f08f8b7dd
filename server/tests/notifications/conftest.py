from uuid import UUID

import pytest

from reva.core.localization import LocalizedText
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationContent, notify_users


@pytest.fixture
def notify_player(runtime):
    async def store_notification(player, title="Title"):
        content = NotificationContent(
            kind=NotificationKind.REFUND_SUCCEEDED,
            title=LocalizedText(en=title, he="כותרת"),
            body=LocalizedText(en="Body", he="תוכן"),
            route="/payments",
        )
        async with runtime.database.begin_transaction() as session:
            await notify_users(session, [UUID(player.id)], content, runtime.get_time())

    return store_notification
