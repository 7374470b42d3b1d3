"""Who may use each route and socket frame, with a valid request for it.

`$name` in a request, and `{name}` in a path, stand for the values of the `private_rows` fixture.
"""

import json
import re
from dataclasses import dataclass, field
from string import Template
from typing import Literal

from PIL import Image

from tests.support.meetings import MEDIA_STATE, build_meeting_input
from tests.support.projects import SUNDAY
from tests.support.uploads import encode_image

MARKER = "Confidential"
NEW_ID = "00000000-0000-4000-8000-000000000001"
IMAGE = encode_image(Image.new("RGB", (8, 8)))

Scope = Literal[
    "public",  # Needs no token.
    "own",  # Reads or changes only what the caller can see, whatever ids it names.
    "organization",  # Names a colleague, and refuses other organizations.
    "private",  # Names a row, and refuses everyone without access to it, administrators included.
    "administrator",  # Refuses everyone but the organization's administrators.
]


@dataclass(frozen=True)
class Operation:
    name: str
    scope: Scope
    body: dict | None = None
    query: dict = field(default_factory=dict)
    has_file: bool = False
    # For a path that needs another row than the one named like its parameter.
    path_row_name: str | None = None

    def build_body(self, rows):
        return json.loads(Template(json.dumps(self.body)).substitute(rows))

    def build_request(self, rows):
        method, path = self.name.split()
        if self.path_row_name:
            path = re.sub(r"{\w+}", rows[self.path_row_name], path)
        content = {"files": {"file": ("a.jpg", IMAGE)}} if self.has_file else {"json": self.build_body(rows)}
        return {"method": method, "url": path.format(**rows), "params": self.query, **content}


def list_operations(scope, *names):
    return [Operation(name, scope) for name in names]


MEETING = build_meeting_input(participantIds=["$user_id"], start_min=5, title=MARKER)
TIME_ENTRY = {"projectId": "$project_id", "taskId": "$task_id", "date": SUNDAY, "minutes": 30, "note": "x"}
TIMER = {"id": NEW_ID, "projectId": "$project_id", "startedAt": f"{SUNDAY}T05:00:00Z"}
TASK = {"title": MARKER, "description": "x", "assigneeId": "$user_id", "dueDate": SUNDAY}
DECISION = {"version": 1, "sha256": "$sha256", "comment": "x"}
DESTINATION = {"conversationId": "$conversation_id", "clientMessageId": NEW_ID}
RECEIPT = {"conversationId": "$conversation_id", "sequence": 1}
SEARCH = {"query": MARKER.lower()}
SIGNAL = {"senderId": "$participant_id", "targetId": "$participant_id", "attempt": 0}

