from dev.sample_data.context import SampleContext


async def load_clubs(context: SampleContext) -> None:
    pass
