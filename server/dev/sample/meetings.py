from dev.sample.context import Sample


async def load_meetings(sample: Sample) -> None:
    pass
