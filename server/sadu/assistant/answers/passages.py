"""Quotes the passage of a document or an announcement that best answers a question."""

import asyncio
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import combinations

from sqlalchemy import ColumnElement, Subquery, or_, select, tuple_, union

from sadu.activity.access import select_announcements
from sadu.activity.models import Announcement
from sadu.assistant.answers.context import AnswerContext, cite_item, shorten_text
from sadu.assistant.answers.matching import STRICT_COVERAGE, Term, build_candidate_weight, build_terms
from sadu.assistant.schemas import AssistantAnswer, AssistantSource
from sadu.assistant.understanding.words import ARABIC_LETTER
from sadu.core.formatting import isolate_text
from sadu.core.schemas import Language
from sadu.core.search import normalize_text
from sadu.documents.access import load_read_condition
from sadu.documents.models import Document, DocumentPage

MAX_CANDIDATES = 15
MAX_NAMED_DOCUMENTS = 5
MAX_PASSAGE_LENGTH = 450
MAX_HEADING_WORDS = 7
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?؟])\s+")
# How much a term counts when only the heading above a passage, or the title of its source, has it.
HEADING_SHARE = 0.95
TITLE_SHARE = 0.7
# Tie-breakers, each smaller than a term's share of the coverage.
SAME_LANGUAGE_BONUS = 0.05
TYPED_WORD_BONUS = 0.1
NUMBER_BONUS = 0.02
HEADING_BONUS = 0.04


@dataclass(frozen=True)
class Passage:
    source: AssistantSource
    heading: str
    text: str


def is_heading(line: str) -> bool:
    """A short line with no full stop, and no number except a section number. "Leave: 30 days" is not one."""
    words = line.split()
    has_figure = any(character.isdigit() for word in words[1:] for character in word)
    return len(words) <= MAX_HEADING_WORDS and not line.endswith((".", "!", "؛")) and not has_figure


def split_paragraph(paragraph: str) -> Iterator[str]:
    """Yield runs of whole sentences of about MAX_PASSAGE_LENGTH characters."""
    run = ""
    for sentence in SENTENCE_BOUNDARY.split(paragraph):
        if run and len(run) + len(sentence) > MAX_PASSAGE_LENGTH:
            yield run
            run = ""
        run = f"{run} {sentence}".lstrip()
    yield run


def split_passages(source: AssistantSource, text: str) -> Iterator[Passage]:
    """A text of short lines only, such as a list, has no headings."""
    lines = [line.strip() for line in text.splitlines() if line.strip()]
    has_body = not all(map(is_heading, lines))
    heading = ""
    for line in lines:
        if has_body and is_heading(line):
            heading = line
        else:
            yield from (Passage(source, heading, run) for run in split_paragraph(line))


def score_passage(passage: Passage, terms: Sequence[Term], language: Language) -> float:
    """Return 0 for a passage that covers too few of `terms`."""
    text, heading, title = map(normalize_text, (passage.text, passage.heading, passage.source.title))
    total_weight = sum(term.weight for term in terms)
    whole_text = f"{text} {heading} {title}"
    if sum(term.weight for term in terms if term.may_be_in(whole_text)) / total_weight < STRICT_COVERAGE:
        return 0
    shares = [
        max(term.is_in(text), HEADING_SHARE * term.is_in(heading), TITLE_SHARE * term.is_in(title))
        for term in terms
    ]
    coverage = sum(share * term.weight for share, term in zip(shares, terms, strict=True)) / total_weight
    if coverage < STRICT_COVERAGE or max(shares) <= TITLE_SHARE:
        return 0
    return (
        coverage
        + HEADING_BONUS * sum(term.weight for term in terms if term.is_in(heading)) / total_weight
        + TYPED_WORD_BONUS
        * sum(term.weight for term in terms if term.is_typed_word_in(f"{heading} {text}"))
        / total_weight
        + SAME_LANGUAGE_BONUS * (bool(ARABIC_LETTER.search(text)) == (language == "ar"))
        + NUMBER_BONUS * bool(re.search(r"\d", text))
    )


def choose_passage(
    texts: Sequence[tuple[AssistantSource, str]], terms: Sequence[Term], language: Language
) -> Passage | None:
    passages = (passage for source, text in texts for passage in split_passages(source, text))
    best = max(passages, key=lambda passage: score_passage(passage, terms, language), default=None)
    return best if best and score_passage(best, terms, language) else None


