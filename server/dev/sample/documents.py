from dev.sample.context import Sample


async def load_documents(sample: Sample) -> None:
    pass
