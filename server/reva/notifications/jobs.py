from datetime import timedelta

from reva.notifications.delivery import send_due_pushes
from reva.runtime import Job

JOBS = [Job(send_due_pushes, timedelta(seconds=2))]
