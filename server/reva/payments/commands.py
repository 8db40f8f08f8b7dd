from uuid import UUID

import typer

from reva.core.clock import SystemClock
from reva.core.commands import run_in_transaction
from reva.payments.models import Payment, Refund
from reva.payments.refunds import list_unresolved_refunds, retry_failed_refund

commands = typer.Typer(help="List and retry failed refunds.", no_args_is_help=True)


def format_refund(refund: Refund, payment: Payment) -> str:
    return (
        f"Refund {refund.id}  {refund.created_at:%Y-%m-%d %H:%M} UTC  {refund.state}\n"
        f"  Amount:     {refund.amount_agorot / 100:.2f} ILS ({refund.reason})\n"
        f"  Payment:    {payment.id} (processor reference {payment.processor_ref!r})\n"
        f"  User:       {payment.user_id}\n"
        f"  Attempts:   {refund.attempt_count}\n"
        f"  Last error: {refund.last_error!r}"
    )


@commands.command("list")
def list_refunds() -> None:
    """List refunds that have failed or have been pending for over an hour, oldest first."""
    rows = run_in_transaction(list_unresolved_refunds)
    typer.echo("\n\n".join(format_refund(*row) for row in rows) or "No failed refunds.")


@commands.command("retry")
def retry_refund(refund_id: UUID) -> None:
    """Queue a failed refund. A running server looks it up, and resends it only if it is unpaid."""
    now = SystemClock().get_time()
    run_in_transaction(lambda session: retry_failed_refund(session, refund_id, now))
    typer.echo(f"Queued refund {refund_id}.")
