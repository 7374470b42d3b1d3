"""How the audit log words each action. An action without an entry is shown by its code."""

from sadu.admin.translation import Message

ACTION_LABELS = {
    "login.start": Message("Signed in to the app"),
    "console.sign_in": Message("Signed in to the console"),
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


def get_action_label(action: str) -> Message:
    return ACTION_LABELS.get(action) or Message(action)
