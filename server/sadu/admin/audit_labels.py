"""How the audit log words each action and detail. One without an entry is shown by its code."""

from sadu.admin.translation import Message
from sadu.core.formatting import localize_digits
from sadu.core.schemas import Language

ACTION_LABELS = {
    "login.start": Message("Signed in to the app"),
    "console.sign_in": Message("Signed in to the console"),
    "login.wrong_password": Message("Failed sign-in: wrong password"),
    "login.wrong_code": Message("Failed sign-in: wrong code"),
    "login.disabled_account": Message("Failed sign-in: disabled account"),
    "login.revoke": Message("Signed out a device"),
    "login.revoke_others": Message("Signed out other devices"),
    "login.token_reuse": Message("Session ended after token reuse"),
    "password.change": Message("Changed password"),
    "password.reset": Message("Chose a password by emailed code"),
    "user.create": Message("Created an account"),
    "user.update": Message("Edited an account"),
    "user.disable": Message("Disabled an account"),
    "user.enable": Message("Enabled an account"),
    "user.sign_out": Message("Signed an account out everywhere"),
    "user.invite": Message("Sent an invitation"),
    "user.temporary_password": Message("Issued a temporary password"),
    "user.import": Message("Imported staff"),
    "department.create": Message("Added a department"),
    "department.rename": Message("Renamed a department"),
    "department.delete": Message("Deleted a department"),
    "announcement.publish": Message("Published an announcement"),
    "announcement.withdraw": Message("Withdrew an announcement"),
    "folder.create": Message("Created a folder"),
    "folder.rename": Message("Renamed a folder"),
    "folder.move": Message("Moved a folder"),
    "folder.delete": Message("Deleted a folder"),
    "folder.grant": Message("Granted folder access"),
    "folder.revoke": Message("Removed folder access"),
    "folder.route": Message("Set a folder's route"),
    "document.upload": Message("Uploaded a document"),
    "document.rename": Message("Renamed a document"),
    "document.move": Message("Moved a document"),
    "document.delete": Message("Deleted a document"),
    "document.share": Message("Shared a document"),
    "document.restore": Message("Restored a document"),
    "document.route": Message("Set a document's route"),
    "document.reassign": Message("Reassigned a step"),
    "document.approve": Message("Approved a document"),
    "document.reject": Message("Rejected a document"),
    "project.create": Message("Created a project"),
    "project.update": Message("Edited a project"),
    "timesheet.approve": Message("Approved a timesheet"),
    "timesheet.reject": Message("Rejected a timesheet"),
    "timesheet.export": Message("Exported approved hours"),
    "organization.create": Message("Created the organization"),
    "organization.update": Message("Changed organization settings"),
    "administrator.reset": Message("Access reset on the command line"),
    "audit.export": Message("Exported the audit log"),
}
DETAIL_LABELS = {
    "address": Message("IP address"),
    "approver": Message("New approver"),
    "approvers": Message("Approvers, in order"),
    "can_write": Message("Read and write"),
    "city": Message("City"),
    "created": Message("New"),
    "department": Message("Department"),
    "destination": Message("Inside"),
    "display_name": Message("Full name"),
    "email": Message("Email"),
    "grantee": Message("Grant to"),
    "is_administrator": Message("Administrator"),
    "is_archived": Message("Archived"),
    "leads": Message("Leads"),
    "locale": Message("Language"),
    "member_count": Message("Members"),
    "minutes": Message("Minutes"),
    "name": Message("Name"),
    "previous_name": Message("Previous name"),
    "requires_one_time_code": Message("Require a one-time code"),
    "row_count": Message("Rows"),
    "sha256": Message("SHA-256"),
    "step": Message("Step"),
    "time_zone": Message("Time zone"),
    "title": Message("Job title"),
    "updated": Message("Updated"),
    "username": Message("Username"),
    "version": Message("Version"),
    "week_start": Message("Week starts on"),
}


def get_action_label(action: str) -> Message:
    return ACTION_LABELS.get(action) or Message(action)


def format_detail(value: object, language: Language) -> str:
    if isinstance(value, bool):
        return (Message("Yes") if value else Message("No")).translate(language)
    return localize_digits(value, language) if isinstance(value, int) else str(value or "-")


def describe_details(details: dict[str, object], language: Language) -> list[tuple[str, str]]:
    return [
        (DETAIL_LABELS.get(name, Message(name)).translate(language), format_detail(value, language))
        for name, value in details.items()
    ]
