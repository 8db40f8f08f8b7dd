import typer

commands = typer.Typer(help="List and retry failed refunds.", no_args_is_help=True)
