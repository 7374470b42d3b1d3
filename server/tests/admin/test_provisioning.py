import pytest

from sadu.admin.provisioning import provision_organization, reset_administrator
from sadu.auth.errors import WeakPasswordError
from sadu.core.errors import NotFoundError
from sadu.users.errors import LoginNameTakenError
from sadu.users.models import Organization

PASSWORD = "correct horse battery"
FIELDS = {"username": "Abdullah", "email": "abdullah@example.com", "display_name": "عبدالله"}


async def run_command(runtime, service_function, *arguments):
    async with runtime.begin() as transaction:
        await service_function(transaction, *arguments)


async def test_first_administrator_can_start_a_console_sign_in(runtime, browser, mailer):
    await run_command(runtime, provision_organization, "Al Nakheel", FIELDS, PASSWORD)
    await browser.submit("/sign-in", login_name="abdullah", password=PASSWORD)
    assert [mail.recipient for mail in mailer.mails] == [FIELDS["email"]]


async def test_weak_password_creates_no_organization(runtime, list_rows):
    with pytest.raises(WeakPasswordError):
        await run_command(runtime, provision_organization, "Al Nakheel", FIELDS, "password123")
    assert await list_rows(Organization) == []


async def test_repeated_command_is_refused(runtime):
    await run_command(runtime, provision_organization, "Al Nakheel", FIELDS, PASSWORD)
    with pytest.raises(LoginNameTakenError):
        await run_command(runtime, provision_organization, "Al Nakheel", FIELDS, PASSWORD)


async def test_reset_restores_access_with_a_new_address(runtime, create_user, browser, mailer):
    await create_user("abdullah", is_administrator=True, is_disabled=True)
    await run_command(runtime, reset_administrator, "abdullah", PASSWORD, "new@example.com")
    await browser.submit("/sign-in", login_name="abdullah", password=PASSWORD)
    assert [mail.recipient for mail in mailer.mails] == ["new@example.com"]


async def test_reset_does_not_promote_an_employee(runtime, sara):
    with pytest.raises(NotFoundError):
        await run_command(runtime, reset_administrator, "sara", PASSWORD, None)
