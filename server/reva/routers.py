from reva.account.router import router as account_router
from reva.activities.router import router as activities_router
from reva.app_links.router import router as app_links_router
from reva.availability.router import router as availability_router
from reva.bookings.changes.router import router as booking_changes_router
from reva.bookings.reminders.router import router as reminders_router
from reva.bookings.router import router as bookings_router
from reva.chat.router import router as chat_router
from reva.checkout.router import router as checkout_router
from reva.clips.router import router as clips_router
from reva.club_api.clip_router import router as clip_upload_router
from reva.club_api.router import router as club_api_router
from reva.clubs.router import router as clubs_router
from reva.games.router import router as games_router
from reva.health import router as health_router
from reva.moderation.router import router as moderation_router
from reva.notifications.router import router as notifications_router
from reva.partners.router import router as partners_router
from reva.payments.router import router as payments_router
from reva.rebooking.router import router as rebooking_router
from reva.results.router import router as results_router
from reva.slot_alerts.router import router as slot_alerts_router
from reva.stats.router import router as stats_router
from reva.tournaments.router import router as tournaments_router
from reva.users.router import router as users_router

# A request is matched against the routers in order, so the busiest come first.
ROUTERS = [
    availability_router,
    bookings_router,
    clubs_router,
    checkout_router,
    users_router,
    notifications_router,
    games_router,
    partners_router,
    stats_router,
    results_router,
    activities_router,
    tournaments_router,
    chat_router,
    clips_router,
    slot_alerts_router,
    rebooking_router,
    booking_changes_router,
    reminders_router,
    payments_router,
    account_router,
    moderation_router,
    club_api_router,
    clip_upload_router,
    app_links_router,
    health_router,
]
