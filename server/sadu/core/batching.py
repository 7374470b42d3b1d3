import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

MAX_BATCH_SIZE = 500

Item = TypeVar("Item")
Result = TypeVar("Result")


class Batcher(Generic[Item, Result]):
    """Group commit: the items that arrive while a batch is running form the next batch.

    There is no timer, so an item that arrives alone starts at once.
    """

    def __init__(self, process_batch: Callable[[Sequence[Item]], Awaitable[Result]]) -> None:
        self.process_batch = process_batch
        self.queue: list[tuple[Item, asyncio.Future[Result]]] = []
        self.task: asyncio.Task[None] | None = None

    async def submit_item(self, item: Item) -> Result:
        """Return the result, or raise the exception, of the batch that contains `item`."""
        future: asyncio.Future[Result] = asyncio.get_running_loop().create_future()
        self.queue.append((item, future))
        if self.task is None or self.task.done():
            self.task = asyncio.create_task(self.drain_queue())
        return await future

    async def drain_queue(self) -> None:
        while self.queue:
            entries, self.queue = self.queue[:MAX_BATCH_SIZE], self.queue[MAX_BATCH_SIZE:]
            try:
                result = await self.process_batch([item for item, _ in entries])
            except Exception as exception:
                for _, future in entries:
                    if not future.cancelled():
                        future.set_exception(exception)
            else:
                for _, future in entries:
                    if not future.cancelled():
                        future.set_result(result)
