import uuid
from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from sadu.core.schemas import Schema, Title, constrain_text
from sadu.meetings.models import MeetingResponse
from sadu.users.schemas import UserSummary

MAX_INVITEE_COUNT = 100
MAX_DURATION = timedelta(hours=24)
MIN_YEAR, MAX_YEAR = 2000, 2075


def convert_to_utc(time: datetime) -> datetime:
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return time.astimezone(UTC)


MeetingTime = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]


class MeetingSlot(Schema):
    """`participant_ids` need not list the requesting user, who always takes part."""

    start_at: MeetingTime
    end_at: MeetingTime
    participant_ids: Annotated[list[uuid.UUID], Field(max_length=MAX_INVITEE_COUNT)]

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if not timedelta() < self.end_at - self.start_at <= MAX_DURATION:
            raise ValueError("endAt must be after startAt, by at most 24 hours")
        return self


class MeetingInput(MeetingSlot):
    title: Title
    agenda: Annotated[str, constrain_text(2000, min_length=0)] = ""
    reminder_min: Annotated[int, Field(ge=0, le=1440)] = 10


class MeetingCreationInput(MeetingInput):
    """A request that repeats `clientId` updates the meeting that the first one created."""

    client_id: uuid.UUID = Field(default_factory=uuid.uuid4)


class AvailabilityQuery(MeetingSlot):
    ignored_meeting_id: uuid.UUID | None = None


class Availability(Schema):
    busy_user_ids: list[uuid.UUID]


class MeetingResponseInput(Schema):
    response: Literal["accepted", "declined"]


class Attendee(UserSummary):
    response: MeetingResponse


class MeetingDetails(Schema):
    id: uuid.UUID
    title: str
    agenda: str
    start_at: datetime
    end_at: datetime
    join_opens_at: datetime
    room_name: str
    reminder_min: int
    organizer_id: uuid.UUID
    participant_ids: list[uuid.UUID]
    attendees: list[Attendee]
    is_cancelled: bool
