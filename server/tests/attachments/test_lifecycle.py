import pytest

from sadu.attachments import service
from sadu.attachments.tasks import delete_unused_uploads
from sadu.core.errors import NotFoundError
from tests.support.uploads import load_attachment, upload_file


@pytest.fixture
async def attachment(sara, runtime):
    return await load_attachment(runtime, await upload_file(sara))


async def claim_attachment(runtime, client, attachment):
    async with runtime.begin() as transaction:
        await service.claim_attachment(transaction, client.user, attachment.id)


def is_stored(runtime, attachment):
    return runtime.storage.get_path(attachment.storage_key).exists()


async def test_another_user_cannot_claim_an_upload(runtime, omar, attachment):
    with pytest.raises(NotFoundError):
        await claim_attachment(runtime, omar, attachment)


async def test_upload_can_be_claimed_only_once(runtime, sara, attachment):
    await claim_attachment(runtime, sara, attachment)

    with pytest.raises(NotFoundError):
        await claim_attachment(runtime, sara, attachment)


async def test_copy_outlives_its_source(runtime, omar, attachment):
    async with runtime.begin() as transaction:
        copy = await service.copy_attachment(transaction, omar.user, attachment)
        await service.delete_attachments(transaction, [attachment.id])

    assert (is_stored(runtime, attachment), is_stored(runtime, copy)) == (False, True)


async def test_file_is_kept_until_its_deletion_commits(runtime, attachment):
    async with runtime.begin() as transaction:
        await service.delete_attachments(transaction, [attachment.id])

        assert is_stored(runtime, attachment)


@pytest.mark.parametrize(("age_days", "expected_is_stored"), [(13, True), (15, False)])
async def test_unused_upload_is_deleted_after_two_weeks(
    runtime, clock, attachment, age_days, expected_is_stored
):
    clock.advance(days=age_days)

    await delete_unused_uploads(runtime)

    assert is_stored(runtime, attachment) == expected_is_stored


async def test_clean_up_keeps_a_claimed_upload(runtime, clock, sara, attachment):
    await claim_attachment(runtime, sara, attachment)
    clock.advance(days=365)

    await delete_unused_uploads(runtime)

    assert is_stored(runtime, attachment)
