from dev.sample.context import Sample


async def load_announcements(sample: Sample) -> None:
    pass
