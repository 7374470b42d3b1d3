from datetime import timedelta

from sqlalchemy import update

from sadu.activity.service import add_activity_items
from sadu.core.runtime import Runtime
from sadu.projects.models import Project
from sadu.timesheets.access import select_pending_review_assignments
from sadu.timesheets.activity import LongTimerWarning
from sadu.timesheets.models import TimerRun, Timesheet
from sadu.timesheets.review_service import select_open_review_actions, sync_review_actions
from sadu.users.models import User

LONG_TIMER_DURATION = timedelta(hours=10)


async def warn_about_long_timers(runtime: Runtime) -> None:
    async with runtime.begin() as transaction:
        rows = await transaction.session.execute(
            update(TimerRun)
            .where(TimerRun.stopped_at.is_(None), TimerRun.warned_at.is_(None))
            .where(TimerRun.started_at <= transaction.now - LONG_TIMER_DURATION)
            .where(Project.id == TimerRun.project_id)
            .values(warned_at=transaction.now)
            .returning(TimerRun.user_id, TimerRun.id, Project.name)
            .execution_options(synchronize_session=False)
        )
        for user_id, run_id, project_name in rows:
            content = LongTimerWarning(project_name=project_name)
            await add_activity_items(transaction, [user_id], content, run_id)


async def reassign_review_actions(runtime: Runtime) -> None:
    """Move pending actions to the current reviewers after a lead or an administrator has changed."""
    async with runtime.begin() as transaction:
        assignments = select_pending_review_assignments().with_only_columns(User.id, Timesheet.id)
        expected_pairs = set(await transaction.session.execute(assignments))
        actual_pairs = set(await transaction.session.execute(select_open_review_actions()))
    for timesheet_id in {timesheet_id for _, timesheet_id in expected_pairs ^ actual_pairs}:
        async with runtime.begin() as transaction:
            timesheet = await transaction.session.get_one(Timesheet, timesheet_id, with_for_update=True)
            await sync_review_actions(transaction, timesheet)
