"""Named locks, for changes that no single row can serialize. Each lasts until its transaction ends."""

from sqlalchemy import func, select

from sadu.core.runtime import Transaction


async def acquire_lock(transaction: Transaction, name: str) -> None:
    await transaction.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def try_acquire_lock(transaction: Transaction, name: str) -> bool:
    query = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    return bool(await transaction.session.scalar(query))
