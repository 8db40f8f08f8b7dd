"""An open game is a booking, so this package adds indexes and no table."""

from sqlalchemy import Index, literal_column, text

from reva.bookings.models import Booking

# A literal, because a generic plan cannot match a bind parameter to a partial index.
IS_OPEN_GAME = Booking.visibility == literal_column("'open'")
INDEX_PREDICATE = text("visibility = 'open'")

Index("ix_bookings_open_start", Booking.start, Booking.id, postgresql_where=INDEX_PREDICATE)
Index("ix_bookings_open_club", Booking.club_id, Booking.start, postgresql_where=INDEX_PREDICATE)
