"""Prints the assistant's accuracy by language variety: `python -m sadu.assistant.accuracy FILE`."""

import uuid
from collections.abc import Callable, Iterable
from pathlib import Path
from typing import Annotated

import typer
from pydantic import BaseModel

from sadu.assistant.understanding.interpretation import Intent, Interpretation
from sadu.assistant.understanding.names import Name
from sadu.assistant.understanding.parser import Directory, parse_question
from sadu.core.schemas import Language


class LabelledQuestion(BaseModel):
    question: str
    lang: Language
    variety: str
    intent: Intent
    period: str | None = None
    project: str | None = None
    person: str | None = None


def build_name_id(name: str) -> uuid.UUID:
    return uuid.uuid5(uuid.NAMESPACE_OID, name)


def build_names(labels: Iterable[str | None]) -> list[Name]:
    return [Name(build_name_id(label), label) for label in sorted(set(filter(None, labels)))]


def is_same_name(label: str | None, ids: list[uuid.UUID]) -> bool:
    return ids == ([build_name_id(label)] if label else [])


METRICS: dict[str, Callable[[LabelledQuestion, Interpretation], bool]] = {
    "intent": lambda label, result: result.intent == label.intent,
    "language": lambda label, result: result.language == label.lang,
    "period": lambda label, result: result.period == label.period,
    "project": lambda label, result: is_same_name(label.project, result.project_ids),
    "person": lambda label, result: is_same_name(label.person, result.person_ids),
    "answered": lambda _label, result: not (result.is_unsure or result.names_unknown_person),
}


def interpret_questions(path: Path) -> list[tuple[LabelledQuestion, Interpretation]]:
    """Interpret each line of `path` for a user whose projects and colleagues are those in the labels."""
    lines = filter(str.strip, path.read_text(encoding="utf-8").splitlines())
    labels = [LabelledQuestion.model_validate_json(line) for line in lines]
    directory = Directory(
        projects=build_names(label.project for label in labels),
        people=build_names(label.person for label in labels),
    )
    return [(label, parse_question(label.question, directory, "en")) for label in labels]


def print_accuracy(
    path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="Labelled questions, as JSON Lines")
    ],
    show_errors: Annotated[bool, typer.Option(help="Also list each question with a wrong field")] = False,
) -> None:
    results = interpret_questions(path)
    if not results:
        raise typer.BadParameter(f"{path} has no questions")
    print(f"{'variety':<8}{'count':>6}" + "".join(f"{metric:>10}" for metric in METRICS))
    for variety in [*sorted({label.variety for label, _ in results}), "all"]:
        rows = [(label, result) for label, result in results if variety in (label.variety, "all")]
        shares = [sum(is_correct(*row) for row in rows) / len(rows) for is_correct in METRICS.values()]
        print(f"{variety:<8}{len(rows):>6}" + "".join(f"{share:>10.1%}" for share in shares))
    for label, result in results if show_errors else []:
        if failures := [metric for metric, is_correct in METRICS.items() if not is_correct(label, result)]:
            print(
                f"{','.join(failures)}: {label.intent} -> {result.intent}, {result.period}: {label.question}"
            )


if __name__ == "__main__":
    typer.run(print_accuracy)
