from dev.sample.context import Sample


async def load_chat(sample: Sample) -> None:
    pass
