from dev.sample_data.context import SampleContext


async def load_results(context: SampleContext) -> None:
    pass
