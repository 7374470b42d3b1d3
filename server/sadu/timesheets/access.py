import uuid

from sqlalchemy import Select, and_, any_, func, literal, or_, select, true
from sqlalchemy.orm import aliased

from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.projects.access import select_led_project_ids
from sadu.projects.models import Project, ProjectMember
from sadu.timesheets.models import TimeConflict, TimeEntry, TimerRun, Timesheet, TimesheetReview
from sadu.users.models import User

Lead = aliased(User)
IS_PENDING = and_(Timesheet.state == "submitted", TimesheetReview.state == "pending")


def select_own_time_entries(user: User) -> Select[TimeEntry]:
    return select(TimeEntry).where(TimeEntry.user_id == user.id)


def select_team_time_entries(user: User) -> Select[TimeEntry]:
    """Everyone's entries on the projects that `user` leads. Empty for a user who leads none."""
    return select(TimeEntry).where(TimeEntry.project_id.in_(select_led_project_ids(user)))


def select_approved_time_entries(administrator: User) -> Select[TimeEntry, Timesheet, User, Project]:
    """The organization's entries in approved weeks. Empty for a user who is not an administrator."""
    return (
        select(TimeEntry, Timesheet, User, Project)
        .select_from(TimeEntry)
        .join(Timesheet, Timesheet.user_id == TimeEntry.user_id)
        .join(User, User.id == TimeEntry.user_id)
        .join(Project, Project.id == TimeEntry.project_id)
        .where(TimeEntry.date.between(Timesheet.week_start, Timesheet.week_end))
        .where(Timesheet.state == "approved")
        .where(User.organization_id == administrator.organization_id, literal(administrator.is_administrator))
    )


def select_time_conflicts(user: User) -> Select[TimeConflict]:
    return select(TimeConflict).where(TimeConflict.user_id == user.id)


def select_running_timer(user: User) -> Select[TimerRun]:
    return select(TimerRun).where(TimerRun.user_id == user.id, TimerRun.stopped_at.is_(None))


def select_review_assignments() -> Select[TimesheetReview, User]:
    """Each review with each user who may decide it: its project's other leads, else the administrators.

    The reviewers are derived, not stored, so that a week never waits for someone who has left.
    """
    other_leads = (
        select(func.array_agg(Lead.id).label("ids"))
        .join_from(ProjectMember, Lead, Lead.id == ProjectMember.user_id)
        .where(ProjectMember.project_id == TimesheetReview.project_id, ProjectMember.is_lead)
        .where(Lead.id != Timesheet.user_id, ~Lead.is_disabled)
        .correlate(TimesheetReview, Timesheet)
        .lateral()
    )
    return (
        select(TimesheetReview, User)
        .select_from(TimesheetReview)
        .join(Timesheet, Timesheet.id == TimesheetReview.timesheet_id)
        .join(Project, Project.id == TimesheetReview.project_id)
        .join(other_leads, true())
        .join(User, User.organization_id == Project.organization_id)
        .where(User.id != Timesheet.user_id, ~User.is_disabled)
        .where(or_(User.id == any_(other_leads.c.ids), User.is_administrator & other_leads.c.ids.is_(None)))
    )


def select_pending_review_assignments() -> Select[TimesheetReview, User]:
    return select_review_assignments().where(IS_PENDING)


def select_reviews(reviewer: User) -> Select[TimesheetReview]:
    """The reviews that `reviewer` may decide, joined to Timesheet and Project."""
    query = select_review_assignments().where(User.id == reviewer.id).with_only_columns(TimesheetReview)
    if reviewer.is_administrator:
        return query
    # The same rows, without testing the reviews of every other project.
    led_project_ids = select(ProjectMember.project_id).where(
        ProjectMember.user_id == reviewer.id, ProjectMember.is_lead
    )
    return query.where(TimesheetReview.project_id.in_(led_project_ids))


def select_pending_reviews(reviewer: User) -> Select[TimesheetReview]:
    return select_reviews(reviewer).where(IS_PENDING)


async def get_timesheet(transaction: Transaction, user: User, timesheet_id: uuid.UUID) -> Timesheet:
    """A timesheet is visible to its owner and to its reviewers."""
    timesheet = await transaction.session.get(Timesheet, timesheet_id)
    review_query = select_reviews(user).where(Timesheet.id == timesheet_id).limit(1)
    if timesheet and (timesheet.user_id == user.id or await transaction.session.scalar(review_query)):
        return timesheet
    raise NotFoundError(f"Timesheet {timesheet_id} not found")