# The order lets one user run them all: a row is deleted after its other operations.
ROUTES = [
    Operation("GET /health", "public"),
    Operation("POST /auth/login", "public", {"username": "nobody", "password": "x", "deviceName": "x"}),
    Operation("POST /auth/otp", "public", {"challengeId": NEW_ID, "code": "123456"}),
    Operation("POST /auth/otp/resend", "public", {"challengeId": NEW_ID}),
    Operation("POST /auth/refresh", "public", {"refreshToken": "x"}),
    Operation("POST /auth/password/forgot", "public", {"username": "nobody"}),
    Operation("POST /auth/password/reset", "public", {"username": "x", "code": "1", "newPassword": "x" * 12}),
    *list_operations(
        "own",
        *("GET /me", "GET /users", "GET /auth/devices", "GET /assistant/turns"),
        *("GET /activity", "GET /activity/counts", "GET /announcements"),
        *("GET /conversations", "GET /conversations/versions", "GET /messages/starred"),
        *("GET /documents/recent", "GET /documents/routed", "GET /documents/sent"),
        *(
            "GET /folders",
            "GET /writable-folders",
            "GET /meetings",
            "GET /meeting-rooms",
            "GET /calls/current",
        ),
        *("GET /projects", "GET /tasks", "GET /timer", "GET /time-conflicts", "GET /pending-timesheets"),
        *("GET /weeks/{day}/timesheet", "GET /weeks/{day}/team"),
    ),
    *list_operations("organization", "GET /users/{user_id}", "GET /users/{user_id}/avatar"),
    *list_operations(
        "private",
        "GET /announcements/{announcement_id}",
        "GET /attachments/{attachment_id}",
        "GET /attachments/{attachment_id}/thumbnail",
        "GET /conversations/{conversation_id}",
        "GET /conversations/{conversation_id}/members",
        "GET /conversations/{conversation_id}/messages",
        "GET /conversations/{conversation_id}/stars",
        "GET /documents/{document_id}",
        "GET /documents/{document_id}/versions/{version_number}",
        "GET /folders/{folder_id}",
        "GET /folders/{folder_id}/documents",
        "GET /meetings/{meeting_id}",
        "GET /projects/{project_id}",
        "GET /projects/{project_id}/tasks",
        "GET /tasks/{task_id}",
        "GET /tasks/{task_id}/time",
        "GET /timesheets/{timesheet_id}",
    ),
    Operation("GET /conversations/{conversation_id}/changes", "private", query={"afterVersion": 0}),
    Operation("GET /conversations/{conversation_id}/shared", "private", query={"category": "media"}),
    Operation("GET /messages/search", "own", query=SEARCH),
    Operation("GET /documents/search", "own", query=SEARCH),
    Operation("PATCH /me", "own", {"locale": "en"}),
    Operation("PUT /me/avatar", "own", has_file=True),
    Operation("POST /attachments", "own", has_file=True),
    Operation("POST /auth/password", "own", {"currentPassword": "x", "newPassword": "correct horse"}),
    Operation("POST /activity/read", "own", {"refId": "$announcement_id"}),
    Operation("POST /assistant", "own", {"question": "What are my tasks?"}),
    Operation(
        "POST /conversations",
        "organization",
        {"type": "group", "title": "x", "memberIds": ["$user_id", "$owner_id"]},
    ),
    Operation("PATCH /conversations/{conversation_id}", "private", {"title": MARKER}),
    Operation("PATCH /conversations/{conversation_id}/preferences", "private", {"isMuted": True}),
    Operation("POST /conversations/{conversation_id}/members", "private", {"memberIds": ["$user_id"]}),
    Operation("PUT /messages/{message_id}/star", "private"),
    Operation("POST /messages/{message_id}/forward", "private", DESTINATION),
    Operation("POST /folders", "private", {"parentId": "$folder_id", "name": "x"}),
    Operation("POST /folders/{folder_id}/documents", "private", has_file=True),
    Operation("PUT /folders/{folder_id}/name", "private", {"name": MARKER}),
    Operation("PUT /folders/{folder_id}/location", "private", {"folderId": "$parent_folder_id"}),
    Operation("PUT /routing-steps/{step_id}/approver", "administrator", {"approverId": "$user_id"}),
    Operation("PUT /folders/{folder_id}/route", "administrator", {"approverIds": ["$user_id"]}),
    Operation("PUT /documents/{document_id}/route", "administrator", {"approverIds": ["$user_id"]}),
    Operation("POST /documents/{document_id}/approve", "private", DECISION),
    Operation("POST /documents/{document_id}/reject", "private", DECISION),
    Operation("POST /documents/{document_id}/share", "private", DESTINATION),
    Operation("POST /documents/{document_id}/versions", "private", has_file=True),
    Operation("PUT /documents/{document_id}/name", "private", {"name": MARKER}),
    Operation("PUT /documents/{document_id}/location", "private", {"folderId": "$folder_id"}),
    Operation("POST /availability", "own", MEETING),
    Operation("POST /meetings", "organization", MEETING),
    Operation("PUT /meetings/{meeting_id}", "private", MEETING),
    Operation(
        "PUT /meetings/{meeting_id}/response",
        "private",
        {"response": "accepted"},
        path_row_name="invited_meeting_id",
    ),
    Operation("PUT /room-participants/{participant_id}", "private", MEDIA_STATE),
    Operation("POST /meetings/{meeting_id}/join", "private", MEDIA_STATE),
    Operation("POST /calls/{call_id}/join", "private", MEDIA_STATE),
    Operation("POST /projects/{project_id}/tasks", "private", TASK),
    Operation("PUT /tasks/{task_id}", "private", TASK),
    Operation("PUT /tasks/{task_id}/status", "private", {"status": "done"}),
    Operation("POST /time-entries", "private", TIME_ENTRY),
    Operation("PUT /time-entries/{entry_id}", "private", TIME_ENTRY),
    Operation("POST /time-conflicts/{conflict_id}/resolve", "private", TIME_ENTRY | {"date": "2027-01-09"}),
    Operation("DELETE /time-conflicts/{conflict_id}", "private", path_row_name="second_conflict_id"),
    Operation("POST /timer/start", "own", TIMER),
    Operation("POST /timer/stop", "own", TIMER | {"stoppedAt": f"{SUNDAY}T05:30:00Z"}),
    Operation("POST /timesheets/{timesheet_id}/reject", "private", {"comment": "x"}),
    Operation("POST /timesheets/{timesheet_id}/approve", "private"),
    Operation("POST /weeks/{day}/team/reminders", "own", {"userIds": ["$user_id"]}),
    *list_operations(
        "private",
        "POST /meetings/{meeting_id}/cancel",
        "DELETE /conversations/{conversation_id}/members/{user_id}",
        "DELETE /messages/{message_id}/star",
        "DELETE /documents/{document_id}",
        "DELETE /folders/{folder_id}",
        "DELETE /time-entries/{entry_id}",
        "DELETE /tasks/{task_id}",
        "DELETE /auth/devices/{device_id}",
    ),
    *list_operations(
        "own",
        "DELETE /room-participants/{participant_id}",
        *("POST /weeks/{day}/timesheet/submit", "POST /activity/read-all", "DELETE /assistant/turns"),
        *("DELETE /me/avatar", "DELETE /auth/devices", "POST /auth/logout"),
    ),
]

FRAMES = [
    Operation("ping", "own", {}),
    Operation("presence.subscribe", "own", {"userIds": ["$user_id"]}),
    Operation("typing", "private", {"conversationId": "$conversation_id"}),
    Operation("message.send", "private", DESTINATION | {"kind": "text", "text": "x"}),
    Operation("message.edit", "private", {"messageId": "$message_id", "text": "x"}),
    Operation("message.react", "private", {"messageId": "$message_id", "name": "like", "isActive": True}),
    Operation("message.delivered", "private", RECEIPT),
    Operation("message.read", "private", RECEIPT),
    Operation("message.delete", "private", {"messageId": "$message_id"}),
    Operation("room.signal", "private", {"envelope": SIGNAL | {"signal": {"kind": "offer", "sdp": "x"}}}),
    Operation("call.accept", "private", {"callId": "$call_id"}),
    Operation("call.decline", "private", {"callId": "$call_id"}),
    Operation("call.end", "private", {"callId": "$call_id"}),
    Operation("call.invite", "organization", {"calleeId": "$user_id"}),
]
