"""Remove a user's personal data from every feature's tables.

The emptied row in `users` stays. Shares, registrations, results and payments refer to it, because
they are also other players' history and the record of money that moved.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import case, delete, func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from reva.account.contact_details import build_email_recipient
from reva.account.models import AppleAccount, AppleTokenRevocation, VerificationCode
from reva.activities.models import Registration
from reva.bookings.models import Share
from reva.chat.models import Message, ReadMarker
from reva.core.localization import Language, LocalizedText, isolate_name
from reva.moderation.models import Report
from reva.notifications.models import Notification, NotificationKind
from reva.partners.models import SavedPartner
from reva.payments.models import Payment, SavedCard
from reva.slot_alerts.models import SlotAlert
from reva.users.models import Block, Side, Style, User, UserSession, UserState
from reva.users.schemas import NotifyPrefs, ProfileUpdate
from reva.users.service import apply_profile_update

FORMER_PLAYER = LocalizedText(en="Former player", he="חשבון שנמחק")
EMPTY_PREFERENCES = ProfileUpdate(
    side=Side.EITHER,
    style=Style.BALANCED,
    availability=[],
    location=None,
    notify_prefs=NotifyPrefs(game_reminder_min=None, payment_reminders=False),
    is_discoverable=False,
)

# A row is deleted if one of these columns holds the user's id.
OWNER_COLUMNS = (
    AppleAccount.user_id,
    Block.blocked_id,
    Block.blocker_id,
    Message.author_id,
    Notification.user_id,
    ReadMarker.user_id,
    Report.reported_user_id,
    SavedCard.user_id,
    SavedPartner.partner_id,
    SavedPartner.user_id,
    SlotAlert.user_id,
    UserSession.user_id,
)


async def erase_personal_data(session: AsyncSession, user: User, now: datetime) -> None:
    await queue_apple_revocation(session, user.id, now)
    for column in OWNER_COLUMNS:
        await session.execute(delete(column.class_).where(column == user.id))
    await erase_contact_details(session, user)
    await anonymize_payments(session, user.id)
    await anonymize_other_inboxes(session, user)
    clear_profile(user)


async def queue_apple_revocation(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    token = await session.scalar(select(AppleAccount.refresh_token).filter_by(user_id=user_id))
    if token:
        session.add(AppleTokenRevocation(refresh_token=token, next_attempt_at=now))


async def erase_contact_details(session: AsyncSession, user: User) -> None:
    phones = [user.phone] if user.phone else []
    await session.execute(
        update(Share)
        .where(Share.invited_phone.is_not(None))
        .where((Share.user_id == user.id) | Share.invited_phone.in_(phones))
        .values(invited_phone=None, label=None)
    )
    is_email_code = VerificationCode.recipient.startswith(build_email_recipient(user.id, ""))
    await session.execute(
        delete(VerificationCode).where(is_email_code | VerificationCode.recipient.in_(phones))
    )


async def anonymize_payments(session: AsyncSession, user_id: UUID) -> None:
    # Without save_card, a card form that is completed later stores no card.
    await session.execute(
        update(Payment)
        .filter_by(user_id=user_id)
        .values(card_brand=None, card_last_digits=None, save_card=False)
    )


async def anonymize_other_inboxes(session: AsyncSession, user: User) -> None:
    """Remove the user's name and chat previews from the notifications of those they played with."""
    booking_ids = select(Share.booking_id).filter_by(user_id=user.id)
    activity_ids = select(Registration.activity_id).filter_by(user_id=user.id)
    is_related_inbox = Notification.user_id.in_(
        union(
            select(Share.user_id).where(Share.booking_id.in_(booking_ids)),
            select(Registration.user_id).where(Registration.activity_id.in_(activity_ids)),
            select(Registration.partner_id).filter_by(user_id=user.id),
        )
    )
    # The isolate marks delimit the name, so it never matches part of a longer one.
    name = isolate_name(user.display_name)
    await session.execute(
        delete(Notification).where(
            is_related_inbox,
            Notification.kind == NotificationKind.CHAT_MESSAGE,
            Notification.body.startswith(name, autoescape=True),
        )
    )
    replacement = case((User.language == Language.HEBREW, FORMER_PLAYER.he), else_=FORMER_PLAYER.en)
    await session.execute(
        update(Notification)
        .where(is_related_inbox, User.id == Notification.user_id)
        .where((Notification.title + Notification.body).contains(name, autoescape=True))
        .values(
            title=func.replace(Notification.title, name, replacement),
            body=func.replace(Notification.body, name, replacement),
        )
    )


def clear_profile(user: User) -> None:
    """Keep the level, because a result that awaits confirmation compares the players' levels."""
    user.state = UserState.DELETED
    user.display_name = ""
    user.phone = user.email = user.home_city = None
    apply_profile_update(user, EMPTY_PREFERENCES)
