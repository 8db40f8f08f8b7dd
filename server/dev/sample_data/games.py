from dev.sample_data.context import SampleContext


async def load_games(context: SampleContext) -> None:
    pass
