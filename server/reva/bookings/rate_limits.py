"""Holds, invitations and changes cost nothing, but each one notifies other players or the club."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from reva.bookings.models import SeatState, Share
from reva.core.rate_limits import RateLimit

BOOKINGS_PER_ORGANISER = RateLimit("bookings_per_organiser", 60, timedelta(hours=1))
CHANGES_PER_USER = RateLimit("booking_changes_per_user", 60, timedelta(hours=1))
INVITATIONS_PER_INVITEE = RateLimit("invitations_per_invitee", 30, timedelta(days=1))


def list_invitation_limits(
    organiser_id: UUID, new_shares: Iterable[Share]
) -> list[tuple[RateLimit, str]]:
    """A phone invitee counts by number. Counting by account would disclose whose number it is."""
    return [
        (INVITATIONS_PER_INVITEE, f"{organiser_id}:{share.invited_phone or share.user_id}")
        for share in new_shares
        if share.seat_state == SeatState.INVITED
    ]
