from dev.sample_data.context import SampleContext


async def load_chat(context: SampleContext) -> None:
    pass
