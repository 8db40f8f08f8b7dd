from dev.sample_data.context import SampleContext


async def load_clips(context: SampleContext) -> None:
    pass
