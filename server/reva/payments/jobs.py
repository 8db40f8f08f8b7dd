from datetime import timedelta

from reva.payments.receipts import send_due_receipts
from reva.payments.refunds import send_due_refunds
from reva.runtime import Job

JOBS = [Job(send_due_refunds, timedelta(seconds=2)), Job(send_due_receipts, timedelta(seconds=10))]
