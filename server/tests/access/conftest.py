import uuid
from datetime import date

import pytest

from sadu.activity.publishing import publish_announcement
from sadu.activity.schemas import AnnouncementText
from sadu.documents import administration
from sadu.documents.schemas import FolderGrant
from sadu.timesheets.models import TimeConflict
from sadu.users.service import get_or_create_department
from tests.support.chat import create_group, request_frame, send_message
from tests.support.documents import get_document, upload_document
from tests.support.meetings import join_meeting, schedule_meeting
from tests.support.operations import IMAGE, MARKER
from tests.support.projects import (  # noqa: F401
    SUNDAY,
    create_project,
    create_task,
    khalid,
    layla,
    log_time,
    set_members,
    submit_week,
)
from tests.support.uploads import upload_file


@pytest.fixture
async def account_rows(runtime, organization, administrator, sara, layla, sign_in):  # noqa: F811
    await layla.put("/me/avatar", files={"file": ("a.jpg", IMAGE)})
    async with runtime.begin() as transaction:
        department = await get_or_create_department(transaction, organization, "Legal")
        (await transaction.session.merge(sara.user)).department_id = department.id
        texts = {"en": AnnouncementText(title=MARKER, body=MARKER)}
        announcement = await publish_announcement(transaction, administrator.user, texts, department.id)
    device = await sign_in(sara.user)
    return {
        "owner_id": sara.id,
        "user_id": layla.id,
        "announcement_id": announcement.id,
        "device_id": device.login_id,
    }


@pytest.fixture
async def communication_rows(sara, layla, khalid):  # noqa: F811
    conversation_id = await create_group(sara, layla, khalid, title=MARKER)
    attachment_id = (await upload_file(sara, IMAGE, "a.jpg", kind="image")).json()["id"]
    message = await send_message(sara, conversation_id, MARKER, kind="image", attachmentId=attachment_id)
    call_id = uuid.uuid4()
    await request_frame(layla, "call.invite", callId=call_id, calleeId=sara.id)
    meeting = await schedule_meeting(sara, layla, title=MARKER, start_min=5)
    return {
        "conversation_id": conversation_id,
        "attachment_id": attachment_id,
        "message_id": message["id"],
        "call_id": call_id,
        "invited_meeting_id": (await schedule_meeting(layla, sara, title=MARKER))["id"],
        "meeting_id": meeting["id"],
        "participant_id": (await join_meeting(sara, meeting)).json()["participantId"],
    }


@pytest.fixture
async def library_rows(runtime, administrator, sara, khalid):  # noqa: F811
    """Khalid uploads the document, because Sara could not approve her own."""
    async with runtime.begin() as transaction:
        parent = await administration.create_folder(transaction, administrator.user, None, MARKER)
        folder = await administration.create_folder(transaction, administrator.user, parent.id, MARKER)
        for writer in (sara, khalid):
            grant = FolderGrant(user_id=writer.id, can_write=True)
            await administration.grant_permission(transaction, administrator.user, parent.id, grant)
        approver_ids = [sara.user.id, khalid.user.id]
        await administration.set_folder_route(transaction, administrator.user, folder.id, approver_ids)
    document = await get_document(
        sara, await upload_document(khalid, folder.id, f"{MARKER}.txt", MARKER.encode())
    )
    return {
        "parent_folder_id": parent.id,
        "folder_id": folder.id,
        "document_id": document["id"],
        "version_number": 1,
        "sha256": document["sha256"],
        "step_id": document["routes"][0]["steps"][0]["id"],
    }


@pytest.fixture
async def project_rows(runtime, create_project, sara, layla):  # noqa: F811
    project_id = await create_project(MARKER, members=[layla], leads=[sara])
    await log_time(layla, project_id, note=MARKER)
    day = date.fromisoformat(SUNDAY)
    conflicts = [
        TimeConflict(user_id=sara.id, project_id=project_id, date=day, minutes=5, reason="day_full")
        for _ in range(2)
    ]
    async with runtime.begin() as transaction:
        transaction.session.add_all(conflicts)
    return {
        "day": SUNDAY,
        "project_id": project_id,
        "task_id": (await create_task(sara, project_id, MARKER))["id"],
        "entry_id": (await log_time(sara, project_id, note=MARKER)).json()["id"],
        "timesheet_id": (await submit_week(layla)).json()["id"],
        "conflict_id": conflicts[0].id,
        "second_conflict_id": conflicts[1].id,
    }


@pytest.fixture
def private_rows(account_rows, communication_rows, library_rows, project_rows):
    """One row of each kind that Sara can use, and that Omar and the administrator cannot."""
    rows = account_rows | communication_rows | library_rows | project_rows
    return {name: str(value) for name, value in rows.items()}
