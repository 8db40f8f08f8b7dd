from typing import Annotated
from uuid import UUID

import typer

from reva.core.clock import SystemClock
from reva.core.commands import run_in_transaction
from reva.moderation import accounts, reports
from reva.moderation.models import Report
from reva.users.models import User

commands = typer.Typer(help="Review reports and suspend accounts.", no_args_is_help=True)


def format_user(user: User) -> str:
    return f"{user.id} {user.display_name!r} ({user.state})"


def format_report(report: Report, reported_user: User, reporter: User) -> str:
    """Players' text goes through repr, which escapes terminal control sequences."""
    lines = [
        f"Report {report.id}  {report.created_at:%Y-%m-%d %H:%M} UTC  {report.reason}",
        f"  Player:   {format_user(reported_user)}",
        f"  Reporter: {format_user(reporter)}",
    ]
    if report.message_text is not None:
        lines.append(f"  Message:  {report.message_text!r}")
    if report.details:
        lines.append(f"  Details:  {report.details!r}")
    if report.resolved_at:
        lines.append(f"  Resolved: {report.resolved_at:%Y-%m-%d} {report.resolution_note!r}")
    return "\n".join(lines)


@commands.command("reports")
def list_reports(
    include_resolved: Annotated[bool, typer.Option("--all", help="Include resolved ones.")] = False,
) -> None:
    """List unresolved reports, oldest first."""
    rows = run_in_transaction(lambda session: reports.list_reports(session, include_resolved))
    typer.echo("\n\n".join(format_report(*row) for row in rows) or "No reports.")


@commands.command("resolve")
def resolve_report(
    report_id: UUID, note: Annotated[str, typer.Option(help="What was decided.")] = ""
) -> None:
    """Mark a report as handled."""
    now = SystemClock().get_time()
    run_in_transaction(lambda session: reports.resolve_report(session, report_id, note, now))
    typer.echo(f"Resolved report {report_id}.")


@commands.command("suspend")
def suspend_account(user_id: UUID) -> None:
    """Sign a player out of every device and refuse their sign-ins. Their bookings stay."""
    run_in_transaction(lambda session: accounts.suspend_account(session, user_id))
    typer.echo(f"Suspended user {user_id}.")


@commands.command("reinstate")
def reinstate_account(user_id: UUID) -> None:
    """Let a suspended player sign in again."""
    run_in_transaction(lambda session: accounts.reinstate_account(session, user_id))
    typer.echo(f"Reinstated user {user_id}.")
