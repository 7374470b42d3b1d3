import asyncio
from datetime import timedelta

from sadu.assistant import history
from sadu.assistant.answers.dispatch import answer_question
from sadu.assistant.models import Turn
from sadu.assistant.schemas import AssistantClarification, AssistantQuestion, AssistantTurn
from sadu.assistant.understanding.interpretation import Interpretation
from sadu.assistant.understanding.names import Name
from sadu.assistant.understanding.parser import Directory, parse_question, refine_interpretation
from sadu.core.database import force_custom_plans
from sadu.core.rate_limit import RateLimit
from sadu.core.runtime import Transaction
from sadu.projects.access import select_projects
from sadu.projects.models import Project
from sadu.users.access import select_colleagues
from sadu.users.models import User

QUESTION_LIMIT = RateLimit("assistant_questions", 600, timedelta(minutes=1))


async def load_directory(transaction: Transaction, user: User) -> Directory:
    projects = await transaction.session.execute(
        select_projects(user).with_only_columns(Project.id, Project.name)
    )
    people = await transaction.session.execute(
        select_colleagues(user).where(~User.is_disabled).with_only_columns(User.id, User.display_name)
    )
    return Directory(projects=[Name(*row) for row in projects], people=[Name(*row) for row in people])


async def interpret_question(transaction: Transaction, user: User, question: str) -> Interpretation:
    directory = await load_directory(transaction, user)
    previous = await history.find_last_interpretation(transaction, user)
    return await asyncio.to_thread(parse_question, question, directory, user.locale, previous)


async def apply_clarification(
    transaction: Transaction, user: User, clarification: AssistantClarification
) -> Interpretation:
    previous = await history.get_interpretation(transaction, user, clarification.turn_id)
    choice = clarification.choice
    return refine_interpretation(
        previous,
        intent=choice.intent,
        project_ids=[choice.project_id] if choice.project_id else [],
        person_ids=[choice.person_id] if choice.person_id else [],
    )


async def ask_question(transaction: Transaction, user: User, body: AssistantQuestion) -> AssistantTurn:
    await QUESTION_LIMIT.consume(transaction.runtime, user.id)
    await force_custom_plans(transaction.session)
    if body.clarification:
        interpretation = await apply_clarification(transaction, user, body.clarification)
    else:
        interpretation = await interpret_question(transaction, user, body.question)
    answer = await answer_question(transaction, user, interpretation)
    turn = Turn(
        user_id=user.id,
        question=body.question,
        interpretation=interpretation.model_dump(mode="json"),
        answer=answer.model_dump(mode="json"),
        created_at=transaction.now,
    )
    transaction.session.add(turn)
    await transaction.session.flush()
    return history.build_turn(turn)
