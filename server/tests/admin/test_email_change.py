import pytest

from sadu.auth.password_reset import send_reset_code
from tests.support.console import get_path


@pytest.fixture
async def hind(create_user, runtime):
    """A user with a password reset code in her mailbox."""
    user = await create_user("hind")
    await send_reset_code(runtime, "hind")
    return user


@pytest.fixture
def reset_password(anonymous, mailer):
    return lambda: anonymous.post(
        "/auth/password/reset",
        json={"username": "hind", "code": mailer.get_last_code(), "newPassword": "correct horse battery"},
    )


@pytest.mark.parametrize(("email", "is_code_valid"), [("hind@example.com", True), ("new@example.com", False)])
async def test_edit_voids_a_pending_code_only_if_the_email_changes(
    console, hind, reset_password, email, is_code_valid
):
    await console.submit(f"/staff/{hind.id}", username="hind", email=email, display_name="Hind Alzahrani")
    assert (await reset_password()).is_success == is_code_valid


@pytest.mark.parametrize(("email", "is_code_valid"), [("hind@example.com", True), ("new@example.com", False)])
async def test_import_voids_a_pending_code_only_if_the_email_changes(
    console, hind, reset_password, email, is_code_valid
):
    content = f"Name,Username,Email\nHind Alzahrani,hind,{email}\n".encode()
    preview = await console.submit("/staff/import", files={"file": ("staff.csv", content)})
    await console.submit(get_path(preview))
    assert (await reset_password()).is_success == is_code_valid
