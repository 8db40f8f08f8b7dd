import typer

commands = typer.Typer(help="List clubs and issue their API keys.", no_args_is_help=True)
