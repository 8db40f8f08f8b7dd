import typer

commands = typer.Typer(help="Review reports and suspend accounts.", no_args_is_help=True)
