from datetime import timedelta

from reva.checkout.reconciliation import reconcile_due_payments
from reva.runtime import Job

JOBS = [Job(reconcile_due_payments, timedelta(seconds=5))]
