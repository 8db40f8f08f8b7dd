from dev.sample_data.context import SampleContext


async def load_activities(context: SampleContext) -> None:
    pass
