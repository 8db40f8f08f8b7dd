from datetime import timedelta

from reva.bookings.reminders.scheduled import send_due_reminders
from reva.runtime import Job

JOBS = [Job(send_due_reminders, timedelta(seconds=30))]
