from sqlalchemy import Select, or_, select

from sadu.activity.models import ActivityItem, Announcement
from sadu.users.models import User


def select_activity_items(user: User) -> Select[ActivityItem]:
    """The items of `user`, without the actions that are done."""
    return select(ActivityItem).where(
        ActivityItem.user_id == user.id, ActivityItem.action_state.is_distinct_from("done")
    )


def select_announcements(user: User) -> Select[Announcement]:
    """Announcements to everyone, to the department of `user`, or to a department that `user` has left."""
    received_ids = select(ActivityItem.ref_id).where(
        ActivityItem.user_id == user.id, ActivityItem.type == "announcement"
    )
    return select(Announcement).where(
        Announcement.organization_id == user.organization_id,
        or_(
            Announcement.department_id.is_(None),
            Announcement.department_id == user.department_id,
            Announcement.id.in_(received_ids),
        ),
    )
