"""What every answer function receives, and the parts that answers share."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row, Select, func
from sqlalchemy.ext.asyncio import AsyncSession

from sadu.assistant.answers.date_ranges import DateRange, describe_period, resolve_period
from sadu.assistant.answers.wording import Writer
from sadu.assistant.schemas import AssistantSource, SourceType
from sadu.assistant.understanding.compound_periods import UNCLEAR_PERIOD
from sadu.assistant.understanding.interpretation import Interpretation
from sadu.assistant.understanding.vocabulary import list_search_words
from sadu.core.formatting import isolate_text
from sadu.core.runtime import Transaction
from sadu.projects.models import Project
from sadu.users.models import Organization, User

MAX_LISTED_ITEMS = 6
MAX_EXCERPT_LENGTH = 160


@dataclass(frozen=True)
class AnswerContext:
    """`project` and `person` are those that the question names, if `user` may see them."""

    transaction: Transaction
    user: User
    organization: Organization
    interpretation: Interpretation
    writer: Writer
    project: Project | None
    person: User | None

    @property
    def session(self) -> AsyncSession:
        return self.transaction.session

    @property
    def search_words(self) -> list[str]:
        return list_search_words(self.interpretation.topic_words, self.interpretation.intent)

    def get_period(self, default_name: str, *, is_future: bool = False) -> DateRange:
        name = self.interpretation.period or default_name
        is_future = is_future and not self.interpretation.is_past_tense
        return resolve_period(name, self.writer.today, self.organization.week_start, is_future=is_future)

    def find_search_period(self) -> DateRange | None:
        """A search needs no period, and an unclear one may be its subject: "messages about Ramadan"."""
        name = self.interpretation.period
        return None if name is None or name == UNCLEAR_PERIOD else self.get_period(name)

    def describe_scope(self, period: DateRange | None = None) -> str:
        """The project and the period of an answer, each after a space."""
        parts = []
        if self.project:
            parts.append(f"{self.writer.choose_text('on', 'في')} {isolate_text(self.project.name)}")
        if period:
            parts.append(describe_period(period, self.writer))
        return "".join(f" {part}" for part in parts)

    def describe_truncation(self, total_count: int) -> str:
        if total_count <= MAX_LISTED_ITEMS:
            return ""
        count = self.writer.format_number(MAX_LISTED_ITEMS)
        return self.writer.choose_text(f" Here are the first {count}.", f" تظهر هنا أول {count} نتائج.")

    async def fetch_listed_rows(
        self, query: Select[*tuple[Any, ...]]
    ) -> tuple[Sequence[Row[*tuple[Any, ...]]], int]:
        """Return the first rows of `query` and the count of all. Each row ends with that count."""
        result = await self.session.execute(query.add_columns(func.count().over()).limit(MAX_LISTED_ITEMS))
        rows = result.all()
        return rows, rows[0][-1] if rows else 0


def cite_item(source_type: SourceType, source_id: uuid.UUID, title: str) -> AssistantSource:
    return AssistantSource(type=source_type, id=str(source_id), title=title)


def shorten_text(text: str, max_length: int = MAX_EXCERPT_LENGTH) -> str:
    """Cut between words, so that no number loses digits."""
    line = " ".join(text.split())
    return line if len(line) <= max_length else f"{line[: max_length + 1].rsplit(' ', 1)[0]}…"
