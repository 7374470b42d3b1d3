from datetime import date

from sadu.activity.content import ActivityContent
from sadu.core.formatting import format_day, isolate_text
from sadu.core.schemas import Language


class TaskAssignmentNotice(ActivityContent):
    """For a task that is already in progress or done, so that there is no action to wait for."""

    kind = "task_assignment_notice"
    ref_type = "task"

    task_title: str
    assigner_name: str
    due_date: date | None

    def render_title(self, language: Language) -> str:
        return self.task_title

    def render_body(self, language: Language) -> str:
        name = isolate_text(self.assigner_name)
        origin = f"أُسندت إليك من {name}" if language == "ar" else f"Assigned by {name}"
        if self.due_date is None:
            return origin
        day = format_day(self.due_date, language)
        return f"{origin}، موعدها {day}" if language == "ar" else f"{origin} · due {day}"


class TaskAssignment(TaskAssignmentNotice):
    kind = "task_assignment"
    type = "action"
