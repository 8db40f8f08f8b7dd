from datetime import timedelta

from reva.payments.refunds import send_due_refunds
from reva.runtime import Job

JOBS = [Job(send_due_refunds, timedelta(seconds=2))]
