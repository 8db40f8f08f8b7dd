import typer

commands = typer.Typer(help="Manage club feeds.", no_args_is_help=True)
