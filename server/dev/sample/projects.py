from dev.sample.context import Sample


async def load_projects(sample: Sample) -> None:
    pass