def list_term_combinations(terms: Sequence[Term]) -> list[tuple[Term, ...]]:
    """All terms, then the specific ones, then those without one of them if the rest can cover enough."""
    specific_terms = tuple(term for term in terms if term.weight == 1) or tuple(terms)
    can_omit_one = len(specific_terms) - 1 >= STRICT_COVERAGE * len(specific_terms)
    subsets = combinations(specific_terms, len(specific_terms) - 1) if can_omit_one else ()
    return list(dict.fromkeys([tuple(terms), specific_terms, *subsets]))


def select_candidate_pages(is_readable: ColumnElement[bool], terms: Sequence[Term]) -> Subquery:
    """Each part stops at its limit, so the work does not grow with the number of pages that have a word."""
    pages = select(DocumentPage.document_id, DocumentPage.number).join(Document).where(is_readable)
    matches_by_term = {term: term.build_candidate_condition(DocumentPage.search_text) for term in terms}
    named_ids = (
        select(Document.id)
        .where(is_readable, or_(*(term.build_candidate_condition(Document.search_text) for term in terms)))
        .order_by(build_candidate_weight(Document.search_text, terms).desc(), Document.updated_at.desc())
        .limit(MAX_NAMED_DOCUMENTS)
    )
    named_pages = (
        select(DocumentPage.document_id, DocumentPage.number)
        .where(DocumentPage.document_id.in_(named_ids))
        .order_by(build_candidate_weight(DocumentPage.search_text, terms).desc())
    )
    matching_pages = (
        pages.where(*(matches_by_term[term] for term in subset)) for subset in list_term_combinations(terms)
    )
    return union(*(query.limit(MAX_CANDIDATES) for query in (named_pages, *matching_pages))).subquery()


async def load_page_texts(context: AnswerContext, terms: Sequence[Term]) -> list[tuple[AssistantSource, str]]:
    candidates = select_candidate_pages(await load_read_condition(context.transaction, context.user), terms)
    rows = await context.session.execute(
        select(DocumentPage, Document.name)
        .join(Document, Document.id == DocumentPage.document_id)
        .where(tuple_(DocumentPage.document_id, DocumentPage.number).in_(select(candidates)))
        .order_by(Document.updated_at.desc(), DocumentPage.number)
    )
    return [(cite_page(page, name), page.text) for page, name in rows]


def cite_page(page: DocumentPage, document_name: str) -> AssistantSource:
    page_number = page.number if page.is_paginated else None
    return AssistantSource(type="document", id=str(page.document_id), title=document_name, page=page_number)


async def load_announcement_texts(
    context: AnswerContext, terms: Sequence[Term]
) -> list[tuple[AssistantSource, str]]:
    announcements = await context.session.scalars(
        select_announcements(context.user)
        .where(or_(*(term.build_candidate_condition(Announcement.search_text) for term in terms)))
        .order_by(Announcement.published_at.desc())
        .limit(MAX_CANDIDATES)
    )
    language = context.writer.language
    # The title is also the heading of the body.
    return [
        (
            cite_item("announcement", item.id, item.get_title(language)),
            f"{item.get_title(language)}\n{item.get_body(language)}",
        )
        for item in announcements
    ]


async def find_passage(context: AnswerContext) -> Passage | None:
    terms = build_terms(context.search_words)
    if not terms:
        return None
    texts = [*await load_announcement_texts(context, terms), *await load_page_texts(context, terms)]
    return await asyncio.to_thread(choose_passage, texts, terms, context.writer.language)


async def answer_passage_search(context: AnswerContext) -> AssistantAnswer:
    writer = context.writer
    passage = await find_passage(context)
    if passage is None:
        return AssistantAnswer(
            summary=writer.choose_text(
                "I found nothing about that in the documents and announcements you can read.",
                "لم أجد شيئًا عن ذلك في المستندات والإعلانات المتاحة لك.",
            )
        )
    title, page = isolate_text(passage.source.title), passage.source.page
    location = (
        f"{title}{writer.choose_text(', page', '، صفحة')} {writer.format_number(page)}" if page else title
    )
    return AssistantAnswer(
        summary=writer.choose_text(f"The closest passage is in {location}:", f"أقرب نص وجدته في {location}:"),
        quote=shorten_text(passage.text, 2 * MAX_PASSAGE_LENGTH),
        sources=[passage.source],
    )
