from datetime import timedelta

from dev.sample_data.context import SampleContext
from reva.chat.service import advance_read_marker, send_message

# The age in minutes, the author and the text.
MESSAGES = [
    (28, "Noa", "We’re all set! Same teams as last time?"),
    (25, "Dana", "Yes. Eli and I want a rematch after that tiebreak"),
    (24, "Omer", "I’ll bring new balls"),
    (23, "Omer", "Does anyone need a ride from Tel Aviv?"),
    (19, "Noa", "Me, please. 19:50 at my place?"),
    (12, "Omer", "סגור, נתראה"),
    (6, "Eli", "I’ll be there 15 minutes early to warm up"),
]


async def load_chat(context: SampleContext) -> None:
    booking_id = context.booking_ids_by_key["next"]
    async with context.runtime.database.begin_transaction() as session:
        for age_minutes, first_name, text in MESSAGES:
            author_id = context.user_ids_by_first_name[first_name]
            sent_at = context.now - timedelta(minutes=age_minutes)
            message_id = await send_message(session, author_id, booking_id, text, None, sent_at)
            await advance_read_marker(session, author_id, booking_id, message_id, sent_at)
