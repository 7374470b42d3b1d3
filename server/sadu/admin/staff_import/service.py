import uuid
from datetime import timedelta

from sadu.admin.forms import FormError
from sadu.admin.staff import lock_staff, publish_account_changes
from sadu.admin.staff_import.plan import ImportPlan, plan_import
from sadu.admin.staff_import.reader import StaffFile
from sadu.admin.translation import Message
from sadu.audit.service import record_audit_entry
from sadu.auth.codes import delete_challenges
from sadu.auth.password_reset import queue_invitation_mail
from sadu.core.runtime import Runtime, Transaction
from sadu.users.models import User
from sadu.users.service import update_search_text

PREVIEW_LIFETIME = timedelta(hours=1)


async def store_staff_file(runtime: Runtime, administrator: User, staff_file: StaffFile) -> uuid.UUID:
    upload_id = uuid.uuid4()
    key = runtime.build_redis_key("staff_file", administrator.id, upload_id)
    await runtime.redis.set(key, staff_file.model_dump_json(), ex=PREVIEW_LIFETIME)
    return upload_id


async def load_staff_file(runtime: Runtime, administrator: User, upload_id: uuid.UUID) -> StaffFile:
    content = await runtime.redis.get(runtime.build_redis_key("staff_file", administrator.id, upload_id))
    if content is None:
        raise FormError(Message("The preview has expired. Upload the file again."))
    return StaffFile.model_validate_json(content)


async def import_staff(
    transaction: Transaction, administrator: User, staff_file: StaffFile, *, sends_invitations: bool
) -> ImportPlan:
    """Apply every row or, if any has an error, none. Importing the same file again changes nothing."""
    await lock_staff(transaction, administrator)
    plan = await plan_import(transaction, administrator, staff_file)
    if plan.errors:
        raise FormError(Message("Nothing was imported, because some rows have errors."))
    transaction.session.add_all(plan.new_departments)
    await transaction.session.flush()
    await delete_challenges(
        transaction, [row.user.id for row in plan.rows if row.user and row.user.email != row.fields.email]
    )

    for row in plan.rows:
        if row.outcome == "unchanged":
            continue
        user = row.user or User(
            id=uuid.uuid4(), organization_id=administrator.organization_id, created_at=transaction.now
        )
        department = plan.get_department(row.fields.department)
        for name, value in row.fields.model_dump(exclude={"department"}).items():
            setattr(user, name, value)
        user.department_id = department.id if department else None
        update_search_text(user, department)
        transaction.session.add(user)
        action = "user.create" if row.outcome == "create" else "user.update"
        record_audit_entry(
            transaction,
            administrator,
            action,
            user.username,
            email=user.email,
            department=row.fields.department,
        )
        if row.outcome == "create" and sends_invitations:
            queue_invitation_mail(transaction, user)

    counts = plan.count_outcomes()
    record_audit_entry(
        transaction, administrator, "user.import", created=counts["create"], updated=counts["update"]
    )
    publish_account_changes(
        transaction, [row.user.id for row in plan.rows if row.user and row.outcome == "update"]
    )
    return plan
