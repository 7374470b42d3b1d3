from datetime import timedelta

from tests.support.fakes import START_TIME

MEDIA_STATE = {"isMuted": False, "isCameraOn": True}


def build_meeting_input(*invitees, start_min=60, duration_min=30, now=START_TIME, **fields):
    start_at = now + timedelta(minutes=start_min)
    return {
        "title": "Sprint review",
        "startAt": start_at.isoformat(),
        "endAt": (start_at + timedelta(minutes=duration_min)).isoformat(),
        "participantIds": [invitee.id for invitee in invitees],
        **fields,
    }


async def schedule_meeting(organizer, *invitees, **fields):
    response = await organizer.post("/meetings", json=build_meeting_input(*invitees, **fields))
    assert response.status_code == 201, response.text
    return response.json()


async def edit_meeting(client, meeting, *invitees, **fields):
    return await client.put(f"/meetings/{meeting['id']}", json=build_meeting_input(*invitees, **fields))


async def decline_meeting(client, meeting):
    return await client.put(f"/meetings/{meeting['id']}/response", json={"response": "declined"})


async def join_meeting(client, meeting):
    return await client.post(f"/meetings/{meeting['id']}/join", json=MEDIA_STATE)
