"""Index the leads of a project, the routes in progress, and the actions and subjects of the audit log."""

from alembic import op
from sqlalchemy import text

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_project_members_leads", "project_members", ["project_id"], postgresql_where=text("is_lead")
    )
    op.create_index(
        "ix_approval_routes_pending",
        "approval_routes",
        ["created_at", "id"],
        postgresql_where=text("state = 'pending'"),
    )
    op.create_index(
        "ix_audit_entries_organization_id_action_created_at",
        "audit_entries",
        ["organization_id", "action", "created_at"],
    )
    op.create_index(
        "ix_audit_entries_subject",
        "audit_entries",
        ["subject"],
        postgresql_using="gin",
        postgresql_ops={"subject": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_index("ix_audit_entries_subject")
    op.drop_index("ix_audit_entries_organization_id_action_created_at")
    op.drop_index("ix_approval_routes_pending")
    op.drop_index("ix_project_members_leads")
