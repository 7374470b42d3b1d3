import asyncio

from sadu.core.batching import Batcher


async def process_batch(items):
    await asyncio.sleep(0)
    if "invalid" in items:
        raise ValueError("items contains an invalid item")
    return items


async def test_concurrent_items_share_a_batch():
    batcher = Batcher(process_batch)

    batches = await asyncio.gather(batcher.submit_item("a"), batcher.submit_item("b"))

    assert batches == [["a", "b"], ["a", "b"]]


async def test_failed_batch_does_not_affect_the_next_one():
    batcher = Batcher(process_batch)

    (failure,) = await asyncio.gather(batcher.submit_item("invalid"), return_exceptions=True)

    assert isinstance(failure, ValueError)
    assert await batcher.submit_item("a") == ["a"]


async def test_cancelled_caller_does_not_affect_the_others():
    batcher = Batcher(process_batch)
    cancelled, remaining = (asyncio.create_task(batcher.submit_item(item)) for item in "ab")
    await asyncio.sleep(0)

    cancelled.cancel()

    assert await remaining == ["a", "b"]
