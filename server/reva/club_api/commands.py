from uuid import UUID

import typer
from sqlalchemy import select

from reva.club_api.keys import issue_key
from reva.clubs.models import Club
from reva.core.commands import run_in_transaction

commands = typer.Typer(help="List clubs and issue their API keys.", no_args_is_help=True)


@commands.command("list")
def list_clubs() -> None:
    """Print each club's id, name and city."""
    statement = select(Club.id, Club.name, Club.city).order_by(Club.name)
    for club_id, name, city in run_in_transaction(lambda session: session.execute(statement)):
        typer.echo(f"{club_id}  {name}, {city}")


@commands.command("issue-key")
def issue_api_key(club_id: UUID) -> None:
    """Print a new API key for the club, once. Its previous key stops working."""
    typer.echo(run_in_transaction(lambda session: issue_key(session, club_id)))
