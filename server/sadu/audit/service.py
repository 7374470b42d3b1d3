from sadu.audit.models import AuditEntry
from sadu.core.runtime import Transaction
from sadu.users.models import User


def record_audit_entry(
    transaction: Transaction, actor: User, action: str, subject: str = "", **details: str | int | bool | None
) -> None:
    """`action` is `<noun>.<verb>`, such as `document.approve`; `subject` is the name of what it changed."""
    transaction.session.add(
        AuditEntry(
            organization_id=actor.organization_id,
            actor_id=actor.id,
            action=action,
            subject=subject,
            details=details,
            created_at=transaction.now,
        )
    )
