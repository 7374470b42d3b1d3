import uuid
from datetime import timedelta

from sadu.activity.publishing import AnnouncementText, publish_announcement
from sadu.calls.models import Call
from sadu.documents.tasks import extract_document_text
from tests.support.documents import upload_document

ISOLATES = str.maketrans("", "", "\u2068\u2069")


async def ask_question(client, question, **fields):
    """Return the turn, with the invisible direction marks removed from `answerText`."""
    turn = (await client.post("/assistant", json={"question": question, **fields})).raise_for_status().json()
    return turn | {"answerText": turn["answerText"].translate(ISOLATES)}


async def select_choice(client, turn, choice):
    return await ask_question(client, choice["label"], clarification={"turnId": turn["id"], "choice": choice})


async def list_questions(client):
    return [turn["question"] for turn in (await client.get("/assistant/turns")).json()["items"]]


def get_series(turn):
    return [(point["label"], point["value"]) for point in turn["chart"]["series"]]


def list_titles(turn):
    return [item["title"] for item in turn["items"]]


async def add_text_document(client, folder_id, name, text):
    document = await upload_document(client, folder_id, name, text.encode())
    await extract_document_text(client.runtime)
    return document


async def post_announcement(author, title, body, department_id=None):
    async with author.runtime.begin() as transaction:
        texts = {"en": AnnouncementText(title=title, body=body)}
        return await publish_announcement(transaction, author.user, texts, department_id)


async def add_missed_call(caller, callee, age=timedelta(hours=1)):
    async with caller.runtime.begin() as transaction:
        time = transaction.now - age
        people = {"caller_id": caller.user.id, "callee_id": callee.user.id}
        call = {"media": "audio", "state": "missed", "created_at": time, "ended_at": time}
        transaction.session.add(
            Call(id=uuid.uuid4(), organization_id=caller.user.organization_id, **people, **call)
        )


async def start_timer(client, project_id):
    body = {
        "id": str(uuid.uuid4()),
        "projectId": project_id,
        "startedAt": client.runtime.clock.now().isoformat(),
    }
    (await client.post("/timer/start", json=body)).raise_for_status()
